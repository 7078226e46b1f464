import * as z from 'zod';
import { accountStatusSchema } from '../account/user';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { messageKindSchema } from '../chat/chat';
import { moderationTargetSchema } from './report';

/** moderators/{userId}. Read by its owner. It exists while the role does, which an ID token can outlive by an hour. */
export const moderatorSchema = z.object({ name: z.string(), createdAt: timestampSchema });

export const moderatorActionSchema = z.enum(['dismiss', 'hide', 'restore', 'suspend', 'reinstate']);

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

/** hiddenContent/{targetType}_{targetId}: what a moderator hid, kept so that it can be restored. Read by moderators. */
export const hiddenContentSchema = moderationTargetSchema.extend({
  kind: messageKindSchema,
  text: z.string().nullable(),
  mediaKey: z.string().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

export type HiddenContent = z.infer<typeof hiddenContentSchema>;

/** All that a moderator learns about a user beyond the evidence. It has no cell, birth date or message. */
export const moderatedUserSchema = z.object({
  id: idSchema,
  displayName: z.string().nullable(),
  bio: z.string().nullable(),
  age: z.number().nullable(),
  status: accountStatusSchema,
  suspensionReason: z.string().nullable(),
  verified: z.boolean(),
  createdAt: timestampSchema,
});

export type ModeratedUser = z.infer<typeof moderatedUserSchema>;
