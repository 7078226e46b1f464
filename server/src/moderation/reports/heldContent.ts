import { formatTargetKey, type HeldContent } from '@nearlight/common';
import { v5 as createNameBasedUuid } from 'uuid';
import { processEachDocument } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { copyMediaAsEvidence } from '../../media/copyMediaAsEvidence';
import { purgeMedia } from '../../media/deleteMedia';
import { getEvidenceHolds, getHeldContent, getHiddenContent } from '../collections';
import { getPendingContent } from '../pendingContent';

export async function hasHold({ database }: ServerContext, userId: string): Promise<boolean> {
  return (await getEvidenceHolds(database).doc(userId).get()).exists;
}

async function copyContent(context: ServerContext, content: Omit<HeldContent, 'id'>): Promise<void> {
  const { targetType, targetId, parentId, authorId, kind, text, mediaKey, createdAt } = content;
  // The text is part of the id, because each version of a profile is flagged under the same target.
  const id = createNameBasedUuid(`${formatTargetKey(content)}_${text ?? ''}`, authorId);
  const reference = getHeldContent(context.database).doc(id);
  if ((await reference.get()).exists) return;
  // The record comes last, so that the next run repeats an interrupted copy under the same id.
  if (mediaKey !== null) await copyMediaAsEvidence(context, mediaKey, id);
  await reference.set({
    id,
    targetType,
    targetId,
    parentId,
    authorId,
    kind,
    text,
    mediaKey: mediaKey && id,
    createdAt,
  });
}

/** Copies the flagged and the hidden content of `userId`, which is otherwise deleted with its Moment, chat or media. */
export async function copyContentForHold(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  if (!(await hasHold(context, userId))) return;
  await processEachDocument(getPendingContent(database).where('authorId', '==', userId), (snapshot) => {
    const flag = snapshot.data();
    return copyContent(context, { ...flag, kind: flag.mediaKey === null ? 'text' : 'image' });
  });
  await processEachDocument(getHiddenContent(database).where('authorId', '==', userId), (snapshot) =>
    copyContent(context, snapshot.data()),
  );
}

/** Extends each hold to the content that has been flagged or hidden since it was placed. */
export function copyContentForHolds(context: ServerContext): Promise<void> {
  return processEachDocument(getEvidenceHolds(context.database), ({ id }) => copyContentForHold(context, id));
}

export async function deleteHeldContent(context: ServerContext, userId: string): Promise<void> {
  if (await hasHold(context, userId)) return;
  await processEachDocument(getHeldContent(context.database).where('authorId', '==', userId), async (snapshot) => {
    const { mediaKey } = snapshot.data();
    if (mediaKey !== null) await purgeMedia(context, mediaKey);
    await snapshot.ref.delete();
  });
}
