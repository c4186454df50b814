/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createBackendApi } from './backendApi';

const BODY = { text: 'Hello', appVersion: '1.0.0', clientId: 'id' };

let server;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  jest.useFakeTimers({
    now: new Date('2027-01-09T09:00:00Z'),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

/** Resolves once the server has the request. */
async function startRequest(signal = new AbortController().signal) {
  const backendApi = createBackendApi(`http://127.0.0.1:${server.address().port}`);
  const resultPromise = backendApi.postFeedback(BODY, signal);
  const [request, response] = await once(server, 'request');
  return { request, response, resultPromise };
}

async function getResult(status, headers = {}, body = '') {
  const { response, resultPromise } = await startRequest();
  response.writeHead(status, headers).end(body);
  return resultPromise;
}

it('posts the body as JSON to /feedback', async () => {
  const { request } = await startRequest();
  expect(request).toMatchObject({ method: 'POST', url: '/feedback' });
  expect(await json(request)).toEqual(BODY);
});

it('sends a fixed User-Agent', async () => {
  const { request } = await startRequest();
  expect(request.headers['user-agent']).toBe('Pochikana');
});

it('maps 204 to delivered', async () => {
  expect(await getResult(204)).toEqual({ status: 'delivered' });
});

it.each([
  ['{"message":"text must not be empty"}', 'text must not be empty'],
  ['<html>', 'Bad request'],
])('maps 400 with the body %s to rejected', async (body, reason) => {
  expect(await getResult(400, {}, body)).toEqual({ status: 'rejected', reason });
});

it.each([200, 404, 429, 500, 503])('maps %i to retry', async status => {
  expect(await getResult(status)).toEqual({ status: 'retry' });
});

it.each([
  ['90', 90_000],
  ['Sat, 09 Jan 2027 09:02:00 GMT', 120_000],
  ['99999999999', 86_400_000],
  ['soon', undefined],
])('parses Retry-After "%s" as %s ms', async (header, retryAfterMs) => {
  expect(await getResult(429, { 'Retry-After': header })).toEqual({
    status: 'retry',
    retryAfterMs,
  });
});

it('accepts a response just before the 10 s timeout', async () => {
  const { response, resultPromise } = await startRequest();
  jest.advanceTimersByTime(9999);
  response.writeHead(204).end();
  expect(await resultPromise).toEqual({ status: 'delivered' });
});

it('aborts an unanswered request at 10 s', async () => {
  const { resultPromise } = await startRequest();
  jest.advanceTimersByTime(10_000);
  expect(await resultPromise).toEqual({ status: 'retry' });
});

it('aborts the request when its signal does', async () => {
  const controller = new AbortController();
  const { resultPromise } = await startRequest(controller.signal);
  controller.abort();
  expect(await resultPromise).toEqual({ status: 'retry' });
});
