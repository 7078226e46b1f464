import { formatTargetKey, type HiddenContent } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../core/context';
import { getHiddenContent } from '../collections';
import { readContent } from './readContent';

/** A reply and its copy as a chat's first message have one id, and are hidden together. */
async function readCopyRecord(
  { database }: ServerContext,
  transaction: Transaction,
  { targetType, targetId }: HiddenContent,
): Promise<HiddenContent | undefined> {
  if (targetType !== 'message' && targetType !== 'momentReply') return undefined;
  const copyKey = formatTargetKey({ targetType: targetType === 'message' ? 'momentReply' : 'message', targetId });
  return (await transaction.get(getHiddenContent(database).doc(copyKey))).data();
}

/** Reads the content of `hiddenContent` and its copy, and returns the function that publishes them again. */
export async function prepareRestoration(
  context: ServerContext,
  transaction: Transaction,
  hiddenContent: HiddenContent,
): Promise<() => void> {
  const copyRecord = await readCopyRecord(context, transaction, hiddenContent);
  const records = copyRecord === undefined ? [hiddenContent] : [hiddenContent, copyRecord];
  const restorations = await Promise.all(
    records.map(async (record) => ({ record, content: await readContent(context, transaction, record) })),
  );
  return () => {
    for (const { record, content } of restorations) {
      if (content?.moderationState === 'hidden') content.update('ok', record);
      transaction.delete(getHiddenContent(context.database).doc(formatTargetKey(record)));
    }
  };
}
