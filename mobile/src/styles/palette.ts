export const lightPalette = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F2F6',
  outline: '#E4E4EA',
  /** The track of a switch that is off. */
  inactive: '#C6C6D2',
  text: '#17171C',
  textSecondary: '#64646F',
  /** Text and icons on a fill of `text`, `accent` or `error`. */
  textInverse: '#FFFFFF',
  accent: '#4F46E5',
  accentContainer: '#ECEBFD',
  accentMuted: '#C4C1F7',
  success: '#137438',
  successContainer: '#E3F6E9',
  warning: '#A54B07',
  warningContainer: '#FDF0DC',
  error: '#C8233E',
  errorContainer: '#FDECEF',
  backdrop: 'rgba(14, 14, 24, 0.48)',
};

export type Palette = typeof lightPalette;
export type ColorToken = keyof Palette;

export const darkPalette: Palette = {
  background: '#0E0E18',
  surface: '#191926',
  surfaceVariant: '#242435',
  outline: '#2C2C40',
  inactive: '#4A4A62',
  text: '#F4F4F8',
  textSecondary: '#A2A2B5',
  textInverse: '#17171C',
  accent: '#9B95FF',
  accentContainer: '#26244A',
  accentMuted: '#45417F',
  success: '#4ADE80',
  successContainer: '#14301F',
  warning: '#FBBF5A',
  warningContainer: '#382A12',
  error: '#FF7A8E',
  errorContainer: '#3A1820',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

/** Colours drawn over pictures and video, the same in both themes. */
export const overlayColors = {
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.86)',
  scrim: 'rgba(14, 14, 24, 0.6)',
  transparent: 'rgba(14, 14, 24, 0)',
};

/** To-do and chart colours, keyed by the name that a to-do stores. */
export const todoColors = {
  indigo: '#6366F1',
  teal: '#14B8A6',
  amber: '#F59E0B',
  pink: '#F472B6',
  sky: '#38BDF8',
};

export const otherChartColor = '#A3A3B2';

/** Each has a contrast of at least 4.5:1 with `overlayColors.text`. */
export const avatarColors = [
  '#0369A1',
  '#6D28D9',
  '#B45309',
  '#BE185D',
  '#4F46E5',
  '#0F766E',
] as const;
