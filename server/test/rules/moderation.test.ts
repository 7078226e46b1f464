import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { database } from '../database';
import { createUsersWithChat, sendText } from '../messages';
import { createModerator } from '../moderation';
import { createUser } from '../users';
import { setUpRules } from './rulesEnvironment';

const { connectAs, connectSignedOut } = setUpRules();
const CLAIMS = { moderator: true };

describe.each(['reports', 'pendingContent', 'hiddenContent', 'auditLog', 'evidenceHolds', 'heldContent'])(
  '%s',
  (collection) => {
    const queryOthersRecords = (user, claims = {}) =>
      connectAs(user, claims).collection(collection).where('authorId', '!=', user.id).limit(1);

    it('is readable by a moderator, without the records about them', async () => {
      await assertSucceeds(queryOthersRecords(await createModerator(), CLAIMS).get());
    });

    it('is readable by a moderator for one other author', async () => {
      const [moderator, author] = await Promise.all([createModerator(), createUser()]);

      await assertSucceeds(
        connectAs(moderator, CLAIMS).collection(collection).where('authorId', '==', author.id).limit(1).get(),
      );
    });

    it('is not readable by the moderator whom it is about', async () => {
      const moderator = await createModerator();
      await database.doc(`${collection}/item`).set({ authorId: moderator.id });

      await assertFails(connectAs(moderator, CLAIMS).doc(`${collection}/item`).get());
    });

    it('cannot be listed by a moderator without a filter on authorId', async () => {
      await assertFails(
        connectAs(await createModerator(), CLAIMS)
          .collection(collection)
          .limit(1)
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
      await assertFails(queryOthersRecords(await createModerator()).get());
    });

    it('is not readable with the claim of a revoked role', async () => {
      await assertFails(queryOthersRecords(await createUser(), CLAIMS).get());
    });

    it('is not readable by a suspended moderator', async () => {
      const moderator = await createModerator();
      await database.doc(`users/${moderator.id}`).update({ status: 'suspended' });

      await assertFails(queryOthersRecords(moderator, CLAIMS).get());
    });

    it('is not readable when signed out', async () => {
      await assertFails(connectSignedOut().collection(collection).limit(1).get());
    });
  },
);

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
      .limit(1)
      .get(),
  );
});
