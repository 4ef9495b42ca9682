import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ItemAvatar } from '@/components/ItemAvatar';
import { SplitRow } from '@/components/SplitRow';
import { useListRowStyles } from '@/components/useListRowStyles';
import { useUnitCostTexts } from '@/components/useUnitCostTexts';
import { toLocalInstant } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { previewRow } from '@/formats/csv/buildRecords';
import { isAcceptedRow, type ImportRow } from '@/formats/csv/importTypes';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';

const FLAG_TONES = { duplicate: 'neutral', pending: 'warning', rejected: 'danger' } as const;

export type RowFlag = keyof typeof FLAG_TONES;

interface PreviewRowProps {
  row: ImportRow;
  flag: RowFlag | null;
  today: CalendarDate;
}

/** Computes its own figures, so that only the visible rows of a large file are computed. */
export const PreviewRow = memo(function PreviewRow({
  row,
  flag,
  today,
}: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const getUnitCostTexts = useUnitCostTexts();
  const { isCompact, hasLargeText } = useLayout();
  const rowStyles = useListRowStyles();

  const { itemFields, values } = row;
  const preview = isAcceptedRow(row) ? previewRow(row, toLocalInstant(today)) : null;
  const { price, purchaseDate, currency } = itemFields ?? values;
  const name = values.name ?? t('import.row.number', { row: row.rowNumber });
  const details = [
    price !== null && formatAmount(price, currency),
    purchaseDate && formatDate(purchaseDate),
    !!values.usageCount && t('units.use.count', { count: values.usageCount }),
    preview && preview.item.status !== 'active' && t(`status.${preview.item.status}`),
  ].filter(Boolean);

  const unitCostTexts = preview && getUnitCostTexts(preview);
  const costText = unitCostTexts?.costText;
  const unitText = costText === null ? t('units.noUses') : unitCostTexts?.unitText;
  const flagText = flag && t(`import.row.${flag}`);
  const outcome = flagText ?? [costText, unitText].filter(Boolean).join(' ');

  return (
    <View
      accessible
      role="group"
      aria-label={[name, outcome, ...details].join(', ')}
      style={[rowStyles.row, rowStyles.divider]}
    >
      {!hasLargeText && (
        <ItemAvatar item={preview?.item ?? { category: values.category, icon: null }} />
      )}
      <SplitRow style={styles.text}>
        <View style={[styles.description, isCompact && styles.fullWidth]}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          {details.length > 0 && (
            <AppText variant="caption" color="onSurfaceMuted">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {flag && flagText ? (
          <Badge label={flagText} tone={FLAG_TONES[flag]} />
        ) : (
          <View style={isCompact ? styles.stackedCost : styles.cost}>
            {costText && (
              <AppText variant="amountSmall" style={styles.amount}>
                {costText}
              </AppText>
            )}
            <AppText variant="caption" color="onSurfaceMuted">
              {unitText}
            </AppText>
          </View>
        )}
      </SplitRow>
    </View>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 3 },
  cost: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  fullWidth: { flexBasis: '100%', marginBottom: 3 },
  stackedCost: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    maxWidth: '100%',
  },
  amount: { maxWidth: '100%' },
});
