import { CURRENCIES, isCurrencyCode } from '@/domain/currencies';
import { normalizeNumberText } from '@/domain/decimalText';
import { getNarrowSymbol } from '@/domain/narrowSymbols';
import type { CurrencyCode } from '@/domain/records';

/** Symbols and names in upper case, each with the currency that it most often stands for. */
const SYMBOLS: Record<CurrencyCode, string> = {
  USD: '$ US$ $US U$S DOLLAR DOLLARS',
  EUR: '€ EURO EUROS',
  GBP: '£ POUND POUNDS',
  JPY: '¥ JP¥ 円 YEN 日元',
  CNY: 'CN¥ 元 RMB YUAN 人民币',
  BRL: 'R$ REAIS',
  CAD: 'CA$ C$ $CA',
  AUD: 'A$ AU$',
  NZD: 'NZ$',
  HKD: 'HK$',
  SGD: 'S$',
  TWD: 'NT$',
  MXN: 'MX$',
  CHF: 'FR SFR',
  INR: '₹',
  KRW: '₩ 원',
  PLN: 'ZŁ',
  CZK: 'KČ',
  HUF: 'FT',
  TRY: '₺',
  RUB: '₽',
  UAH: '₴',
  ILS: '₪',
  THB: '฿',
  VND: '₫',
  PHP: '₱',
  NGN: '₦',
};

const codesBySymbol = new Map<string, CurrencyCode>([
  ...CURRENCIES.map(({ code, englishName }) => [englishName.toUpperCase(), code] as const),
  ...Object.entries(SYMBOLS).flatMap(([code, symbols]) =>
    symbols.split(' ').map((symbol) => [symbol, code] as const),
  ),
]);

function normalizeSymbol(text: string): string {
  return normalizeNumberText(text).toUpperCase().replace(/\.$/, '');
}

/**
 * The currency that a code, symbol or name stands for, or null. A symbol that several currencies
 * share (`$`, `¥`, `kr`) stands for `preferredCurrency` when it is one of them.
 */
export function findCurrency(text: string, preferredCurrency: CurrencyCode): CurrencyCode | null {
  if (isCurrencyCode(text)) return text;
  const symbol = codesBySymbol.has(text) ? text : normalizeSymbol(text);
  if (isCurrencyCode(symbol)) return symbol;
  if (symbol === normalizeSymbol(getNarrowSymbol(preferredCurrency))) return preferredCurrency;
  return codesBySymbol.get(symbol) ?? null;
}

/** The currency code or symbol in a header such as `Price (EUR)` or `Preis in €`, or `''`. */
export function findHeaderSymbol(header: string): string {
  const words = normalizeNumberText(header).split(/[\s()[\]_,]+/);
  const symbol = words.slice(1).find((word) => isCurrencyCode(word) || codesBySymbol.has(word));
  const bracketedCode = /\(([a-z]{3})\)/i.exec(header)?.[1]?.toUpperCase() ?? '';
  return (
    symbol ?? (isCurrencyCode(bracketedCode) ? bracketedCode : (/\p{Sc}/u.exec(header)?.[0] ?? ''))
  );
}
