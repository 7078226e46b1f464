import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createChat } from '../chats';
import { database } from '../database';
import { createUser } from '../users';
import { setUpRules } from './rulesEnvironment';

const { connectAs, connectSignedOut } = setUpRules();

let sender, recipient, chatPath;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createUser(), createUser()]);
  chatPath = `chats/${await createChat(sender, recipient)}`;
  await database.doc(`${chatPath}/messages/message`).set({ senderId: sender.id, body: 'Hello' });
  await database
    .doc('sparks/spark')
    .set({ fromId: sender.id, toId: recipient.id, readerIds: [sender.id, recipient.id] });
});

describe.each([
  ['a Spark', () => 'sparks/spark'],
  ['a chat', () => chatPath],
  ['a message', () => `${chatPath}/messages/message`],
])('%s', (_, getPath) => {
  it('is readable by both users', async () => {
    await assertSucceeds(connectAs(sender).doc(getPath()).get());
    await assertSucceeds(connectAs(recipient).doc(getPath()).get());
  });

  it('is not readable by a third user', async () => {
    await assertFails(
      connectAs(await createUser())
        .doc(getPath())
        .get(),
    );
  });

  it('is not readable by a moderator', async () => {
    await assertFails(
      connectAs(await createUser(), { moderator: true })
        .doc(getPath())
        .get(),
    );
  });

  it('is not readable when signed out', async () => {
    await assertFails(connectSignedOut().doc(getPath()).get());
  });

  it('is not readable by a suspended participant', async () => {
    await database.doc(`users/${sender.id}`).update({ status: 'suspended' });
    await assertFails(connectAs(sender).doc(getPath()).get());
  });

  it('is not writable by a participant', async () => {
    await assertFails(connectAs(sender).doc(getPath()).update({ state: 'accepted' }));
  });
});

it('lists the Sparks that name the user as a reader', async () => {
  await assertSucceeds(
    connectAs(recipient).collection('sparks').where('readerIds', 'array-contains', recipient.id).limit(1).get(),
  );
});

it('denies a Spark once its readers are removed', async () => {
  await database.doc('sparks/spark').update({ readerIds: [] });
  await assertFails(connectAs(recipient).doc('sparks/spark').get());
});

it('lists the messages of an open chat', async () => {
  await assertSucceeds(connectAs(recipient).collection(`${chatPath}/messages`).limit(1).get());
});

it('denies the messages of a closed chat', async () => {
  await database.doc(chatPath).update({ state: 'closed' });
  await assertFails(connectAs(recipient).collection(`${chatPath}/messages`).limit(1).get());
});

it('denies a message written directly', async () => {
  await assertFails(connectAs(sender).doc(`${chatPath}/messages/forged`).set({ senderId: sender.id, body: 'Hello' }));
});
