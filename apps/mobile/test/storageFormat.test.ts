import { screen } from '@testing-library/react-native';

import { getStoredCommit, getStoredScript } from '../src/storage/progressFormat';
import {
  getStoredDiagnosticEvents,
  getStoredFeedbackOutbox,
  getStoredFeedbackText,
  getStoredSettings,
  getStoredTipPurchases,
} from '../src/storage/settingsFormat';
// What a phone holds in format version 1. Never edit it: a new version gets a new fixture.
import fixture from './fixtures/deviceStorage.v1.json';
import { launchApp, pressLabels } from './support/app';
import { device } from './support/device';
import { readAttempts, readSessions } from './support/progress';

beforeEach(() => {
  for (const [storageName, values] of Object.entries(fixture)) {
    for (const [key, value] of Object.entries(values)) {
      device[storageName].setString(key, JSON.stringify(value));
    }
  }
});

it.each([
  ['progressStorage', 'snapshot', getStoredCommit],
  ['progressStorage', 'selectedScript', getStoredScript],
  ['settingsStorage', 'settings', getStoredSettings],
  ['settingsStorage', 'tipPurchases', getStoredTipPurchases],
  ['settingsStorage', 'feedbackOutbox', getStoredFeedbackOutbox],
  ['settingsStorage', 'feedbackText', getStoredFeedbackText],
  ['settingsStorage', 'diagnosticEvents', getStoredDiagnosticEvents],
])('reads %s key "%s" whole', (storageName, key, getStoredValue) => {
  expect(getStoredValue(device[storageName]).read().value).toEqual(fixture[storageName][key].data);
});

it.each([
  [['attempts.0', 'attempts.1'], readAttempts],
  [['sessions.0'], readSessions],
])('reads the log chunks %j whole', (keys, readEntries) => {
  expect(readEntries()).toEqual(keys.flatMap(key => fixture.progressStorage[key].data));
});

it('launches with the stored progress', async () => {
  await launchApp();
  await pressLabels('Hiragana');
  expect(screen.getByText('You know 6 hiragana well.')).toBeOnTheScreen();
});
