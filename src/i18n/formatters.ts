import { getDisplayDecimals, roundUnitCost } from '@/domain/money';
import { getNumberFormat } from '@/domain/numberFormats';
import type { Amount, CalendarDate, CurrencyCode, Timestamp } from '@/domain/records';

const DATE_STYLES = {
  /** Nov 8, 2025 */
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Nov 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Sat, Nov 8 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Sat */
  weekday: { weekday: 'short' },
  /** November */
  month: { month: 'long' },
  /** Nov */
  shortMonth: { month: 'short' },
  /** November 2025 */
  monthYear: { year: 'numeric', month: 'long' },
  /** 2025 */
  year: { year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  locale: string;
  /** Exact: an all-zero fraction is dropped, and nothing is rounded. */
  formatAmount(amount: Amount, currency: CurrencyCode): string;
  /** Rounded as `roundUnitCost` does. */
  formatUnitCost(unitCost: Amount, currency: CurrencyCode): string;
  formatNumber(value: number, decimalCount?: number): string;
  /** Rounded to a whole percent, but 100% only when `ratio` reaches 1. */
  formatPercent(ratio: number): string;
  formatDate(date: CalendarDate, style?: DateStyle): string;
  formatTime(instant: Timestamp): string;
}

export function createFormatters(locale: string): Formatters {
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  // Every value is rounded before it reaches `Intl`, which rounds differently on iOS and Android.
  function formatCurrency(amount: Amount, currency: CurrencyCode, decimalCount: number): string {
    return getNumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }).format(Number(amount));
  }

  return {
    locale,
    formatAmount: (amount, currency) =>
      formatCurrency(amount, currency, getDisplayDecimals(amount, currency)),
    formatUnitCost(unitCost, currency) {
      const rounded = roundUnitCost(unitCost, currency);
      return formatCurrency(rounded, currency, rounded.split('.')[1]?.length ?? 0);
    },
    formatNumber: (value, decimalCount = 0) =>
      getNumberFormat(locale).format(Number(value.toFixed(decimalCount))),
    formatPercent(ratio) {
      const percent = Math.min(Math.round(ratio * 100), ratio < 1 ? 99 : Infinity);
      return getNumberFormat(locale, { style: 'percent' }).format(percent / 100);
    },
    formatDate(date, style = 'full') {
      const dateFormat =
        dateFormats.get(style) ??
        new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
      dateFormats.set(style, dateFormat);
      return dateFormat.format(new Date(`${date}T12:00:00Z`));
    },
    formatTime: (instant) =>
      new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }).format(
        new Date(instant),
      ),
  };
}
