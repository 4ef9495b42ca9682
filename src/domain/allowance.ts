import { isZeroAmount, subtractAmounts } from './money';
import type { Amount } from './records';

/** How far `spend` exceeds `allowance`, or null when it does not or there is no allowance. */
export function calculateOverspend(spend: Amount, allowance: Amount | null): Amount | null {
  if (allowance === null) return null;
  const overspend = subtractAmounts(spend, allowance);
  return isZeroAmount(overspend) ? null : overspend;
}

/** Above 1 when overspent, and infinite for any spend against an allowance of 0. */
export function calculateAllowanceRatio(spend: Amount, allowance: Amount): number {
  return isZeroAmount(spend) ? 0 : Number(spend) / Number(allowance);
}
