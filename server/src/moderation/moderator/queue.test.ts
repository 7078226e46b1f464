import { groupQueueItems } from '@nearlight/common';
import { seedModerationQueue } from '../../../test/moderationQueue';
import { countHistory, readQueuePage } from '../../../test/queueQueries';

async function readSeededQueue() {
  await seedModerationQueue();
  const { reports, flags } = await readQueuePage();
  return groupQueueItems(reports, flags);
}

it('lists the newest item first when it is about age, and then the oldest', async () => {
  const groups = await readSeededQueue();

  expect(groups.map(({ reports, flag }) => flag?.category ?? reports[0].reason)).toEqual([
    'underage',
    'harassment',
    'spam',
    'contactDetails',
  ]);
});

it("finds an author's earlier reports, decisions and hidden content", async () => {
  const [, { target }] = await readSeededQueue();

  expect(await countHistory(target.authorId)).toEqual([2, 1, 1]);
});
