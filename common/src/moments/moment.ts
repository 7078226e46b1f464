import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { profileCardSchema } from '../profile/profileCard';
import { distanceBandSchema } from '../pulse/grid';
import { storedTextSchema } from '../text';
import { DAY_MS } from '../time';

export const MOMENT_LIFETIME_MS = 7 * DAY_MS;
export const MOMENTS_PER_DAY = 20;
export const REPLIES_PER_DAY = 30;

/** A Moment without its location. It is all that a lookup by id returns. */
export const momentPreviewSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  text: storedTextSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

export type MomentPreview = z.infer<typeof momentPreviewSchema>;

/** A Moment in one viewer's feed. */
export const feedMomentSchema = momentPreviewSchema.extend({
  author: profileCardSchema,
  /** Null on a profile, where it would locate the author by id. */
  band: distanceBandSchema.nullable(),
  /** The text that the viewer replied with. */
  viewerReply: storedTextSchema.nullable(),
});

export type FeedMoment = z.infer<typeof feedMomentSchema>;

/** A reply as the Moment's author sees it. */
export const receivedReplySchema = z.object({
  id: idSchema,
  momentId: idSchema,
  sender: profileCardSchema,
  text: storedTextSchema,
  /** Fixed at creation. */
  band: distanceBandSchema.nullable(),
  createdAt: timestampSchema,
  /** Equals the Moment's expiresAt. */
  expiresAt: timestampSchema,
});

export type ReceivedReply = z.infer<typeof receivedReplySchema>;

export const repliesCursorSchema = z.object({ createdAt: timestampSchema, tieBreaker: z.number() });

export const repliesPageSchema = z.object({
  replies: z.array(receivedReplySchema),
  nextCursor: repliesCursorSchema.nullable(),
});

export type RepliesPage = z.infer<typeof repliesPageSchema>;

/** A Moment as its author sees it, with the newest replies. */
export const ownMomentSchema = momentPreviewSchema.extend({
  ...repliesPageSchema.shape,
  /** True while a moderator has hidden it from everyone else. */
  isHidden: z.boolean().default(false),
});

export type OwnMoment = z.infer<typeof ownMomentSchema>;

export function isUnexpired({ expiresAt }: { expiresAt: number }, now: number): boolean {
  return now < expiresAt;
}
