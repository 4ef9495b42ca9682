import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/Toast';
import type { Item } from '@/domain/records';
import type { AcceptedRow } from '@/formats/csv/importTypes';
import { importItems, undoImport } from '@/store/csvThunks';
import { useAppDispatch } from '@/store/hooks';

export type ImportRun =
  | { status: 'idle' }
  | { status: 'running'; progressRatio: number }
  | { status: 'finished'; rows: readonly AcceptedRow[]; items: readonly Item[] };

interface ImportRunControls {
  run: ImportRun;
  startImport(rows: readonly AcceptedRow[]): void;
  undoRun(): void;
  /** Keeps Undo in reach for a moment after the result screen closes. */
  showUndoToast(message: string): void;
}

/** Leaving the screen cancels an unfinished import, which has stored nothing by then. */
export function useImportRun(): ImportRunControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [run, setRun] = useState<ImportRun>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runImport(rows: readonly AcceptedRow[]): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const onProgress = (progressRatio: number): void =>
      setRun({ status: 'running', progressRatio });
    onProgress(0);
    const items = await dispatch(
      importItems(rows, { signal: controllerRef.current.signal, onProgress }),
    );
    if (!items) return;
    playSuccessHaptic();
    setRun({ status: 'finished', rows, items });
  }

  function undoRun(): void {
    if (run.status !== 'finished') return;
    dispatch(undoImport(run.items));
    controllerRef.current = null;
    setRun({ status: 'idle' });
    showToast({ message: t('import.result.undone') });
  }

  function showUndoToast(message: string): void {
    showToast({ message, action: { label: t('common.undo'), onPress: undoRun } });
  }

  return { run, startImport: (rows) => void runImport(rows), undoRun, showUndoToast };
}
