import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const radius = { small: 12, field: 16, card: 24, sheet: 28, full: 999 } as const;
export const sizes = { touchTarget: 44, chip: 36, button: 54 } as const;
export const durations = { short: 150, medium: 240 } as const;

/** Embedded by the expo-font plugin in app.json. Chinese falls back to the system font. */
export const FONT_FAMILY = 'Inter';

export const typography = {
  timer: { fontSize: 60, lineHeight: 70, fontWeight: '700', fontVariant: ['tabular-nums'] },
  metricLarge: { fontSize: 44, lineHeight: 52, fontWeight: '800', letterSpacing: -1.6 },
  metric: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.9 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '800', letterSpacing: -0.9 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 17, lineHeight: 23, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
