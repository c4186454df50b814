import { joinKana, parseKana } from '../../test/support/answers';
import { DECK_CASES } from '../../test/support/decks';
import { getActiveDeck } from './deck';
import { getFocusPadding } from './focus';
import { EMPTY_SNAPSHOT } from './progress';

describe('getFocusPadding', () => {
  const katakanaDeckState = EMPTY_SNAPSHOT.scripts.katakana.deckState;

  it.each(DECK_CASES)(
    'pads each character of the $name deck to four of that deck',
    ({ progress }) => {
      const deck = getActiveDeck(progress.deckState);
      for (const character of deck) {
        const focus = [character, ...getFocusPadding([character], progress.deckState)];
        expect(deck.filter(member => focus.includes(member))).toHaveLength(4);
      }
    },
  );

  it('pads a pair with the closest similar character of each', () => {
    expect(joinKana(getFocusPadding(parseKana('シツ'), katakanaDeckState))).toBe('ンソ');
  });

  it.each(['アイウエ', 'アイウエオ'])('adds nothing to %s', kanaText => {
    expect(getFocusPadding(parseKana(kanaText), katakanaDeckState)).toEqual([]);
  });
});
