import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { usePalette } from '../../styles/theme';
import { FONT_FAMILY, spacing } from '../../styles/tokens';

const CARD_BORDER_WIDTH = 1;

export function useChartTheme(): CartesianChartTheme {
  const palette = usePalette();
  return useMemo(
    () => ({
      background: palette.surface,
      plotBackground: palette.surface,
      grid: palette.outline,
      axis: palette.outline,
      text: palette.text,
      mutedText: palette.textSecondary,
      series: [palette.accent],
      typography: { fontFamily: FONT_FAMILY, axisLabelSize: 11 },
    }),
    [palette],
  );
}

/** Returns the width inside a full-width card's border. Measuring it would cost a second render. */
export function useCardWidth(): number {
  return useWindowDimensions().width - 2 * (spacing.screen + CARD_BORDER_WIDTH);
}
