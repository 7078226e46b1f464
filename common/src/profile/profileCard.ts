import * as z from 'zod';
import { countSchema } from '../api/primitives';
import { profileSchema } from './profile';

/** All that one user learns about another. It never holds a cell, birth date, timestamp or tier. */
export const profileCardSchema = profileSchema
  .pick({
    userId: true,
    displayName: true,
    bio: true,
    interests: true,
    intentions: true,
    languages: true,
    gender: true,
    colour: true,
  })
  .extend({
    age: countSchema,
    verified: z.boolean(),
    online: z.boolean(),
    /** True when the user accepts only verified senders and the viewer is not verified. */
    requiresVerification: z.boolean(),
  });

export type ProfileCard = z.infer<typeof profileCardSchema>;
