import type { User } from '@nearlight/common';
import { callFunction } from '../../../test/context';
import { database } from '../../../test/database';
import { requestDeletion } from '../../../test/filledAccount';
import { createUsersWithChat, getChatSummary, sendText } from '../../../test/messages';
import { callAsModerator, createModerator, seedNotifiedReply } from '../../../test/moderation';
import { listNotifications } from '../../../test/notifications';
import { createSpark, getSpark } from '../../../test/sparks';
import { createUser } from '../../../test/users';
import { getBlockReference } from '../collections';
import { getPairBackups } from './pairBackups';

let moderator: User;

const suspendUser = ({ id }: User) => callAsModerator('suspendUser', moderator, { userId: id, reason: 'Spam' });
const reinstateUser = ({ id }: User) => callAsModerator('reinstateUser', moderator, { userId: id, reason: 'Appeal' });

async function createChatWithUnreadMessages() {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await sendText(recipient, chatId);
  await sendText(sender, chatId);
  await sendText(sender, chatId);
  const readSummaries = () => Promise.all([sender, recipient].map((user) => getChatSummary(user, chatId)));
  return { sender, recipient, chatId, readSummaries };
}

beforeEach(async () => {
  moderator = await createModerator();
});

it("restores both users' chat summaries, with their unread counts", async () => {
  const { sender, readSummaries } = await createChatWithUnreadMessages();
  const summariesBefore = await readSummaries();
  await suspendUser(sender);

  await reinstateUser(sender);

  expect(await readSummaries()).toEqual(summariesBefore);
  expect(summariesBefore[1].unreadCount).toBe(2);
});

it('restores them after overlapping suspensions of both users', async () => {
  const { sender, recipient, readSummaries } = await createChatWithUnreadMessages();
  const summariesBefore = await readSummaries();
  await suspendUser(sender);
  await suspendUser(recipient);

  await reinstateUser(sender);
  await reinstateUser(recipient);

  expect(await readSummaries()).toEqual(summariesBefore);
});

it('reopens a chat that 1.1.0 closed without a backup', async () => {
  const { sender, recipient, chatId } = await createChatWithUnreadMessages();
  await suspendUser(sender);
  await database.recursiveDelete(getPairBackups(database));

  await reinstateUser(sender);

  expect(await getChatSummary(recipient, chatId)).toMatchObject({ unreadCount: 0, readSequence: 3 });
});

it("restores the other user's notifications", async () => {
  const { sender, recipient } = await createChatWithUnreadMessages();
  const notificationsBefore = await listNotifications(recipient);
  await suspendUser(sender);

  await reinstateUser(sender);

  expect(await listNotifications(recipient)).toEqual(notificationsBefore);
});

it('restores no notification of a reply whose Moment was deleted meanwhile', async () => {
  const [author, sender] = await Promise.all([createUser(), createUser()]);
  const { momentId } = await seedNotifiedReply(author, sender);
  await suspendUser(sender);
  await callFunction('deleteMoment', author, { momentId });

  await reinstateUser(sender);

  expect(await listNotifications(author)).toEqual([]);
});

it('restores a pending Spark, which can then be accepted', async () => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const sparkId = await createSpark(sender, recipient);
  await suspendUser(sender);

  await reinstateUser(sender);

  await expect(callFunction('acceptSpark', recipient, { sparkId })).resolves.toHaveProperty('chatId');
});

it('restores the name in a blocked list', async () => {
  const [blocker, user] = await Promise.all([createUser(), createUser({ profile: { displayName: 'Max' } })]);
  await callFunction('blockUser', blocker, { userId: user.id });
  await suspendUser(user);

  await reinstateUser(user);

  expect((await getBlockReference(database, blocker.id, user.id).get()).data().blockedName).toBe('Max');
});

it('restores no Spark to a user who has blocked its sender meanwhile', async () => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const sparkId = await createSpark(sender, recipient);
  await suspendUser(sender);
  await callFunction('blockUser', recipient, { userId: sender.id });

  await reinstateUser(sender);

  expect(await getSpark(sparkId)).toMatchObject({ state: 'cancelled', readerIds: [] });
});

it('has no backup left after a deletion', async () => {
  const { sender, recipient } = await createChatWithUnreadMessages();
  await suspendUser(sender);

  await requestDeletion(recipient);

  expect((await getPairBackups(database).get()).size).toBe(0);
});
