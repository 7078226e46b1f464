import { HOUR_MS, MINUTE_MS, type ReportReason } from '@nearlight/common';
import { createTestAdapters, sentMails } from '../../test/adapters';
import { createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { callAsModerator, createModerator, fileReport, reportAndReview } from '../../test/moderation';
import { createUser } from '../../test/users';
import { queuePendingContent } from './pendingContent';
import { sendQueueAlerts } from './sendQueueAlerts';

const CHILD_SAFETY_MAIL = { subject: expect.stringContaining('child-safety') };
const OVERDUE_MAIL = { subject: expect.stringContaining('overdue') };

const runJobAfter = (delayMs: number, overrides = {}) =>
  sendQueueAlerts(createPublicContext({ now: Date.now() + delayMs, ...overrides }));

async function reportUser(reason: ReportReason): Promise<void> {
  const [reporter, user] = await Promise.all([createUser(), createUser()]);
  await fileReport(reporter, { targetType: 'user', targetId: user.id, reason, note: 'Still at school' });
}

it('mails once about an under-18 report, without its content', async () => {
  await reportUser('underage');

  await runJobAfter(10 * MINUTE_MS);
  await runJobAfter(20 * MINUTE_MS);

  expect(sentMails).toMatchObject([CHILD_SAFETY_MAIL]);
  expect(JSON.stringify(sentMails)).not.toContain('school');
});

it('mails about an under-18 flag', async () => {
  const { id } = await createUser();
  const flag = { targetType: 'user', targetId: id, authorId: id, text: 'I am 15 years old' } as const;
  await database.runTransaction(async (transaction) => queuePendingContent(createPublicContext(), transaction, flag));

  await runJobAfter(10 * MINUTE_MS);

  expect(sentMails).toMatchObject([CHILD_SAFETY_MAIL]);
});

it('mails once about an item that has been open for 12 hours', async () => {
  await reportUser('spam');

  await runJobAfter(11 * HOUR_MS);
  expect(sentMails).toEqual([]);
  await runJobAfter(12 * HOUR_MS);
  await runJobAfter(13 * HOUR_MS);

  expect(sentMails).toMatchObject([OVERDUE_MAIL]);
});

it('does not mail about a resolved item', async () => {
  const review = await reportAndReview(await createUser(), { targetType: 'user', targetId: (await createUser()).id });
  await callAsModerator('dismissReview', await createModerator(), { review, reason: 'Within the rules' });

  await runJobAfter(13 * HOUR_MS);

  expect(sentMails).toEqual([]);
});

it('repeats a mail that failed', async () => {
  await reportUser('underage');
  const mailSender = { send: () => Promise.reject(new Error('SMTP is unavailable.')) };
  await runJobAfter(10 * MINUTE_MS, { adapters: { ...createTestAdapters(), mailSender } });

  await runJobAfter(20 * MINUTE_MS);

  expect(sentMails).toMatchObject([CHILD_SAFETY_MAIL]);
});
