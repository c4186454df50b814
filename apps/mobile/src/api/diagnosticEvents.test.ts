import { diagnosticEventSchema } from '@pochikana/contract';
import fc from 'fast-check';

import { createErrorEvent } from './diagnosticEvents';

const INSTALL_DIRECTORY =
  '/private/var/containers/Bundle/Application/0F8FAD5B-D9CB-469F-A165-70867728950E';

const createEvent = thrown =>
  createErrorEvent(
    thrown,
    { appVersion: '1.0.0', osName: 'ios' },
    Date.parse('2027-01-09T09:59:59Z'),
  );

it('rounds occurredAt down to the hour', () => {
  expect(createEvent(new Error()).occurredAt).toBe('2027-01-09T09:00:00.000Z');
});

it.each([
  [
    `at render (address at ${INSTALL_DIRECTORY}/Pochikana.app/main.jsbundle:1:23)`,
    'at render (address at main.jsbundle:1:23)',
  ],
  [`Cannot open "file://${INSTALL_DIRECTORY}/mmkv/progress"`, 'Cannot open "progress"'],
  [`Cannot list ${INSTALL_DIRECTORY}`, 'Cannot list <uuid>'],
  ['Cannot load /data/app/~~x1Y2==/com.pochikana.app-Zq9==/base.apk', 'Cannot load base.apk'],
])('removes the directories from %s', (text, expected) => {
  const error = Object.assign(new Error(text), { stack: text });
  expect(createEvent(error)).toMatchObject({ message: expected, stack: expected });
});

it('truncates message to 200 and stack to 2,000 characters', () => {
  const { message, stack } = createEvent(new Error('x'.repeat(5000)));
  expect([message.length, stack.length]).toEqual([200, 2000]);
});

it('reports only the type of a thrown value that is not an Error', () => {
  expect(createEvent('typed text')).toMatchObject({
    name: 'NonError',
    message: 'string',
    stack: '',
  });
});

it('satisfies the server’s schema for any error text', () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', ' ', '/', '\0', '\uD83D', '😀'),
    maxLength: 3000,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, text => {
      const error = Object.assign(new Error(text), { name: text, stack: text });
      expect(diagnosticEventSchema.safeParse(createEvent(error)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 50 },
  );
});
