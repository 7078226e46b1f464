import { formatTargetKey, type HiddenContent, type TargetKey } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocumentsById } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { getHiddenContent } from '../collections';
import { getPendingContent } from '../pendingContent';
import { readContent } from './readContent';

/** A reply and its copy as a chat's first message have one id. */
const COPY_TYPES: Partial<Record<TargetKey['targetType'], TargetKey['targetType']>> = {
  message: 'momentReply',
  momentReply: 'message',
};

/** Returns the record of `target`, if it has one, followed by those of the content that was hidden with it. */
export async function readHiddenRecords(
  { database }: ServerContext,
  transaction: Transaction,
  { targetType, targetId }: TargetKey,
): Promise<HiddenContent[]> {
  const collection = getHiddenContent(database);
  const copyType = COPY_TYPES[targetType];
  const targetTypes = copyType === undefined ? [targetType] : [targetType, copyType];
  const keys = targetTypes.map((type) => formatTargetKey({ targetType: type, targetId }));
  const records = [...(await getDocumentsById(transaction, collection, keys)).values()];
  if (targetType !== 'spark') return records;
  const { docs } = await transaction.get(collection.where('sparkId', '==', targetId));
  return [...records, ...docs.map((snapshot) => snapshot.data())];
}

/** A restored profile has no rewrite to approve. If the content check matched the rewrite, its flag stays queued. */
async function prepareRewriteRemoval(
  { database }: ServerContext,
  transaction: Transaction,
  record: HiddenContent,
): Promise<() => void> {
  const reference = getPendingContent(database).doc(formatTargetKey(record));
  const flag = record.targetType === 'user' ? (await transaction.get(reference)).data() : undefined;
  return () => {
    if (!flag?.isRewrite) return;
    if (flag.category === null) transaction.delete(reference);
    else transaction.update(reference, { isRewrite: false });
  };
}

/** Reads the content of `record`, and returns the function that publishes it as it was when it was hidden. */
export async function prepareRestoration(
  context: ServerContext,
  transaction: Transaction,
  record: HiddenContent,
): Promise<() => void> {
  const [content, removeRewrite] = await Promise.all([
    readContent(context, transaction, record),
    prepareRewriteRemoval(context, transaction, record),
  ]);
  return () => {
    if (content?.moderationState === 'hidden') content.update('ok', record);
    removeRewrite();
    transaction.delete(getHiddenContent(context.database).doc(formatTargetKey(record)));
  };
}
