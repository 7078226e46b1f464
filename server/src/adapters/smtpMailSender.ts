import { SECOND_MS } from '@nearlight/common';
import type { MailSender } from './mailSender';

export interface SmtpOptions {
  /** A nodemailer connection URL, such as smtps://user:password@host:465. */
  url: string;
  fromAddress: string;
}

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailSender({ url, fromAddress }: SmtpOptions): MailSender {
  return {
    async send({ to, ...content }) {
      // Loaded on use, to keep it out of the other functions' cold start.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({
        from: { name: 'Nearlight', address: fromAddress },
        to: { name: '', address: to },
        ...content,
      });
    },
  };
}
