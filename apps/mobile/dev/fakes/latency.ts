/** Long enough for a loading state to be seen. */
export const FAKE_LATENCY_MS = 500;

export function simulateLatency(durationMs = FAKE_LATENCY_MS): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
