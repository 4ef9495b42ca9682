import { randomUUID } from 'expo-crypto';

import type { AppRecord } from '@/domain/records';
import type { Clock, KeyValueStorage } from '@/services/types';
import { openStore } from '@/store/openStore';
import { preferencesChanged, type Preferences } from '@/store/preferencesSlice';
import { recordsStored } from '@/store/recordsSlice';

export interface Seed {
  records: readonly AppRecord[];
  preferences?: Partial<Preferences>;
}

/** Writes `seed` through the app's own store, so that it has the current storage format. */
export async function seedStorage(
  storage: KeyValueStorage,
  clock: Clock,
  { records, preferences = {} }: Seed,
): Promise<void> {
  const { store, flush, close } = await openStore({ storage, clock, createId: randomUUID });
  store.dispatch(recordsStored(records));
  store.dispatch(preferencesChanged(preferences));
  await flush();
  close();
}
