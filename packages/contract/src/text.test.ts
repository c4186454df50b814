import { describe, expect, it } from 'vitest';

import { countCodePoints, toStorableText } from './text';

describe('countCodePoints', () => {
  it.each([
    ['', 0],
    ['かな', 2],
    ['😀', 1],
    ['か\u3099', 2],
    ['👩‍💻', 3],
  ])('counts %j as %i', (text, expectedCount) => {
    expect(countCodePoints(text)).toBe(expectedCount);
  });
});

describe('toStorableText', () => {
  it.each([
    ['keeps text at maxCodePoints', 'か😀な', 'か😀な'],
    ['truncates by code points', '😀😀😀😀', '😀😀😀'],
    ['replaces NUL', 'a\0b', 'a\uFFFDb'],
    ['replaces a lone high surrogate', 'a\uD83D', 'a\uFFFD'],
    ['replaces a lone low surrogate', '\uDE00a', '\uFFFDa'],
    ['replaces a reversed surrogate pair', '\uDE00\uD83D', '\uFFFD\uFFFD'],
  ])('%s', (_title, text, expectedText) => {
    expect(toStorableText(text, 3)).toBe(expectedText);
  });
});
