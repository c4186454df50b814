import { buildHiraganaProgress, createAnswers } from '../../test/support/answers';

const CONFUSION = createAnswers('ぬ', { answeredKana: 'め' });
const buildPairs = (...answerLists) => buildHiraganaProgress(...answerLists).confusionPairs;

it('counts both directions as one pair', () => {
  expect(buildPairs(CONFUSION, createAnswers('め', { answeredKana: 'ぬ' }))).toMatchObject([
    { count: 2 },
  ]);
});

it('sorts the most frequent pair first', () => {
  expect(buildPairs(createAnswers('るる', { answeredKana: 'ろ' }), CONFUSION)).toMatchObject([
    { characterIds: ['hiragana-ru', 'hiragana-ro'] },
    { characterIds: ['hiragana-nu', 'hiragana-me'] },
  ]);
});

it.each([
  ['no character', { correct: false }],
  ['of the other script', { answeredKana: 'カ' }],
  ['locked', { answeredKana: 'が' }],
])('ignores an incorrect answer that is %s', (_description, fields) => {
  expect(buildPairs(createAnswers('か', fields))).toEqual([]);
});

it.each([
  [0, 'ぬぬぬぬぬめめめめめ'],
  [0, 'ぬめぬめぬめぬめぬめ'],
  [1, 'ぬぬぬぬぬぬめめめめ'],
])('has %i pairs left after correct answers for %s', (expectedCount, kanaText) => {
  expect(buildPairs(CONFUSION, createAnswers(kanaText))).toHaveLength(expectedCount);
});

it.each([{ hintShown: true }, { correct: false }])('restarts a streak after %j', fields => {
  const pairs = buildPairs(
    CONFUSION,
    createAnswers('ぬぬぬぬぬめめめめ'),
    createAnswers('め', fields),
    createAnswers('め'),
  );
  expect(pairs).toHaveLength(1);
});

it('restarts both streaks when the pair is confused again', () => {
  const pairs = buildPairs(
    CONFUSION,
    createAnswers('めめめめめ'),
    CONFUSION,
    createAnswers('ぬぬぬぬぬ'),
  );
  expect(pairs).toHaveLength(1);
});
