import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { App } from '../../src/App';
import { advanceTime, device } from './device';

export async function launchApp(overrides = {}) {
  render(<App dependencies={{ ...device, ...overrides }} />);
  await advanceTime(0);
}

/** Only what is in storage survives, as after a process kill. */
export async function relaunchApp(overrides = {}) {
  // A killed process runs no cleanup, so unmounting must write nothing.
  const writeStubs = [device.progressStorage, device.settingsStorage].map(storage =>
    jest.spyOn(storage, 'setString').mockImplementation(),
  );
  screen.unmount();
  writeStubs.forEach(stub => stub.mockRestore());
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
  const announce = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  return jest.mocked(announce).mock.lastCall?.[0];
}
