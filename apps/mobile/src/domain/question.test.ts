import fc from 'fast-check';

import { createSeededRandom } from '../../dev/fakes/seededRandom';
import {
  buildHiraganaProgress,
  createAnswers,
  joinKana,
  parseKana,
} from '../../test/support/answers';
import { DECK_CASES } from '../../test/support/decks';
import { QUIZ_DIRECTIONS } from './attempt';
import { findCharacterByKana, getRomajiLabel } from './characters';
import { getActiveDeck, getSimilarCharacters } from './deck';
import { createQuestion } from './question';

describe.each(DECK_CASES)('$name', ({ progress }) => {
  const { deckState } = progress;
  const deck = getActiveDeck(deckState);

  describe.each(QUIZ_DIRECTIONS)('%s', directionSetting => {
    function expectOfEveryQuestion(assertQuestion) {
      const context = { progress, focusCharacterIds: null, directionSetting };
      const property = fc.property(fc.integer(), seed => {
        const getRandomNumber = createSeededRandom(seed);
        deck.forEach(character =>
          assertQuestion(createQuestion(character, context, getRandomNumber)),
        );
      });
      fc.assert(property, { seed: 1, numRuns: 40 });
    }

    it('follows directionSetting', () => {
      expectOfEveryQuestion(({ direction }) => expect(direction).toBe(directionSetting));
    });

    it('has four distinct labels', () => {
      const getLabel = directionSetting === 'kanaToRomaji' ? getRomajiLabel : ({ kana }) => kana;
      expectOfEveryQuestion(({ options }) => {
        expect(options).toHaveLength(4);
        expect(new Set(options.map(getLabel)).size).toBe(4);
      });
    });

    it('has exactly one correct option', () => {
      expectOfEveryQuestion(({ character, options }) =>
        expect(options.filter(option => option.romaji === character.romaji)).toEqual([character]),
      );
    });

    it('never offers two characters that share a reading', () => {
      expectOfEveryQuestion(({ options }) =>
        expect([...joinKana(options)].sort().join('')).not.toMatch(
          /じ.*ぢ|ず.*づ|お.*を|ジ.*ヂ|ズ.*ヅ|オ.*ヲ/,
        ),
      );
    });

    it('offers only characters of the active deck', () => {
      expectOfEveryQuestion(({ options }) =>
        expect(options.filter(option => !deck.includes(option))).toEqual([]),
      );
    });

    it('offers the closest similar character', () => {
      expectOfEveryQuestion(({ character, options }) =>
        expect(options).toContain(getSimilarCharacters(character, deckState)[0]),
      );
    });
  });
});

function createQuestions(kana, context = {}) {
  const getRandomNumber = createSeededRandom(1);
  const defaults = {
    progress: buildHiraganaProgress(),
    focusCharacterIds: null,
    directionSetting: 'mixed',
  };
  return Array.from({ length: 60 }, () =>
    createQuestion(findCharacterByKana(kana), { ...defaults, ...context }, getRandomNumber),
  );
}

it('puts the correct option at every index', () => {
  const indexes = createQuestions('ぬ').map(({ character, options }) => options.indexOf(character));
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

it('varies the distractors within the similar characters when there are more than three', () => {
  const [character] = parseKana('ぬ');
  const similarCharacters = getSimilarCharacters(character, buildHiraganaProgress().deckState);
  const offeredCharacters = createQuestions('ぬ').flatMap(({ options }) => options);

  expect(similarCharacters.length).toBeGreaterThan(3);
  expect(new Set(offeredCharacters)).toEqual(new Set([character, ...similarCharacters]));
});

describe('with ぬ confused with く twice and with へ once', () => {
  const progress = buildHiraganaProgress(
    createAnswers('ぬぬ', { answeredKana: 'く' }),
    createAnswers('ぬ', { answeredKana: 'へ' }),
  );

  it.each([
    ['く', 'なにぬね'],
    ['へ', 'ぬへくな'],
  ])('always offers %s when the focus is %s', (expectedKana, focusKana) => {
    const focusCharacterIds = parseKana(focusKana).map(({ id }) => id);
    for (const { options } of createQuestions('ぬ', { progress, focusCharacterIds })) {
      expect(joinKana(options)).toContain(expectedKana);
    }
  });

  it('offers neither without a focus', () => {
    const options = createQuestions('ぬ', { progress }).flatMap(question => question.options);
    expect(joinKana(options)).not.toMatch(/[くへ]/);
  });
});
