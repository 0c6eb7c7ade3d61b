import { overlayColors, type Palette } from '../../styles/palette';

/** `overlay` is for use over a picture or video. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error' | 'overlay';

export function getToneColors(palette: Palette, tone: Tone): { content: string; fill: string } {
  return {
    neutral: { content: palette.textSecondary, fill: palette.surfaceVariant },
    accent: { content: palette.accent, fill: palette.accentContainer },
    success: { content: palette.success, fill: palette.successContainer },
    warning: { content: palette.warning, fill: palette.warningContainer },
    error: { content: palette.error, fill: palette.errorContainer },
    overlay: { content: overlayColors.text, fill: overlayColors.scrim },
  }[tone];
}
