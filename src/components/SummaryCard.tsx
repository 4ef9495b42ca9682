import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Figure } from './Figure';
import { NavyCard } from './NavyCard';

export interface Statistic {
  label: string;
  value: string;
}

export function SummaryCard({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const styles = useStyles();
  const { isCompact, hasLargeText } = useLayout();
  const maxValueLength = isCompact ? 10 : 13;
  const isStacked = hasLargeText || statistics.some(({ value }) => value.length > maxValueLength);
  return (
    <NavyCard style={isStacked ? styles.column : styles.row}>
      {statistics.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <View
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.statistic, !isStacked && styles.equalWidth]}
          >
            <AppText variant="caption" color="onCardMuted">
              {label}
            </AppText>
            <Figure text={value} variant="amountMedium" color="onCard" />
          </View>
        </Fragment>
      ))}
    </NavyCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { gap: spacing.md },
  statistic: { gap: 3, justifyContent: 'space-between' },
  equalWidth: { flex: 1 },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.cardDivider },
}));
