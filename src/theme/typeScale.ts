import type { TextStyle } from 'react-native';

interface TypeStyle extends Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  fontSize: number;
  lineHeight: number;
  /** Limits the product of the app's text size and the system's. */
  maxScale: number;
}

const fontFamily = 'Bitter-Bold';

export const typeScale = {
  display: { fontFamily, fontSize: 52, lineHeight: 60, maxScale: 1.1 },
  title: { fontFamily, fontSize: 30, lineHeight: 36, maxScale: 1.2 },
  metric: { fontFamily, fontSize: 26, lineHeight: 32, maxScale: 1.2 },
  heading: { fontFamily, fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  subheading: { fontFamily, fontSize: 17, lineHeight: 22, maxScale: 1.8 },
  button: { fontWeight: '600', fontSize: 16, lineHeight: 21, maxScale: 1.6 },
  compactButton: {
    fontWeight: '600',
    fontSize: 15,
    lineHeight: 21,
    maxScale: 1.6,
  },
  label: { fontWeight: '600', fontSize: 15, lineHeight: 21, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  badge: { fontWeight: '600', fontSize: 12, lineHeight: 16, maxScale: 1.3 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof typeScale;

export const CHART_LABEL_FONT_SIZE = 11;

export const TEXT_SIZE_SCALES = { standard: 1, large: 1.15, largest: 1.35 };
