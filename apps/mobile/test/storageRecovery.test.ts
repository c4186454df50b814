import { screen } from '@testing-library/react-native';

import { seedProfile } from '../dev/samples/profiles';
import { launchApp, pressLabels, relaunchApp } from './support/app';
import { advanceTime, device, failWrites } from './support/device';
import { answerCorrectly, launchQuiz } from './support/practice';
import { readAttempts, readSessions } from './support/progress';

const LOSS_MESSAGE = /couldn’t be read/;
const WRITE_FAILURE_MESSAGE = /Couldn’t save/;

describe('an unreadable snapshot', () => {
  let originalText;

  beforeEach(() => {
    seedProfile(device.progressStorage, 'learning');
    originalText = device.progressStorage.getString('snapshot');
    device.progressStorage.setString('snapshot', '{"version":1,"da');
  });

  it('is rebuilt exactly from the attempts', async () => {
    await launchApp();
    expect(JSON.parse(device.progressStorage.getString('snapshot'))).toEqual(
      JSON.parse(originalText),
    );
  });

  it('is kept under a backup key', async () => {
    await launchApp();
    expect(device.progressStorage.getString('snapshot.backup')).toBe('{"version":1,"da');
  });

  it('is not mentioned when nothing is lost', async () => {
    await launchApp();
    expect(screen.queryByText(LOSS_MESSAGE)).toBeNull();
  });

  it('is reported once when attempts are lost too', async () => {
    device.progressStorage.setString('attempts.2', 'null');
    await launchApp();
    expect(screen.getByText(LOSS_MESSAGE)).toBeOnTheScreen();
    await relaunchApp();
    expect(screen.queryByText(LOSS_MESSAGE)).toBeNull();
  });
});

it('closes an interrupted session while rebuilding the snapshot', async () => {
  await launchQuiz();
  await answerCorrectly(2);
  device.progressStorage.setString('snapshot', '');
  await relaunchApp();
  expect(readSessions()).toMatchObject([{ answered: 2 }]);
});

describe('unreadable settings', () => {
  beforeEach(async () => {
    device.settingsStorage.setString('settings', '[]');
    await launchApp();
  });

  it('are reported', () => {
    expect(screen.getByText('Sorry, your settings couldn’t be read.')).toBeOnTheScreen();
  });

  it('turn diagnostics off, in case they held an opt-out', async () => {
    await pressLabels('Settings');
    expect(screen.getByLabelText('Share diagnostics')).not.toBeChecked();
  });
});

describe('a failed write', () => {
  let writeFailure;

  beforeEach(async () => {
    await launchQuiz();
    writeFailure = failWrites(device.progressStorage);
    await answerCorrectly(2);
  });

  it('is reported for a few seconds', async () => {
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    await advanceTime(6000);
    expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).toBeNull();
  });

  it('does not stop practice', () => {
    expect(screen.getByTestId('stats-streak')).toHaveTextContent('2');
  });

  it('is repeated by the next successful write', async () => {
    writeFailure.mockRestore();
    await answerCorrectly(1);
    expect(readAttempts()).toHaveLength(3);
  });
});
