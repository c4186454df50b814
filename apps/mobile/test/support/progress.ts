import { seedSession } from '../../dev/samples/seedSession';
import { findCharacterByKana } from '../../src/domain/characters';
import { readLog } from '../../src/storage/chunkedLog';
import { loadProgress } from '../../src/storage/loadProgress';
import { ATTEMPT_LOG, SESSION_LOG } from '../../src/storage/progressFormat';
import { createAnswers } from './answers';
import { device } from './device';

/** Stores a finished session with one answer for each kana of `kanaText`. */
export function seedAnswers(kanaText, fields = {}) {
  seedSession(device.progressStorage, createAnswers(kanaText, fields), fields.mode);
}

export function readSnapshot() {
  return loadProgress(device.progressStorage).snapshot;
}

export function readStat(kana, mode) {
  const { id, script } = findCharacterByKana(kana);
  return readSnapshot().scripts[script].stats[mode][id];
}

export function readAttempts() {
  return readLog(device.progressStorage, ATTEMPT_LOG).entries;
}

export function readSessions() {
  return readLog(device.progressStorage, SESSION_LOG).entries;
}
