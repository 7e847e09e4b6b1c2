import { createTransport } from 'nodemailer';

import type { Mailer } from '../services';

/** nodemailer's default timeouts exceed the callable's, which would hide the failure reason. */
const TIMEOUT_MS = 15_000;

export function createSmtpMailer(getSettings: () => { url: string; from: string }): Mailer {
  return {
    async sendMail(message) {
      const { url, from } = getSettings();
      const transport = createTransport({
        url,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from: { name: 'Nofri', address: from } });
    },
  };
}
