import {
  DAY_MS,
  IMAGE_UNLOCK_TEXT_COUNT,
  type ChatSummary,
  type Message,
  type PlanResponse,
  type User,
} from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { getChats, getChatSummaries, getMessages } from '../src/chat/collections';
import { createMessage } from '../src/chat/createMessage';
import { writeMessage } from '../src/chat/writeMessage';
import type { PublicRequestContext } from '../src/core/context';
import { createChat } from './chats';
import { callFunction, createPublicContext } from './context';
import { database } from './database';
import { createUser, type UserOptions } from './users';

export async function sendText(
  sender: Pick<User, 'id'>,
  chatId: string,
  body = 'Hello',
  overrides?: Partial<PublicRequestContext>,
): Promise<Message> {
  return (await callFunction('sendMessage', sender, { chatId, kind: 'text', body }, overrides)).message;
}

export async function sendPlan(
  sender: Pick<User, 'id'>,
  chatId: string,
  { place = 'Lighthouse steps', startsAt = Date.now() + DAY_MS } = {},
): Promise<Message> {
  return (await callFunction('sendMessage', sender, { chatId, kind: 'plan', place, startsAt })).message;
}

export async function sendPlanResponse(
  sender: Pick<User, 'id'>,
  { id: planMessageId, chatId }: Message,
  response: PlanResponse,
  overrides?: Partial<PublicRequestContext>,
): Promise<Message> {
  const request = { chatId, kind: 'planResponse', planMessageId, response } as const;
  return (await callFunction('sendMessage', sender, request, overrides)).message;
}

export type MessageSeed = Pick<Message, 'senderId'> & Partial<Message>;

/** Appends messages in one transaction, without moderation or the rate limit. */
export function seedMessages(chatId: string, seeds: MessageSeed[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const chat = (await transaction.get(getChats(database).doc(chatId))).data();
    if (chat === undefined) throw new Error(`Chat ${chatId} does not exist.`);
    const context = createPublicContext();
    seeds.forEach((seed, index) => {
      const sequence = chat.lastSequence + index + 1;
      const message = createMessage({
        id: randomUUID(),
        chatId,
        sequence,
        requestId: randomUUID(),
        kind: 'text',
        body: `Message ${sequence}`,
        moderationState: 'ok',
        createdAt: context.now,
        ...seed,
      });
      writeMessage(context, transaction, message, seed.senderId === chat.userA ? chat.userB : chat.userA);
    });
  });
}

export function seedTexts(chatId: string, sender: Pick<User, 'id'>, count: number): Promise<void> {
  return seedMessages(chatId, Array(count).fill({ senderId: sender.id }));
}

export async function createUsersWithChat(senderOptions?: UserOptions, recipientOptions?: UserOptions) {
  const [sender, recipient] = await Promise.all([createUser(senderOptions), createUser(recipientOptions)]);
  return { sender, recipient, chatId: await createChat(sender, recipient) };
}

/** The same, with enough text messages from both users for images. */
export async function createUsersWithUnlockedChat(senderOptions?: UserOptions, recipientOptions?: UserOptions) {
  const { sender, recipient, chatId } = await createUsersWithChat(senderOptions, recipientOptions);
  await seedTexts(chatId, sender, IMAGE_UNLOCK_TEXT_COUNT);
  await seedTexts(chatId, recipient, IMAGE_UNLOCK_TEXT_COUNT);
  return { sender, recipient, chatId };
}

export async function listMessages(chatId: string): Promise<Message[]> {
  return (await getMessages(database, chatId).orderBy('sequence').get()).docs.map((snapshot) => snapshot.data());
}

export async function getChatSummary(user: Pick<User, 'id'>, chatId: string): Promise<ChatSummary | undefined> {
  return (await getChatSummaries(database, user.id).doc(chatId).get()).data();
}
