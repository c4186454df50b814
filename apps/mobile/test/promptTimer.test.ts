import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, emitAppStateEvent, runInBackground } from './support/device';
import { launchQuiz, MODE_CASES, selectOption } from './support/practice';
import { readAttempts } from './support/progress';

describe.each(MODE_CASES)('in the $mode', ({ launchSession, giveCorrectAnswer }) => {
  beforeEach(() => launchSession());

  it('shows the hint 1 s after returning from a backgrounding at 7 s', async () => {
    await advanceTime(7000);
    await runInBackground(60_000);
    await advanceTime(999);
    expect(screen.queryByTestId('hint')).toBeNull();
    await advanceTime(1);
    expect(screen.getByTestId('hint')).toBeOnTheScreen();
  });

  it('leaves background time out of responseMs', async () => {
    await advanceTime(1000);
    await runInBackground(60_000);
    await advanceTime(500);
    await giveCorrectAnswer();
    expect(readAttempts()).toMatchObject([{ responseMs: 1500 }]);
  });

  it('pauses while a system overlay covers the app', async () => {
    const [coverEvent, uncoverEvent] = Platform.select({
      ios: [
        ['change', 'inactive'],
        ['change', 'active'],
      ],
      android: [['blur'], ['focus']],
    });
    await emitAppStateEvent(...coverEvent);
    await advanceTime(20_000);
    await emitAppStateEvent(...uncoverEvent);
    await advanceTime(500);
    await giveCorrectAnswer();
    expect(readAttempts()).toMatchObject([{ responseMs: 500 }]);
  });

  it('leaves the screen transition out of responseMs', async () => {
    fireEvent(screen.getByTestId('stats-streak'), 'willAppear');
    await advanceTime(350);
    fireEvent(screen.getByTestId('stats-streak'), 'appear');
    await advanceTime(500);
    await giveCorrectAnswer();
    expect(readAttempts()).toMatchObject([{ responseMs: 500 }]);
  });

  it('ignores a change of the wall clock', async () => {
    await advanceTime(500);
    jest.setSystemTime(Date.now() - 3_600_000);
    await giveCorrectAnswer();
    expect(readAttempts()).toMatchObject([{ responseMs: 500 }]);
  });
});

it('does not time a question that appears in the background', async () => {
  await launchQuiz();
  await selectOption({ correct: true });
  await runInBackground(60_000);
  await advanceTime(500);
  await selectOption({ correct: true });
  expect(readAttempts()[1]).toMatchObject({ responseMs: 500, hintShown: false });
});
