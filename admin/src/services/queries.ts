import {
  auditEntrySchema,
  evidenceHoldSchema,
  heldContentSchema,
  hiddenContentSchema,
  pendingContentSchema,
  reportSchema,
  type ModerationTarget,
} from '@nearlight/common';
import { collection, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import type * as z from 'zod';
import { getModeratorId, getServices } from './services';

export interface LiveQuery<Model> {
  /** Equal keys share one listener. */
  key: string;
  query: Query;
  /** How many of the query's documents are loaded. */
  count: number;
  schema: z.ZodType<Model>;
}

export const DETAIL_PAGE_SIZE = 50;

const QUEUE_ORDER = [orderBy('isUnderage', 'desc'), orderBy('createdAt')];
const NEWEST_FIRST = orderBy('createdAt', 'desc');
const IS_OPEN = where('state', '==', 'open');

/** The rules deny a query that could match a record about the moderator. Comes after the other orderBy constraints. */
function excludeOwnRecords(): QueryConstraint[] {
  return [where('authorId', '!=', getModeratorId()), orderBy('authorId')];
}

function matchTarget({ targetId, authorId }: ModerationTarget): QueryConstraint[] {
  return [where('targetId', '==', targetId), where('authorId', '==', authorId)];
}

function createQueryFactory<Model>(path: string, schema: z.ZodType<Model>) {
  return (name: string, count: number, ...constraints: QueryConstraint[]): LiveQuery<Model> => ({
    key: `${getModeratorId()}/${path}/${name}/${count}`,
    query: query(collection(getServices().firestore, path), ...constraints),
    count,
    schema,
  });
}

const queryReports = createQueryFactory('reports', reportSchema);
const queryFlags = createQueryFactory('pendingContent', pendingContentSchema);
const queryHiddenContent = createQueryFactory('hiddenContent', hiddenContentSchema);
const queryEvidenceHolds = createQueryFactory('evidenceHolds', evidenceHoldSchema);
const queryHeldContent = createQueryFactory('heldContent', heldContentSchema);
const queryAuditLog = createQueryFactory('auditLog', auditEntrySchema);

export function queryQueuedReports(count: number) {
  return queryReports('queue', count, IS_OPEN, ...QUEUE_ORDER, ...excludeOwnRecords());
}

export function queryQueuedFlags(count: number) {
  return queryFlags('queue', count, ...QUEUE_ORDER, ...excludeOwnRecords());
}

export function queryOpenReportsOfTarget(target: ModerationTarget) {
  const constraints = [...matchTarget(target), IS_OPEN, orderBy('createdAt')];
  return queryReports(`target/${target.targetId}`, DETAIL_PAGE_SIZE, ...constraints);
}

export function queryFlagsOfTarget(target: ModerationTarget) {
  return queryFlags(`target/${target.targetId}`, DETAIL_PAGE_SIZE, ...matchTarget(target));
}

export function queryReportsOfUser(userId: string, count: number) {
  return queryReports(`user/${userId}`, count, where('authorId', '==', userId), NEWEST_FIRST);
}

export function queryHiddenContentOfUser(userId: string, count: number) {
  return queryHiddenContent(`user/${userId}`, count, where('authorId', '==', userId), NEWEST_FIRST);
}

export function queryAuditEntriesOfUser(userId: string, count: number) {
  return queryAuditLog(`user/${userId}`, count, where('authorId', '==', userId), NEWEST_FIRST);
}

export function queryAuditEntries(count: number) {
  return queryAuditLog('all', count, NEWEST_FIRST, ...excludeOwnRecords());
}

export function queryHolds(count: number) {
  return queryEvidenceHolds('all', count, NEWEST_FIRST, ...excludeOwnRecords());
}

export function queryHoldOfUser(userId: string) {
  return queryEvidenceHolds(`user/${userId}`, 1, where('authorId', '==', userId));
}

export function queryHeldContentOfUser(userId: string, count: number) {
  return queryHeldContent(`user/${userId}`, count, where('authorId', '==', userId), NEWEST_FIRST);
}
