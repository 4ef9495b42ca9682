import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/themes/ThemeContext';

import { GradientFill } from '../GradientFill';

const FADE_HEIGHT = 18;

/** Fades scrolling content out just above its parent's top edge. */
export function BottomFade(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.fade}>
      <GradientFill
        direction="down"
        stops={[{ color: colors.surface, opacity: 0 }, { color: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
