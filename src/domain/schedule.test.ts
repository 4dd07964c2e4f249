import { getProgress } from './schedule';

test.each([
  [50, 0],
  [100, 0],
  [125, 0.25],
  [200, 1],
  [300, 1],
])('the progress of the range 100–200 at %i is %d', (now, expected) => {
  expect(getProgress({ start: 100, end: 200 }, now)).toBe(expected);
});
