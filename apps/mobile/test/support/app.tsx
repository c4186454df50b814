import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { App } from '../../src/App';
import { advanceTime, device } from './device';

export async function launchApp(overrides = {}) {
  render(<App dependencies={{ ...device, ...overrides }} />);
  await advanceTime(0);
}

/** Only what is in storage survives, as after a process kill. */
export async function relaunchApp(overrides = {}) {
  screen.unmount();
  jest.clearAllTimers();
  await launchApp(overrides);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

/** Presses the controls with these accessibility labels, in order. */
export async function pressLabels(...labels) {
  for (const label of labels) {
    await pressElement(screen.getByLabelText(label));
  }
}

export function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

export function getLastAnnouncement() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall?.[0];
}
