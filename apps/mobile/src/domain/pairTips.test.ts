import pairTipRecords from '../data/pairTips.json';
import { findCharacterByKana } from './characters';
import { findPairTip } from './pairTips';

const getPair = kanaPair => [...kanaPair].map(findCharacterByKana);

describe('findPairTip', () => {
  it.each(Object.entries(pairTipRecords))(
    'returns the tip for %s in either order',
    (kanaPair, tip) => {
      const [first, second] = getPair(kanaPair);

      expect([findPairTip(first, second), findPairTip(second, first)]).toEqual([tip, tip]);
    },
  );

  it.each([
    ['dissimilar characters', 'あん'],
    ['the dakuten forms of a pair', 'ジヅ'],
    ['a character and itself', 'シシ'],
  ])('returns undefined for %s', (_description, kanaPair) => {
    expect(findPairTip(...getPair(kanaPair))).toBeUndefined();
  });
});

describe.each(Object.entries(pairTipRecords))('the tip for %s', (kanaPair, tip) => {
  it('is for two characters that are in each other’s similarIds', () => {
    const [first, second] = getPair(kanaPair);

    expect(first.similarIds).toContain(second.id);
  });

  it('names both kana and no other Japanese character', () => {
    expect(new Set(tip.match(/[\u3040-\u9FFF]/g))).toEqual(new Set(kanaPair));
  });

  it('has one or two bold spans', () => {
    expect(tip).toMatch(/^[^*]*(\*\*[a-z ]+\*\*[^*]*){1,2}$/);
  });

  it('has at most 110 visible characters', () => {
    expect(tip.replaceAll('**', '').length).toBeLessThanOrEqual(110);
  });
});
