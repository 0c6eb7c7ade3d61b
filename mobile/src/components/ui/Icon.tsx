import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '../../styles/palette';
import { usePalette } from '../../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A colour from outside the theme's palette, such as a to-do's. Overrides `color`. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? palette[color]} />;
}
