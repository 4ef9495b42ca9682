import { useRef, useState } from 'react';

import type { CsvTable } from '@/formats/csv/importTypes';
import {
  assertFileSize,
  CsvFileError,
  readCsvTable,
  type CsvFileErrorCode,
} from '@/formats/csv/readTable';
import { useServices } from '@/services/ServicesContext';

export interface CsvFile {
  /** Differs for every pick, also of the same file. */
  key: number;
  name: string;
  table: CsvTable;
}

export interface FileFailure {
  code: CsvFileErrorCode | 'unreadable';
  rowNumber?: number;
}

export type CsvFileState =
  | { status: 'none' | 'reading' }
  | { status: 'failed'; failure: FileFailure }
  | { status: 'read'; file: CsvFile };

/** Cancelling the picker keeps the current state. */
export function useCsvFile(): { state: CsvFileState; pickFile(): void } {
  const { fileStorage } = useServices();
  const [state, setState] = useState<CsvFileState>({ status: 'none' });
  const pickCount = useRef(0);
  const isPicking = useRef(false);

  async function pickAndRead(): Promise<void> {
    // The system picker rejects a second request while it is opening.
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const pickedFile = await fileStorage.pickFile();
      if (!pickedFile) return;
      assertFileSize(pickedFile.byteCount);
      setState({ status: 'reading' });
      const table = readCsvTable(await pickedFile.readBytes());
      pickCount.current += 1;
      setState({ status: 'read', file: { key: pickCount.current, name: pickedFile.name, table } });
    } catch (error) {
      const failure = error instanceof CsvFileError ? error : { code: 'unreadable' as const };
      setState({ status: 'failed', failure });
    } finally {
      isPicking.current = false;
    }
  }

  return { state, pickFile: () => void pickAndRead() };
}
