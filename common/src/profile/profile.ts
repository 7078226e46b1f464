import * as z from 'zod';
import { idSchema } from '../api/primitives';
import { hasFeature, type PaidFeature, type Subscription } from '../billing/tiers';
import { moderationStateSchema } from '../moderation/moderationState';
import { storedNameSchema, storedTextSchema } from '../text';
import { intentionSchema, interestSchema, languageSchema, profileColourSchema } from './catalog';
import { datingAnswersSchema } from './dating';

export const paidSettingsSchema = z.object({
  colour: profileColourSchema.nullable(),
  invisible: z.boolean(),
  appearOffline: z.boolean(),
  verifiedOnlySparks: z.boolean(),
});

export type PaidSettings = z.infer<typeof paidSettingsSchema>;

export const DEFAULT_PAID_SETTINGS: PaidSettings = {
  colour: null,
  invisible: false,
  appearOffline: false,
  verifiedOnlySparks: false,
};

export const PAID_SETTING_FEATURES = {
  colour: 'profileColour',
  invisible: 'invisible',
  appearOffline: 'appearOffline',
  verifiedOnlySparks: 'verifiedOnlySparks',
} as const satisfies Record<keyof PaidSettings, PaidFeature>;

/** profiles/{userId}. Read by its owner; written only by the server. */
export const profileSchema = paidSettingsSchema.extend({
  userId: idSchema,
  displayName: storedNameSchema,
  bio: storedTextSchema,
  interests: z.array(interestSchema),
  intentions: z.array(intentionSchema),
  languages: z.array(languageSchema),
  ...datingAnswersSchema.shape,
  moderationState: moderationStateSchema,
  /** True while the rewritten text of a hidden profile waits for a moderator. */
  isRewritePending: z.boolean().optional(),
});

export type Profile = z.infer<typeof profileSchema>;

/** A stored setting applies only while the subscription includes it. */
export function getEffectiveSettings(settings: PaidSettings, subscription: Subscription, now: number): PaidSettings {
  return {
    colour: hasFeature(subscription, 'profileColour', now) ? settings.colour : null,
    invisible: settings.invisible && hasFeature(subscription, 'invisible', now),
    appearOffline: settings.appearOffline && hasFeature(subscription, 'appearOffline', now),
    verifiedOnlySparks: settings.verifiedOnlySparks && hasFeature(subscription, 'verifiedOnlySparks', now),
  };
}
