import { groupQueueItems } from '@nearlight/common';
import { seedModerationQueue } from '../../../test/moderationQueue';
import { countHistory, countOpenReports, readAuditLogPage, readQueuePage } from '../../../test/queueQueries';

async function readSeededQueue() {
  await seedModerationQueue();
  const { reports, flags } = await readQueuePage();
  return groupQueueItems(reports, flags);
}

it('lists the newest item first when it is about age, and then the oldest', async () => {
  const groups = await readSeededQueue();

  expect(
    groups.map(({ reports, flag }) => (flag?.isRewrite ? 'rewrite' : (flag?.category ?? reports[0].reason))),
  ).toEqual(['underage', 'harassment', 'spam', 'contactDetails', 'rewrite']);
});

it("finds an author's earlier reports, decisions and hidden content", async () => {
  const [, { target }] = await readSeededQueue();

  expect(await countHistory(target.authorId)).toEqual([2, 1, 1]);
});

it("finds a target's open reports", async () => {
  const [, { target, reports }] = await readSeededQueue();

  expect(await countOpenReports(target)).toBe(reports.length);
});

it('lists the audit log newest first', async () => {
  await seedModerationQueue();

  const times = (await readAuditLogPage()).map(({ createdAt }) => createdAt);

  expect(times).not.toEqual([]);
  expect(times).toEqual([...times].sort((first, second) => second - first));
});
