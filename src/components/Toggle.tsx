import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/themes/ThemeContext';
import { durationsMs, radii } from '@/themes/tokens';

const THUMB_TRAVEL = 20;

/** The look of a switch, for a row that is itself the control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.figure }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 50, padding: 4, borderRadius: radii.full, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.onSurfaceMuted,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
