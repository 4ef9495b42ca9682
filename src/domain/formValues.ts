import Big from 'big.js';

import { parseCount } from './counts';
import { parseAmount, type AmountContext } from './money';
import type { Amount } from './records';

// These convert the text of a form that has passed validation, and throw for any other text.

export function readAmount(text: string, context: AmountContext): Amount {
  const { amount, error } = parseAmount(text, context);
  if (error !== undefined) throw new Error(`Amount text was not validated: ${error}`);
  return amount;
}

export function readCount(text: string, locale: string): number {
  const count = parseCount(text, locale);
  if (count === null) throw new Error('Count text was not validated');
  return count;
}

/** Keeps `storedAmount` when `text` equals it, so that `118.5` for `118.50` is not an edit. */
export function readEditedAmount(
  text: string,
  context: AmountContext,
  storedAmount: Amount | undefined,
): Amount {
  const amount = readAmount(text, context);
  return storedAmount !== undefined && Big(storedAmount).eq(amount) ? storedAmount : amount;
}
