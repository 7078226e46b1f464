import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { database } from '../database';
import { createUser } from '../users';
import { setUpRules } from './rulesEnvironment';

const { connectAs, connectSignedOut } = setUpRules();

async function createOwnedDocument(pathTemplate, ownerOptions = {}) {
  const owner = await createUser(ownerOptions);
  const path = pathTemplate.replace('{owner}', owner.id);
  await database.doc(path).set({ userId: owner.id, blockerId: owner.id, seen: false }, { merge: true });
  return { owner, path };
}

const ACCOUNT_PATHS = [
  'profiles/{owner}',
  'wallets/{owner}',
  'pulseFeeds/{owner}',
  'verifications/{owner}',
  'purchases/purchase',
  'blocks/block',
  'users/{owner}/chatSummaries/chat',
  'users/{owner}/notifications/notification',
  'users/{owner}/preferences/app',
];

describe.each(['users/{owner}', ...ACCOUNT_PATHS])('%s', (pathTemplate) => {
  it('is readable by its owner', async () => {
    const { owner, path } = await createOwnedDocument(pathTemplate);
    await assertSucceeds(connectAs(owner).doc(path).get());
  });

  it('is not readable by another user', async () => {
    const { path } = await createOwnedDocument(pathTemplate);
    await assertFails(
      connectAs(await createUser())
        .doc(path)
        .get(),
    );
  });

  it('is not readable when signed out', async () => {
    const { path } = await createOwnedDocument(pathTemplate);
    await assertFails(connectSignedOut().doc(path).get());
  });

  it('is not readable from a password session of its owner', async () => {
    const { owner, path } = await createOwnedDocument(pathTemplate);
    await assertFails(
      connectAs(owner, { firebase: { sign_in_provider: 'password' } })
        .doc(path)
        .get(),
    );
  });

  it('is not writable by another user', async () => {
    const { path } = await createOwnedDocument(pathTemplate);
    await assertFails(
      connectAs(await createUser())
        .doc(path)
        .set({ seen: true }, { merge: true }),
    );
  });

  it('cannot be deleted by its owner', async () => {
    const { owner, path } = await createOwnedDocument(pathTemplate);
    await assertFails(connectAs(owner).doc(path).delete());
  });
});

describe.each(['suspended', 'deleted', 'ineligible'])('a user with status=%s', (status) => {
  it('reads their user document', async () => {
    const { owner, path } = await createOwnedDocument('users/{owner}', { status });
    await assertSucceeds(connectAs(owner).doc(path).get());
  });

  it.each(ACCOUNT_PATHS)('cannot read %s', async (pathTemplate) => {
    const { owner, path } = await createOwnedDocument(pathTemplate, { status });
    await assertFails(connectAs(owner).doc(path).get());
  });
});

it.each([
  ['users', { tier: 'pro' }],
  ['users', { tierExpiresAt: 4102444800000 }],
  ['users', { verified: true }],
  ['users', { status: 'active' }],
  ['users', { birthDate: '1990-01-01' }],
  ['users', { moderator: true }],
  ['profiles', { invisible: true }],
  ['profiles', { colour: 'aurora' }],
  ['profiles', { displayName: 'Unmoderated' }],
  ['profiles', { moderationState: 'ok' }],
  ['wallets', { dailyUsed: 0 }],
  ['wallets', { packBalance: 99 }],
  ['wallets', { ultraBalance: 99 }],
])('denies the owner of a document in %s the server-only write %j', async (collection, fields) => {
  const owner = await createUser();
  await assertFails(connectAs(owner).doc(`${collection}/${owner.id}`).update(fields));
});

it.each(['users', 'profiles', 'wallets', 'pulseFeeds', 'purchases', 'blocks'])(
  'denies a list of all %s',
  async (collection) => {
    await assertFails(
      connectAs(await createUser())
        .collection(collection)
        .limit(1)
        .get(),
    );
  },
);

describe('preferences', () => {
  async function writePreferences(fields) {
    const owner = await createUser();
    return connectAs(owner).doc(`users/${owner.id}/preferences/app`).set(fields, { merge: true });
  }

  it('accept valid fields from the owner', async () => {
    await assertSucceeds(writePreferences({ locale: 'de', notifyNearby: true }));
  });

  it.each([{ locale: 'xx' }, { notifyMessage: 'yes' }, { tier: 'pro' }])('deny %j', async (fields) => {
    await assertFails(writePreferences(fields));
  });

  it('deny valid fields from another user', async () => {
    const owner = await createUser();
    await assertFails(
      connectAs(await createUser())
        .doc(`users/${owner.id}/preferences/app`)
        .set({ locale: 'de' }),
    );
  });
});

describe('a notification', () => {
  it('can be marked as seen by its owner', async () => {
    const { owner, path } = await createOwnedDocument('users/{owner}/notifications/notification');
    await assertSucceeds(connectAs(owner).doc(path).update({ seen: true }));
  });

  it('denies a change to another field', async () => {
    const { owner, path } = await createOwnedDocument('users/{owner}/notifications/notification');
    await assertFails(connectAs(owner).doc(path).update({ seen: true, kind: 'nearby' }));
  });

  it('cannot be created by a client', async () => {
    const owner = await createUser();
    await assertFails(connectAs(owner).doc(`users/${owner.id}/notifications/forged`).set({ seen: true }));
  });
});
