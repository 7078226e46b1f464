import * as z from 'zod';

export const localeSchema = z.enum(['en', 'de']);

export type Locale = z.infer<typeof localeSchema>;

/** users/{userId}/preferences/app. Read and written by its owner. An absent document or field has the default. */
export const preferencesSchema = z.object({
  /** The language that the app is showing, for pushes. */
  locale: localeSchema.default('en'),
  notifySparkReceived: z.boolean().default(true),
  notifySparkAccepted: z.boolean().default(true),
  notifyMessage: z.boolean().default(true),
  notifyMomentReply: z.boolean().default(true),
  /** Opt-in. Null until the user has answered the offer. */
  notifyNearby: z.boolean().nullable().default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;
