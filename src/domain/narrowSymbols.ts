import type { CurrencyCode } from './records';

// From the Unicode CLDR. Not from Intl, because Hermes treats `narrowSymbol` as `symbol`.
const CODES_BY_SYMBOL: Record<string, string> = {
  '؋': 'AFN',
  '֏': 'AMD',
  Kz: 'AOA',
  $: 'ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUC CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD USD UYU XCD',
  '₼': 'AZN',
  KM: 'BAM',
  '৳': 'BDT',
  Bs: 'BOB',
  R$: 'BRL',
  P: 'BWP',
  '¥': 'CNY JPY',
  '₡': 'CRC',
  Kč: 'CZK',
  kr: 'DKK ISK NOK SEK',
  'E£': 'EGP',
  '€': 'EUR',
  '£': 'FKP GBP GIP SHP SSP SYP',
  '₾': 'GEL',
  'GH₵': 'GHS',
  FG: 'GNF',
  Q: 'GTQ',
  L: 'HNL',
  Ft: 'HUF',
  Rp: 'IDR',
  '₪': 'ILS',
  '₹': 'INR',
  '⃀': 'KGS',
  '៛': 'KHR',
  CF: 'KMF',
  '₩': 'KPW KRW',
  '₸': 'KZT',
  '₭': 'LAK',
  'L£': 'LBP',
  Rs: 'LKR MUR NPR PKR',
  Ar: 'MGA',
  K: 'MMK',
  '₮': 'MNT',
  RM: 'MYR',
  '₦': 'NGN',
  C$: 'NIO',
  '₱': 'PHP',
  zł: 'PLN',
  '₲': 'PYG',
  lei: 'RON',
  '₽': 'RUB',
  RF: 'RWF',
  Db: 'STN',
  '฿': 'THB',
  T$: 'TOP',
  '₺': 'TRY',
  '₴': 'UAH',
  '₫': 'VND',
  FCFA: 'XAF',
  'F CFA': 'XOF',
  CFPF: 'XPF',
  R: 'ZAR',
  ZK: 'ZMW',
  'Cg.': 'XCG',
};

const symbolsByCode = new Map(
  Object.entries(CODES_BY_SYMBOL).flatMap(([symbol, codes]) =>
    codes.split(' ').map((code) => [code, symbol] as const),
  ),
);

/** The symbol that a currency has at home, such as `$` for CAD; its code when it has none. */
export function getNarrowSymbol(currency: CurrencyCode): string {
  return symbolsByCode.get(currency) ?? currency;
}
