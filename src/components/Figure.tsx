import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { ColorName } from '@/themes/colors';
import { durationsMs } from '@/themes/tokens';

import { AppText } from './AppText';
import { useFittedWidth } from './useFittedWidth';

interface FigureProps {
  text: string;
  variant?: 'amountLarge' | 'title' | 'amountMedium' | 'amountSmall';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** A large number that shrinks to its parent's width and animates when it changes. */
export function Figure({
  text,
  variant = 'amountLarge',
  color = 'headline',
  align,
}: FigureProps): ReactNode {
  const { shrinkFactor, onLayout } = useFittedWidth(text, variant);
  const progress = useSharedValue(1);
  const shownText = useRef(text);

  useEffect(() => {
    if (shownText.current === text) return;
    shownText.current = text;
    progress.set(
      withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: durationsMs.figure })),
    );
  }, [text, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * 6 }],
  }));

  return (
    <Animated.View onLayout={onLayout} style={[styles.container, animatedStyle]}>
      <AppText variant={variant} color={color} align={align} shrinkFactor={shrinkFactor}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
