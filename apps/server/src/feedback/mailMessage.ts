import type { Config } from '../config';
import type { MailMessage } from '../mailTransport';
import type { ClaimedFeedback } from './repository';

/** Every attempt builds the same message, so an inbox can recognize a repeated delivery. */
export function createMailMessage(feedback: ClaimedFeedback, config: Config): MailMessage {
  const senderDomain = config.MAIL_FROM.address.replace(/^.*@/, '');
  return {
    from: config.MAIL_FROM,
    to: config.MAIL_TO,
    messageId: `<feedback.${feedback.clientId}@${senderDomain}>`,
    date: feedback.receivedAt,
    // The id prefix keeps mail clients from threading unrelated messages by subject.
    subject: `Pochikana feedback ${feedback.clientId.slice(0, 8)} (version ${feedback.appVersion})`,
    text: feedback.text,
  };
}
