import { useEffect, useRef, useState } from 'react';

import type { CsvTable, ImportContext, ImportOptions, ImportRow } from '@/formats/csv/importTypes';
import { mapInBatches } from '@/formats/csv/mapInBatches';
import { createRowReader } from '@/formats/csv/readRows';

interface ImportRowsState {
  /** The latest complete reading, which stays on screen while the next one is made. */
  rows: readonly ImportRow[] | null;
  /** Whether `rows` was read with the current options. */
  isCurrent: boolean;
  /** The progress of the first reading. Later ones would re-render the list on every batch. */
  progressRatio: number;
}

/** Reads the table in batches, and again whenever `options` changes. */
export function useImportRows(
  table: CsvTable,
  options: ImportOptions,
  context: ImportContext,
): ImportRowsState {
  const [result, setResult] = useState<{ rows: ImportRow[]; options: ImportOptions } | null>(null);
  const [progressRatio, setProgressRatio] = useState(0);
  const hasResult = useRef(false);

  useEffect(() => {
    const controller = new AbortController();
    const onProgress = hasResult.current ? undefined : setProgressRatio;
    const readRow = createRowReader(table, options, context);
    void mapInBatches(table.rows, readRow, { signal: controller.signal, onProgress }).then(
      (rows) => {
        if (!rows) return;
        hasResult.current = true;
        setResult({ rows, options });
      },
    );
    return () => controller.abort();
  }, [table, options, context]);

  return { rows: result?.rows ?? null, isCurrent: result?.options === options, progressRatio };
}
