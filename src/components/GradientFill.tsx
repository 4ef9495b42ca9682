import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  down: { x1: 0, y1: 0, x2: 0, y2: 1 },
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
  diagonal: { x1: 0.2, y1: -0.2, x2: 0.9, y2: 1.2 },
};

interface GradientFillProps {
  /** Evenly spaced. */
  stops: readonly { color: string; opacity?: number }[];
  direction: keyof typeof END_POINTS;
}

/** Fills its parent. */
export function GradientFill({ stops, direction }: GradientFillProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} {...END_POINTS[direction]}>
            {stops.map(({ color, opacity = 1 }, index) => (
              <Stop
                key={index}
                offset={index / (stops.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
