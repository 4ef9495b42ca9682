import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WidgetUpdater } from '@/services/widgets';

const SNAPSHOT_KEY = 'widgetSnapshot';

export const widgetUpdater: WidgetUpdater = {
  update: (snapshot) => AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
};
