const DISPLAY = 'Unbounded_500Medium';
const SEMIBOLD = 'Outfit_600SemiBold';
const MEDIUM = 'Outfit_500Medium';
const REGULAR = 'Outfit_400Regular';

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** The cap on the user's font scale. The largest styles scale least. */
  maxScale: number;
}

export const typography = {
  amountLarge: {
    fontFamily: DISPLAY,
    fontSize: 40,
    lineHeight: 50,
    letterSpacing: -1.2,
    maxScale: 1.3,
  },
  title: { fontFamily: DISPLAY, fontSize: 26, lineHeight: 34, letterSpacing: -0.7, maxScale: 1.4 },
  amountMedium: {
    fontFamily: DISPLAY,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
    maxScale: 2,
  },
  amountSmall: {
    fontFamily: DISPLAY,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.2,
    maxScale: 2.4,
  },
  subtitle: { fontFamily: SEMIBOLD, fontSize: 21, lineHeight: 27, maxScale: 2 },
  heading: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24, maxScale: 2.2 },
  strong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21, maxScale: 2.4 },
  input: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 21, maxScale: 2.4 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22, maxScale: 2.6 },
  label: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 19, maxScale: 2.6 },
  labelStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19, maxScale: 2.6 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18, maxScale: 2.8 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    maxScale: 2.4,
  },
  badge: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 15, maxScale: 2.8 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
