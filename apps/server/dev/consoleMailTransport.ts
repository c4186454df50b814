import type { MailTransport } from '../src/mailTransport';

export const consoleMailTransport: MailTransport = {
  sendMail({ to, subject, text }) {
    // Printed as an object, so that control characters in the text are escaped.
    console.log('Mail', { to: to.address, subject, text });
    return Promise.resolve();
  },
};
