import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDeletedItemsWithPhoto, selectPhotoPaths } from '@/store/photoSelectors';
import { updateRecords } from '@/store/recordThunks';

/** Outlasts Undo, also one that is tapped on a linked device and then synced. */
const DELETED_ITEM_RETENTION_MS = 20_000;
/** Lets the record that dropped a photo reach storage, or fail to, before the file is deleted. */
const FILE_DELETION_DELAY_MS = 1_000;

function useIsEditorOpen(): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation.getState()?.routes.some(({ name }) => name === 'ItemEditor') ?? false,
  );
}

/** Clears `photoPath` on tombstones once their deletion can no longer be undone. */
function useDeletedItemRelease(isPaused: boolean): void {
  const dispatch = useAppDispatch();
  const deletedItems = useAppSelector(selectDeletedItemsWithPhoto, shallowEqual);

  useEffect(() => {
    if (isPaused || deletedItems.length === 0) return;
    const timer = setTimeout(
      () => dispatch(updateRecords(deletedItems, { photoPath: null })),
      DELETED_ITEM_RETENTION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPaused, deletedItems, dispatch]);
}

function useOrphanDeletion(isPaused: boolean): void {
  const { fileStorage } = useServices();
  const referencedPaths = useAppSelector(selectPhotoPaths, shallowEqual);

  useEffect(() => {
    if (isPaused) return;
    let isCurrent = true;
    async function deleteOrphans(): Promise<void> {
      const storedPaths = await fileStorage.listPhotoPaths();
      if (!isCurrent) return;
      const orphanPaths = storedPaths.filter((path) => !referencedPaths.includes(path));
      await Promise.all(orphanPaths.map((path) => fileStorage.deletePhoto(path)));
    }
    // After a failure, the next run deletes the remaining files.
    const timer = setTimeout(() => deleteOrphans().catch(() => {}), FILE_DELETION_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isPaused, referencedPaths, fileStorage]);
}

/**
 * Deletes the photo files that no item refers to. It pauses while the editor is open, because the
 * form holds an unsaved photo, and while writes fail, because storage holds the older records.
 */
export function usePhotoCleanup(): void {
  const isEditorOpen = useIsEditorOpen();
  const isWriteFailing = useAppSelector((state) => state.storageStatus.isWriteFailing);
  const isPaused = isEditorOpen || isWriteFailing;
  useDeletedItemRelease(isPaused);
  useOrphanDeletion(isPaused);
}
