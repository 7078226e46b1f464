import {
  distanceBandSchema,
  idSchema,
  isUnexpired,
  moderationStateSchema,
  momentPreviewSchema,
  storedTextSchema,
  timestampSchema,
  type ReplyKey,
} from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import { v5 as createNameBasedUuid } from 'uuid';
import * as z from 'zod';
import { openCollection } from '../core/collections';

/** A random number that orders equal timestamps, so that a cursor need not hold the id of a filtered document. */
const tieBreakerSchema = z.number();

const momentSchema = momentPreviewSchema.extend({
  cell: z.string(),
  areaId: z.string(),
  tieBreaker: tieBreakerSchema,
  moderationState: moderationStateSchema,
});

export type Moment = z.infer<typeof momentSchema>;

const momentReplySchema = z.object({
  /** Not the document id, from which a moderator could work out the Moment and thus the reply's reporter. */
  id: idSchema,
  momentId: idSchema,
  senderId: idSchema,
  /** The Moment's author. */
  recipientId: idSchema,
  text: storedTextSchema,
  band: distanceBandSchema.nullable(),
  tieBreaker: tieBreakerSchema,
  moderationState: moderationStateSchema,
  createdAt: timestampSchema,
  /** Equals the Moment's expiresAt. */
  expiresAt: timestampSchema,
});

export type MomentReply = z.infer<typeof momentReplySchema>;

/** Server-only, since each document holds a cell. */
export function getMoments(database: Firestore) {
  return openCollection(database, 'moments', momentSchema);
}

export function getReplies(database: Firestore) {
  return openCollection(database, 'momentReplies', momentReplySchema);
}

export function queryReplyById(database: Firestore, id: string) {
  return getReplies(database).where('id', '==', id).limit(1);
}

/** Returns the document id, which limits a sender to one reply per Moment. Up to 2.0.0, it was also the `id` field. */
export function getReplyId({ momentId, senderId }: ReplyKey): string {
  return createNameBasedUuid(senderId, momentId);
}

/** Every read applies this, so that visibility never depends on the purge job. */
export function isPublished(content: Moment | MomentReply, now: number): boolean {
  return content.moderationState !== 'hidden' && isUnexpired(content, now);
}
