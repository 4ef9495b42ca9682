import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/themes/ThemeContext';

import { GradientFill } from '../GradientFill';

/** The tint behind every screen. */
export const HeaderGradient = memo(function HeaderGradient(): ReactNode {
  const { headerGradient, headerGlows } = useTheme();
  const { width, height } = useWindowDimensions();
  const idPrefix = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <GradientFill stops={headerGradient.map((color) => ({ color }))} direction="down" />
      <Svg width={width} height={height} style={styles.fill}>
        <Defs>
          {headerGlows.map(({ color, opacity }, index) => (
            <RadialGradient key={index} id={`${idPrefix}${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {headerGlows.map(({ x, y, radiusX, radiusY }, index) => (
          <Ellipse
            key={index}
            cx={x * width}
            cy={y}
            rx={radiusX * width}
            ry={radiusY}
            fill={`url(#${idPrefix}${index})`}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
