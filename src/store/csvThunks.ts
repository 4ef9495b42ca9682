import type { CalendarDate, Item } from '@/domain/records';
import { buildImportedRecords } from '@/formats/csv/buildRecords';
import { formatItemsCsv } from '@/formats/csv/exportCsv';
import type { AcceptedRow } from '@/formats/csv/importTypes';
import { mapInBatches, type BatchOptions } from '@/formats/csv/mapInBatches';

import { selectExtraCosts, selectItemSummaries } from './itemSelectors';
import { preferencesChanged } from './preferencesSlice';
import { recordsStored } from './recordsSlice';
import { updateRecords } from './recordThunks';
import type { AppThunk } from './rootReducer';

/**
 * Stores every row in one action and selects the first one's currency tab. Resolves with null,
 * having stored nothing, when `options.signal` is aborted.
 */
export function importItems(
  rows: readonly AcceptedRow[],
  options?: BatchOptions,
): AppThunk<Promise<Item[] | null>> {
  return async (dispatch, _getState, { clock, createId }) => {
    const now = clock.now();
    const imported = await mapInBatches(
      rows,
      (row) => buildImportedRecords(row, createId, now),
      options,
    );
    if (!imported) return null;

    const items = imported.map(({ item }) => item);
    const children = imported.flatMap(({ extraCosts, statusEvents }) => [
      ...extraCosts,
      ...statusEvents,
    ]);
    dispatch(recordsStored([...items, ...children]));
    if (items[0]) dispatch(preferencesChanged({ selectedCurrency: items[0].currency }));
    return items;
  };
}

/** Writes tombstones, because the items may already have synced. */
export function undoImport(items: readonly Item[]): AppThunk {
  return updateRecords(items, { deleted: true });
}

/** One row per item, in the name order of `locale`. */
export function exportItemsCsv(locale: string, today: CalendarDate): AppThunk<string> {
  return (_dispatch, getState) => {
    const state = getState();
    return formatItemsCsv(
      selectItemSummaries(state, locale, today).map((summary) => ({
        ...summary,
        extraCosts: selectExtraCosts(state, summary.item.id),
      })),
    );
  };
}
