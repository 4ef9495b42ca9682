import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import type { ComparisonCell } from './useComparisonRows';

export const CELL_PADDING = spacing.sm;

export function CellValue({ cell: { text, isLowest } }: { cell: ComparisonCell }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (text === null) {
    return (
      <AppText variant="caption" color="onSurfaceMuted" align="right">
        {t('units.noUses')}
      </AppText>
    );
  }
  return (
    <View style={[styles.value, isLowest && styles.lowest]}>
      <AppText
        variant={isLowest ? 'labelStrong' : 'label'}
        color={isLowest ? 'success' : 'onSurface'}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  value: { paddingVertical: spacing.xs },
  // The pill extends past its column, so that its digits align with those above.
  lowest: {
    marginRight: -CELL_PADDING,
    paddingHorizontal: CELL_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.successMuted,
  },
}));
