import type { WidgetUpdater } from '@/services/widgets';

/** Keeps the latest snapshot in `localStorage`, where it can be inspected. */
export const widgetUpdater: WidgetUpdater = {
  update: async (snapshot) => localStorage.setItem('dev/widgetSnapshot', JSON.stringify(snapshot)),
};
