import { createTestAdapters, sentMails } from '../../test/adapters';
import { createPublicContext } from '../../test/context';
import { sendOperatorAlert } from './sendOperatorAlert';

it('mails operatorAlertEmail', async () => {
  await sendOperatorAlert(createPublicContext(), 'childSafetyCase');

  expect(sentMails.at(-1)).toMatchObject({
    to: 'alerts@nearlight.example',
    subject: 'Nearlight alert: A child-safety case needs review',
  });
});

it('returns false when the mail fails', async () => {
  const adapters = createTestAdapters({ mailSender: { send: () => Promise.reject(new Error('ECONNREFUSED')) } });

  expect(await sendOperatorAlert(createPublicContext({ adapters }), 'childSafetyCase')).toBe(false);
});
