import { DAY_MS, PRODUCTS, type Message, type User } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { listMessages, seedMessages } from '@nearlight/server/test/messages';
import { listSentSparks } from '@nearlight/server/test/sparks';
import { addStorePurchase } from '@nearlight/server/test/storeLedger';
import { createUser, getWallet } from '@nearlight/server/test/users';
import { randomUUID } from 'node:crypto';
import type { Operation } from './simulatedPhone';

const PRODUCT_ID = 'sparks_5';
const SEEDED_PLACE = 'Seeded place';

export interface Workload {
  /** Even, and large enough that no two users spark each other: more than 2 × (Sparks per user + 1). */
  userCount: number;
  messageCount: number;
  /** Each is one plan that is sent, and one seeded plan that is liked and accepted. */
  meetingPlanCount: number;
  /** At most 5 a user, the Free allowance, so that packBalance shows the purchases alone. */
  sparkCount: number;
  purchaseCount: number;
}

/** What one user sends. */
export interface UserWorkload {
  user: User;
  chatId: string;
  bodies: string[];
  places: string[];
  /** The ids of the other user's seeded plans. */
  receivedPlanIds: string[];
  sparkRecipientIds: string[];
  purchaseCount: number;
}

export interface Defects {
  lostCount: number;
  duplicatedCount: number;
  reorderedCount: number;
  /** Sparks that were charged, and purchases that were granted, more than once. */
  doubleChargedCount: number;
}

async function seedMeetingPlans(chatId: string, sender: User, count: number): Promise<string[]> {
  const ids = Array.from({ length: count }, () => randomUUID());
  const plan = { startsAt: Date.now() + DAY_MS, state: 'proposed' } as const;
  await seedMessages(
    chatId,
    ids.map((id) => ({ id, senderId: sender.id, kind: 'plan', body: SEEDED_PLACE, plan })),
  );
  return ids;
}

/** Stores the users, and gives each pair of neighbours a chat. */
export async function createUserWorkloads(workload: Workload): Promise<UserWorkload[]> {
  const { userCount } = workload;
  const users = await Promise.all(Array.from({ length: userCount }, () => createUser()));
  const userWorkloads: UserWorkload[] = [];
  let chatId = '';

  for (const [index, user] of users.entries()) {
    const getShare = (totalCount: number) => Math.ceil((totalCount - index) / userCount);
    const [nextUser = user, ...followingUsers] = [...users.slice(index + 1), ...users.slice(0, index)];
    if (index % 2 === 0) chatId = await createChat(user, nextUser);
    const otherUser = index % 2 === 0 ? nextUser : (users[index - 1] ?? user);
    const meetingPlanCount = getShare(workload.meetingPlanCount);
    userWorkloads.push({
      user,
      chatId,
      bodies: Array.from({ length: getShare(workload.messageCount) }, (_, messageIndex) => `Message ${messageIndex}`),
      places: Array.from({ length: meetingPlanCount }, (_, placeIndex) => `Place ${placeIndex}`),
      receivedPlanIds: await seedMeetingPlans(chatId, otherUser, meetingPlanCount),
      sparkRecipientIds: followingUsers.slice(0, getShare(workload.sparkCount)).map(({ id }) => id),
      purchaseCount: getShare(workload.purchaseCount),
    });
  }
  return userWorkloads;
}

/** Returns the user's messages in order, with its other operations spread between them. */
export async function createOperations(workload: UserWorkload): Promise<Operation[]> {
  const { user, chatId, bodies, places, receivedPlanIds, sparkRecipientIds, purchaseCount } = workload;
  const startsAt = Date.now() + DAY_MS;
  const purchases = await Promise.all(
    Array.from({ length: purchaseCount }, () => addStorePurchase(user.id, PRODUCT_ID)),
  );
  const operationLists: Operation[][] = [
    bodies.map((body) => ({ name: 'sendMessage', request: { chatId, kind: 'text', body } })),
    places.map((place) => ({ name: 'sendMessage', request: { chatId, kind: 'plan', place, startsAt } })),
    receivedPlanIds.map((planMessageId) => ({
      name: 'sendMessage',
      request: { chatId, kind: 'planResponse', planMessageId, response: 'accepted' },
    })),
    receivedPlanIds.map((messageId) => ({ name: 'setMessageLiked', request: { chatId, messageId, isLiked: true } })),
    sparkRecipientIds.map((toId) => ({ name: 'sendSpark', request: { toId, source: 'pulse' } })),
    purchases.map((request) => ({ name: 'syncPurchase', request })),
  ];
  return operationLists
    .flatMap((list) => list.map((operation, index) => ({ operation, position: (index + 0.5) / list.length })))
    .sort((a, b) => a.position - b.position)
    .map(({ operation }) => operation);
}

function compareItems(expectedItems: string[], storedItems: string[]) {
  const uniqueItems = new Set(storedItems);
  return {
    lostCount: expectedItems.filter((item) => !uniqueItems.has(item)).length,
    duplicatedCount: storedItems.length - uniqueItems.size,
  };
}

/** Compares what the server holds with what the user sent. */
export async function countDefects(workload: UserWorkload): Promise<Defects> {
  const { user, chatId, bodies, places, receivedPlanIds, sparkRecipientIds, purchaseCount } = workload;
  const [messages, sparks, wallet] = await Promise.all([
    listMessages(chatId),
    listSentSparks(user),
    getWallet(user.id),
  ]);
  const listSent = (expectedKind: Message['kind']) =>
    messages.filter(
      ({ senderId, kind, body }) => senderId === user.id && kind === expectedKind && body !== SEEDED_PLACE,
    );
  const listIds = (isMatch: (message: Message) => boolean) => messages.filter(isMatch).map(({ id }) => id);
  const storedBodies = listSent('text').map(({ body }) => body ?? '');
  const storedIndexes = storedBodies.map((body) => bodies.indexOf(body));
  const results = [
    compareItems(bodies, storedBodies),
    compareItems(
      places,
      listSent('plan').map(({ body }) => body ?? ''),
    ),
    compareItems(
      receivedPlanIds,
      listSent('planResponse').map(({ quotedMessageId }) => quotedMessageId ?? ''),
    ),
    compareItems(
      receivedPlanIds,
      listIds(({ plan }) => plan?.state === 'accepted'),
    ),
    compareItems(
      receivedPlanIds,
      listIds(({ likedById }) => likedById === user.id),
    ),
    compareItems(
      sparkRecipientIds,
      sparks.map(({ toId }) => toId),
    ),
  ];
  const sumResults = (field: 'lostCount' | 'duplicatedCount') =>
    results.reduce((sum, result) => sum + result[field], 0);
  const extraChargeCount = (wallet?.dailyUsed ?? 0) - sparks.length;
  const extraGrantCount = (wallet?.packBalance ?? 0) / PRODUCTS[PRODUCT_ID].sparkCount - purchaseCount;

  return {
    lostCount: sumResults('lostCount') + Math.ceil(Math.max(0, -extraGrantCount)),
    duplicatedCount: sumResults('duplicatedCount'),
    reorderedCount: storedIndexes.filter((index, position) => index < (storedIndexes[position - 1] ?? 0)).length,
    doubleChargedCount: Math.max(0, extraChargeCount) + Math.ceil(Math.max(0, extraGrantCount)),
  };
}
