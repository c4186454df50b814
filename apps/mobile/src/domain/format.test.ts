import { formatAccuracy, formatSeconds } from './format';

it.each([
  [null, '–'],
  [949, '0.9 s'],
  [950, '1.0 s'],
  [12_000, '12.0 s'],
])('formats %s ms as %s', (durationMs, expected) => {
  expect(formatSeconds(durationMs)).toBe(expected);
});

it.each([
  [0, 0, '–'],
  [0, 1, '0%'],
  [2, 3, '67%'],
])('formats %i correct of %i as %s', (correctCount, answerCount, expected) => {
  expect(formatAccuracy(correctCount, answerCount)).toBe(expected);
});
