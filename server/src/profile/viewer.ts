import { ApiError, profileSchema, type Profile, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { RequestContext } from '../core/context';
import { getProfiles } from './collections';

/** The traits of a user that decide which cards they receive, and what the cards show. */
export const viewerSchema = profileSchema
  .pick({ interests: true, intentions: true, languages: true, gender: true, datingGenders: true })
  .extend({ verified: z.boolean() });

export type Viewer = z.infer<typeof viewerSchema>;

export function createViewer({ verified }: Pick<User, 'verified'>, profile: Profile): Viewer {
  const { interests, intentions, languages, gender, datingGenders } = profile;
  return { interests, intentions, languages, gender, datingGenders, verified };
}

export async function readOwnProfile({ database, userId }: RequestContext, transaction: Transaction): Promise<Profile> {
  const profile = (await transaction.get(getProfiles(database).doc(userId))).data();
  // The caller was active when the request began, so only a concurrent deletion removes the profile.
  if (profile === undefined) throw new ApiError('accountDeleted', `User ${userId} has no profile.`);
  return profile;
}

export async function readViewer(context: RequestContext, transaction: Transaction): Promise<Viewer> {
  return createViewer(context.user, await readOwnProfile(context, transaction));
}
