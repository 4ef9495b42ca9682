import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

import { sizes } from './tokens';
import { typography, type TextVariant, type TypeStyle } from './typography';

export interface Layout {
  /** Two panes fit side by side. */
  isWide: boolean;
  /** The window is narrow for its text size, so side-by-side parts stack. */
  isCompact: boolean;
  hasLargeText: boolean;
  /** The width of the left pane of a wide layout. */
  sidePaneWidth: number;
  systemFontScale: number;
  /** The app's own multiplier on top of `systemFontScale`. */
  textScale: number;
}

const MIN_REGULAR_WIDTH = 350;
const LARGE_TEXT_SCALE = 1.3;

export function calculateLayout(width: number, systemFontScale: number, textScale: number): Layout {
  const hasLargeText = systemFontScale * textScale > LARGE_TEXT_SCALE;
  return {
    isWide: width >= sizes.wideLayout,
    isCompact: width < MIN_REGULAR_WIDTH || hasLargeText,
    hasLargeText,
    sidePaneWidth: Math.max(384, Math.min(440, Math.round(width * 0.4))),
    systemFontScale,
    textScale,
  };
}

export const LayoutContext = createContext<Layout>(calculateLayout(390, 1, 1));

export function useLayout(): Layout {
  return useContext(LayoutContext);
}

export interface ScaledTypeStyle {
  style: TextStyle & { fontSize: number; lineHeight: number };
  maxFontSizeMultiplier: number;
  /** The font size on screen, after the system's scaling. */
  renderedFontSize: number;
}

/** `shrinkFactor`, at most 1, scales the style down to fit a width. */
export function useTypeStyle(variant: TextVariant, shrinkFactor = 1): ScaledTypeStyle {
  const { systemFontScale, textScale } = useLayout();
  const { maxScale, ...style }: TypeStyle = typography[variant];
  const factor = Math.min(textScale, maxScale) * shrinkFactor;
  const fontSize = style.fontSize * factor;
  return {
    style: {
      ...style,
      fontSize,
      lineHeight: style.lineHeight * factor,
      // Stays undefined where unset, because 0 turns kerning off on iOS.
      letterSpacing: style.letterSpacing && style.letterSpacing * factor,
    },
    maxFontSizeMultiplier: maxScale,
    renderedFontSize: fontSize * Math.min(systemFontScale, maxScale),
  };
}
