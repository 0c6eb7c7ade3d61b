import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { FONT_FAMILY, typography, type TextVariant } from '../../styles/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      // Display sizes are already large, and would overflow their cards at the system's maximum.
      maxFontSizeMultiplier={typography[variant].fontSize >= 28 ? 1.15 : 1.6}
      style={[
        typography[variant],
        { fontFamily: FONT_FAMILY, color: palette[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
