import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  url: string;
  /** The accepted messages, oldest first. */
  messages: ParsedMail[];
  /** Awaited before each message is accepted. Throwing refuses the message. */
  beforeAccept?: (message: ParsedMail) => unknown;
  stop: () => Promise<void>;
}

/** Starts a real SMTP listener on a free loopback port. */
export async function startMailbox(): Promise<Mailbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(acceptMessage)
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages: [],
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };

  async function acceptMessage(message: ParsedMail) {
    await mailbox.beforeAccept?.(message);
    mailbox.messages.push(message);
  }

  return mailbox;
}
