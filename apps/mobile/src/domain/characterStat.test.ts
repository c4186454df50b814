import { createSampleAttempt } from '../../dev/samples/seedSession';
import { buildHiraganaProgress, createAnswers } from '../../test/support/answers';
import { getCombinedStat, getStat, isNewBestTime } from './characterStat';

const buildStats = (...fieldsList) =>
  buildHiraganaProgress(...fieldsList.map(fields => createAnswers('か', fields))).stats;
const buildQuizStat = (...fieldsList) => getStat(buildStats(...fieldsList), 'hiragana-ka', 'quiz');

describe('updateStats', () => {
  it('counts attempts and correct answers', () => {
    expect(buildQuizStat({}, { correct: false }, {})).toMatchObject({ attempts: 3, correct: 2 });
  });

  it('sets lastSeen to the time of the latest attempt', () => {
    expect(buildQuizStat({ at: 100 }, { at: 200 }).lastSeen).toBe(200);
  });

  it('keeps the last 10 results in recent', () => {
    const stat = buildQuizStat({}, { correct: false }, ...Array(9).fill({}));
    expect(stat.recent).toEqual([false, ...Array(9).fill(true)]);
  });

  it('keeps the lowest correct responseMs in bestMs', () => {
    const stat = buildQuizStat({ responseMs: 900 }, { responseMs: 700 }, { responseMs: 800 });
    expect(stat.bestMs).toBe(700);
  });

  it.each([{ hintShown: true }, { correct: false }])('sets no baseline bestMs for %j', fields => {
    expect(buildQuizStat(fields).bestMs).toBeNull();
  });
});

describe('isNewBestTime', () => {
  it.each([
    [true, { responseMs: 1999 }],
    [false, { responseMs: 2000 }],
    [false, { responseMs: 1000, hintShown: true }],
    [false, { responseMs: 1000, correct: false }],
    [false, { responseMs: 1000, mode: 'chat' }],
  ])('is %s for %j against a quiz bestMs of 2000', (expected, fields) => {
    const attempt = createSampleAttempt({ characterId: 'hiragana-ka', ...fields });
    expect(isNewBestTime(buildStats({ responseMs: 2000 }), attempt)).toBe(expected);
  });
});

it('adds up both modes in getCombinedStat', () => {
  const stats = buildStats({}, { mode: 'chat', correct: false });
  expect(getCombinedStat(stats, 'hiragana-ka')).toEqual({
    attempts: 2,
    correct: 1,
    recent: [true, false],
  });
});
