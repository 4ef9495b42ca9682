import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WidgetSnapshot } from '@/services/widgets';

// Outside the store's key prefix, whose keys must all be records.
const SNAPSHOT_KEY = 'widgets/snapshot';

export function writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  return AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/** Null before the app's first launch. */
export async function readSnapshot(): Promise<WidgetSnapshot | null> {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return json === null ? null : JSON.parse(json);
}
