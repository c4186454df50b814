import { errorResponseSchema } from '@pochikana/contract';
import axios, { type AxiosResponse } from 'axios';

import type { ApiResult, BackendApi } from '../dependencies';

export const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

/** Retry-After holds either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: unknown): number | undefined {
  if (typeof header !== 'string') {
    return undefined;
  }
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : undefined;
}

function toApiResult({ status, data, headers }: AxiosResponse<unknown>): ApiResult {
  // Not any 2xx: a Wi-Fi portal answers 200 without delivering anything.
  if (status === 204) {
    return { status: 'delivered' };
  }
  if (status === 400) {
    const reason = errorResponseSchema.safeParse(data).data?.message ?? 'Bad request';
    return { status: 'rejected', reason };
  }
  return { status: 'retry', retryAfterMs: parseRetryAfterMs(headers['retry-after']) };
}

export function createBackendApi(baseUrl: string): BackendApi {
  const httpClient = axios.create({
    baseURL: baseUrl,
    // The platform's default User-Agent would reveal the OS version.
    headers: { 'User-Agent': 'Pochikana' },
    withCredentials: false,
    validateStatus: null,
  });

  async function postJson(path: string, body: object, signal: AbortSignal): Promise<ApiResult> {
    // axios's `timeout` can be an idle timeout on iOS, so the deadline aborts the request itself.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);
    try {
      return toApiResult(await httpClient.post(path, body, { signal: controller.signal }));
    } catch {
      return { status: 'retry' };
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    postFeedback: (body, signal) => postJson('/feedback', body, signal),
    postDiagnostics: (body, signal) => postJson('/diagnostics', body, signal),
  };
}
