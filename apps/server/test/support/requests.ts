import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

const commonFields = { appVersion: '1.2.0', osName: 'ios', occurredAt: '2027-01-09T09:00:00.000Z' };

export const sessionEvent = {
  ...commonFields,
  type: 'sessionEnded',
  mode: 'chat',
  script: 'hiragana',
  answered: 40,
  correct: 34,
};
export const unlockEvent = { ...commonFields, type: 'dakutenUnlocked', script: 'katakana' };
export const errorEvent = {
  ...commonFields,
  type: 'error',
  name: 'TypeError',
  message: `Cannot read property 'kana' of "ぬ" \\ 😀`,
  stack: 'at gradeReply (main.jsbundle:1:4821)\nat sendReply (main.jsbundle:1:977)',
};

export function createFeedback(overrides = {}) {
  return { text: 'ありがとう 😀', appVersion: '1.2.0', clientId: randomUUID(), ...overrides };
}

export function postBody(server, path, body, headers = {}) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}

export function postFeedback(server, overrides = {}, headers = {}) {
  return postBody(server, '/feedback', JSON.stringify(createFeedback(overrides)), headers);
}

export function postDiagnostics(server, events) {
  return postBody(server, '/diagnostics', JSON.stringify({ events }));
}

/** Sends only the headers. The caller sends the body, if at all, with `request.end`. */
export function startPost(server, path, contentLength) {
  const request = http.request(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': contentLength },
  });
  request.flushHeaders();
  return { request, response: once(request, 'response').then(([response]) => response.resume()) };
}

/** Writes every character of every string and key as `\uXXXX`: the longest JSON for `value`. */
export function stringifyWithEscapes(value) {
  return JSON.stringify(value).replace(/"([^"]*)"/g, (_literal, content) => {
    const escapes = content
      .split('')
      .map(codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`);
    return `"${escapes.join('')}"`;
  });
}

export async function readResponse(response) {
  return { status: response.status, body: await response.json() };
}
