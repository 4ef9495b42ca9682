import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { CalendarDate, Timestamp } from './records';

// Arithmetic runs in UTC, where every day has 24 hours.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** The date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return dayjs(instant).format(DATE_FORMAT);
}

/** The instant at which `hour` starts on `date` in the device's time zone. */
export function toLocalInstant(date: CalendarDate, hour = 0): Date {
  return dayjs(date).hour(hour).toDate();
}

export function isCalendarDate(text: string): boolean {
  // A day that the month lacks parses as NaN or as a day of the next month.
  return DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  // Without dayjs, whose parsing would dominate a trend's time. A bare date parses as UTC.
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function isSameMonth(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

export function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** An ascending comparator for two calendar dates or two timestamps. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export interface DateRange {
  first: CalendarDate;
  last: CalendarDate;
}

/** The earliest and latest `date` of `records`, or null when there are none. */
export function getDateRange(records: readonly { date: CalendarDate }[]): DateRange | null {
  if (!records[0]) return null;
  let first = records[0].date;
  let last = first;
  for (const { date } of records) {
    if (date < first) first = date;
    else if (date > last) last = date;
  }
  return { first, last };
}

/** A copy of `records`, latest `date` first. Within a date, the record stored last comes first. */
export function sortLatestFirst<R extends { date: CalendarDate }>(records: readonly R[]): R[] {
  return [...records].reverse().sort((first, second) => compareDates(second.date, first.date));
}
