import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS, type Mail } from '../devApi';

const MAX_MAIL_COUNT = 500;

export interface MailServer {
  /** Newest first. */
  listMails(): Mail[];
  stop(): Promise<void>;
}

/**
 * Starts an SMTP server that accepts any credentials, and keeps each mail in memory instead of relaying it.
 * It rejects an address under the reserved domain .invalid.
 */
export async function startMailServer(port = PORTS.smtp, { usesTls = false } = {}): Promise<MailServer> {
  let mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    secure: usesTls,
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('No such mailbox') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const newMails = envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, receivedAt: Date.now() }));
        mails = [...newMails, ...mails].slice(0, MAX_MAIL_COUNT);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(port, LOOPBACK_HOST), 'listening');
  smtpServer.on('error', (error) => console.error('SMTP connection failed:', error));
  return { listMails: () => mails, stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
