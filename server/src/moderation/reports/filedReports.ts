import { idSchema, REPORTING_PERIOD_MS, reportSchema, timestampSchema, type Report } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { writeInBatches } from '../../core/batches';
import { openCollection } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { createKeyedId } from '../../core/identifiers';

const filedReportSchema = reportSchema.pick({ reason: true, note: true, createdAt: true }).extend({
  reporterId: idSchema,
  /** The chat from which the report came. */
  chatId: idSchema.nullable(),
  /** When `note` and `chatId` are erased. Null afterwards. */
  detailsExpireAt: timestampSchema.nullable(),
});

export type FiledReport = z.infer<typeof filedReportSchema>;

/**
 * filedReports/{reportId}: the reporter's record of a report. It is server-only, so no moderator reads reporterId. It
 * names no reported user and outlives their erasure, so the reporter's export does not tell a deletion from a block.
 */
export function getFiledReports(database: Firestore) {
  return openCollection(database, 'filedReports', filedReportSchema);
}

export function createFiledReport(fields: Omit<FiledReport, 'detailsExpireAt'>): FiledReport {
  return { ...fields, detailsExpireAt: fields.createdAt + REPORTING_PERIOD_MS };
}

export function createReporterAlias(
  context: ServerContext,
  reporterId: string,
  { targetId }: Pick<Report, 'targetId'>,
): string {
  return createKeyedId(context, 'reporterAlias', `${reporterId}_${targetId}`);
}

/** A note can quote the reported user. It expires at a fixed age, since erasing it with that user would reveal the erasure. */
export function purgeFiledReportDetails({ database, now }: ServerContext): Promise<number> {
  return writeInBatches(getFiledReports(database).where('detailsExpireAt', '<=', now), (batch, { ref }) =>
    batch.update(ref, { note: null, chatId: null, detailsExpireAt: null }),
  );
}
