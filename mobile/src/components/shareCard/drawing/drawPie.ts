import { PaintStyle, rect } from '@shopify/react-native-skia';

import type { PieBody } from '../../../domain/shareCard/cardContent';
import { cardColors } from '../../../styles/illustrationPalette';
import { createCirclePath } from '../../illustrations/shapes';
import { BODY_BOTTOM, BODY_TOP, CARD_MARGIN, CARD_WIDTH } from './cardLayout';
import { createPaint, type CardPainter } from './cardPainter';

const RING_RADIUS = 122;
const RING_WIDTH = 64;
const CENTER = { x: CARD_MARGIN + 160, y: (BODY_TOP + BODY_BOTTOM) / 2 };
const LEGEND_LEFT = 446;
const ROW_HEIGHT = 58;
const VALUE_WIDTH = 140;
const FONT_SIZE = 31;

function drawRing({ canvas }: CardPainter, slices: PieBody['slices']): void {
  const diameter = 2 * RING_RADIUS;
  const oval = rect(CENTER.x - RING_RADIUS, CENTER.y - RING_RADIUS, diameter, diameter);
  const drawArc = (color: string, width: number, start: number, sweep: number): void => {
    const paint = createPaint(color);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    canvas.drawArc(oval, start, sweep, false, paint);
  };
  // The white outline separates the slices from a picture of the same colour.
  drawArc(cardColors.text, RING_WIDTH + 10, 0, 360);
  const gapDegrees = slices.length > 1 ? 2 : 0;
  let startDegrees = -90;
  for (const { color, fraction } of slices) {
    drawArc(color, RING_WIDTH, startDegrees, Math.max(0.5, fraction * 360 - gapDegrees));
    startDegrees += fraction * 360;
  }
}

export function drawPie(painter: CardPainter, { slices }: PieBody): void {
  drawRing(painter, slices);
  const labelLeft = LEGEND_LEFT + 42;
  const valueLeft = CARD_WIDTH - CARD_MARGIN - VALUE_WIDTH;
  slices.forEach(({ label, valueLabel, color }, index) => {
    const y = CENTER.y + (index - (slices.length - 1) / 2) * ROW_HEIGHT;
    const dot = { x: LEGEND_LEFT + 13, y };
    const textTop = y - 22;
    painter.fillShape({ path: createCirclePath(dot, 14), color: cardColors.text });
    painter.fillShape({ path: createCirclePath(dot, 11), color });
    painter.drawText(label, labelLeft, textTop, {
      width: valueLeft - labelLeft,
      fontSize: FONT_SIZE,
    });
    painter.drawText(valueLabel, valueLeft, textTop, {
      width: VALUE_WIDTH,
      fontSize: FONT_SIZE,
      align: 'right',
    });
  });
}
