import { DAY_MS, SAFETY_LIST_PAGE_SIZE, type User } from '@nearlight/common';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { createUsersWithChat, getChatSummary, listMessages, sendText } from '../../../test/messages';
import { callAsModerator, createModerator, listReports, reportAndReview } from '../../../test/moderation';
import { MOMENT_CELL, seedMoment } from '../../../test/moments';
import { listNotifications } from '../../../test/notifications';
import { createNearbyUser, HOME_CELL } from '../../../test/presence';
import { signInWithEmail } from '../../../test/signIn';
import { createSpark, getSpark } from '../../../test/sparks';
import { createUser, getUser } from '../../../test/users';
import { getPulseFeeds } from '../../pulse/collections';
import { purgeEndedChats } from '../../chat/purgeChats';

const reason = 'Repeated harassment';
let moderator: User;

const suspendUser = (user: User) => callAsModerator('suspendUser', moderator, { userId: user.id, reason });
const reinstateUser = (user: User) =>
  callAsModerator('reinstateUser', moderator, { userId: user.id, reason: 'Appeal' });

async function signIn(email: string): Promise<User> {
  return getUser(await signInWithEmail(email));
}

beforeEach(async () => {
  moderator = await createModerator();
});

describe('suspendUser', () => {
  it('stores the reason that the user sees', async () => {
    const user = await createUser();

    await suspendUser(user);

    expect(await getUser(user.id)).toMatchObject({ status: 'suspended', suspensionReason: reason });
  });

  it("rejects the user's next call", async () => {
    const { sender, chatId } = await createUsersWithChat();

    await suspendUser(sender);

    await expect(sendText(sender, chatId)).rejects.toMatchObject({ reason: 'accountSuspended' });
  });

  it('removes the user from a live Pulse feed', async () => {
    const [user, viewer] = await Promise.all([createNearbyUser(), createUser()]);
    await callFunction('refreshPulse', viewer, { cell: HOME_CELL });

    await suspendUser(user);

    expect((await getPulseFeeds(database).doc(viewer.id).get()).data().cards).toEqual([]);
  });

  it("removes the user's Moments from the feed", async () => {
    const [user, viewer] = await Promise.all([createUser(), createUser()]);
    await seedMoment(user);

    await suspendUser(user);

    expect((await callFunction('listMoments', viewer, { cell: MOMENT_CELL, cursor: null })).moments).toEqual([]);
  });

  it("removes the chat and its notification from the other user's device", async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(sender, chatId);

    await suspendUser(sender);

    expect(await getChatSummary(recipient, chatId)).toBeUndefined();
    expect(await listNotifications(recipient)).toEqual([]);
  });

  it('cancels a pending Spark', async () => {
    const sender = await createUser();
    const sparkId = await createSpark(sender, await createUser());

    await suspendUser(sender);

    expect(await getSpark(sparkId)).toMatchObject({ state: 'cancelled', readerIds: [] });
  });

  it('resolves a review and hides its content', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    const message = await sendText(sender, chatId);
    const review = await reportAndReview(recipient, { targetType: 'message', targetId: message.id }, chatId);

    await callAsModerator('suspendUser', moderator, { userId: sender.id, review, reason });

    expect(await listReports()).toMatchObject([{ state: 'actioned' }]);
    expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'hidden' }]);
  });

  it("rejects a review of another user's content", async () => {
    const [author, bystander] = await Promise.all([createUser(), createUser()]);
    const review = await reportAndReview(bystander, { targetType: 'user', targetId: author.id });

    const action = callAsModerator('suspendUser', moderator, { userId: bystander.id, review, reason });

    await expect(action).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  it('rejects a second suspension', async () => {
    const user = await createUser();
    await suspendUser(user);

    await expect(suspendUser(user)).rejects.toMatchObject({ reason: 'alreadyResolved' });
  });

  it('reaches the new account of a user who deleted theirs and signed up again', async () => {
    const formerUser = await signIn('max@example.com');
    await callFunction('deleteAccount', formerUser, { confirmation: 'DELETE' });
    const newUser = await signIn('max@example.com');

    await suspendUser(formerUser);

    expect(await getUser(newUser.id)).toMatchObject({ status: 'suspended', suspensionReason: reason });
  });

  it('records the reason on a deleted account, which stays deleted', async () => {
    const user = await createUser({ status: 'deleted', deletedAt: Date.now(), profile: null });

    await suspendUser(user);

    expect(await getUser(user.id)).toMatchObject({ status: 'deleted', suspensionReason: reason });
  });
});

describe('reinstateUser', () => {
  it('makes the account active again', async () => {
    const user = await createUser();
    await suspendUser(user);

    await reinstateUser(user);

    expect(await getUser(user.id)).toMatchObject({ status: 'active', suspensionReason: null });
  });

  it('leaves an under-18 account ineligible', async () => {
    const birthDate = `${new Date().getFullYear() - 15}-01-01`;
    const user = await createUser({ status: 'ineligible', birthDate, termsAcceptedAt: null, profile: null });
    await suspendUser(user);

    await reinstateUser(user);

    expect((await getUser(user.id)).status).toBe('ineligible');
  });

  it('reopens a chat that the suspension closed', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(sender, chatId, 'Before');
    await suspendUser(sender);

    await reinstateUser(sender);

    expect(await getChatSummary(recipient, chatId)).toMatchObject({ lastMessage: { preview: 'Before' } });
    expect(await sendText(sender, chatId)).toMatchObject({ sequence: 2 });
  });

  it('keeps a chat closed that the other user has blocked since', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await suspendUser(sender);
    await callFunction('blockUser', recipient, { userId: sender.id });

    await reinstateUser(sender);

    expect(await getChatSummary(recipient, chatId)).toBeUndefined();
  });

  it('keeps a chat closed while the other user is suspended', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await suspendUser(sender);
    await suspendUser(recipient);

    await reinstateUser(sender);

    expect(await getChatSummary(sender, chatId)).toBeUndefined();
  });

  it('lets the pair start again after their closed chat was purged', async () => {
    const { sender, recipient } = await createUsersWithChat();
    await suspendUser(sender);
    await purgeEndedChats(createPublicContext({ now: Date.now() + 28 * DAY_MS }));

    await reinstateUser(sender);

    expect(await getSpark(await createSpark(sender, recipient))).toMatchObject({ state: 'pending' });
  });

  it('rejects an account that is not suspended', async () => {
    await expect(reinstateUser(await createUser())).rejects.toMatchObject({ reason: 'alreadyResolved' });
  });
});

it('getModeratedUsers gives the age and no birth date', async () => {
  const user = await createUser({ birthDate: '1990-01-01' });

  const response = await callAsModerator(
    'getModeratedUsers',
    moderator,
    { userIds: [user.id] },
    { now: Date.UTC(2027, 5) },
  );

  expect(response.users).toMatchObject([{ id: user.id, displayName: 'Sam', age: 37 }]);
  expect(JSON.stringify(response)).not.toContain('1990-01-01');
});

describe('listSuspendedUsers', () => {
  it('finds a suspended account by its address', async () => {
    const user = await signIn('max@example.com');
    await Promise.all([suspendUser(user), suspendUser(await createUser())]);

    const { users } = await callAsModerator('listSuspendedUsers', moderator, { email: ' Max@Example.com' });

    expect(users).toMatchObject([{ id: user.id, suspensionReason: reason }]);
  });

  it('does not reveal an account that is not suspended', async () => {
    await signIn('max@example.com');

    expect(await callAsModerator('listSuspendedUsers', moderator, { email: 'max@example.com' })).toEqual({
      users: [],
      nextCursor: null,
    });
  });

  it('lists each suspended account once across pages', async () => {
    const suspendedUsers = await Promise.all(
      Array.from({ length: SAFETY_LIST_PAGE_SIZE + 1 }, () => createUser({ status: 'suspended' })),
    );

    const firstPage = await callAsModerator('listSuspendedUsers', moderator, {});
    const secondPage = await callAsModerator('listSuspendedUsers', moderator, { cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.users, ...secondPage.users].map(({ id }) => id);
    expect(listedIds).toEqual(suspendedUsers.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });
});
