import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { database } from '../database';
import { createUsersWithChat, sendText } from '../messages';
import { createModerator } from '../moderation';
import { createUser } from '../users';
import { setUpRules } from './rulesEnvironment';

const { connectAs, connectSignedOut } = setUpRules();
const CLAIMS = { moderator: true };

describe.each(['reports', 'pendingContent', 'hiddenContent', 'auditLog'])('%s', (collection) => {
  it('is readable by a moderator', async () => {
    await assertSucceeds(
      connectAs(await createModerator(), CLAIMS)
        .collection(collection)
        .get(),
    );
  });

  it('is not writable by a moderator', async () => {
    await assertFails(
      connectAs(await createModerator(), CLAIMS)
        .doc(`${collection}/item`)
        .set({}),
    );
  });

  it('is not readable by the user who filed it or whom it is about', async () => {
    const user = await createUser();
    await database.doc(`${collection}/item`).set({ reporterId: user.id, authorId: user.id });

    await assertFails(connectAs(user).doc(`${collection}/item`).get());
  });

  it('is not readable without the claim', async () => {
    await assertFails(
      connectAs(await createModerator())
        .collection(collection)
        .get(),
    );
  });

  it('is not readable with the claim of a revoked role', async () => {
    await assertFails(
      connectAs(await createUser(), CLAIMS)
        .collection(collection)
        .get(),
    );
  });

  it('is not readable by a suspended moderator', async () => {
    const moderator = await createModerator();
    await database.doc(`users/${moderator.id}`).update({ status: 'suspended' });

    await assertFails(connectAs(moderator, CLAIMS).collection(collection).get());
  });

  it('is not readable when signed out', async () => {
    await assertFails(connectSignedOut().collection(collection).get());
  });
});

describe('moderators', () => {
  it('is readable by its owner', async () => {
    const moderator = await createModerator();

    await assertSucceeds(connectAs(moderator).doc(`moderators/${moderator.id}`).get());
  });

  it('is not readable by another user', async () => {
    const moderator = await createModerator();

    await assertFails(
      connectAs(await createUser())
        .doc(`moderators/${moderator.id}`)
        .get(),
    );
  });

  it('cannot be created by a user for themselves', async () => {
    const user = await createUser();

    await assertFails(connectAs(user).doc(`moderators/${user.id}`).set({ name: 'Sam', createdAt: 0 }));
  });
});

it("a moderator cannot read a chat's messages", async () => {
  const { sender, chatId } = await createUsersWithChat();
  await sendText(sender, chatId);

  await assertFails(
    connectAs(await createModerator(), CLAIMS)
      .collection(`chats/${chatId}/messages`)
      .get(),
  );
});
