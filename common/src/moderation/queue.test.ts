import { groupQueueItems } from './queue';
import type { PendingContent, Report } from './report';

function createFlag(targetId: string, createdAt: number, isUnderage = false) {
  return { targetType: 'moment', targetId, createdAt, isUnderage } as PendingContent;
}

function createReport(...parameters: Parameters<typeof createFlag>) {
  return { ...createFlag(...parameters), reason: 'spam' } as unknown as Report;
}

const listTargetIds = (reports: Report[], flags: PendingContent[]) =>
  groupQueueItems(reports, flags).map(({ target }) => target.targetId);

it('orders reports and flags together, oldest first', () => {
  expect(listTargetIds([createReport('c', 3), createReport('a', 1)], [createFlag('b', 2)])).toEqual(['a', 'b', 'c']);
});

it('puts a target first when any of its items is about age', () => {
  const reports = [createReport('old', 1), createReport('young', 2), createReport('young', 3, true)];

  expect(listTargetIds(reports, [])).toEqual(['young', 'old']);
});

it('groups the items of one target and spans their times', () => {
  const groups = groupQueueItems([createReport('a', 5), createReport('a', 1)], [createFlag('a', 3)]);

  expect(groups).toMatchObject([{ reports: [{}, {}], flag: { createdAt: 3 }, createdAt: 1, updatedAt: 5 }]);
});
