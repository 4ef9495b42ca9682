import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import type { WaitProgress } from '@/domain/coolingOff';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useTheme } from '@/themes/ThemeContext';
import { sizes } from '@/themes/tokens';

const SIZE = sizes.touchTarget;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Decorative: the row's text states the days left. */
export function CountdownRing({ progress }: { progress: WaitProgress }): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const text = formatNumber(progress.remainingDayCount);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.surfaceMuted} />
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress.ratio, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText
        variant="amountSmall"
        shrinkFactor={text.length > 2 ? 0.8 : 0.93}
        allowFontScaling={false}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
