import { QUEUE_PAGE_SIZE } from '@nearlight/common';
import { getAuditLog, getHiddenContent, getReports } from '../src/moderation/collections';
import { getPendingContent } from '../src/moderation/pendingContent';
import { database } from './database';

// The queries of admin/src/services/queries.ts on the Admin SDK, where their indexes and reads can be checked.

export async function readQueuePage() {
  const [reports, flags] = await Promise.all([
    getReports(database)
      .where('state', '==', 'open')
      .orderBy('isUnderage', 'desc')
      .orderBy('createdAt')
      .limit(QUEUE_PAGE_SIZE)
      .get(),
    getPendingContent(database).orderBy('isUnderage', 'desc').orderBy('createdAt').limit(QUEUE_PAGE_SIZE).get(),
  ]);
  return { reports: reports.docs.map((report) => report.data()), flags: flags.docs.map((flag) => flag.data()) };
}

export async function countHistory(userId: string): Promise<number[]> {
  const queries = [getReports(database), getAuditLog(database), getHiddenContent(database)].map((collection) =>
    collection.where('authorId', '==', userId).orderBy('createdAt', 'desc').get(),
  );
  return (await Promise.all(queries)).map(({ size }) => size);
}
