import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { useFormatters } from '@/i18n/LocaleProvider';
import type { ColorName } from '@/themes/colors';
import { useTheme } from '@/themes/ThemeContext';
import { durationsMs, radii } from '@/themes/tokens';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';

const TONES = {
  primary: { fill: 'primary', text: 'onPrimary' },
  success: { fill: 'success', text: 'onPrimary' },
  warning: { fill: 'warningFill', text: 'onWarningFill' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

const DOT_ROW_OFFSETS = ['16%', '50%', '84%'];
const MAX_LABELLED_RATIO = 9.99;

interface MeterProps {
  label: string;
  /** The thumb stops at 1; its text shows the whole value. */
  ratio: number;
  tone?: keyof typeof TONES;
}

export function Meter({ label, ratio, tone = 'primary' }: MeterProps): ReactNode {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const fillColor = colors[TONES[tone].fill];
  const cappedRatio = Math.min(1, ratio);
  const percentText =
    ratio > MAX_LABELLED_RATIO ? `>${formatPercent(MAX_LABELLED_RATIO)}` : formatPercent(ratio);

  const position = useSharedValue(0);
  useEffect(() => {
    position.set(withTiming(cappedRatio, { duration: durationsMs.meter }));
  }, [cappedRatio, position]);
  const filledStyle = useAnimatedStyle(() => ({ flexGrow: position.get() * 100 }));
  const remainingStyle = useAnimatedStyle(() => ({ flexGrow: (1 - position.get()) * 100 }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(cappedRatio * 100)}
      aria-valuetext={percentText}
      style={styles.track}
    >
      <Animated.View style={filledStyle}>
        <View style={styles.trail}>
          <GradientFill
            direction="right"
            stops={[
              { color: fillColor, opacity: 0 },
              { color: fillColor, opacity: 0.45 },
            ]}
          />
        </View>
      </Animated.View>
      <View style={[styles.thumb, { backgroundColor: fillColor }]}>
        <AppText variant="amountSmall" color={TONES[tone].text} shrinkFactor={0.86}>
          {percentText}
        </AppText>
      </View>
      <Animated.View style={remainingStyle}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {DOT_ROW_OFFSETS.map((offset) => (
            <Line
              key={offset}
              x1={6}
              x2={800}
              y1={offset}
              y2={offset}
              stroke={colors.onSurfaceMuted}
              strokeOpacity={0.36}
              strokeWidth={4.5}
              strokeLinecap="round"
              strokeDasharray="0.01 12"
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const THUMB_HEIGHT = 36;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', overflow: 'hidden' },
  // The trail runs under the thumb's rounded end.
  trail: { position: 'absolute', top: 0, bottom: 0, left: 0, right: -THUMB_HEIGHT / 2 },
  thumb: {
    minHeight: THUMB_HEIGHT,
    minWidth: 52,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
