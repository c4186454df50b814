import { addResponseTime, getMedianResponseMs } from './responseTimeHistogram';

it.each([
  [null, []],
  [1200, [1234]],
  [2000, [900, 30_000, 2000]],
  [1500, [1000, 2000]],
  [800, [800, 800, 800, 5000, 12_000]],
])('has a median of %s for %j', (expectedMs, responseTimes) => {
  expect(getMedianResponseMs(responseTimes.reduce(addResponseTime, {}))).toBe(expectedMs);
});
