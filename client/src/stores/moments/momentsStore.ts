import {
  feedMomentSchema,
  idSchema,
  isUnexpired,
  MOMENTS_PAGE_SIZE,
  ownMomentSchema,
  timestampSchema,
  type FeedMoment,
  type MomentsCursor,
  type OwnMoment,
} from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

const MAX_SAVED_FEED_LENGTH = 2 * MOMENTS_PAGE_SIZE;
const MAX_REPLY_DRAFT_COUNT = 20;

export function omitExpired<Item extends { expiresAt: number }>(items: Item[]): Item[] {
  return items.filter((item) => isUnexpired(item, Date.now()));
}

interface RequestState {
  isLoading: boolean;
  error: unknown;
}

export const IDLE_REQUEST: RequestState = { isLoading: false, error: null };

interface FeedState {
  moments: FeedMoment[];
  /** Null until a first page has arrived. */
  refreshedAt: number | null;
  /** The cell that the pages were requested for. Null for the saved copy. */
  cell: string | null;
  nextCursor: MomentsCursor | null;
  refreshRequest: RequestState;
  pageRequest: RequestState;
  /** Increases with each local change, which makes a response in flight outdated. */
  revision: number;
}

export const useMomentFeedStore = createAccountStore<FeedState>({
  name: 'momentFeed',
  initialState: {
    moments: [],
    refreshedAt: null,
    cell: null,
    nextCursor: null,
    refreshRequest: IDLE_REQUEST,
    pageRequest: IDLE_REQUEST,
    revision: 0,
  },
  schema: z.object({
    moments: z.array(feedMomentSchema).transform(omitExpired),
    refreshedAt: timestampSchema.nullable(),
  }),
  selectSavedState: ({ moments, refreshedAt }) => ({ moments: moments.slice(0, MAX_SAVED_FEED_LENGTH), refreshedAt }),
  removeUser: ({ moments, revision }, userId) => ({
    moments: moments.filter((moment) => moment.authorId !== userId),
    revision: revision + 1,
  }),
});

interface OwnMomentsState {
  moments: OwnMoment[];
  refreshedAt: number | null;
  refreshRequest: RequestState;
  revision: number;
}

export const useOwnMomentsStore = createAccountStore<OwnMomentsState>({
  name: 'ownMoments',
  initialState: { moments: [], refreshedAt: null, refreshRequest: IDLE_REQUEST, revision: 0 },
  schema: z.object({
    moments: z.array(ownMomentSchema).transform(omitExpired),
    refreshedAt: timestampSchema.nullable(),
  }),
  removeUser: ({ moments, revision }, userId) => ({
    moments: moments.map((moment) => ({
      ...moment,
      replies: moment.replies.filter((reply) => reply.sender.userId !== userId),
    })),
    revision: revision + 1,
  }),
});

const draftsSchema = z.object({
  momentText: z.string(),
  /** Kept until the text changes, so that posting again after a lost response creates no second Moment. */
  momentRequestId: idSchema.nullable(),
  /** By Moment id. */
  replyTexts: z.record(z.string(), z.string()),
});

export const useMomentDraftStore = createAccountStore<z.infer<typeof draftsSchema>>({
  name: 'momentDrafts',
  initialState: { momentText: '', momentRequestId: null, replyTexts: {} },
  schema: draftsSchema,
});

export function setMomentDraft(momentText: string): void {
  useMomentDraftStore.setState({ momentText, momentRequestId: null });
}

export function setReplyDraft(momentId: string, text: string): void {
  const otherDrafts = Object.entries(useMomentDraftStore.getState().replyTexts).filter(([id]) => id !== momentId);
  const drafts = text === '' ? otherDrafts : [...otherDrafts, [momentId, text] as const];
  useMomentDraftStore.setState({ replyTexts: Object.fromEntries(drafts.slice(-MAX_REPLY_DRAFT_COUNT)) });
}
