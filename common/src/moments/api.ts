import * as z from 'zod';
import { emptySchema, idSchema, timestampSchema } from '../api/primitives';
import { cellIdSchema } from '../pulse/grid';
import { createTextSchema } from '../text';
import {
  feedMomentSchema,
  momentPreviewSchema,
  ownMomentSchema,
  receivedReplySchema,
  repliesCursorSchema,
  repliesPageSchema,
} from './moment';

export const MOMENTS_PAGE_SIZE = 20;
export const MAX_PAGE_MOMENTS_PER_AUTHOR = 2;
export const USER_MOMENTS_PAGE_SIZE = 3;
export const OWN_MOMENTS_PAGE_SIZE = 5;
export const REPLIES_PAGE_SIZE = 10;
export const MAX_MOMENT_LOOKUP_COUNT = 30;

/** The sort position of the last Moment that was scanned. It holds neither a cell nor a Moment's id. */
const momentsCursorSchema = z.object({ expiresAt: timestampSchema, tieBreaker: z.number() });

export type MomentsCursor = z.infer<typeof momentsCursorSchema>;

/** A user replies to a Moment at most once, so this pair identifies a reply. */
const replyKeySchema = z.object({ momentId: idSchema, senderId: idSchema });

export type ReplyKey = z.infer<typeof replyKeySchema>;

const momentsPageSchema = z.object({ moments: z.array(feedMomentSchema), nextCursor: momentsCursorSchema.nullable() });

export const momentsEndpoints = {
  createMoment: {
    request: z.object({ cell: cellIdSchema, text: createTextSchema('moment') }),
    response: z.object({ moment: feedMomentSchema }),
  },
  deleteMoment: { request: z.object({ momentId: idSchema }), response: emptySchema },
  listMoments: {
    request: z.object({ cell: cellIdSchema, cursor: momentsCursorSchema.nullable() }),
    response: momentsPageSchema,
  },
  /** For a quiet Pulse: the latest Moment of each other author in range, without the users whom Pulse omits. */
  listPulseMoments: {
    request: z.object({ cell: cellIdSchema }),
    response: z.object({ moments: z.array(feedMomentSchema) }),
  },
  /** The Moments of `userId` within range of `cell`, without bands. An unavailable user has none. */
  listUserMoments: {
    request: z.object({ userId: idSchema, cell: cellIdSchema, cursor: momentsCursorSchema.nullable() }),
    response: momentsPageSchema,
  },
  listOwnMoments: {
    request: z.object({ cursor: momentsCursorSchema.nullable().default(null) }),
    response: z.object({ moments: z.array(ownMomentSchema), nextCursor: momentsCursorSchema.nullable() }),
  },
  /** Omits a Moment that is expired, deleted or hidden, or whose author is unavailable. */
  getMomentPreviews: {
    request: z.object({ momentIds: z.array(idSchema).min(1).max(MAX_MOMENT_LOOKUP_COUNT) }),
    response: z.object({ moments: z.array(momentPreviewSchema) }),
  },
  replyToMoment: {
    request: z.object({ momentId: idSchema, text: createTextSchema('reply') }),
    response: z.object({ text: z.string() }),
  },
  listMomentReplies: {
    request: z.object({ momentId: idSchema, cursor: repliesCursorSchema.nullable() }),
    response: repliesPageSchema,
  },
  /** Returns only replies to the caller's own Moments. */
  getMomentReplies: {
    request: z.object({ keys: z.array(replyKeySchema).min(1).max(MAX_MOMENT_LOOKUP_COUNT) }),
    response: z.object({ replies: z.array(receivedReplySchema) }),
  },
};

export const momentsErrorReasons = [
  // One reason for an expired, deleted, hidden, out-of-range or unknown Moment, and for one whose author is unavailable.
  'momentUnavailable',
  'authorProfileHidden',
  'replyToOwnMoment',
  'replyAlreadySent',
] as const;
