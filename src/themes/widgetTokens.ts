import { darkTheme, getCategoryColor, lightTheme, type Theme } from './themes';
import { typography } from './typography';

export interface WidgetPalette {
  background: string;
  text: string;
  caption: string;
  icon: string;
  iconBackground: string;
  /** The "+1" label and the meter's fill. */
  accent: string;
  accentBackground: string;
}

export type WidgetColors = Record<Theme['colorScheme'], WidgetPalette>;

interface WidgetColorOptions {
  /** The item's category colour. Without it the icon is neutral. */
  colorIndex?: number;
  isWarning?: boolean;
}

function getPalette(theme: Theme, { colorIndex, isWarning }: WidgetColorOptions): WidgetPalette {
  const { colors } = theme;
  const isNeutral = colorIndex === undefined;
  return {
    background: colors.surface,
    text: colors.onSurface,
    caption: isWarning ? colors.warning : colors.onSurfaceMuted,
    icon: isNeutral ? colors.primary : colors.onPrimary,
    iconBackground: isNeutral ? colors.primaryMuted : getCategoryColor(theme, colorIndex),
    accent: isWarning ? colors.warningFill : colors.primary,
    accentBackground: colors.primaryMuted,
  };
}

export function getWidgetColors(options: WidgetColorOptions = {}): WidgetColors {
  return { light: getPalette(lightTheme, options), dark: getPalette(darkTheme, options) };
}

/** In points, for a square widget with sides of `side`. */
export const widgetSizes = {
  side: 160,
  padding: 16,
  radius: 24,
  circle: 44,
  icon: 22,
  meterWidth: 60,
  meterHeight: 6,
} as const;

export const widgetTypography = {
  title: { fontFamily: typography.labelStrong.fontFamily, fontSize: 14 },
  figure: { fontFamily: typography.title.fontFamily, fontSize: 25 },
  caption: { fontFamily: typography.caption.fontFamily, fontSize: 13 },
  action: { fontFamily: typography.strong.fontFamily, fontSize: 16 },
} as const;

export type WidgetTextVariant = keyof typeof widgetTypography;
