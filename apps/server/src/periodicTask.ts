import type { FastifyInstance } from 'fastify';

interface PeriodicTask {
  name: string;
  /** The delay from the end of one run to the start of the next, so runs never overlap. */
  intervalMs: number;
  /** `signal` aborts when the app starts to close. */
  run(signal: AbortSignal): Promise<void>;
}

/** Repeats `task` while `app` listens, also after a failure. Closing awaits the current run. */
export function registerPeriodicTask(app: FastifyInstance, task: PeriodicTask): void {
  const abortController = new AbortController();
  let currentRun: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  function startRun(): void {
    currentRun = task
      .run(abortController.signal)
      .catch((error: unknown) => app.log.error({ err: error }, `${task.name} failed`))
      .finally(() => {
        timer = setTimeout(startRun, task.intervalMs);
      });
  }

  app.addHook('onListen', startRun);
  app.addHook('preClose', () => abortController.abort());
  // Unlike preClose, onClose may take longer than Fastify's 10 s plugin timeout.
  app.addHook('onClose', async () => {
    await currentRun;
    clearTimeout(timer);
  });
}
