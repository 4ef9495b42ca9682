import { typography } from './typography';

/** The share card's design size in points. The image has `pixelRatio` pixels per point. */
export const shareCardSize = { width: 360, height: 450, padding: 26, pixelRatio: 3 } as const;

const { amountLarge, strong, body } = typography;

/** In points of `shareCardSize`. They do not follow the user's text size. */
export const shareCardTypography = {
  name: { fontFamily: strong.fontFamily, fontSize: 22, lineHeight: 27 },
  longName: { fontFamily: strong.fontFamily, fontSize: 16, lineHeight: 20 },
  figure: { fontFamily: amountLarge.fontFamily, fontSize: 58, lineHeight: 68 },
  caption: { fontFamily: body.fontFamily, fontSize: 19, lineHeight: 25 },
  fact: { fontFamily: amountLarge.fontFamily, fontSize: 19, lineHeight: 26 },
  detail: { fontFamily: body.fontFamily, fontSize: 14, lineHeight: 19 },
  brand: { fontFamily: amountLarge.fontFamily, fontSize: 13, lineHeight: 19 },
} as const;

export type ShareCardTextVariant = keyof typeof shareCardTypography;
