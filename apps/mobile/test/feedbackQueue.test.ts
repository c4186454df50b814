import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_RETRY_AFTER_MS } from '../dev/fakes/backendApi';
import { FAKE_LATENCY_MS } from '../dev/fakes/latency';
import { REQUEST_TIMEOUT_MS } from '../src/api/backendApi';
import { pressLabels, relaunchApp } from './support/app';
import { advanceTime, device, runInBackground, setOnline } from './support/device';
import { getPostedFeedback, openFeedback, sendFeedback } from './support/feedback';

beforeEach(async () => {
  // Removes the backoff's jitter.
  jest.mocked(device.getRandomNumber).mockReturnValue(0);
  await openFeedback();
});

describe('after a timeout', () => {
  beforeEach(async () => {
    device.backendApi.behavior = 'timeout';
    await sendFeedback('Hello');
    await advanceTime(REQUEST_TIMEOUT_MS);
  });

  it('shows the message as queued', () => {
    expect(screen.getByText('Will send when online')).toBeOnTheScreen();
  });

  it('doubles the delay before each retry', async () => {
    await advanceTime(5000 + REQUEST_TIMEOUT_MS + 9999);
    expect(getPostedFeedback()).toHaveLength(2);
    await advanceTime(1);
    expect(getPostedFeedback()).toHaveLength(3);
  });

  it.each([
    ['reconnect', () => setOnline(false).then(() => setOnline(true))],
    ['foreground', () => runInBackground(0)],
    ['launch', () => relaunchApp()],
  ])('retries the same body at once on %s', async (_trigger, triggerRetry) => {
    const [firstBody] = getPostedFeedback();
    await triggerRetry();
    expect(getPostedFeedback()).toEqual([firstBody, firstBody]);
  });
});

it('waits out Retry-After, even through a foreground', async () => {
  device.backendApi.behavior = 'rate-limit';
  await sendFeedback('Hello');
  await runInBackground(FAKE_LATENCY_MS + FAKE_RETRY_AFTER_MS - 1);
  expect(getPostedFeedback()).toHaveLength(1);
  await advanceTime(1);
  expect(getPostedFeedback()).toHaveLength(2);
});

it('sends one request at a time, oldest first', async () => {
  await sendFeedback('First');
  await sendFeedback('Second');
  await runInBackground(0);
  expect(getPostedFeedback()).toMatchObject([{ text: 'First' }]);
  await advanceTime(60_000);
  expect(getPostedFeedback()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
});

it('does not send a delivered message again after a relaunch', async () => {
  await sendFeedback('Hello');
  await advanceTime(FAKE_LATENCY_MS);
  await relaunchApp();
  expect(getPostedFeedback()).toHaveLength(1);
});

it('keeps a queued message through a progress reset', async () => {
  await setOnline(false);
  await sendFeedback('Hello');
  await pressLabels('Back', 'Back', 'Progress', 'Reset progress');
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), 'RESET');
  await pressLabels('Reset');
  await relaunchApp();
  await setOnline(true);
  expect(getPostedFeedback()).toMatchObject([{ text: 'Hello' }]);
});
