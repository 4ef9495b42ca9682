import { listScenarioCounts } from './calculator';

it.each([
  [30, [15, 30, 60]],
  [5, [3, 5, 10]],
  [1, [1, 2]],
])('lists the scenario counts of %d as %j', (expectedCount, scenarioCounts) => {
  expect(listScenarioCounts(expectedCount)).toEqual(scenarioCounts);
});
