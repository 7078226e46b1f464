import { RecipientRejectedError } from '@nearlight/server/src/adapters/mailSender';
import { createSmtpMailSender } from '@nearlight/server/src/adapters/smtpMailSender';
import { createTestAdapters } from '@nearlight/server/test/adapters';
import { callFunction } from '@nearlight/server/test/context';
import { extractSignInCode, LOOPBACK_HOST, PORTS } from '../devApi';
import { startMailServer, type MailServer } from './mailServer';

const SMTP_PORT = PORTS.smtp + 1;
const MARKUP = '<script>alert(1)</script> {{name}} $t(key)';
const EXTRA_HEADER = '\r\nBcc: eve@example.com';

const mailSender = createSmtpMailSender({
  url: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
  fromAddress: 'hello@nearlight.example',
});

let mailServer: MailServer;

beforeEach(async () => {
  mailServer = await startMailServer(SMTP_PORT);
});

afterEach(() => mailServer.stop());

describe('the SMTP sender', () => {
  const mail = { to: 'sam@example.com', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };

  it('throws RecipientRejectedError for an address that the server rejects', async () => {
    await expect(mailSender.send({ ...mail, to: 'sam@example.invalid' })).rejects.toThrow(RecipientRejectedError);
  });

  it('throws another error when the server is down', async () => {
    await mailServer.stop();

    await expect(mailSender.send(mail)).rejects.toMatchObject({ code: 'ESOCKET' });
  });

  it('keeps markup and a line break inside the subject', async () => {
    await mailSender.send({ ...mail, subject: MARKUP + EXTRA_HEADER });

    expect(mailServer.listMails()).toMatchObject([{ to: mail.to, subject: `${MARKUP} Bcc: eve@example.com` }]);
  });

  it('keeps markup and the end-of-data sequence inside the body', async () => {
    const text = `${MARKUP}\n.\nRCPT TO:<eve@example.com>`;

    await mailSender.send({ ...mail, text });

    expect(mailServer.listMails()).toMatchObject([{ to: mail.to, text }]);
  });
});

describe('the sign-in mail, whose address is the only typed text', () => {
  function requestCode(email: string) {
    const adapters = { ...createTestAdapters(), mailSender };
    return callFunction('requestSignInCode', null, { email, locale: 'en' }, { adapters });
  }

  it('reaches an address with a placeholder as it was typed', async () => {
    const email = `{{name}}.${Date.now()}@example.com`;

    await requestCode(email);

    expect(mailServer.listMails()).toMatchObject([{ to: email, subject: 'Your Nearlight code' }]);
    expect(extractSignInCode(mailServer.listMails()[0])).toBeDefined();
  });

  it.each(['<script>@example.com', '$t(key)@example.com', `sam@example.com${EXTRA_HEADER}`, 'sam\u2028@example.com'])(
    'is not sent to %j',
    async (email) => {
      await expect(requestCode(email)).rejects.toMatchObject({ reason: 'invalidRequest', details: { field: 'email' } });
      expect(mailServer.listMails()).toEqual([]);
    },
  );
});
