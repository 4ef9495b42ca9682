import { countFilledDots } from './GoalDots';

it.each([
  [0, 0],
  [0.0001, 1],
  [0.56, 56],
  [0.9999, 99],
  [1, 100],
])('at ratio %f fills %i dots', (ratio, expectedCount) => {
  expect(countFilledDots(ratio)).toBe(expectedCount);
});
