import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

export function OutlinedCard({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
