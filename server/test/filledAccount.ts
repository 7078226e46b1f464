import { DAY_MS, DELETION_CONFIRMATION, preferencesSchema, type Message, type User } from '@nearlight/common';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { getPreferencesReference } from '../src/account/collections';
import { hashEmailAddress } from '../src/auth/emailIdentity';
import { getMessages } from '../src/chat/collections';
import type { PublicRequestContext } from '../src/core/context';
import { getModerators } from '../src/moderation/collections';
import { getInheritedBlockReference } from '../src/moderation/inheritedBlocks';
import { getNearbyAlerts } from '../src/notifications/collections';
import { getSplitPickReference } from '../src/split/collections';
import { createChat } from './chats';
import { callFunction, createPublicContext } from './context';
import { database } from './database';
import { createJpeg, sendImage, uploadBytes } from './media';
import { seedTexts, sendPlan, sendText } from './messages';
import { callAsModerator, createModerator, fileReport, reportAndReview } from './moderation';
import { PENDING_WORD } from './fixedModeration';
import { seedMoment, seedReply } from './moments';
import { registerDevice } from './notifications';
import { registerPasskey } from './passkeys';
import { createNearbyUser, HOME_CELL } from './presence';
import { createSpark } from './sparks';
import { addStorePurchase } from './storeLedger';
import { seedFailedVerification } from './verification';

const BATCH_SIZE = 500;

/** Part of every text that the filled account wrote. */
export const OWN_TEXT = 'Ozymandias';

/** Part of every text that another user wrote to it. */
export const OTHER_TEXT = 'Persephone';

export function requestDeletion(user: Pick<User, 'id'>, overrides?: Partial<PublicRequestContext>) {
  return callFunction('deleteAccount', user, { confirmation: DELETION_CONFIRMATION }, overrides);
}

/** Makes `email` sign in to the account, with a document as 1.1.0 stored it, and returns the address hash. */
export async function linkEmailAddress(user: Pick<User, 'id'>, email: string): Promise<string> {
  const emailHash = hashEmailAddress(createPublicContext(), email);
  await database.collection('emailAccounts').doc(emailHash).set({ userId: user.id });
  return emailHash;
}

/** Stores `count` copies of `message`, without updating its chat. */
export async function copyMessage(message: Message, count: number): Promise<void> {
  for (let offset = 0; offset < count; offset += BATCH_SIZE) {
    const batch = database.batch();
    for (let index = offset; index < Math.min(offset + BATCH_SIZE, count); index += 1) {
      const id = randomUUID();
      batch.set(getMessages(database, message.chatId).doc(id), { ...message, id });
    }
    await batch.commit();
  }
}

async function fillDiscovery(user: User, otherUser: User): Promise<void> {
  for (const [viewer, viewed] of [
    [user, otherUser],
    [otherUser, user],
  ] as const) {
    await callFunction('refreshPulse', viewer, { cell: HOME_CELL });
    await callFunction('getSplitPairs', viewer, { cell: HOME_CELL });
    const pick = { pickerId: viewer.id, pickedId: viewed.id, count: 1, pickedAt: Date.now() };
    await getSplitPickReference(database, viewer.id, viewed.id).set(pick);
  }
  await getNearbyAlerts(database).add({ userIds: [user.id, otherUser.id], expiresAt: Date.now() + DAY_MS });
  await seedReply(await seedMoment(user, { text: OWN_TEXT }), otherUser, { text: OTHER_TEXT });
  await seedReply(await seedMoment(otherUser), user, { text: OWN_TEXT });
}

async function fillChat(user: User, partner: User): Promise<string> {
  const chatId = await createChat(user, partner);
  await seedTexts(chatId, user, 3);
  await seedTexts(chatId, partner, 3);
  await sendImage(user, chatId);
  const { id: messageId } = await sendImage(partner, chatId);
  await callFunction('setMessageLiked', user, { chatId, messageId, isLiked: true });
  await sendPlan(user, chatId, { place: OWN_TEXT });
  await sendText(partner, chatId, `${OTHER_TEXT} ${PENDING_WORD}`);
  await sendText(user, chatId, `${OWN_TEXT} ${PENDING_WORD}`);
  return chatId;
}

async function fillModeration(user: User, partner: User, chatId: string): Promise<void> {
  await fileReport(user, { targetType: 'user', targetId: partner.id, note: OWN_TEXT });
  await fileReport(partner, { targetType: 'user', targetId: user.id, chatId });
  const message = await sendText(user, chatId, OWN_TEXT);
  const review = await reportAndReview(partner, { targetType: 'message', targetId: message.id }, chatId);
  await callAsModerator('hideContent', await createModerator(), { review, reason: 'Spam' });
  await getModerators(database).doc(user.id).set({ name: OWN_TEXT, createdAt: Date.now() });
}

/** Stores the server's half of a block that `successor` has inherited from an erased account. */
async function seedInheritedBlock({ id: blockerId }: User, { id: successorId }: User): Promise<void> {
  const blockedId = randomUUID();
  await getInheritedBlockReference(database, blockerId, blockedId).set({ blockerId, blockedId, successorId });
}

/** Creates an account with data in every collection that can refer to a user, in both roles where there are two. */
export async function createFilledAccount() {
  const [user, partner, sparkSender, sparkRecipient, blocker, blockedUser] = await Promise.all([
    createNearbyUser({ profile: { displayName: OWN_TEXT, bio: OWN_TEXT }, wallet: { ultraBalance: 1 } }),
    createNearbyUser(),
    createNearbyUser({ wallet: { ultraBalance: 1 } }),
    createNearbyUser(),
    createNearbyUser(),
    createNearbyUser(),
  ]);
  await getAuth().createUser({ uid: user.id });
  const emailHash = await linkEmailAddress(user, 'filled@example.com');
  await getPreferencesReference(database, user.id).set(preferencesSchema.parse({}));
  await registerDevice(user);
  await seedFailedVerification(user);
  await callFunction('syncPurchase', user, await addStorePurchase(user.id, 'pro_1_month'));
  await uploadBytes(user, 'image', await createJpeg());

  await createSpark(user, sparkRecipient, { ultra: true, message: OWN_TEXT });
  await createSpark(sparkSender, user, { ultra: true, message: OTHER_TEXT });
  await fillDiscovery(user, sparkRecipient);
  await callFunction('dismissUser', user, { userId: partner.id });
  await callFunction('dismissUser', blockedUser, { userId: user.id });
  const chatId = await fillChat(user, partner);
  await fillModeration(user, partner, chatId);
  await fillChat(user, blocker);
  await callFunction('blockUser', blocker, { userId: user.id });
  await callFunction('blockUser', user, { userId: blockedUser.id });
  await Promise.all([seedInheritedBlock(blocker, user), seedInheritedBlock(user, blockedUser)]);

  await registerPasskey(user);
  await callFunction('startPasskeyRegistration', user, {});
  return { user, partner, sparkRecipient, blocker, chatId, emailHash };
}
