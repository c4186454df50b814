import type { FastifyInstance } from 'fastify';
import type { NodemailerError } from 'nodemailer';

import type { Config } from '../config';
import type { Database } from '../database';
import type { MailTransport } from '../mailTransport';
import { registerPeriodicTask } from '../periodicTask';
import { getRetryDelaySeconds } from './backoff';
import { createMailMessage } from './mailMessage';
import {
  claimDueFeedback,
  type ClaimedFeedback,
  markFeedbackMailed,
  scheduleMailRetry,
} from './repository';

const POLL_INTERVAL_MS = 1000;

interface MailWorkerOptions {
  database: Database;
  mailTransport: MailTransport;
  config: Config;
}

/** Omits the mail server's reply to the message's content, which can quote the feedback text. */
function describeMailError(error: NodemailerError): string {
  return error.code === 'EMESSAGE'
    ? `Message refused with SMTP code ${String(error.responseCode)}`
    : error.message;
}

export function registerMailWorker(
  app: FastifyInstance,
  { database, mailTransport, config }: MailWorkerOptions,
): void {
  async function deliverFeedback(feedback: ClaimedFeedback): Promise<void> {
    const { clientId, mailAttemptCount } = feedback;
    try {
      await mailTransport.sendMail(createMailMessage(feedback, config));
    } catch (error) {
      const reason = describeMailError(error as NodemailerError);
      app.log.warn({ clientId, mailAttemptCount, reason }, 'Mail delivery failed');
      await scheduleMailRetry(database, clientId, getRetryDelaySeconds(mailAttemptCount));
      return;
    }
    await markFeedbackMailed(database, clientId);
  }

  async function deliverDueFeedback(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const feedback = await claimDueFeedback(database);
      if (!feedback) {
        return;
      }
      await deliverFeedback(feedback);
    }
  }

  registerPeriodicTask(app, {
    name: 'Mail worker',
    intervalMs: POLL_INTERVAL_MS,
    run: deliverDueFeedback,
  });
}
