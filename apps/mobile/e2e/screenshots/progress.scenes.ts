import { pressLabels } from '../learner';
import { captureScene } from './captureScene';

const LEARNING = { query: 'profile=learning' };

async function openHistory(page) {
  await pressLabels(page, 'Progress');
  await page.getByText('Typical answer time').evaluate(heading => heading.scrollIntoView());
}

async function confirmReset(page) {
  await pressLabels(page, 'Progress', 'Reset progress');
  await page.getByLabel('Type RESET to confirm').fill('RESET');
}

captureScene('progress-new', {}, page => pressLabels(page, 'Progress'));
captureScene('progress-learning', LEARNING, page => pressLabels(page, 'Progress'));
captureScene('progress-select', LEARNING, page =>
  pressLabels(page, 'Progress', 'Select', 'Row かきくけこ', /^つ,/),
);
captureScene('progress-history', LEARNING, openHistory);
captureScene('progress-no-session', {}, openHistory);
captureScene('progress-one-session', { query: 'profile=unlocked' }, openHistory);

captureScene('character', LEARNING, page => pressLabels(page, 'Progress', /^ぬ,/));
captureScene('character-unseen', {}, page => pressLabels(page, 'Progress', /^き,/));
captureScene('character-locked', {}, page => pressLabels(page, 'Progress', 'Katakana', /^ヅ,/));
captureScene('character-no-voice', { query: 'profile=mastered&voice=none' }, page =>
  pressLabels(page, 'Progress', /^あ,/, 'Listen'),
);

captureScene('focus-row', {}, page => pressLabels(page, 'Start with あいうえお'));
captureScene('focus-pair', {}, page =>
  pressLabels(page, 'Katakana', 'Progress', 'Select', /^シ,/, /^ツ,/, 'Practise 2 characters'),
);
captureScene('focus-lookalikes', {}, page =>
  pressLabels(page, 'Progress', /^ぬ,/, 'Practise with its lookalikes'),
);
captureScene('focus-rows', {}, page =>
  pressLabels(page, 'Progress', 'Select', /^Row か/, /^Row さ/, 'Practise 10 characters'),
);

captureScene('reset', LEARNING, page => pressLabels(page, 'Progress', 'Reset progress'));
captureScene('reset-keyboard', { ...LEARNING, hasKeyboard: true }, confirmReset);
captureScene('reset-done', LEARNING, async page => {
  await confirmReset(page);
  await pressLabels(page, 'Reset');
});
