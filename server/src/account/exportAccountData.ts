import type { ApiResponse, ExportCursor, ExportSections, ParsedRequest } from '@nearlight/common';
import { FieldPath, type DocumentData, type Query } from 'firebase-admin/firestore';
import { posix } from 'node:path';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { EXPORT_SECTIONS, type ExportSection } from './exportSections';
import { formatTimestamps } from './formatTimestamps';

/** 300 messages of the largest allowed size stay below the 32 MB limit of a response. */
export const EXPORT_PAGE_SIZE = 300;

/** A deletion erases these records and a block does not, so exporting them would reveal the block. */
async function omitUnavailableUsers(
  context: RequestContext,
  records: DocumentData[],
  userField: string,
): Promise<DocumentData[]> {
  if (records.length === 0) return [];
  const userIds = records.map((record) => record[userField]);
  const accounts = await runReadOnlyTransaction(context.database, (transaction) =>
    getAvailableAccounts(context, transaction, context.userId, userIds),
  );
  return records.filter((record) => accounts.has(record[userField]));
}

function createSectionQuery(
  { database, userId }: RequestContext,
  { getQuery, isCollectionGroup, isChronological }: ExportSection,
  cursor: ExportCursor | null,
): Query {
  const ownQuery = getQuery(database, userId);
  const query = (isChronological ? ownQuery.orderBy('createdAt') : ownQuery).orderBy(FieldPath.documentId());
  if (cursor === null) return query;
  const documentId = isCollectionGroup ? cursor.documentPath : posix.basename(cursor.documentPath);
  return isChronological ? query.startAfter(cursor.createdAt ?? 0, documentId) : query.startAfter(documentId);
}

/** Returns one page of the caller's data. Every query is bound to the caller, whatever the cursor says. */
export async function exportAccountData(
  context: RequestContext,
  { cursor }: ParsedRequest<'exportAccountData'>,
): Promise<ApiResponse<'exportAccountData'>> {
  const sections: ExportSections = {};
  let remainingCount = EXPORT_PAGE_SIZE;

  for (const [sectionIndex, section] of EXPORT_SECTIONS.entries()) {
    if (cursor !== null && sectionIndex < cursor.sectionIndex) continue;
    const { name, otherUserField, listRecords = (document) => [document] } = section;
    const sectionCursor = sectionIndex === cursor?.sectionIndex ? cursor : null;
    const { docs } = await createSectionQuery(context, section, sectionCursor).limit(remainingCount).get();
    const records = docs.flatMap((snapshot) => listRecords(snapshot.data())).map(formatTimestamps);
    sections[name] = otherUserField ? await omitUnavailableUsers(context, records, otherUserField) : records;

    remainingCount -= docs.length;
    const lastSnapshot = docs.at(-1);
    if (remainingCount === 0 && lastSnapshot !== undefined) {
      const createdAt = lastSnapshot.get('createdAt') ?? null;
      return { sections, nextCursor: { sectionIndex, documentPath: lastSnapshot.ref.path, createdAt } };
    }
  }
  return { sections, nextCursor: null };
}
