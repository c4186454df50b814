import { describe, expect, it } from 'vitest';

import { feedbackRequestSchema } from './feedback';

const request = {
  text: 'ありがとう',
  appVersion: '1.0.0',
  clientId: '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a5f',
};

describe('feedbackRequestSchema', () => {
  it.each([
    ['one character', { text: 'a' }],
    ['1,000 emoji', { text: '😀'.repeat(1000) }],
    ['text with surrounding white space', { text: ' a\n' }],
    ['an appVersion of 32 characters', { appVersion: '1'.repeat(32) }],
    ['an upper-case clientId', { clientId: request.clientId.toUpperCase() }],
  ])('accepts %s unchanged', (_title, overrides) => {
    const body = { ...request, ...overrides };

    expect(feedbackRequestSchema.parse(body)).toEqual(body);
  });

  it.each([
    ['text', 'is missing', undefined, 'must be a string'],
    ['text', 'is empty', '', 'must not be empty'],
    ['text', 'is only white space', ' \t\r\n\u00A0\u3000', 'must not be empty'],
    ['text', 'has 1,001 emoji', '😀'.repeat(1001), 'must have at most 1000 code points'],
    ['text', 'has NUL', 'a\0', 'must not contain NUL or a lone surrogate'],
    ['text', 'has a lone surrogate', 'a\uD83D', 'must not contain NUL or a lone surrogate'],
    ['appVersion', 'is a number', 1, 'must be a string'],
    ['appVersion', 'is empty', '', 'must be 1 to 32 printable ASCII characters'],
    ['appVersion', 'is too long', '1'.repeat(33), 'must be 1 to 32 printable ASCII characters'],
    ['appVersion', 'has a line break', '1.0\n', 'must be 1 to 32 printable ASCII characters'],
    ['clientId', 'is not a UUID', 'draft-1', 'must be a UUID'],
  ])('refuses %s that %s', (field, _title, value, message) => {
    const result = feedbackRequestSchema.safeParse({ ...request, [field]: value });

    expect(result.error?.issues).toMatchObject([{ path: [field], message }]);
  });

  it('refuses an unknown field', () => {
    const result = feedbackRequestSchema.safeParse({ ...request, deviceId: 'a' });

    expect(result.error?.issues).toMatchObject([{ message: 'has unknown fields: deviceId' }]);
  });
});
