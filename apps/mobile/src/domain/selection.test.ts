import fc from 'fast-check';

import { createSeededRandom } from '../../dev/fakes/seededRandom';
import { buildSnapshot, createAnswers } from '../../test/support/answers';
import { DECK_CASES } from '../../test/support/decks';
import { getActiveDeck } from './deck';
import { selectNextCharacter } from './selection';

function drawCharacters(progress, options, drawCount) {
  const getRandomNumber = createSeededRandom(1);
  const sessionOptions = { mode: 'quiz', focusCharacterIds: null, ...options };
  return Array.from({ length: drawCount }, () =>
    selectNextCharacter(progress, sessionOptions, null, getRandomNumber),
  );
}

describe.each(DECK_CASES)('$name', ({ progress }) => {
  const deck = getActiveDeck(progress.deckState);

  it('never repeats the previous character', () => {
    const options = { mode: 'quiz', focusCharacterIds: null };
    fc.assert(
      fc.property(fc.integer(), seed => {
        for (const { id } of deck) {
          expect(selectNextCharacter(progress, options, id, createSeededRandom(seed)).id).not.toBe(
            id,
          );
        }
      }),
      { seed: 1 },
    );
  });

  it('draws each character of the active deck in proportion to its weight', () => {
    // The characters cycle through: all correct, half correct, none correct, unseen.
    const cases = [
      { results: [true, true], weight: 1 },
      { results: [true, false], weight: 2.5 },
      { results: [false], weight: 4 },
      { results: [], weight: 4 },
    ];
    const entries = deck.map((character, index) => ({ character, ...cases[index % 4] }));
    const answers = entries.flatMap(({ character, results }) =>
      results.flatMap(correct => createAnswers(character.kana, { correct })),
    );
    const { stats } = buildSnapshot(answers).scripts[progress.deckState.script];
    const totalWeight = entries.reduce((sum, { weight }) => sum + weight, 0);

    const draws = drawCharacters({ ...progress, stats }, {}, 20_000);

    for (const { character, weight } of entries) {
      const expectedCount = (draws.length * weight) / totalWeight;
      const drawCount = draws.filter(draw => draw === character).length;
      expect(Math.abs(drawCount - expectedCount)).toBeLessThan(4 * Math.sqrt(expectedCount));
    }
  });

  it('draws only from focusCharacterIds', () => {
    const focusCharacters = deck.slice(-4);
    const draws = drawCharacters(
      progress,
      { focusCharacterIds: focusCharacters.map(({ id }) => id) },
      100,
    );
    expect(new Set(draws)).toEqual(new Set(focusCharacters));
  });
});

it('ignores the stats of the other mode', () => {
  const practisedProgress = buildSnapshot(createAnswers('あいうえお')).scripts.hiragana;
  const emptyProgress = buildSnapshot().scripts.hiragana;
  expect(drawCharacters(practisedProgress, { mode: 'chat' }, 100)).toEqual(
    drawCharacters(emptyProgress, { mode: 'chat' }, 100),
  );
});
