import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { estimateTextWidth } from '@/components/useFittedWidth';
import { lightColors, type ColorName } from '@/themes/colors';
import { shareCardTypography, type ShareCardTextVariant } from '@/themes/shareCardTokens';

// Chinese and Japanese glyphs are a full em wide, which `estimateTextWidth` does not allow for.
const FULL_WIDTH_CHARACTERS = /[\u3000-\u9fff\uff00-\uffef]/g;
const FULL_WIDTH_EXTRA = 0.2;

interface CardTextProps {
  variant: ShareCardTextVariant;
  /** The card's width on screen divided by its design width. */
  scale: number;
  color?: ColorName;
  /** Shrinks the text to one line of this width, in design points. */
  maxWidth?: number;
  numberOfLines?: number;
  children: string;
}

function estimateWidth(text: string): number {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  return estimateTextWidth(text) + fullWidthCount * FULL_WIDTH_EXTRA;
}

/** Text whose size and colour ignore the user's text size and theme. */
export function CardText({
  variant,
  scale,
  color = 'onCard',
  maxWidth = Infinity,
  numberOfLines,
  children,
}: CardTextProps): ReactNode {
  const { fontFamily, fontSize, lineHeight } = shareCardTypography[variant];
  const factor = scale * Math.min(1, maxWidth / (estimateWidth(children) * fontSize));
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={numberOfLines}
      style={{
        flexShrink: 1,
        fontFamily,
        fontSize: fontSize * factor,
        lineHeight: lineHeight * factor,
        color: lightColors[color],
      }}
    >
      {children}
    </Text>
  );
}
