import { widgetTypography, type WidgetTextVariant } from '@/themes/widgetTokens';

import { estimateTextWidth } from './useFittedWidth';

/** The mean character width of the body font, in multiples of the font size. */
const MEAN_CHARACTER_WIDTH = 0.53;
const MIN_TEXT_FONT_SIZE = 11;

/** The size at which `text` fits in `width`. A figure always fits; other text may be truncated. */
export function fitWidgetFontSize(text: string, variant: WidgetTextVariant, width: number): number {
  const fittedFontSize =
    variant === 'figure'
      ? width / estimateTextWidth(text)
      : Math.max(MIN_TEXT_FONT_SIZE, width / (text.length * MEAN_CHARACTER_WIDTH));
  return Math.min(widgetTypography[variant].fontSize, fittedFontSize);
}
