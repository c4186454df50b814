import { getPromptKeys, pressLabels, selectOption, sendReply } from '../learner';
import { captureScene } from './captureScene';

const LEARNING = { query: 'profile=learning' };
const ALMOST_UNLOCKED = { query: 'profile=almost-unlocked' };

/** Stops on the result of the last answer. */
async function playQuiz(page, results) {
  await pressLabels(page, 'Quiz');
  for (const [index, correct] of results.entries()) {
    await page.clock.runFor((index === 0 ? 900 : 1900) + index * 70);
    await selectOption(page, { correct });
  }
}

async function waitForHint(page, ...labels) {
  await pressLabels(page, ...labels);
  await page.clock.runFor(8000);
}

for (const profile of ['new', 'learning', 'unlocked', 'mastered']) {
  captureScene(`home-${profile}`, { query: `profile=${profile}` });
}
captureScene('home-katakana', {}, page => pressLabels(page, 'Katakana'));

captureScene('quiz-question', LEARNING, page => pressLabels(page, 'Quiz'));
captureScene('quiz-record', LEARNING, page => playQuiz(page, [true, true, true]));
captureScene('quiz-wrong', LEARNING, page => playQuiz(page, [true, false]));
captureScene('quiz-hint', LEARNING, page => waitForHint(page, 'Quiz'));
captureScene('quiz-unlock', ALMOST_UNLOCKED, page => playQuiz(page, [true]));
captureScene('quiz-focus', {}, page => pressLabels(page, 'Start with あいうえお', 'Quiz'));
captureScene('quiz-save-failure', {}, async page => {
  await page.evaluate(
    'Storage.prototype.setItem = () => { throw new Error("Storage is full"); }; 0',
  );
  await playQuiz(page, [true]);
});

for (const hasKeyboard of [false, true]) {
  const prefix = hasKeyboard ? 'chat-keyboard' : 'chat';
  const japanese = { ...LEARNING, hasKeyboard };
  const english = { query: 'keyboard=en', hasKeyboard };

  captureScene(`${prefix}-thread`, japanese, async page => {
    await pressLabels(page, 'Chat');
    for (let index = 0; index < 4; index += 1) {
      await page.clock.runFor(1300);
      await sendReply(page, await getPromptKeys(page));
    }
    await sendReply(page, (await getPromptKeys(page)).toUpperCase());
    await page.getByTestId('chat-input').fill(await getPromptKeys(page));
  });
  captureScene(`${prefix}-hint`, japanese, page => waitForHint(page, 'Chat'));
  captureScene(`${prefix}-katakana-hint`, japanese, page => waitForHint(page, 'Katakana', 'Chat'));
  captureScene(`${prefix}-notice`, english, page => pressLabels(page, 'Chat'));
  captureScene(`${prefix}-notice-hint`, english, page => waitForHint(page, 'Chat'));
  captureScene(`${prefix}-long-reply`, english, async page => {
    await pressLabels(page, 'Chat', 'Dismiss');
    await sendReply(page, await getPromptKeys(page));
    await sendReply(page, 'A very long paste. '.repeat(50));
  });
}

captureScene('summary', LEARNING, async page => {
  await playQuiz(page, [true, true, false, true, true, true, false]);
  await pressLabels(page, 'Finish');
});
captureScene('summary-unlock', ALMOST_UNLOCKED, async page => {
  await playQuiz(page, [true, true]);
  await pressLabels(page, 'Finish');
});
captureScene('summary-no-answers', {}, page => pressLabels(page, 'Quiz', 'Finish'));
captureScene('summary-idle', {}, async page => {
  await playQuiz(page, [true]);
  await page.clock.fastForward('30:00');
});
