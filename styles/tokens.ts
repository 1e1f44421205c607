import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { input: 12, tile: 14, card: 20, sheet: 24, full: 999 } as const;

/** Minimum width and height of a touch target, in dp. */
export const MIN_TOUCH_TARGET = 44;

export const MAX_FONT_SCALE = 2;
/** For titles and controls in headers, which do not scroll away. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.5 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  bodyLarge: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  bodySmall: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  card: '0 1px 3px rgba(6, 23, 26, 0.07)',
  floating: '0 5px 12px rgba(6, 23, 26, 0.2)',
} as const;

export const durationsMs = { fast: 160, normal: 240 } as const;
