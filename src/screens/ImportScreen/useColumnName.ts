import { useTranslation } from 'react-i18next';

import type { CsvTable } from '@/formats/csv/importTypes';

/** Returns a function that gives a column's header, or its number when it has none. */
export function useColumnName(table: CsvTable): (columnIndex: number) => string {
  const { t } = useTranslation();
  return (columnIndex) =>
    table.headers[columnIndex] || t('import.columns.unnamed', { number: columnIndex + 1 });
}
