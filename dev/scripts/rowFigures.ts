import { divideAmount, subtractAmounts, sumAmounts } from '@/domain/money';
import type { Amount } from '@/domain/records';
import type { ColumnRole, ImportRow } from '@/formats/csv/importTypes';

/** The unrounded cost per use, or null without uses or when an amount that it needs is unknown. */
export function calculateRowCostPerUse(
  { values, problems }: ImportRow,
  roles: readonly ColumnRole[],
): Amount | null {
  const hasUnknownAmount = problems.some(({ severity, columnIndex }) => {
    const role = columnIndex === null ? null : roles[columnIndex];
    return severity === 'error' && (role === 'extraCosts' || role === 'saleProceeds');
  });
  if (values.price === null || !values.usageCount || hasUnknownAmount) return null;
  const grossCost = sumAmounts([values.price, ...values.extraCosts.map(({ amount }) => amount)]);
  return divideAmount(subtractAmounts(grossCost, values.saleProceeds ?? '0'), values.usageCount);
}
