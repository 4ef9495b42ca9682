import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, useTheme } from '@/themes/ThemeContext';
import { radii } from '@/themes/tokens';

import { GradientFill } from './GradientFill';

/** The dark card. Its content uses the `onCard` colours. */
export function NavyCard({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const { cardGradient } = useTheme();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <GradientFill stops={cardGradient.map((color) => ({ color }))} direction="diagonal" />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, cardGradient, colorScheme }) => ({
  card: {
    overflow: 'hidden',
    paddingHorizontal: 20,
    paddingVertical: 16,
    borderRadius: radii.card,
    borderWidth: colorScheme === 'dark' ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: cardGradient[0],
  },
}));
