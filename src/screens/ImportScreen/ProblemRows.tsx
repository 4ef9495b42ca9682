import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { SplitRow } from '@/components/SplitRow';
import type { ProblemGroup, ProblemOccurrence } from '@/formats/csv/planImport';
import { createStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

interface ProblemHeadingProps {
  group: ProblemGroup;
  columnName: string | null;
  /** The group is a question that the user has yet to answer. */
  isPending: boolean;
}

export function ProblemHeading({ group, columnName, isPending }: ProblemHeadingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isError = group.severity === 'error' && !isPending;
  const warningLabel = t(isPending ? 'import.row.pending' : 'import.problems.adjusted');
  const rowCountText = t('import.review.rows', { count: group.occurrences.length });
  return (
    <View style={styles.heading}>
      <AppText variant="strong" role="heading">
        {t(`import.problem.${group.code}`)}
      </AppText>
      <SplitRow>
        <AppText variant="caption" color="onSurfaceMuted">
          {columnName ? `${columnName} · ${rowCountText}` : rowCountText}
        </AppText>
        <Badge
          label={isError ? t('import.row.rejected') : warningLabel}
          tone={isError ? 'danger' : 'warning'}
        />
      </SplitRow>
    </View>
  );
}

export function ProblemRow({
  occurrence: { row, text },
}: {
  occurrence: ProblemOccurrence;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowLabel = t('import.row.number', { row: row.rowNumber });
  const { name } = row.values;
  return (
    <View
      accessible
      role="group"
      aria-label={[rowLabel, name, text].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <SplitRow>
        <AppText numberOfLines={2}>{name ? `${rowLabel} · ${name}` : rowLabel}</AppText>
        {text !== '' && (
          <AppText variant="labelStrong" numberOfLines={2}>
            {text}
          </AppText>
        )}
      </SplitRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: 2, paddingTop: spacing.gutter, paddingBottom: spacing.sm },
  row: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
}));
