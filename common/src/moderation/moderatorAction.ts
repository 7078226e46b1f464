import * as z from 'zod';
import { accountStatusSchema } from '../account/user';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { messageKindSchema } from '../chat/chat';
import { interestSchema } from '../profile/catalog';
import { storedTextSchema } from '../text';
import { moderationTargetSchema } from './report';

/** moderators/{userId}. Read by its owner. It exists while the role does, which an ID token can outlive by an hour. */
export const moderatorSchema = z.object({ name: z.string(), createdAt: timestampSchema });

export const moderatorActionSchema = z.enum([
  'dismiss',
  'approve',
  'hide',
  'hideMessages',
  'restore',
  'suspend',
  'reinstate',
  'placeHold',
  'liftHold',
]);

export type ModeratorAction = z.infer<typeof moderatorActionSchema>;

/** auditLog/{entryId}. Read by moderators. It holds none of the content that it is about. */
export const auditEntrySchema = moderationTargetSchema.extend({
  id: idSchema,
  action: moderatorActionSchema,
  reason: z.string(),
  /** Both are null after the moderator's account is erased. */
  moderatorId: idSchema.nullable(),
  moderatorName: z.string().nullable(),
  /** The number of reports and flags that the action resolved. */
  resolvedItemCount: countSchema,
  createdAt: timestampSchema,
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;

const contentCopySchema = moderationTargetSchema.extend({
  kind: messageKindSchema,
  text: storedTextSchema.nullable(),
  mediaKey: z.string().nullable(),
  createdAt: timestampSchema,
});

/** hiddenContent/{targetType}_{targetId}: what a moderator hid, kept so that it can be restored. Read by moderators. */
export const hiddenContentSchema = contentCopySchema.extend({
  /** The state of a reply's notification, which hiding deletes. Null when there was none. */
  isNotificationSeen: z.boolean().nullable().default(null),
  /** On a reply or its copy: the Spark with which it was hidden, and with which it is restored. */
  sparkId: idSchema.nullable().default(null),
  expiresAt: timestampSchema,
});

export type HiddenContent = z.infer<typeof hiddenContentSchema>;

/** evidenceHolds/{authorId}: no evidence about that user is purged while it exists. Read by moderators. */
export const evidenceHoldSchema = z.object({ authorId: idSchema, reason: z.string(), createdAt: timestampSchema });

export type EvidenceHold = z.infer<typeof evidenceHoldSchema>;

/** heldContent/{id}: a copy of flagged or hidden content, kept for the duration of a hold. Read by moderators. */
export const heldContentSchema = contentCopySchema.extend({ id: idSchema });

export type HeldContent = z.infer<typeof heldContentSchema>;

/** All that a moderator learns about a user beyond the evidence. It has no cell, birth date or message. */
export const moderatedUserSchema = z.object({
  id: idSchema,
  displayName: z.string().nullable(),
  bio: z.string().nullable(),
  interests: z.array(interestSchema),
  age: z.number().nullable(),
  status: accountStatusSchema,
  suspensionReason: z.string().nullable(),
  verified: z.boolean(),
  createdAt: timestampSchema,
});

export type ModeratedUser = z.infer<typeof moderatedUserSchema>;
