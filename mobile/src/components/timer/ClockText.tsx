import type { ReactElement } from 'react';

import { formatClock } from '../../domain/timer/formatClock';
import { Text, type TextProps } from '../ui';

interface ClockTextProps extends Pick<TextProps, 'color' | 'role' | 'testID'> {
  seconds: number;
  /** The size for `25:00`. A time with hours is set smaller, to keep the same width. */
  fontSize: number;
}

export function ClockText({ seconds, fontSize, ...textProps }: ClockTextProps): ReactElement {
  const clock = formatClock(seconds);
  const fittedSize = fontSize * Math.min(1, 5.4 / clock.length);
  return (
    <Text
      variant="timer"
      allowFontScaling={false}
      style={{ fontSize: fittedSize, lineHeight: fontSize * 1.15, letterSpacing: -fittedSize / 30 }}
      {...textProps}
    >
      {clock}
    </Text>
  );
}
