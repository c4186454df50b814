import { screen } from '@testing-library/react-native';

import { seedProfile } from '../dev/samples/profiles';
import { getStoredDiagnosticEvents } from '../src/storage/settingsFormat';
import { launchApp, pressLabels, relaunchApp } from './support/app';
import { advanceTime, device, failWrites, setOnline } from './support/device';
import { answerCorrectly, answerQuestions, launchQuiz } from './support/practice';

const MINUTE_MS = 60_000;
const getBatches = () => device.backendApi.diagnosticsRequests.map(({ body }) => body.events);
const readBuffer = () => getStoredDiagnosticEvents(device.settingsStorage).read().value ?? [];

function emitErrors(errorCount) {
  for (let index = 0; index < errorCount; index += 1) {
    device.emitUncaughtError(Object.assign(new Error(`error ${index}`), { stack: '' }));
  }
}

it('sends a finished session with counts and no identifier', async () => {
  await launchQuiz();
  await answerQuestions([true, false]);
  await pressLabels('Finish');
  await advanceTime(MINUTE_MS);
  expect(getBatches()).toEqual([
    [
      {
        type: 'sessionEnded',
        mode: 'quiz',
        script: 'hiragana',
        answered: 2,
        correct: 1,
        appVersion: device.appVersion,
        osName: device.osName,
        occurredAt: '2027-01-09T09:00:00.000Z',
      },
    ],
  ]);
});

it('reports an unlock at the end of its session, off the answer path', async () => {
  seedProfile(device.progressStorage, 'almost-unlocked');
  await launchQuiz();
  await answerCorrectly(1);
  expect(readBuffer()).toEqual([]);
  await pressLabels('Finish');
  expect(readBuffer()).toContainEqual(
    expect.objectContaining({ type: 'dakutenUnlocked', script: 'hiragana' }),
  );
});

it('sends a fatal error at the next launch', async () => {
  await launchApp();
  device.emitUncaughtError(new TypeError('undefined is not a function'));
  await relaunchApp();
  expect(getBatches()).toMatchObject([[{ type: 'error', name: 'TypeError' }]]);
});

it('drops the oldest events beyond 500', async () => {
  await launchApp();
  emitErrors(501);
  expect(readBuffer()).toHaveLength(500);
  expect(readBuffer()[0].message).toBe('error 1');
});

it('sends nothing until the network reconnects', async () => {
  await setOnline(false);
  await launchApp();
  emitErrors(1);
  await advanceTime(MINUTE_MS);
  expect(getBatches()).toHaveLength(0);
  await setOnline(true);
  expect(getBatches()).toHaveLength(1);
});

it('sends the buffer in batches of 50', async () => {
  await launchApp();
  emitErrors(101);
  await advanceTime(MINUTE_MS);
  expect(getBatches().map(batch => batch.length)).toEqual([50, 50, 1]);
});

it.each([
  ['accept', 0],
  ['reject', 0],
  ['timeout', 1],
  ['rate-limit', 1],
])('after the server behavior "%s", has %i events buffered', async (behavior, expectedCount) => {
  device.backendApi.behavior = behavior;
  await launchApp();
  emitErrors(1);
  await advanceTime(MINUTE_MS);
  expect(readBuffer()).toHaveLength(expectedCount);
});

it('shows no snackbar when the buffer write fails', async () => {
  await launchQuiz();
  await answerCorrectly(1);
  failWrites(device.settingsStorage);
  await pressLabels('Finish');
  expect(screen.queryByText(/Couldn’t save/)).toBeNull();
});

describe('the opt-out', () => {
  beforeEach(async () => {
    await launchApp();
    emitErrors(3);
  });

  it('clears the buffer', async () => {
    await pressLabels('Settings', 'Share diagnostics');
    expect(readBuffer()).toEqual([]);
  });

  it('stops collection', async () => {
    await pressLabels('Settings', 'Share diagnostics', 'Back', 'Quiz');
    await answerCorrectly(1);
    await pressLabels('Finish');
    emitErrors(1);
    expect(readBuffer()).toEqual([]);
  });

  it('stops sending, also after a relaunch', async () => {
    await pressLabels('Settings', 'Share diagnostics');
    await advanceTime(MINUTE_MS);
    await relaunchApp();
    emitErrors(1);
    await advanceTime(MINUTE_MS);
    expect(getBatches()).toEqual([]);
  });

  it('aborts a request in flight', async () => {
    await relaunchApp();
    await pressLabels('Settings', 'Share diagnostics');
    expect(device.backendApi.diagnosticsRequests[0].signal.aborted).toBe(true);
  });
});
