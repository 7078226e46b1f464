import * as z from 'zod';

/** Why an automatic check rejected or queued content. */
export const moderationCategorySchema = z.enum([
  'underage',
  'threat',
  'selfHarm',
  'hate',
  'harassment',
  'explicit',
  'paidSex',
  'scam',
  'impersonation',
  'contactDetails',
]);

export type ModerationCategory = z.infer<typeof moderationCategorySchema>;
