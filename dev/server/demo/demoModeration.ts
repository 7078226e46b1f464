import { grantModeratorRole } from '@nearlight/server/src/moderation/moderator/moderatorRole';
import { database } from '@nearlight/server/test/database';
import { seedModerationQueue } from '@nearlight/server/test/moderationQueue';
import { createOnboardingUser } from '@nearlight/server/test/users';
import { getAuth } from 'firebase-admin/auth';
import type { DevServer } from '../devServer';
import { createSignInToken } from '../signIn';

/** Fills the moderators' queue, and adds the test moderator's login. */
export async function startModerationDemo(devServer: Pick<DevServer, 'addEndpoint'>): Promise<void> {
  const { id } = await createOnboardingUser();
  await getAuth().createUser({ uid: id });
  await grantModeratorRole(database, id, 'Morgan');
  devServer.addEndpoint('createModeratorToken', () => createSignInToken(id));
  await seedModerationQueue();
}
