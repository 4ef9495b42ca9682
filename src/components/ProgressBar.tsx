import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/themes/ThemeContext';
import { radii } from '@/themes/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
}

export function ProgressBar({ label, ratio }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, minWidth: 8, borderRadius: radii.full, backgroundColor: colors.primary },
}));
