import Papa from 'papaparse';

import { sumExtraCosts, type ItemSummary } from '@/domain/costs';
import { toCalendarDate } from '@/domain/dates';
import { roundUnitCost } from '@/domain/money';
import type { ExtraCost } from '@/domain/records';

import { FORMULA_PATTERN } from './formulaEscaping';

export interface ExportedItem extends ItemSummary {
  extraCosts: readonly ExtraCost[];
}

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

// Headers and keywords are the same in every language, so formulas built on an export keep working.
const COLUMNS: Record<string, (exported: ExportedItem) => string | number | null> = {
  Name: ({ item }) => item.name,
  Category: ({ item }) => item.category,
  Price: ({ item }) => item.price,
  Currency: ({ item }) => item.currency,
  'Purchase date': ({ item }) => item.purchaseDate,
  'Tracking mode': ({ item }) => item.trackingMode,
  Status: ({ item }) => item.status,
  'Status date': ({ item }) => item.statusDate,
  'Sale proceeds': ({ item }) => item.saleProceeds,
  'Extra costs': ({ extraCosts }) => sumExtraCosts(extraCosts),
  'Net cost': ({ costs }) => costs.netCost,
  'Days owned': ({ costs }) => costs.dayCount,
  Uses: ({ costs }) => costs.usageCount,
  'Cost per day': ({ item, costs }) => roundUnitCost(costs.costPerDay, item.currency),
  'Cost per use': ({ item, costs }) =>
    costs.costPerUse && roundUnitCost(costs.costPerUse, item.currency),
  Goal: ({ item }) => item.goalTarget,
  'Last used': ({ lastUsageDate }) => lastUsageDate,
  'Date added': ({ item }) => toCalendarDate(item.createdAt),
  Icon: ({ item }) => item.icon,
  Notes: ({ item }) => item.notes,
};

export const EXPORT_HEADERS: readonly string[] = Object.keys(COLUMNS);

/** RFC 4180 text with a byte order mark, without which Excel does not assume UTF-8. */
export function formatItemsCsv(items: readonly ExportedItem[]): string {
  const cellGetters = Object.values(COLUMNS);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item)));
  const csv = Papa.unparse([EXPORT_HEADERS, ...rows], {
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + csv + LINE_BREAK;
}
