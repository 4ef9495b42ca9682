import { buildCoolingEntry } from '../../test/builders';
import { setTimeZone } from '../../test/setTimeZone';
import { listReminderTimes } from './reminders';

it.each([
  ['Pacific/Honolulu', '2027-01-31', '2027-01-31T19:00:00.000Z'],
  ['Pacific/Auckland', '2027-01-31', '2027-01-30T20:00:00.000Z'],
  // Clocks go forward during that night.
  ['Europe/Helsinki', '2027-03-28', '2027-03-28T06:00:00.000Z'],
])('fires at 9:00 local time in %s on %s', (timeZone, decideAfter, expectedInstant) => {
  setTimeZone(timeZone);
  const [reminder] = listReminderTimes([buildCoolingEntry({ decideAfter })], new Date(0));
  expect(reminder.fireAt.toISOString()).toBe(expectedInstant);
});

it('includes an entry before 9:00 on decideAfter', () => {
  const entry = buildCoolingEntry({ decideAfter: '2027-01-10' });
  expect(listReminderTimes([entry], new Date(2027, 0, 10, 8, 59))).toHaveLength(1);
});

it('excludes an entry from 9:00 on decideAfter', () => {
  const entry = buildCoolingEntry({ decideAfter: '2027-01-10' });
  expect(listReminderTimes([entry], new Date(2027, 0, 10, 9))).toEqual([]);
});

it.each(['bought', 'skipped'])('excludes a %s entry', (state) => {
  expect(listReminderTimes([buildCoolingEntry({ state })], new Date(0))).toEqual([]);
});
