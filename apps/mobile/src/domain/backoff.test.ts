import { getBackoffMs } from './backoff';

it.each([
  [5000, 1],
  [10_000, 2],
  [640_000, 8],
  [900_000, 9],
  [900_000, 5000],
])('waits at most %i ms after %i failures', (expectedMs, failureCount) => {
  expect(getBackoffMs(failureCount, () => 0)).toBe(expectedMs);
});

it('subtracts up to half as jitter', () => {
  expect(getBackoffMs(1, () => 0.99999)).toBe(2500);
});
