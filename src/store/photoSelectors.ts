import { createSelector } from '@reduxjs/toolkit';

import type { Item } from '@/domain/records';

import type { RootState } from './rootReducer';

function selectItemsById(state: RootState): RootState['records']['item'] {
  return state.records.item;
}

/** Includes the photos of tombstones, which Undo can restore. */
export const selectPhotoPaths: (state: RootState) => readonly string[] = createSelector(
  selectItemsById,
  (itemsById) => Object.values(itemsById).flatMap((item) => item.photoPath ?? []),
);

export const selectDeletedItemsWithPhoto: (state: RootState) => readonly Item[] = createSelector(
  selectItemsById,
  (itemsById) => Object.values(itemsById).filter((item) => item.deleted && item.photoPath),
);
