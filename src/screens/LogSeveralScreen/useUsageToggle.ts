import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/components/haptics';
import { showToast } from '@/components/Toast';
import { hasUsageDetails } from '@/domain/dailyUsage';
import type { CalendarDate, Item, UsageRecord } from '@/domain/records';
import { useAppStore } from '@/store/hooks';
import { logUsage } from '@/store/itemThunks';
import { updateRecords } from '@/store/recordThunks';
import { selectDailyUsage } from '@/store/usageSelectors';

export interface UsageRemoval {
  item: Item;
  date: CalendarDate;
  usageRecords: readonly UsageRecord[];
}

interface UsageToggle {
  /** Stable while `date` is. */
  toggleUsage(item: Item): void;
  /** The uses with a note or a quantity that wait for the user's confirmation. */
  pendingRemoval: UsageRemoval | null;
  removeUsage(removal: UsageRemoval): void;
  cancelRemoval(): void;
}

/** Logs or deletes an item's uses on `date`. Every change is saved at once. */
export function useUsageToggle(date: CalendarDate): UsageToggle {
  const { t } = useTranslation();
  const store = useAppStore();
  const [pendingRemoval, setPendingRemoval] = useState<UsageRemoval | null>(null);

  const removeUsage = useCallback(
    ({ item, date: removalDate, usageRecords }: UsageRemoval) => {
      function undoRemoval(): void {
        // A tick since the removal stands for the same use, so the restored records replace it.
        const laterRecords = selectDailyUsage(store.getState(), removalDate).get(item.id) ?? [];
        store.dispatch(updateRecords(laterRecords, { deleted: true }));
        store.dispatch(updateRecords(usageRecords, { deleted: false }));
      }

      setPendingRemoval(null);
      store.dispatch(updateRecords(usageRecords, { deleted: true }));
      showToast({
        message: t('logSeveral.removed', { name: item.name }),
        action: {
          label: t('common.undo'),
          onPress: undoRemoval,
        },
      });
    },
    [store, t],
  );

  const toggleUsage = useCallback(
    (item: Item) => {
      playSelectionHaptic();
      // Read from the store, so that a second tap before the next render never logs twice.
      const usageRecords = selectDailyUsage(store.getState(), date).get(item.id);
      if (!usageRecords) store.dispatch(logUsage(item, { date }));
      else if (hasUsageDetails(usageRecords)) setPendingRemoval({ item, date, usageRecords });
      else removeUsage({ item, date, usageRecords });
    },
    [store, date, removeUsage],
  );

  return { toggleUsage, pendingRemoval, removeUsage, cancelRemoval: () => setPendingRemoval(null) };
}
