import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_LATENCY_MS } from '../dev/fakes/latency';
import { seedProfile } from '../dev/samples/profiles';
import { getStoredTipPurchases } from '../src/storage/settingsFormat';
import { launchApp, pressLabels, relaunchApp } from './support/app';
import { advanceTime, device, setOnline } from './support/device';
import { openFeedback, sendFeedback } from './support/feedback';
import {
  answerCorrectly,
  answerQuestions,
  getChatCharacter,
  getQuizCharacter,
  getQuizOptions,
  launchChat,
  launchQuiz,
  MODE_CASES,
  sendReply,
} from './support/practice';
import { readAttempts, readStat, seedAnswers } from './support/progress';
import { seedSettings } from './support/settings';

describe('first launch', () => {
  beforeEach(async () => {
    await launchApp();
    await pressLabels('Progress');
  });

  it('shows 46 hiragana as unseen', () => {
    expect(screen.getAllByLabelText(/^[あ-ん], .+, unseen$/)).toHaveLength(46);
  });

  it('shows 25 dakuten characters as locked', () => {
    expect(screen.getAllByLabelText(/, locked$/)).toHaveLength(25);
  });

  it('has no sessions', () => {
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('quiz options', () => {
  it('offers four distinct options, the correct one among them, in 20 questions', async () => {
    await launchQuiz();
    for (let index = 0; index < 20; index += 1) {
      expect(getQuizOptions()).toHaveLength(4);
      expect(new Set(getQuizOptions()).size).toBe(4);
      expect(getQuizOptions()).toContain(getQuizCharacter());
      await answerCorrectly(1);
    }
  });

  it('asks in both directions within 20 questions', async () => {
    await launchQuiz();
    await answerCorrectly(20);
    const directions = new Set(readAttempts().map(attempt => attempt.direction));
    expect(directions).toEqual(new Set(['kanaToRomaji', 'romajiToKana']));
  });
});

describe('similar distractors', () => {
  it('offers the reading of め for ぬ', async () => {
    seedSettings({ direction: 'kanaToRomaji' });
    await launchQuiz('ぬ');
    expect(screen.getByTestId('quiz-prompt')).toHaveTextContent('ぬ');
    expect(screen.getByRole('button', { name: 'me' })).toBeOnTheScreen();
  });
});

describe('chat correct answer', () => {
  beforeEach(async () => {
    await launchChat('か');
    await sendReply('か');
  });

  it('shows a check bubble', () => {
    expect(screen.getByTestId('chat-reply-correct')).toHaveTextContent('か');
  });

  it('raises the streak by 1', () => {
    expect(screen.getByTestId('stats-streak')).toHaveTextContent('1');
  });

  it('sends the next prompt', () => {
    expect(getChatCharacter().kana).not.toBe('か');
  });
});

describe('other script', () => {
  it('marks カ for "ka" as incorrect', async () => {
    await launchChat('か');
    await sendReply('カ');
    expect(screen.getByTestId('chat-reply-incorrect')).toHaveTextContent('カ');
  });

  it('names the script of the reply', async () => {
    await launchChat('か');
    await sendReply('カ');
    expect(screen.getByText("That's katakana")).toBeOnTheScreen();
  });

  it('resets the streak', async () => {
    await launchChat('あ');
    await sendReply('あ');
    await sendReply('カ');
    expect(screen.getByTestId('stats-streak')).toHaveTextContent('0');
  });
});

describe('hint', () => {
  beforeEach(async () => {
    // Slower than the hinted answer, so that only hintShown can keep it.
    seedAnswers('か', { mode: 'chat', responseMs: 9000 });
    await launchChat('か');
  });

  it('appears at 8 s', async () => {
    await advanceTime(7999);
    expect(screen.queryByTestId('hint')).toBeNull();
    await advanceTime(1);
    expect(screen.getByTestId('hint')).toHaveTextContent(/^か/);
  });

  it('counts the hinted answer as correct', async () => {
    await advanceTime(8000);
    await sendReply('か');
    expect(readAttempts().at(-1)).toMatchObject({ correct: true, hintShown: true });
  });

  it('leaves bestMs unchanged', async () => {
    await advanceTime(8000);
    await sendReply('か');
    expect(readStat('か', 'chat').bestMs).toBe(9000);
  });
});

describe.each(MODE_CASES)(
  'best time in the $mode',
  ({ mode, launchSession, giveCorrectAnswer }) => {
    beforeEach(async () => {
      seedAnswers('か', { mode, responseMs: 2000 });
      await launchSession('か');
      await advanceTime(1200);
      await giveCorrectAnswer();
    });

    it('shows a new-best badge', () => {
      expect(screen.getByTestId('best-time-badge')).toHaveTextContent('New best: 1.2 s');
    });

    it('sets bestMs to 1,200', () => {
      expect(readStat('か', mode).bestMs).toBe(1200);
    });
  },
);

describe('unlock', () => {
  beforeEach(async () => {
    seedProfile(device.progressStorage, 'almost-unlocked');
    await launchQuiz();
    await answerCorrectly(1);
    await pressLabels('Finish');
  });

  it('is announced on the summary', () => {
    expect(screen.getByText('Voiced characters unlocked')).toBeOnTheScreen();
  });

  it('brings が into later prompts', async () => {
    await pressLabels('Go again');
    for (let index = 0; index < 300 && getQuizCharacter().kana !== 'が'; index += 1) {
      await answerCorrectly(1);
    }
    expect(getQuizCharacter().kana).toBe('が');
  });
});

describe('stats bar', () => {
  it('shows streak 0 and accuracy 75% after 3 correct answers and 1 incorrect', async () => {
    await launchQuiz();
    await answerQuestions([true, true, true, false]);
    expect(screen.getByTestId('stats-streak')).toHaveTextContent('0');
    expect(screen.getByTestId('stats-accuracy')).toHaveTextContent('75%');
  });
});

describe('offline feedback', () => {
  beforeEach(async () => {
    await setOnline(false);
    await openFeedback();
    await sendFeedback('More words, please');
  });

  it('is queued without a request', () => {
    expect(screen.getByText('Will send when online')).toBeOnTheScreen();
    expect(device.backendApi.feedbackRequests).toEqual([]);
  });

  it('is delivered after reconnecting', async () => {
    await setOnline(true);
    await advanceTime(FAKE_LATENCY_MS);
    expect(device.backendApi.feedbackRequests).toMatchObject([
      { body: { text: 'More words, please' } },
    ]);
    expect(screen.getByText('Sent. Thank you!')).toBeOnTheScreen();
  });
});

describe('tip cancelled', () => {
  beforeEach(async () => {
    device.tipStore.behavior = 'cancel';
    await launchApp();
    await pressLabels('Settings', 'Tip jar');
    await advanceTime(FAKE_LATENCY_MS);
    await pressLabels('Small tip, $0.99');
    await advanceTime(FAKE_LATENCY_MS);
  });

  it('returns to the tiers without a message', () => {
    expect(screen.getByLabelText('Small tip, $0.99')).toBeEnabled();
    expect(screen.queryByText(/didn’t go through|Thank you|approval/)).toBeNull();
  });

  it('stores no TipPurchase', () => {
    expect(getStoredTipPurchases(device.settingsStorage).read().status).toBe('missing');
  });
});

describe('reset', () => {
  beforeEach(async () => {
    seedProfile(device.progressStorage, 'unlocked');
    seedSettings({ direction: 'romajiToKana', haptics: false });
    await launchApp();
    await pressLabels('Progress', 'Reset progress');
    fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), 'RESET');
    await pressLabels('Reset');
  });

  it('returns to the first-launch Home', () => {
    expect(screen.getByText(/Hi, I’m Pochi/)).toBeOnTheScreen();
    expect(screen.getByText('46 of 71 unlocked')).toBeOnTheScreen();
  });

  it('leaves no stored progress', () => {
    expect(device.progressStorage.getAllKeys()).toEqual([]);
  });

  it('keeps the settings', async () => {
    await relaunchApp();
    await pressLabels('Settings');
    expect(screen.getByLabelText('Romaji to kana')).toBeChecked();
    expect(screen.getByLabelText('Haptics')).not.toBeChecked();
  });
});
