/** In pixels. */
export const CARD_WIDTH = 1080;
export const CARD_HEIGHT = 1600;
export const CARD_MARGIN = 80;
export const CONTENT_WIDTH = CARD_WIDTH - 2 * CARD_MARGIN;
/** The band that holds a chart or a quote. The scrim is at full strength over it. */
export const BODY_TOP = 1000;
export const BODY_BOTTOM = 1410;
