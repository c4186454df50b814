import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { getStoredSettings } from '../../src/storage/settingsFormat';
import { device } from './device';

export function seedSettings(changes) {
  getStoredSettings(device.settingsStorage).write({ ...DEFAULT_SETTINGS, ...changes });
}
