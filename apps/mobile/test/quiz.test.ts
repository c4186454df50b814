import { fireEvent, screen, within } from '@testing-library/react-native';

import { seedProfile } from '../dev/samples/profiles';
import { getLastAnnouncement, pressLabels } from './support/app';
import { advanceTime, device, emitAppStateEvent, runInBackground } from './support/device';
import { getQuizCharacter, getQuizOptions, launchQuiz, selectOption } from './support/practice';
import { readAttempts, readStat, seedAnswers } from './support/progress';
import { seedSettings } from './support/settings';

describe('asking ぬ', () => {
  beforeEach(async () => {
    seedSettings({ direction: 'kanaToRomaji' });
    await launchQuiz('ぬ');
  });

  it('starts with an empty stats bar', () => {
    expect(screen.getByTestId('stats-streak')).toHaveTextContent('0');
    expect(screen.getByTestId('stats-accuracy')).toHaveTextContent('–');
    expect(screen.getByTestId('stats-progress')).toHaveTextContent('0/46');
  });

  it.each(['nu', 'me'])('marks the correct option after a tap on "%s"', async label => {
    await pressLabels(label);
    expect(within(screen.getByLabelText('nu')).getByTestId('quiz-correct-icon')).toBeOnTheScreen();
  });

  it('marks an incorrect selection', async () => {
    await pressLabels('me');
    expect(
      within(screen.getByLabelText('me')).getByTestId('quiz-incorrect-icon'),
    ).toBeOnTheScreen();
  });

  it('shows both characters after an incorrect answer', async () => {
    await pressLabels('me');
    expect(screen.getByTestId('quiz-card')).toHaveTextContent(/ぬnuThe answerめmeYou chose/);
  });

  it.each([
    ['success', 'nu'],
    ['error', 'me'],
  ])('plays the %s haptic for "%s"', async (expectedType, label) => {
    await pressLabels(label);
    expect(device.haptics.playedTypes).toEqual([expectedType]);
  });

  it('stores the attempt before the next question', async () => {
    await advanceTime(1500);
    await pressLabels('me');
    await advanceTime(999);
    expect(readAttempts()).toEqual([
      {
        id: expect.any(String),
        sessionId: expect.any(String),
        characterId: 'hiragana-nu',
        answeredCharacterId: 'hiragana-me',
        mode: 'quiz',
        direction: 'kanaToRomaji',
        correct: false,
        responseMs: 1500,
        hintShown: false,
        at: Date.now() - 999,
      },
    ]);
  });

  it.each([
    ['Finish', () => pressLabels('Finish')],
    ['backgrounding', () => emitAppStateEvent('change', 'background')],
  ])('stores the attempt when %s follows the tap at once', async (_name, interrupt) => {
    await pressLabels('nu');
    await interrupt();
    expect(readAttempts()).toHaveLength(1);
  });

  it('records one attempt for a double tap', async () => {
    await pressLabels('nu');
    await advanceTime(120);
    await pressLabels('nu');
    await advanceTime(1000);
    expect(readAttempts()).toHaveLength(1);
  });

  it('ignores a tap on another option during the pause', async () => {
    await pressLabels('me');
    await advanceTime(500);
    await pressLabels('nu');
    await advanceTime(500);
    expect(readAttempts()).toMatchObject([{ correct: false }]);
  });

  it('ignores a press that starts during the pause and ends after it', async () => {
    await selectOption({ correct: true });
    const [button] = screen.getAllByTestId('quiz-option');
    fireEvent(button, 'pressIn');
    await advanceTime(1000);
    fireEvent.press(button);
    await advanceTime(1000);
    expect(readAttempts()).toHaveLength(1);
  });

  it('ignores a tap during the screen transition', async () => {
    fireEvent(screen.getByTestId('quiz-card'), 'willAppear');
    await selectOption({ correct: true });
    expect(readAttempts()).toEqual([]);
  });

  it('shows the next question after 1 s', async () => {
    await pressLabels('nu');
    await advanceTime(999);
    expect(getQuizCharacter().kana).toBe('ぬ');
    await advanceTime(1);
    expect(getQuizCharacter().kana).not.toBe('ぬ');
  });

  it('sets the baseline bestMs', async () => {
    await advanceTime(700);
    await selectOption({ correct: true });
    expect(readStat('ぬ', 'quiz').bestMs).toBe(700);
  });

  it('shows no badge for the baseline', async () => {
    await advanceTime(700);
    await selectOption({ correct: true });
    expect(screen.queryByTestId('best-time-badge')).toBeNull();
  });

  it('names the answer in a hint at 8 s', async () => {
    await advanceTime(8000);
    expect(screen.getByTestId('hint')).toHaveTextContent('ぬ is nu');
  });

  it('keeps all four options with the hint', async () => {
    await advanceTime(8000);
    expect(getQuizOptions()).toHaveLength(4);
  });

  it('shows no hint during the pause after an answer', async () => {
    await advanceTime(7500);
    await pressLabels('me');
    await advanceTime(900);
    expect(screen.queryByTestId('hint')).toBeNull();
  });

  it('announces the prompt', () => {
    expect(getLastAnnouncement()).toBe('How is this read? ぬ');
  });

  it('announces the hint', async () => {
    await advanceTime(8000);
    expect(getLastAnnouncement()).toBe('Hint: ぬ is nu');
  });

  it('announces the result', async () => {
    await selectOption({ correct: false });
    expect(getLastAnnouncement()).toBe('Not quite. ぬ is nu');
  });
});

it('offers only katakana in a katakana quiz', async () => {
  seedSettings({ direction: 'romajiToKana' });
  await launchQuiz('シ');
  expect(getQuizOptions().map(({ script }) => script)).toEqual(Array(4).fill('katakana'));
});

it('raises the progress at a character’s third correct answer', async () => {
  seedAnswers('ぬぬ', { mode: 'chat' });
  await launchQuiz('ぬ');
  await selectOption({ correct: true });
  expect(screen.getByTestId('stats-progress')).toHaveTextContent('1/46');
});

it('grows the deck at once on an unlock', async () => {
  seedProfile(device.progressStorage, 'almost-unlocked');
  await launchQuiz();
  await selectOption({ correct: true });
  expect(screen.getByTestId('stats-progress')).toHaveTextContent('46/71');
});

it('shows a note on an unlock', async () => {
  seedProfile(device.progressStorage, 'almost-unlocked');
  await launchQuiz();
  await selectOption({ correct: true });
  expect(screen.getByText('Voiced characters unlocked')).toBeOnTheScreen();
});

it('shows the best-time badge when a backgrounding records the attempt early', async () => {
  seedAnswers('ぬ');
  seedSettings({ direction: 'kanaToRomaji' });
  await launchQuiz('ぬ');
  await pressLabels('nu');
  await runInBackground(100);
  expect(screen.getByTestId('best-time-badge')).toBeOnTheScreen();
});
