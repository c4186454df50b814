import { json } from 'node:stream/consumers';

import {
  DIAGNOSTICS_MAX_BATCH_SIZE,
  ERROR_MESSAGE_MAX_CODE_POINTS,
  ERROR_NAME_MAX_CODE_POINTS,
  ERROR_STACK_MAX_CODE_POINTS,
  FEEDBACK_MAX_CODE_POINTS,
} from '@pochikana/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { setUpServer } from './support/harness';
import {
  createFeedback,
  errorEvent,
  postBody,
  postDiagnostics,
  postFeedback,
  startPost,
  stringifyWithEscapes,
  unlockEvent,
} from './support/requests';

const longestAppVersion = '1'.repeat(32);
const largestFeedback = createFeedback({
  text: '😀'.repeat(FEEDBACK_MAX_CODE_POINTS),
  appVersion: longestAppVersion,
});
const largestBatch = {
  events: Array(DIAGNOSTICS_MAX_BATCH_SIZE).fill({
    ...errorEvent,
    appVersion: longestAppVersion,
    osName: 'android',
    name: '😀'.repeat(ERROR_NAME_MAX_CODE_POINTS),
    message: '😀'.repeat(ERROR_MESSAGE_MAX_CODE_POINTS),
    stack: '😀'.repeat(ERROR_STACK_MAX_CODE_POINTS),
  }),
};

describe.each([
  ['/feedback', largestFeedback, 16_384],
  ['/diagnostics', largestBatch, 1_572_864],
])('body limit of %s', (path, largestRequest, bodyLimit) => {
  it(`admits the largest valid request, fully escaped and padded to ${bodyLimit} bytes`, async () => {
    const server = await setUpServer();
    const body = stringifyWithEscapes(largestRequest).padEnd(bodyLimit);

    const response = await postBody(server, path, body);

    expect(response.status).toBe(204);
  });

  it(`refuses ${bodyLimit + 1} bytes before the body is sent`, async () => {
    const server = await setUpServer();

    const response = await startPost(server, path, bodyLimit + 1).response;

    expect(response.statusCode).toBe(413);
    expect(await json(response)).toEqual({ message: `body must have at most ${bodyLimit} bytes` });
  });
});

describe('rate limits', () => {
  afterEach(() => {
    vi.useRealTimers();
  });

  it.each([
    ['/feedback', 20, createFeedback()],
    ['/diagnostics', 60, { events: [unlockEvent] }],
  ])('%s accepts %i requests and refuses the next', async (path, rateLimit, request) => {
    const server = await setUpServer();

    const statusCodes = [];
    for (let index = 0; index <= rateLimit; index++) {
      const response = await postBody(server, path, JSON.stringify(request));
      statusCodes.push(response.status);
    }

    expect(statusCodes).toEqual([...Array(rateLimit).fill(204), 429]);
  });

  it.each([
    { elapsedSeconds: 0, status: 429, retryAfter: '600' },
    { elapsedSeconds: 599, status: 429, retryAfter: '1' },
    { elapsedSeconds: 600, status: 204, retryAfter: null },
  ])(
    'responds with $status and Retry-After $retryAfter after $elapsedSeconds s',
    async ({ elapsedSeconds, status, retryAfter }) => {
      const server = await setUpServer({ FEEDBACK_RATE_LIMIT: '1' });
      vi.useFakeTimers({ toFake: ['Date'] });
      await postFeedback(server);

      vi.setSystemTime(Date.now() + elapsedSeconds * 1000);
      const response = await postFeedback(server);

      expect(response.status).toBe(status);
      expect(response.headers.get('retry-after')).toBe(retryAfter);
    },
  );

  it('does not count diagnostics against the feedback limit', async () => {
    const server = await setUpServer({ FEEDBACK_RATE_LIMIT: '1' });
    await postDiagnostics(server, [unlockEvent]);

    const response = await postFeedback(server);

    expect(response.status).toBe(204);
  });

  it.each([
    ['ignores X-Forwarded-For by default', undefined, '192.0.2.2', 429],
    ['ignores X-Forwarded-For from outside TRUST_PROXY', '10.0.0.0/8', '192.0.2.2', 429],
    ['counts the clients of a trusted proxy separately', '127.0.0.1', '192.0.2.2', 204],
    ['ignores an address that the client prepends', '127.0.0.1', '192.0.2.2, 192.0.2.1', 429],
  ])('%s', async (_title, trustProxy, forwardedFor, expectedStatus) => {
    const server = await setUpServer({ FEEDBACK_RATE_LIMIT: '1', TRUST_PROXY: trustProxy });
    await postFeedback(server, {}, { 'x-forwarded-for': '192.0.2.1' });

    const response = await postFeedback(server, {}, { 'x-forwarded-for': forwardedFor });

    expect(response.status).toBe(expectedStatus);
  });
});
