import { SECOND_MS } from '@nearlight/common';
import * as z from 'zod';
import { RecipientRejectedError, type MailSender } from './mailSender';

export interface SmtpOptions {
  /** A nodemailer connection URL, such as smtps://user:password@host:465. */
  url: string;
  fromAddress: string;
}

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

// RFC 5321 and RFC 7504: bad syntax, no such mailbox, not local, name not allowed, domain accepts no mail.
const recipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553, 556]),
});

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
      try {
        await transport.sendMail({
          from: { name: 'Nearlight', address: fromAddress },
          to: { name: '', address: to },
          ...content,
        });
      } catch (error) {
        const responseCode = recipientErrorSchema.safeParse(error).data?.responseCode;
        if (responseCode === undefined) throw error;
        throw new RecipientRejectedError(`The SMTP server rejected the recipient with responseCode=${responseCode}.`);
      }
    },
  };
}
