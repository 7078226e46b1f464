import { moderatorEndpoints, type EndpointName } from '@nearlight/common';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { callFunction } from '../../../test/context';
import { database } from '../../../test/database';
import { callAsModerator } from '../../../test/moderation';
import { createUser } from '../../../test/users';
import { grantModeratorRole, revokeModeratorRole } from './moderatorRole';

const review = { targetType: 'user', targetId: randomUUID(), reviewedUntil: 0 };

/** Valid for every moderator function, since each ignores the fields that it does not name. */
const request = { ...review, review, userId: randomUUID(), userIds: [], mediaKey: randomUUID(), reason: 'Spam' };

async function createGrantedModerator() {
  const user = await createUser();
  await getAuth().createUser({ uid: user.id });
  await grantModeratorRole(database, user.id, 'Robin');
  return user;
}

describe.each(Object.keys(moderatorEndpoints) as EndpointName[])('%s', (name) => {
  it('rejects a user without the role', async () => {
    await expect(callFunction(name, await createUser(), request)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('rejects a revoked moderator whose ID token still has the claim', async () => {
    const user = await createGrantedModerator();
    await revokeModeratorRole(database, user.id);

    await expect(callAsModerator(name, user, request)).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

it('granting sets the claim and gives access', async () => {
  const user = await createGrantedModerator();

  expect((await getAuth().getUser(user.id)).customClaims).toEqual({ moderator: true });
  expect(await callAsModerator('getModeratedUsers', user, { userIds: [] })).toEqual({ users: [] });
});

it('revoking removes the claim', async () => {
  const user = await createGrantedModerator();

  await revokeModeratorRole(database, user.id);

  expect((await getAuth().getUser(user.id)).customClaims?.moderator).toBeUndefined();
});

it('granting names an unknown account', async () => {
  const userId = randomUUID();

  await expect(grantModeratorRole(database, userId, 'Robin')).rejects.toThrow(`User ${userId} has status=none`);
});
