import * as z from 'zod';

/** `pending` content is published and queued for a moderator. */
export const moderationStateSchema = z.enum(['ok', 'pending', 'hidden']);

export type ModerationState = z.infer<typeof moderationStateSchema>;
