import { createTransport } from 'nodemailer';

interface MailAddress {
  name: string;
  address: string;
}

export interface MailMessage {
  from: MailAddress;
  to: MailAddress;
  messageId: string;
  date: Date;
  subject: string;
  text: string;
}

export interface MailTransport {
  /** Resolves once the mail server has accepted `message`. */
  sendMail(message: MailMessage): Promise<unknown>;
}

export function createSmtpTransport(smtpUrl: string): MailTransport {
  // Nodemailer's default timeouts, of up to 10 minutes, would outlast a claim and a shutdown.
  return createTransport({
    url: smtpUrl,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
}
