import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_LATENCY_MS } from '../dev/fakes/latency';
import { colorSchemes } from '../src/theme/tokens';
import { pressLabels, relaunchApp } from './support/app';
import { advanceTime, device, failWrites } from './support/device';
import {
  getFeedbackField,
  getPostedFeedback,
  openFeedback,
  sendFeedback,
} from './support/feedback';

beforeEach(openFeedback);

it.each([
  ['no text', ''],
  ['only spaces', ' \n　'],
  ['1,001 emoji', '😀'.repeat(1001)],
])('disables Send for %s', (_description, text) => {
  fireEvent.changeText(getFeedbackField(), text);
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('enables Send for 1,000 emoji', () => {
  fireEvent.changeText(getFeedbackField(), '😀'.repeat(1000));
  expect(screen.getByLabelText('Send')).toBeEnabled();
});

it('turns the counter red over the limit', () => {
  fireEvent.changeText(getFeedbackField(), '😀'.repeat(1001));
  expect(screen.getByText('1,001 / 1,000')).toHaveStyle({ color: colorSchemes.light.error });
});

it('posts the trimmed text with appVersion and a clientId', async () => {
  await sendFeedback(' Hello\n');
  expect(getPostedFeedback()).toEqual([
    {
      text: 'Hello',
      appVersion: device.appVersion,
      clientId: expect.stringMatching(/^[\da-f-]{36}$/),
    },
  ]);
});

it('shows sending, then sent', async () => {
  await sendFeedback('Hello');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  await advanceTime(FAKE_LATENCY_MS);
  expect(screen.getByText('Sent. Thank you!')).toBeOnTheScreen();
});

it('empties the field on Send', async () => {
  await sendFeedback('Hello');
  expect(getFeedbackField()).toHaveDisplayValue('');
});

it('drops a sent message once the learner has left the screen', async () => {
  await sendFeedback('Hello');
  await advanceTime(FAKE_LATENCY_MS);
  await pressLabels('Back', 'Send feedback');
  expect(screen.queryByText('“Hello”')).toBeNull();
});

it('keeps unsent text after a relaunch', async () => {
  fireEvent.changeText(getFeedbackField(), 'Half a thought');
  await relaunchApp();
  await pressLabels('Settings', 'Send feedback');
  expect(getFeedbackField()).toHaveDisplayValue('Half a thought');
});

it('keeps the text, unsent, when the draft cannot be stored', async () => {
  failWrites(device.settingsStorage);
  await sendFeedback('Hello');
  expect(getFeedbackField()).toHaveDisplayValue('Hello');
  expect(getPostedFeedback()).toEqual([]);
});

describe('a message refused while the learner was elsewhere', () => {
  beforeEach(async () => {
    device.backendApi.behavior = 'reject';
    await sendFeedback('Hello');
    await pressLabels('Back');
    await advanceTime(FAKE_LATENCY_MS);
    await relaunchApp();
    await pressLabels('Settings', 'Send feedback');
  });

  it('is shown with the reason', () => {
    expect(screen.getByText(/text must not contain NUL/)).toBeOnTheScreen();
    expect(screen.getByText('“Hello”')).toBeOnTheScreen();
  });

  it('is not sent again', async () => {
    await advanceTime(3_600_000);
    expect(getPostedFeedback()).toHaveLength(1);
  });

  it('can be edited without losing newer text', async () => {
    fireEvent.changeText(getFeedbackField(), 'Newer');
    await pressLabels('Edit message');
    expect(getFeedbackField()).toHaveProp('defaultValue', 'Newer\n\nHello');
  });

  it('can be discarded', async () => {
    await pressLabels('Discard');
    expect(screen.queryByText('“Hello”')).toBeNull();
  });
});
