import type { ApiResponse, ExportSections, ParsedRequest } from '@nearlight/common';
import { FieldPath, type DocumentData } from 'firebase-admin/firestore';
import { posix } from 'node:path';
import type { RequestContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getAvailableAccounts } from '../profile/availableAccounts';
import { EXPORT_SECTIONS } from './exportSections';

/** 300 messages of the largest allowed size stay below the 32 MB limit of a response. */
export const EXPORT_PAGE_SIZE = 300;

function formatTimestamps(record: DocumentData): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [
      field,
      field.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value,
    ]),
  );
}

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

/** Returns one page of the caller's data. Every query is bound to the caller, whatever the cursor says. */
export async function exportAccountData(
  context: RequestContext,
  { cursor }: ParsedRequest<'exportAccountData'>,
): Promise<ApiResponse<'exportAccountData'>> {
  const { database, userId } = context;
  const sections: ExportSections = {};
  let remainingCount = EXPORT_PAGE_SIZE;

  for (const [sectionIndex, { name, getQuery, isCollectionGroup, otherUserField }] of EXPORT_SECTIONS.entries()) {
    if (cursor !== null && sectionIndex < cursor.sectionIndex) continue;
    let query = getQuery(database, userId).orderBy(FieldPath.documentId()).limit(remainingCount);
    if (sectionIndex === cursor?.sectionIndex) {
      query = query.startAfter(isCollectionGroup ? cursor.documentPath : posix.basename(cursor.documentPath));
    }
    const { docs } = await query.get();
    const records = docs.map((snapshot) => formatTimestamps(snapshot.data()));
    sections[name] = otherUserField ? await omitUnavailableUsers(context, records, otherUserField) : records;

    remainingCount -= docs.length;
    const lastSnapshot = docs.at(-1);
    if (remainingCount === 0 && lastSnapshot !== undefined) {
      return { sections, nextCursor: { sectionIndex, documentPath: lastSnapshot.ref.path } };
    }
  }
  return { sections, nextCursor: null };
}
