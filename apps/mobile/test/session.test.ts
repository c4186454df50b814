import { screen } from '@testing-library/react-native';

import { pressLabels, relaunchApp } from './support/app';
import { advanceTime, device, suspendApp } from './support/device';
import { launchChat, launchQuiz, MODE_CASES, selectOption } from './support/practice';
import { readAttempts, readSessions } from './support/progress';

const IDLE_TIMEOUT_MS = 30 * 60_000;

describe.each(MODE_CASES)('a $mode', ({ mode, launchSession, giveCorrectAnswer }) => {
  let answeredAt;

  beforeEach(async () => {
    await launchSession();
    await advanceTime(2000);
    answeredAt = Date.now();
    await giveCorrectAnswer();
  });

  it.each(['Finish', 'Back'])('shows the summary after %s', async label => {
    await pressLabels(label);
    expect(screen.getByText(`Hiragana ${mode} · 1 min`)).toBeOnTheScreen();
  });

  it('is stored when it ends', async () => {
    await advanceTime(5000);
    await pressLabels('Finish');
    expect(readSessions()).toMatchObject([
      {
        id: readAttempts()[0].sessionId,
        mode,
        answered: 1,
        startedAt: answeredAt - 2000,
        endedAt: Date.now(),
      },
    ]);
  });

  describe.each([
    ['foreground', advanceTime],
    ['background', suspendApp],
  ])('left idle in the %s', (_state, waitIdle) => {
    it('ends 30 minutes after the last answer', async () => {
      await waitIdle(answeredAt + IDLE_TIMEOUT_MS - 1 - Date.now());
      expect(screen.queryByText('Welcome back')).toBeNull();
      await waitIdle(1);
      expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    });

    it('has the last activity as endedAt', async () => {
      await waitIdle(IDLE_TIMEOUT_MS);
      expect(readSessions()).toMatchObject([{ endedAt: answeredAt }]);
    });
  });

  describe('interrupted by a process kill', () => {
    beforeEach(async () => {
      await advanceTime(5000);
      await relaunchApp();
    });

    it('opens Home with the attempt counted', () => {
      expect(screen.getByLabelText('Give 150 answers: 1 of 150')).toBeOnTheScreen();
    });

    it('is closed once, with the last activity as endedAt', async () => {
      await relaunchApp();
      expect(readSessions()).toMatchObject([{ answered: 1, endedAt: answeredAt }]);
    });
  });
});

it('does not store a session without answers', async () => {
  await launchQuiz();
  await pressLabels('Finish');
  expect(device.progressStorage.getAllKeys()).toEqual([]);
});

it('shows the summary when the idle timeout passes on the keyboard help', async () => {
  device.keyboardLanguageReader.languageTag = 'en-GB';
  await launchChat();
  await pressLabels('Add a Japanese keyboard');
  await suspendApp(IDLE_TIMEOUT_MS);
  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

it('does not carry a pending next question into the next session', async () => {
  await launchQuiz();
  await selectOption({ correct: true });
  await pressLabels('Finish', 'Go again');
  await advanceTime(3000);
  await selectOption({ correct: true });
  expect(readAttempts()[1].responseMs).toBe(3000);
});
