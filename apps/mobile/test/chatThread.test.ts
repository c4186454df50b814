import { screen } from '@testing-library/react-native';

import { seedProfile } from '../dev/samples/profiles';
import { getLastAnnouncement } from './support/app';
import { advanceTime, device } from './support/device';
import { getChatCharacter, launchChat, resizeChat, sendReply } from './support/practice';

it('opens a katakana chat by explaining the suggestions', async () => {
  await launchChat('カ');
  expect(screen.getByText(/Pick the katakana from its suggestions/)).toBeOnTheScreen();
});

it('keeps the open prompt rendered after 30 incorrect replies', async () => {
  await launchChat('か');
  for (let index = 0; index < 30; index += 1) {
    await sendReply('き');
  }
  expect(screen.getByTestId('chat-prompt')).toHaveTextContent('ka');
});

it('notes an unlock in the thread', async () => {
  seedProfile(device.progressStorage, 'almost-unlocked');
  await launchChat('か');
  await sendReply('か');
  expect(screen.getByText('Voiced characters unlocked')).toBeOnTheScreen();
});

it('announces a result together with the next prompt', async () => {
  await launchChat('か');
  await sendReply('か');
  expect(getLastAnnouncement()).toBe(`か, correct. Type ${getChatCharacter().romaji}`);
});

it.each([
  [439, 0],
  [440, 1],
])('at a height of %i, shows the stats labels %i times', async (height, expectedCount) => {
  await launchChat();
  resizeChat(height);
  expect(screen.queryAllByText('Streak', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});

describe('the hint', () => {
  it('notes the similar characters', async () => {
    await launchChat('ぬ');
    await advanceTime(8000);
    expect(screen.getByTestId('hint')).toHaveTextContent(/Don’t mix it up withめme/);
  });

  it('is posted once a prompt', async () => {
    await launchChat('ぬ');
    await advanceTime(8000);
    await sendReply('め');
    await advanceTime(20_000);
    expect(screen.getAllByTestId('hint')).toHaveLength(1);
  });

  it('shows the flick and the romaji keys', async () => {
    await launchChat('ぬ');
    await advanceTime(8000);
    expect(screen.getByText('Flick な up')).toBeOnTheScreen();
    expect(screen.getByLabelText('or type n, u')).toBeOnTheScreen();
  });

  it('has a one-line typing guide on a short screen', async () => {
    await launchChat('ぬ');
    resizeChat(380);
    await advanceTime(8000);
    expect(screen.getByText('Flick な up, or type nu')).toBeOnTheScreen();
  });

  it.each([380, 800])(
    'repeats the suggestion step for katakana at a height of %i',
    async height => {
      await launchChat('ヌ');
      resizeChat(height);
      await advanceTime(8000);
      expect(screen.getByText('Then pick ヌ from the suggestions')).toBeOnTheScreen();
    },
  );
});
