import type { FastifyInstance } from 'fastify';

import type { Database } from '../database';
import { registerPeriodicTask } from '../periodicTask';
import { deleteEventsOlderThan } from './repository';

const RETENTION_DAYS = 90;
const DELETION_INTERVAL_MS = 60 * 60_000;

export function registerRetentionWorker(app: FastifyInstance, database: Database): void {
  registerPeriodicTask(app, {
    name: 'Retention worker',
    intervalMs: DELETION_INTERVAL_MS,
    run: () => deleteEventsOlderThan(database, RETENTION_DAYS),
  });
}
