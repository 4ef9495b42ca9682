import { addDays, isCalendarDate } from '@/domain/dates';
import { normalizeNumberText } from '@/domain/decimalText';
import { LIMITS } from '@/domain/limits';
import type { CalendarDate } from '@/domain/records';

import type { CellResult, DateOrder, ImportContext } from './importTypes';
import { createPhraseLookup, normalizeWords } from './vocabulary';

export interface DateReading {
  date: CalendarDate;
  /** Null when the text has this reading under every order. */
  order: DateOrder | null;
  /** The text names only a month or a year, and `date` is its first day. */
  isPartial?: boolean;
}

export interface DateFormat {
  /** What the column's own values show, or null when they leave it open. */
  detected: DateOrder | null;
  /** The user's answer for a column that leaves it open. */
  chosen: DateOrder | null;
}

const findMonth = createPhraseLookup({
  '01': 'january, jan, enero, ene, janvier, janv, Januar, Jänner, janeiro',
  '02': 'february, feb, febrero, février, févr, fév, Februar, fevereiro',
  '03': 'march, mar, marzo, mars, März, Mrz, março',
  '04': 'april, apr, abril, abr, avril, avr',
  '05': 'may, mayo, mai, maio',
  '06': 'june, jun, junio, juin, Juni, junho',
  '07': 'july, jul, julio, juillet, juil, Juli, julho',
  '08': 'august, aug, agosto, ago, août',
  '09': 'september, sep, sept, septiembre, septembre, setembro, set',
  '10': 'october, oct, octubre, octobre, Oktober, Okt, outubro, out',
  '11': 'november, nov, noviembre, novembre, novembro',
  '12': 'december, dec, diciembre, dic, décembre, Dezember, Dez, dezembro',
});

const TIME_OF_DAY = /(?:T|,?\s+)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,2})[日.]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})\s*[-/.]\s*(\d{1,2})\s*[-/.]\s*(\d{4}|\d{2})$/;
const YEAR_AND_MONTH = /^(?<year>\d{4})(?:年|\s*[-/年]\s*(?<month>\d{1,2})月?)?$/;
const MONTH_AND_YEAR = /^(?<month>\d{1,2})[-/.](?<year>\d{4})$/;
const SERIAL_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
const MAX_DATE_LENGTH = 80;
// Spreadsheets count days from this date.
const SERIAL_EPOCH = '1899-12-30';
// The date that Homebox exports for "not set".
const ZERO_DATE = '0001-01-01';
const YEAR_FIRST_LOCALE = /^(?:ja|zh|ko)\b/;
// A two-digit year this far ahead is reported as a future date, not moved back a century.
const FUTURE_YEAR_WINDOW = 20;

function expandYear(year: string, today: CalendarDate): string {
  if (year.length !== 2) return year;
  const isRecent = 2000 + Number(year) <= Number(today.slice(0, 4)) + FUTURE_YEAR_WINDOW;
  return `${isRecent ? '20' : '19'}${year}`;
}

/** One reading, or none when no such date exists. */
function toReadings(
  [year = '', month = '1', day = '1']: (string | undefined)[],
  details: Omit<DateReading, 'date'> = { order: null },
): DateReading[] {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date >= LIMITS.earliestDate && isCalendarDate(date) ? [{ date, ...details }] : [];
}

function readNumericDate(parts: string[], { locale, today }: ImportContext): DateReading[] {
  const [first = '', second = '', third = ''] = parts;
  const year = expandYear(third, today);
  const mayStartWithYear = third.length === 2 && YEAR_FIRST_LOCALE.test(locale);
  return [
    ...toReadings([year, second, first], { order: 'dayFirst' }),
    ...toReadings([year, first, second], { order: 'monthFirst' }),
    ...(mayStartWithYear
      ? toReadings([expandYear(first, today), second, third], { order: 'yearFirst' })
      : []),
  ];
}

/** Reads `31 Jan 2024`, `January 31st, 2024`, `31-Jan-24` and `März 2021`. */
function readNamedMonthDate(text: string, today: CalendarDate): DateReading[] {
  // The last match is the month: `mar.` also abbreviates Tuesday in French and Spanish.
  const month = (normalizeWords(text).match(/[a-z]+/g) ?? []).map(findMonth).filter(Boolean).pop();
  const [first = '', second, ...others] = text.match(/\d+/g) ?? [];
  if (!month || others.length > 0) return [];
  if (second === undefined) return toReadings([first, month], { order: null, isPartial: true });
  return first.length === 4
    ? toReadings([first, month, second])
    : toReadings([expandYear(second, today), month, first]);
}

/** Every existing date that `text` may stand for. A time of day is dropped, never converted. */
export function listDateReadings(text: string, context: ImportContext): DateReading[] {
  if (text.length > MAX_DATE_LENGTH) return [];
  const dateText = normalizeNumberText(text).replace(TIME_OF_DAY, '');
  const yearFirst = YEAR_FIRST.exec(dateText) ?? COMPACT.exec(dateText);
  if (yearFirst) return toReadings(yearFirst.slice(1));

  const yearLast = YEAR_LAST.exec(dateText);
  if (yearLast) return readNumericDate(yearLast.slice(1), context);

  const partial = (YEAR_AND_MONTH.exec(dateText) ?? MONTH_AND_YEAR.exec(dateText))?.groups;
  if (partial) return toReadings([partial.year, partial.month], { order: null, isPartial: true });

  const serial = SERIAL_NUMBER.exec(dateText);
  if (serial) return [{ date: addDays(SERIAL_EPOCH, Number(serial[1])), order: null }];

  return readNamedMonthDate(dateText, context.today);
}

/** The only order under which every date of a column exists, or null. */
export function detectDateOrder(
  texts: readonly string[],
  context: ImportContext,
): DateOrder | null {
  let orders: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
  for (const text of new Set(texts)) {
    if (YEAR_FIRST.test(text)) continue;
    const readings = listDateReadings(text, context);
    if (!readings[0]?.order) continue;
    orders = orders.filter((order) => readings.some((reading) => reading.order === order));
  }
  return orders.length === 1 ? (orders[0] ?? null) : null;
}

export function isZeroDate(text: string): boolean {
  return text.startsWith(ZERO_DATE);
}

/** Reads a date from 1900 to today. */
export function readDateCell(
  text: string,
  { detected, chosen }: DateFormat,
  context: ImportContext,
): CellResult<CalendarDate> {
  if (isZeroDate(text)) return { value: null };
  const readings = listDateReadings(text, context);
  const [firstReading] = readings;
  if (!firstReading) return { value: null, code: 'invalidDate' };

  const isAmbiguous = readings.some(({ date }) => date !== firstReading.date);
  const reading = isAmbiguous
    ? readings.find(({ order }) => order === (detected ?? chosen))
    : firstReading;
  if (!reading) return { value: null, code: chosen ? 'invalidDate' : 'ambiguousDate' };
  if (reading.date > context.today) return { value: null, code: 'futureDate' };
  if (isAmbiguous && !detected) return { value: reading.date, code: 'ambiguousDate' };
  return { value: reading.date, code: reading.isPartial ? 'partialDate' : undefined };
}
