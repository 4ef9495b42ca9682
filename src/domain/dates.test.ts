import { setTimeZone } from '../../test/setTimeZone';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateRange,
  isCalendarDate,
  sortLatestFirst,
  toCalendarDate,
  toLocalInstant,
} from './dates';

const TIME_ZONES = ['Europe/Helsinki', 'Pacific/Honolulu', 'Pacific/Auckland', 'America/Santiago'];

it.each([
  ['Pacific/Honolulu', '2024-03-22'],
  ['Europe/Helsinki', '2024-03-23'],
  ['Pacific/Auckland', '2024-03-23'],
])('dates an instant in the local calendar of %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(toCalendarDate('2024-03-23T05:00:00.000Z')).toBe(expected);
});

it('finds the instant of a local hour', () => {
  setTimeZone('Pacific/Auckland');
  expect(toLocalInstant('2024-03-23', 9).toISOString()).toBe('2024-03-22T20:00:00.000Z');
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  // Santiago's clocks skip midnight on 2024-09-08.
  it.each(['2024-03-23', '2024-09-08'])('keeps %s through three picks and saves', (date) => {
    const pickAndSave = (value) => toCalendarDate(toLocalInstant(value));
    expect(pickAndSave(pickAndSave(pickAndSave(date)))).toBe(date);
  });

  it.each([
    ['2022-10-30', '2022-11-01', 2],
    ['2024-03-30', '2024-04-08', 9],
    ['2024-01-01', '2025-01-01', 366],
    ['1900-01-01', '2199-12-31', 109_572],
    ['2027-01-10', '2027-01-09', -1],
  ])('counts from %s to %s as %d days', (start, end, expected) => {
    expect(countDaysBetween(start, end)).toBe(expected);
  });

  it('adds days across a clock change', () => {
    expect(addDays('2022-10-29', 3)).toBe('2022-11-01');
  });

  it('accepts the first and last day of a month', () => {
    expect(['2024-02-01', '2024-02-29'].map(isCalendarDate)).toEqual([true, true]);
  });
});

it('adds a month to the 31st without skipping February', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it.each(['2023-02-29', '2024-04-31', '2024-13-01', '2024-01-00', '2024-1-5', '2024-01-05T00', ''])(
  'refuses "%s" as a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

it('finds the range of unordered dates', () => {
  const records = [{ date: '2027-01-05' }, { date: '2026-12-31' }, { date: '2027-01-09' }];
  expect(getDateRange(records)).toEqual({ first: '2026-12-31', last: '2027-01-09' });
});

it('finds no range without records', () => {
  expect(getDateRange([])).toBeNull();
});

it('sorts the record stored last first within a date', () => {
  const records = [
    { id: 'a', date: '2027-01-05' },
    { id: 'b', date: '2027-01-01' },
    { id: 'c', date: '2027-01-05' },
  ];
  expect(sortLatestFirst(records).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});
