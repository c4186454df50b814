import * as z from 'zod/mini';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createLogWriter, readLog } from './chunkedLog';

const FORMAT = { keyPrefix: 'log.', chunkSize: 3, chunkSchema: z.array(z.number()) };

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

function writeEntries(entries, { startIndex = 0 } = {}) {
  const writer = createLogWriter(storage, FORMAT, startIndex);
  entries.forEach(writer.append);
  return writer.flush();
}

it.each([0, 1, 3, 4, 6, 35])('reads back %i entries in order', length => {
  const entries = Array.from({ length }, (_, index) => index);
  expect(writeEntries(entries)).toBe(length);
  expect(readLog(storage, FORMAT)).toEqual({ entries, length, isComplete: true });
});

it('writes only the last chunk for an append', () => {
  writeEntries([1, 2, 3, 4]);
  const setString = jest.spyOn(storage, 'setString');
  writeEntries([5], { startIndex: 4 });
  expect(setString.mock.calls.map(([key]) => key)).toEqual(['log.1']);
});

it('overwrites entries past the committed length', () => {
  writeEntries([1, 2]);
  writeEntries([9], { startIndex: 1 });
  expect(readLog(storage, FORMAT).entries).toEqual([1, 9]);
});

it('writes the entries of a failed flush with the next one', () => {
  const writer = createLogWriter(storage, FORMAT, 0);
  jest.spyOn(storage, 'setString').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  [1, 2, 3, 4].forEach(writer.append);
  expect(writer.flush).toThrow();

  writer.flush();

  expect(readLog(storage, FORMAT).entries).toEqual([1, 2, 3, 4]);
});

it('continues after an unreadable last chunk, and reports the gap', () => {
  writeEntries([1, 2, 3, 4]);
  storage.setString('log.1', '{');
  writeEntries([5], { startIndex: 4 });
  expect(readLog(storage, FORMAT)).toEqual({ entries: [1, 2, 3, 5], length: 7, isComplete: false });
});
