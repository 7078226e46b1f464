import { QUEUE_PAGE_SIZE, type ModerationTarget } from '@nearlight/common';
import type { Query } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getAuditLog, getHiddenContent, getReports } from '../src/moderation/collections';
import { getPendingContent } from '../src/moderation/pendingContent';
import { database } from './database';

// The queries of admin/src/services/queries.ts on the Admin SDK, where their indexes and reads can be checked.

const MODERATOR_ID = randomUUID();

async function readOthersRecords<Model>(query: Query<Model>): Promise<Model[]> {
  const { docs } = await query.where('authorId', '!=', MODERATOR_ID).orderBy('authorId').limit(QUEUE_PAGE_SIZE).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function readQueuePage() {
  const [reports, flags] = await Promise.all([
    readOthersRecords(
      getReports(database).where('state', '==', 'open').orderBy('isUnderage', 'desc').orderBy('createdAt'),
    ),
    readOthersRecords(getPendingContent(database).orderBy('isUnderage', 'desc').orderBy('createdAt')),
  ]);
  return { reports, flags };
}

export function readAuditLogPage() {
  return readOthersRecords(getAuditLog(database).orderBy('createdAt', 'desc'));
}

export async function countOpenReports({ targetId, authorId }: ModerationTarget): Promise<number> {
  const query = getReports(database).where('targetId', '==', targetId).where('authorId', '==', authorId);
  return (await query.where('state', '==', 'open').orderBy('createdAt').get()).size;
}

export async function countHistory(userId: string): Promise<number[]> {
  const queries = [getReports(database), getAuditLog(database), getHiddenContent(database)].map((collection) =>
    collection.where('authorId', '==', userId).orderBy('createdAt', 'desc').get(),
  );
  return (await Promise.all(queries)).map(({ size }) => size);
}
