import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useTypeStyle } from '@/themes/LayoutContext';
import type { TextVariant } from '@/themes/typography';

const MIN_FONT_SIZE = 11;

/** An upper estimate for the display font, in multiples of the font size. */
export function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[.,'’\s]/g)?.length ?? 0;
  return narrowCount * 0.32 + (text.length - narrowCount) * 0.87;
}

interface FittedWidth {
  shrinkFactor: number;
  /** For a container whose width does not depend on the text. */
  onLayout(event: LayoutChangeEvent): void;
}

/** How far `text` must shrink to fit one line of its container. */
export function useFittedWidth(text: string, variant: TextVariant): FittedWidth {
  const [availableWidth, setAvailableWidth] = useState(0);
  const { renderedFontSize } = useTypeStyle(variant);
  const fittedFontSize = Math.max(MIN_FONT_SIZE, availableWidth / estimateTextWidth(text));
  return {
    shrinkFactor: availableWidth === 0 ? 1 : Math.min(1, fittedFontSize / renderedFontSize),
    onLayout: (event) => setAvailableWidth(event.nativeEvent.layout.width),
  };
}
