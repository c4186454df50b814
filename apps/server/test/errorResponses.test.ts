import { describe, expect, it } from 'vitest';

import { setUpServer } from './support/harness';
import { postBody, postDiagnostics, postFeedback, readResponse } from './support/requests';

describe('error responses', () => {
  it.each([
    ['', 'Body cannot be empty'],
    ['{"text":', 'Body is not valid JSON'],
    ['null', 'body must be a JSON object'],
    ['[]', 'body must be a JSON object'],
    ['{"text":"a"}', 'appVersion must be a string; clientId must be a UUID'],
  ])('responds with 400 and the cause to the body %j', async (body, cause) => {
    const server = await setUpServer();

    const response = await postBody(server, '/feedback', body);

    expect(await readResponse(response)).toEqual({
      status: 400,
      body: { message: expect.stringContaining(cause) },
    });
  });

  it('names at most five causes', async () => {
    const server = await setUpServer();

    const response = await postDiagnostics(server, Array(6).fill({}));

    const { message } = await response.json();
    expect(message.split('; ')).toHaveLength(5);
  });

  it('responds with 415 to a body that is not declared as JSON', async () => {
    const server = await setUpServer();

    const response = await postFeedback(server, {}, { 'content-type': 'text/plain' });

    expect(await readResponse(response)).toEqual({
      status: 415,
      body: { message: 'Content-Type must be application/json' },
    });
  });

  it('responds with 404 to an unknown route', async () => {
    const server = await setUpServer();

    const response = await fetch(`${server.url}/feedback`);

    expect(await readResponse(response)).toEqual({
      status: 404,
      body: { message: 'Unknown route GET /feedback' },
    });
  });

  it("responds with 500 to a failed insert, without PostgreSQL's message", async () => {
    const server = await setUpServer();
    await server.database.queryRows('ALTER TABLE feedback ADD CHECK (false)');

    const response = await postFeedback(server);

    expect(await readResponse(response)).toEqual({
      status: 500,
      body: { message: 'The server could not store the request, retry later' },
    });
  });
});
