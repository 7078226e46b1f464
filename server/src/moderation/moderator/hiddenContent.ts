import { formatTargetKey, type ModerationTarget, type Report } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getMessages } from '../../chat/collections';
import type { ServerContext } from '../../core/context';
import { getHiddenContent } from '../collections';
import { EVIDENCE_RETENTION_MS } from '../retention';
import { findLinkedTargets, type LinkedTarget } from './linkedContent';
import { readContent } from './readContent';

/** Returns the reported user's messages in the evidence of `reports`. An entry has the message's time, and no id. */
export async function findReportedMessages(
  { database }: ServerContext,
  transaction: Transaction,
  reports: Report[],
): Promise<ModerationTarget[]> {
  const targets: ModerationTarget[] = [];
  for (const { parentId, authorId, evidence } of reports) {
    const times = evidence?.entries.filter(({ isByAuthor }) => isByAuthor).map(({ createdAt }) => createdAt) ?? [];
    if (parentId === null || times.length === 0) continue;
    const query = getMessages(database, parentId).where('senderId', '==', authorId).where('createdAt', 'in', times);
    for (const { id } of (await transaction.get(query)).docs) {
      targets.push({ targetType: 'message', targetId: id, parentId, authorId });
    }
  }
  return targets;
}

async function prepareTargetHiding(
  context: ServerContext,
  transaction: Transaction,
  { sparkId, ...target }: LinkedTarget,
): Promise<() => void> {
  const { database, now } = context;
  const content = await readContent(context, transaction, target);
  return () => {
    // The first record stays, so that a restoration returns what was published, and never a profile's rewrite.
    if (content === null || content.moderationState === 'hidden') return;
    const { kind, text, mediaKey, isNotificationSeen = null, expiresAt = Infinity } = content;
    content.update('hidden', { text: null, mediaKey: null });
    transaction.set(getHiddenContent(database).doc(formatTargetKey(target)), {
      ...target,
      kind,
      text,
      mediaKey,
      isNotificationSeen,
      sparkId: sparkId ?? null,
      createdAt: now,
      expiresAt: Math.min(expiresAt, now + EVIDENCE_RETENTION_MS),
    });
  };
}

/** Reads `targets`, and returns the function that moves their bodies to hiddenContent, from where they can be restored. */
export async function prepareHiding(
  context: ServerContext,
  transaction: Transaction,
  targets: ModerationTarget[],
): Promise<() => void> {
  const linkedTargets = await Promise.all(targets.map((target) => findLinkedTargets(context, transaction, target)));
  const targetsByKey = new Map(linkedTargets.flat().map((target) => [formatTargetKey(target), target]));
  const writes = await Promise.all(
    [...targetsByKey.values()].map((target) => prepareTargetHiding(context, transaction, target)),
  );
  return () => writes.forEach((write) => write());
}
