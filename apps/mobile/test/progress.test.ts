import { screen } from '@testing-library/react-native';

import { seedProfile } from '../dev/samples/profiles';
import { launchApp, pressLabels } from './support/app';
import { device } from './support/device';
import { seedAnswers } from './support/progress';

async function openProgress() {
  await launchApp();
  await pressLabels('Progress');
}

describe('the chart', () => {
  beforeEach(async () => {
    seedAnswers('あああいう');
    await openProgress();
  });

  it.each(['あ, a, strong', 'い, i, learning', 'え, e, unseen', 'ぢ, ji (di), locked'])(
    'has the cell "%s"',
    label => {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it.each(['1 strong', '2 learning', '43 unseen'])('has "%s" in its legend', text => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('switches to katakana', async () => {
    await pressLabels('Katakana');
    expect(screen.getAllByLabelText(/^[ア-ン], .+, unseen$/)).toHaveLength(46);
  });
});

it('has no locked cell after the unlock', async () => {
  seedProfile(device.progressStorage, 'unlocked');
  await openProgress();
  expect(screen.getAllByLabelText(/, (strong|unseen)$/)).toHaveLength(71);
});

describe('the typical answer time', () => {
  it('shows the empty state without sessions', async () => {
    await openProgress();
    expect(screen.getByText('Finish a quiz to see how fast you answer.')).toBeOnTheScreen();
  });

  it('shows one session as a starting point, in that session’s mode', async () => {
    seedAnswers('あ', { mode: 'chat' });
    await openProgress();
    expect(screen.getByText(/One more chat draws the trend/)).toBeOnTheScreen();
  });

  it.each([
    ['Quiz', '3.4 s, 1.6 s'],
    ['Chat', '5.0 s, 4.0 s'],
  ])('charts one median a session for %s', async (modeLabel, expectedValues) => {
    seedAnswers('あ', { responseMs: 3400 });
    seedAnswers('あ', { responseMs: 5000, mode: 'chat' });
    seedAnswers('ア', { responseMs: 9000 });
    seedAnswers('あ', { responseMs: 1600 });
    seedAnswers('あ', { responseMs: 4000, mode: 'chat' });
    await openProgress();
    await pressLabels(modeLabel);
    expect(
      screen.getByLabelText(`Typical answer time by session, oldest first: ${expectedValues}`),
    ).toBeOnTheScreen();
  });
});

it('lists recent sessions, newest first', async () => {
  seedAnswers('あい', { responseMs: 1500 });
  jest.advanceTimersByTime(1000);
  seedAnswers('あ', { mode: 'chat', correct: false });
  await openProgress();
  expect(screen.getAllByLabelText(/Answers/).map(row => row.props['aria-label'])).toEqual([
    'Chat: Answers 1, Accuracy 0%, Speed –',
    'Quiz: Answers 2, Accuracy 100%, Speed 1.5 s',
  ]);
});

it('counts the sessions of both scripts', async () => {
  [...'あああアアアア'].forEach(kana => seedAnswers(kana));
  await openProgress();
  expect(screen.getByText('7')).toBeOnTheScreen();
});
