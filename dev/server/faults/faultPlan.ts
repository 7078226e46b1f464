import { PRODUCTS, type User } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { listMessages } from '@nearlight/server/test/messages';
import { listSentSparks } from '@nearlight/server/test/sparks';
import { addStorePurchase } from '@nearlight/server/test/storeLedger';
import { createUser, getWallet } from '@nearlight/server/test/users';
import type { Operation } from './simulatedPhone';

const PRODUCT_ID = 'sparks_5';

export interface Workload {
  /** Even, and large enough that no two users spark each other: more than 2 × (Sparks per user + 1). */
  userCount: number;
  messageCount: number;
  /** At most 5 a user, the Free allowance, so that packBalance shows the purchases alone. */
  sparkCount: number;
  purchaseCount: number;
}

/** What one user sends. */
export interface UserPlan {
  user: User;
  chatId: string;
  bodies: string[];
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

/** Stores the users, and gives each pair of neighbours a chat. */
export async function createPlans(workload: Workload): Promise<UserPlan[]> {
  const { userCount } = workload;
  const users = await Promise.all(Array.from({ length: userCount }, () => createUser()));
  const plans: UserPlan[] = [];
  let chatId = '';

  for (const [index, user] of users.entries()) {
    const getShare = (totalCount: number) => Math.ceil((totalCount - index) / userCount);
    const [nextUser = user, ...followingUsers] = [...users.slice(index + 1), ...users.slice(0, index)];
    if (index % 2 === 0) chatId = await createChat(user, nextUser);
    plans.push({
      user,
      chatId,
      bodies: Array.from({ length: getShare(workload.messageCount) }, (_, messageIndex) => `Message ${messageIndex}`),
      sparkRecipientIds: followingUsers.slice(0, getShare(workload.sparkCount)).map(({ id }) => id),
      purchaseCount: getShare(workload.purchaseCount),
    });
  }
  return plans;
}

/** Returns the plan's messages in order, with its Sparks and purchases spread between them. */
export async function createOperations(plan: UserPlan): Promise<Operation[]> {
  const { user, chatId, bodies, sparkRecipientIds, purchaseCount } = plan;
  const purchases = await Promise.all(
    Array.from({ length: purchaseCount }, () => addStorePurchase(user.id, PRODUCT_ID)),
  );
  const operationLists: Operation[][] = [
    bodies.map((body) => ({ name: 'sendMessage', request: { chatId, kind: 'text', body } })),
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

/** Compares what the server holds with what the plan sent. */
export async function countDefects(plan: UserPlan): Promise<Defects> {
  const { user, chatId, bodies, sparkRecipientIds, purchaseCount } = plan;
  const [messages, sparks, wallet] = await Promise.all([
    listMessages(chatId),
    listSentSparks(user),
    getWallet(user.id),
  ]);
  const storedBodies = messages.filter(({ senderId }) => senderId === user.id).map(({ body }) => body ?? '');
  const storedIndexes = storedBodies.map((body) => bodies.indexOf(body));
  const messageResult = compareItems(bodies, storedBodies);
  const sparkResult = compareItems(
    sparkRecipientIds,
    sparks.map(({ toId }) => toId),
  );
  const extraChargeCount = (wallet?.dailyUsed ?? 0) - sparks.length;
  const extraGrantCount = (wallet?.packBalance ?? 0) / PRODUCTS[PRODUCT_ID].sparkCount - purchaseCount;

  return {
    lostCount: messageResult.lostCount + sparkResult.lostCount + Math.ceil(Math.max(0, -extraGrantCount)),
    duplicatedCount: messageResult.duplicatedCount + sparkResult.duplicatedCount,
    reorderedCount: storedIndexes.filter((index, position) => index < (storedIndexes[position - 1] ?? 0)).length,
    doubleChargedCount: Math.max(0, extraChargeCount) + Math.ceil(Math.max(0, extraGrantCount)),
  };
}
