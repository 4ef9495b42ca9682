import { useCallback, useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/haptics';
import {
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  type Backup,
  type BackupError,
} from '@/formats/backupFile';
import type { PickedFile } from '@/services/media';
import { useServices } from '@/services/ServicesContext';
import { restoreBackup } from '@/store/backupThunks';
import { useAppDispatch } from '@/store/hooks';
import type { RestoreCounts } from '@/store/restorePlan';

import { waitForPaint } from './waitForPaint';

export type RestoreError = BackupError | { code: 'tooLarge' | 'unreadable' };

export type RestoreState =
  | { step: 'idle' }
  | { step: 'reading' }
  | { step: 'refused'; error: RestoreError; fileName?: string }
  | { step: 'preview'; backup: Backup; isRestoring: boolean }
  | { step: 'restored'; counts: RestoreCounts };

interface Restore {
  state: RestoreState;
  chooseFile(): Promise<void>;
  confirmRestore(backup: Backup, undeletedItemIds: ReadonlySet<string>): Promise<void>;
  resetRestore(): void;
}

async function readBackupFile(file: PickedFile): Promise<RestoreState> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) {
    return { step: 'refused', error: { code: 'tooLarge' }, fileName: file.name };
  }
  const { backup, error } = parseBackup(await file.readBytes());
  return backup
    ? { step: 'preview', backup, isRestoring: false }
    : { step: 'refused', error, fileName: file.name };
}

/** The steps from choosing a file to merging it. Only `confirmRestore` changes any record. */
export function useRestore(): Restore {
  const { fileStorage } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  // The system rejects a second picker while one is open.
  const isPicking = useRef(false);

  const chooseFile = useCallback(async () => {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const file = await fileStorage.pickFile();
      if (!file) return;
      setState({ step: 'reading' });
      await waitForPaint();
      setState(await readBackupFile(file));
    } catch {
      setState({ step: 'refused', error: { code: 'unreadable' } });
    } finally {
      isPicking.current = false;
    }
  }, [fileStorage]);

  async function confirmRestore(
    backup: Backup,
    undeletedItemIds: ReadonlySet<string>,
  ): Promise<void> {
    setState({ step: 'preview', backup, isRestoring: true });
    await waitForPaint();
    setState({ step: 'restored', counts: dispatch(restoreBackup(backup, undeletedItemIds)) });
    playSuccessHaptic();
  }

  return { state, chooseFile, confirmRestore, resetRestore: () => setState({ step: 'idle' }) };
}
