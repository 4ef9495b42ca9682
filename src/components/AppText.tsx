import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { useTypeStyle } from '@/themes/LayoutContext';
import { useTheme } from '@/themes/ThemeContext';
import type { TextVariant } from '@/themes/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  shrinkFactor?: number;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  shrinkFactor,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const typeStyle = useTypeStyle(variant, shrinkFactor);
  return (
    <Text
      maxFontSizeMultiplier={typeStyle.maxFontSizeMultiplier}
      style={[typeStyle.style, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
