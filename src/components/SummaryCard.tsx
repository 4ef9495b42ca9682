import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

import { NavyCard } from './NavyCard';
import { StatisticBlock, type Statistic } from './StatisticBlock';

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
          <StatisticBlock
            label={label}
            value={value}
            isOnNavyCard
            style={[styles.statistic, !isStacked && styles.equalWidth]}
          />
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
