import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { ChoiceSheet } from '@/components/sheet/ChoiceSheet';
import { truncateText } from '@/domain/limits';
import { IMPORT_FIELDS, type ColumnRole, type CsvTable } from '@/formats/csv/importTypes';
import { assignRole } from '@/formats/csv/matchColumns';

import { useColumnName } from './useColumnName';

const EXAMPLE_ROW_COUNT = 200;
const EXAMPLE_COUNT = 3;
const EXAMPLES_LENGTH = 36;
const ROLES: readonly ColumnRole[] = ['ignored', 'noteLine', ...IMPORT_FIELDS];

const ROLE_ICONS: Record<ColumnRole, IconName> = {
  name: 'tag-outline',
  price: 'cash',
  currency: 'currency-usd',
  purchaseDate: 'calendar-blank-outline',
  category: 'shape-outline',
  usageCount: 'counter',
  extraCosts: 'wrench-outline',
  status: 'flag-outline',
  statusDate: 'calendar-check-outline',
  saleProceeds: 'cash-refund',
  trackingMode: 'swap-horizontal',
  goalTarget: 'target',
  notes: 'note-text-outline',
  icon: 'image-outline',
  noteLine: 'note-plus-outline',
  ignored: 'eye-off-outline',
};

/** A column's first distinct values, as one short line. */
function formatExamples(table: CsvTable, columnIndex: number): string {
  const texts = table.rows.slice(0, EXAMPLE_ROW_COUNT).map(({ cells }) => cells[columnIndex]);
  const line = [...new Set(texts.filter(Boolean))].slice(0, EXAMPLE_COUNT).join(' · ');
  const shortLine = truncateText(line, EXAMPLES_LENGTH);
  return (shortLine === line ? line : `${shortLine}…`).replace(/\s+/g, ' ');
}

interface ColumnListProps {
  table: CsvTable;
  roles: readonly ColumnRole[];
  onChange(roles: ColumnRole[]): void;
}

export function ColumnList({ table, roles, onChange }: ColumnListProps): ReactNode {
  const { t } = useTranslation();
  const getColumnName = useColumnName(table);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const examples = useMemo(
    () => table.headers.map((_, index) => formatExamples(table, index)),
    [table],
  );

  return (
    <>
      <AppText variant="caption" color="onSurfaceMuted">
        {t('import.columns.hint')}
      </AppText>
      <SettingsGroup>
        {roles.map((role, index) => (
          <SettingsRow
            key={index}
            icon={ROLE_ICONS[role]}
            label={getColumnName(index)}
            value={t(`import.role.${role}`)}
            description={examples[index] || t('import.columns.empty')}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </SettingsGroup>
      {editedIndex !== null && (
        <ChoiceSheet
          title={getColumnName(editedIndex)}
          choices={ROLES.map((role) => ({
            value: role,
            label: t(`import.role.${role}`),
            icon: ROLE_ICONS[role],
          }))}
          value={roles[editedIndex] ?? 'ignored'}
          onSelect={(role) => onChange(assignRole(roles, editedIndex, role))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
