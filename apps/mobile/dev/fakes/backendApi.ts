import type { DiagnosticsRequest, FeedbackRequest } from '@pochikana/contract';

import { REQUEST_TIMEOUT_MS } from '../../src/api/backendApi';
import type { ApiResult, BackendApi } from '../../src/dependencies';
import { simulateLatency } from './latency';

export const FAKE_RETRY_AFTER_MS = 120_000;

const RESULTS = {
  accept: { status: 'delivered' },
  timeout: { status: 'retry' },
  'rate-limit': { status: 'retry', retryAfterMs: FAKE_RETRY_AFTER_MS },
  reject: { status: 'rejected', reason: 'text must not contain NUL' },
} satisfies Record<string, ApiResult>;

interface FakeBackendApi extends BackendApi {
  behavior: keyof typeof RESULTS;
  feedbackRequests: { body: FeedbackRequest; signal: AbortSignal }[];
  diagnosticsRequests: { body: DiagnosticsRequest; signal: AbortSignal }[];
}

async function simulateResponse(behavior: FakeBackendApi['behavior']): Promise<ApiResult> {
  await simulateLatency(behavior === 'timeout' ? REQUEST_TIMEOUT_MS : undefined);
  return RESULTS[behavior];
}

export function createFakeBackendApi(): FakeBackendApi {
  return {
    behavior: 'accept',
    feedbackRequests: [],
    diagnosticsRequests: [],
    postFeedback(body, signal) {
      this.feedbackRequests.push({ body, signal });
      return simulateResponse(this.behavior);
    },
    postDiagnostics(body, signal) {
      this.diagnosticsRequests.push({ body, signal });
      return simulateResponse(this.behavior);
    },
  };
}
