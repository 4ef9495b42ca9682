import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/Toast';
import type { Item } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppStore } from '@/store/hooks';
import { selectItemSummary } from '@/store/itemSelectors';
import { logUsage, type UsageDetails } from '@/store/itemThunks';
import { deleteRecord } from '@/store/recordThunks';

import { useToday } from './useToday';

/** Returns a stable function that logs a use and shows the old and new cost, with Undo. */
export function useLogUse(): (item: Item, details?: UsageDetails) => void {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const store = useAppStore();
  const today = useToday();

  return useCallback(
    (item, details) => {
      function getCostText(): string | undefined {
        const cost = selectItemSummary(store.getState(), item.id, today)?.costs.costPerUse;
        return cost ? formatUnitCost(cost, item.currency) : undefined;
      }

      const oldCost = getCostText();
      const usageRecord = store.dispatch(logUsage(item, details));
      const values = { name: item.name, oldCost, newCost: getCostText() };
      playSuccessHaptic();
      showToast({
        message:
          oldCost && oldCost !== values.newCost
            ? t('usage.logged', values)
            : t('usage.loggedCost', values),
        action: {
          label: t('common.undo'),
          onPress: () => store.dispatch(deleteRecord(usageRecord)),
        },
      });
    },
    [t, formatUnitCost, store, today],
  );
}
