import { describe, expect, it } from 'vitest';

import { diagnosticEventSchema, diagnosticsRequestSchema } from './diagnostics';
import { toStorableText } from './text';

const commonFields = { appVersion: '1.0.0', osName: 'ios', occurredAt: '2027-01-09T09:00:00.000Z' };
const sessionEvent = {
  ...commonFields,
  type: 'sessionEnded',
  mode: 'quiz',
  script: 'hiragana',
  answered: 4,
  correct: 4,
};
const unlockEvent = { ...commonFields, type: 'dakutenUnlocked', script: 'katakana' };
const errorEvent = { ...commonFields, type: 'error', name: 'Error', message: '', stack: '' };

function getIssues(event) {
  return diagnosticEventSchema.safeParse(event).error?.issues ?? [];
}

describe('diagnosticEventSchema', () => {
  describe.each([sessionEvent, unlockEvent, errorEvent])('$type', event => {
    it('accepts the documented fields', () => {
      expect(diagnosticEventSchema.parse(event)).toEqual(event);
    });

    it('refuses an unknown field', () => {
      expect(getIssues({ ...event, deviceId: 'a' })).toMatchObject([
        { message: 'has unknown fields: deviceId' },
      ]);
    });
  });

  it.each([
    ['type', 'screenViewed', 'must be one of the event types'],
    ['osName', 'web', 'must be one of: ios, android'],
    ['mode', 'cards', 'must be one of: quiz, chat'],
    ['script', 'kanji', 'must be one of: hiragana, katakana'],
    ['answered', 4.5, 'must be a 32-bit integer'],
    ['answered', 2 ** 31, 'must be a 32-bit integer'],
    ['correct', -1, 'must not be negative'],
    ['correct', 5, 'must not exceed answered'],
    ['occurredAt', '2027-01-09T09:30:00.000Z', 'must be rounded down to the hour'],
    ['occurredAt', '2027-01-09T09:00:00.001Z', 'must be rounded down to the hour'],
    ['occurredAt', '2027-01-09T09:00:00.000+09:00', 'must be a UTC time'],
    ['occurredAt', '2027-02-29T09:00:00.000Z', 'must be a UTC time'],
    ['occurredAt', '0000-01-01T00:00:00.000Z', 'must not be in year 0'],
  ])('refuses %s %j', (field, value, message) => {
    expect(getIssues({ ...sessionEvent, [field]: value })).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  it('accepts counts of 0', () => {
    expect(getIssues({ ...sessionEvent, answered: 0, correct: 0 })).toEqual([]);
  });

  describe.each([
    ['name', 100],
    ['message', 200],
    ['stack', 2000],
  ])('error %s', (field, maxCodePoints) => {
    it(`accepts ${maxCodePoints} code points`, () => {
      expect(getIssues({ ...errorEvent, [field]: '😀'.repeat(maxCodePoints) })).toEqual([]);
    });

    it(`refuses ${maxCodePoints + 1} code points`, () => {
      expect(getIssues({ ...errorEvent, [field]: 'a'.repeat(maxCodePoints + 1) })).toMatchObject([
        { path: [field], message: `must have at most ${maxCodePoints} code points` },
      ]);
    });

    it('accepts the result of toStorableText', () => {
      const text = toStorableText('\0\uD83D😀'.repeat(maxCodePoints), maxCodePoints);

      expect(getIssues({ ...errorEvent, [field]: text })).toEqual([]);
    });
  });
});

describe('diagnosticsRequestSchema', () => {
  it.each([1, 50])('accepts a batch of %i', batchSize => {
    const request = { events: Array(batchSize).fill(unlockEvent) };

    expect(diagnosticsRequestSchema.parse(request)).toEqual(request);
  });

  it.each([
    [0, 'must not be empty'],
    [51, 'must have at most 50 items'],
  ])('refuses a batch of %i without validating its events', (batchSize, message) => {
    const result = diagnosticsRequestSchema.safeParse({ events: Array(batchSize).fill({}) });

    expect(result.error?.issues).toMatchObject([{ path: ['events'], message }]);
  });
});
