import { useTranslation } from 'react-i18next';

import { getUnitCost, getUnitCount, type ItemSummary } from '@/domain/costs';
import type { TrackingMode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';

interface UnitCostTexts {
  /** `$7.50`, or null for the cost per use of an item without uses. */
  costText: string | null;
  /** `per use` */
  unitText: string;
  /** `56 uses` */
  countText: string;
}

type CostedItem = Pick<ItemSummary, 'item' | 'costs'>;

/** Returns a function that formats an item's unit cost, by default in its own tracking mode. */
export function useUnitCostTexts(): (summary: CostedItem, mode?: TrackingMode) => UnitCostTexts {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  return ({ item, costs }, mode = item.trackingMode) => {
    const unitCost = getUnitCost(costs, mode);
    return {
      costText: unitCost === null ? null : formatUnitCost(unitCost, item.currency),
      unitText: t(`units.${mode}.per`),
      countText: t(`units.${mode}.count`, { count: getUnitCount(costs, mode) }),
    };
  };
}
