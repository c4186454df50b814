import * as z from 'zod/mini';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createStoredValue } from './storedValue';

const createStoredCount = entries =>
  createStoredValue(createMemoryStorage(entries), 'count', z.number());

it('reads back what it wrote', () => {
  const storedCount = createStoredCount({});
  storedCount.write(7);
  expect(storedCount.read()).toEqual({ status: 'valid', value: 7 });
});

it('reports an absent key as missing', () => {
  expect(createStoredCount({}).read()).toEqual({ status: 'missing' });
});

it.each([
  ['an empty string', ''],
  ['truncated JSON', '{"version":1,"da'],
  ['a value without a version', '7'],
  ['an unknown version', '{"version":2,"data":7}'],
  ['data of another type', '{"version":1,"data":"7"}'],
])('reports %s as unreadable', (_description, rawText) => {
  expect(createStoredCount({ count: rawText }).read()).toEqual({ status: 'unreadable' });
});
