import { pressLabels } from '../learner';
import { captureScene } from './captureScene';

/** Longer than the fakes' latency. */
const RESPONSE_DELAY_MS = 1000;

async function typeFeedback(page, text = 'I’d love to practise whole words too') {
  await pressLabels(page, 'Settings', 'Send feedback');
  await page.getByLabel('Your feedback').fill(text);
}

async function sendFeedback(page, elapsedMs = RESPONSE_DELAY_MS) {
  await typeFeedback(page);
  await pressLabels(page, 'Send');
  await page.clock.runFor(elapsedMs);
}

async function loadTipJar(page) {
  await pressLabels(page, 'Settings', 'Tip jar');
  await page.clock.runFor(RESPONSE_DELAY_MS);
}

async function buyTip(page, elapsedMs = RESPONSE_DELAY_MS) {
  await loadTipJar(page);
  await pressLabels(page, /^Medium tip/);
  await page.clock.runFor(elapsedMs);
}

captureScene('settings', {}, page => pressLabels(page, 'Settings'));
captureScene('settings-no-voice', { query: 'voice=none&os=android' }, page =>
  pressLabels(page, 'Settings', 'Speak answers'),
);
captureScene('privacy', {}, page => pressLabels(page, 'Settings', 'What we collect'));
captureScene('licences', {}, page => pressLabels(page, 'Settings', 'Licences'));
captureScene('licences-detail', {}, page => pressLabels(page, 'Settings', 'Licences', 'KanjiVG'));

for (const os of ['ios', 'android']) {
  captureScene(`keyboard-help-${os}`, { query: `os=${os}` }, page =>
    pressLabels(page, 'Settings', 'Add a Japanese keyboard'),
  );
}
captureScene('keyboard-help-success', { hasKeyboard: true }, async page => {
  await pressLabels(page, 'Settings', 'Add a Japanese keyboard');
  await page.getByLabel('Try typing き').fill('き');
});

captureScene('feedback-empty', {}, page => typeFeedback(page, ''));
captureScene('feedback-typing', { hasKeyboard: true }, typeFeedback);
captureScene('feedback-over-limit', {}, page => typeFeedback(page, 'More words! '.repeat(85)));
captureScene('feedback-sending', {}, page => sendFeedback(page, 0));
captureScene('feedback-sent', {}, sendFeedback);
captureScene('feedback-queued', { query: 'network=offline' }, sendFeedback);
captureScene('feedback-refused', { query: 'api=reject' }, sendFeedback);

captureScene('tip-jar-loading', {}, page => pressLabels(page, 'Settings', 'Tip jar'));
captureScene('tip-jar', {}, loadTipJar);
captureScene('tip-jar-unavailable', { query: 'store=unavailable' }, loadTipJar);
captureScene('tip-jar-purchasing', {}, page => buyTip(page, 0));
for (const result of ['success', 'failure', 'pending']) {
  captureScene(`tip-jar-${result}`, { query: `store=${result}` }, buyTip);
}

captureScene('error', {}, async page => {
  // The feedback counter calls it while rendering.
  await page.evaluate('Number.prototype.toLocaleString = null');
  await pressLabels(page, 'Settings', 'Send feedback');
});
