import { countDaysBetween } from '@/domain/dates';

import { createCostAxis, createDateAxis } from './chartAxes';

function buildCostTrend(...costs) {
  return { points: costs.map((cost, dayIndex) => ({ dayIndex, cost })) };
}

function listTickDates(firstDate, lastDate) {
  const first = { date: firstDate, dayIndex: 0 };
  const last = { date: lastDate, dayIndex: countDaysBetween(firstDate, lastDate) };
  return createDateAxis({ first, last }, 4).ticks.map(({ date }) => date);
}

it('has a linear cost axis from 0 to a round cost', () => {
  expect(createCostAxis(buildCostTrend(57, 7.5), null).ticks).toEqual([0, 20, 40, 60]);
});

it('extends the cost axis to a goal above the line', () => {
  expect(createCostAxis(buildCostTrend(2, 1), 6).ticks).toEqual([0, 2, 4, 6]);
});

it('has a logarithmic cost axis when the cost falls a hundredfold', () => {
  expect(createCostAxis(buildCostTrend(420, 4.2), null).ticks).toEqual([1, 10, 100, 1000]);
});

it('places a cost of 0 at the bottom of a logarithmic axis', () => {
  expect(createCostAxis(buildCostTrend(420, 4.2, 0), 0).getPosition(0)).toBe(0);
});

it('places the line of a gift at the bottom', () => {
  expect(createCostAxis(buildCostTrend(0, 0), null).getPosition(0)).toBe(0);
});

it.each([
  ['days', '2026-12-10', ['2026-12-17', '2026-12-25', '2027-01-02', '2027-01-10']],
  ['months', '2026-01-10', ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
  ['years', '2017-01-10', ['2018-01-01', '2021-01-01', '2024-01-01', '2027-01-01']],
])('labels %s for a trend from %s', (_, firstDate, expected) => {
  expect(listTickDates(firstDate, '2027-01-10')).toEqual(expected);
});
