import { ApiError, countSchema, idSchema, mediaKindSchema, timestampSchema } from '@nearlight/common';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { openCollection } from '../core/collections';

/** media/{mediaId}. Server-only. The bytes are in the MediaStore, under the same id. */
const mediaSchema = z.object({
  id: idSchema,
  /** Null for a copy that is kept as evidence, which no member can use. */
  uploaderId: idSchema.nullable(),
  kind: mediaKindSchema,
  /** Measured from the bytes, never taken from the request. */
  measurements: z.union([z.object({ width: countSchema, height: countSchema }), z.object({ durationMs: countSchema })]),
  moderationState: z.enum(['ok', 'pending']),
  /** Both are set when a message uses the upload. */
  chatId: idSchema.nullable(),
  messageId: idSchema.nullable(),
  isViewed: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export type Media = z.infer<typeof mediaSchema>;

export function getMedia(database: Firestore) {
  return openCollection(database, 'media', mediaSchema);
}

/** Media expires at expiresAt, whether or not the cleanup job has deleted it yet. */
export function isMediaAvailable(media: Media | undefined, now: number): media is Media {
  return media !== undefined && (media.expiresAt === null || media.expiresAt > now);
}

export function createMediaUnavailableError(mediaId: string): ApiError {
  return new ApiError('mediaUnavailable', `Media ${mediaId} does not exist, or the caller may not use it.`);
}
