import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { messageKindSchema } from '../chat/chat';
import { meetingPlanSchema } from '../chat/meetingPlan';
import { storedTextSchema } from '../text';
import { moderationCategorySchema } from './moderationCategory';

export const REPORT_REASONS = ['spam', 'harassment', 'explicit', 'underage', 'fake', 'other'] as const;

export const reportReasonSchema = z.enum(REPORT_REASONS);

export type ReportReason = z.infer<typeof reportReasonSchema>;

export const targetTypeSchema = z.enum(['user', 'moment', 'momentReply', 'spark', 'message']);

export type TargetType = z.infer<typeof targetTypeSchema>;

/** What a report, a flag or a moderator's action is about. */
export const moderationTargetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  /** The chat of a message or of a user reported from it. Never a reply's Moment, whose author is its reporter. */
  parentId: idSchema.nullable(),
  /** The user who wrote the content. For targetType=user it equals targetId. */
  authorId: idSchema,
});

export type ModerationTarget = z.infer<typeof moderationTargetSchema>;

export type TargetKey = Pick<ModerationTarget, 'targetType' | 'targetId'>;

/** The document id in pendingContent and hiddenContent. */
export function formatTargetKey({ targetType, targetId }: TargetKey): string {
  return `${targetType}_${targetId}`;
}

export const evidenceEntrySchema = z.object({
  kind: messageKindSchema,
  /** Null for media, and for a Spark without a message. */
  text: storedTextSchema.nullable(),
  /** The id of the report's own copy of the media. */
  mediaKey: z.string().nullable(),
  plan: meetingPlanSchema.nullable().default(null),
  /** The start of the message that this one quoted, at the time of the report. */
  quote: z.object({ kind: messageKindSchema, preview: z.string() }).nullable().default(null),
  isLiked: z.boolean().default(false),
  /** False for the reporter's side of a conversation. */
  isByAuthor: z.boolean(),
  createdAt: timestampSchema,
});

export type EvidenceEntry = z.infer<typeof evidenceEntrySchema>;

/** A copy made at the time of the report, so that a later edit, block or deletion does not change it. */
export const evidenceSchema = z.object({
  /** Null when the author had already deleted their account. */
  profile: z.object({ displayName: storedTextSchema, bio: storedTextSchema }).nullable(),
  /** Oldest first. */
  entries: z.array(evidenceEntrySchema),
});

const queueItemSchema = moderationTargetSchema.extend({ isUnderage: z.boolean(), createdAt: timestampSchema });

/** reports/{reportId}. Read by moderators. */
export const reportSchema = queueItemSchema.extend({
  id: idSchema,
  /** Tells the reporters of one target apart, and names none. Null after the reporter's account is erased. */
  reporterAlias: idSchema.nullable().default(null),
  reason: reportReasonSchema,
  note: storedTextSchema.nullable(),
  state: z.enum(['open', 'actioned', 'dismissed']),
  /** Null after the purge. */
  evidence: evidenceSchema.nullable(),
  /** Null while the report is open, and after the purge. */
  evidenceExpiresAt: timestampSchema.nullable(),
  resolvedAt: timestampSchema.nullable(),
});

export type Report = z.infer<typeof reportSchema>;

/** pendingContent/{targetType}_{targetId}: published content that an automatic check flagged. Read by moderators. */
export const pendingContentSchema = queueItemSchema.extend({
  text: storedTextSchema,
  /** True for the new text of a hidden profile, which stays hidden until a moderator approves it. */
  isRewrite: z.boolean().default(false),
  mediaKey: z.string().nullable(),
  category: moderationCategorySchema.nullable(),
});

export type PendingContent = z.infer<typeof pendingContentSchema>;
