import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { launchApp, pressLabels } from './support/app';
import { launchQuiz, MODE_CASES } from './support/practice';

const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

it.each(MODE_CASES)(
  'ends a $mode and shows the summary',
  async ({ launchSession, giveCorrectAnswer }) => {
    await launchSession();
    await giveCorrectAnswer();
    await pressHardwareBack();
    expect(screen.getByLabelText('Answers: 1')).toBeOnTheScreen();
  },
);

it('leads from the summary to Home', async () => {
  await launchQuiz();
  await pressLabels('Finish');
  await pressHardwareBack();
  expect(screen.getByTestId('start-quiz')).toBeOnTheScreen();
});

it('closes a sheet', async () => {
  await launchApp();
  await pressLabels('Start with あいうえお');
  await pressHardwareBack();
  expect(screen.queryByTestId('sheet-handle')).toBeNull();
});
