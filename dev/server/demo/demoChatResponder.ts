import { DAY_MS, getAllowedPlanResponses, HOUR_MS, MESSAGE_PAGE_SIZE, type Message } from '@nearlight/common';
import { getChats, getMessages } from '@nearlight/server/src/chat/collections';
import { database } from '@nearlight/server/test/database';
import { callAsUser, type DemoUser } from './demoCity';

const PLAN_INTRODUCTION = 'Shall we try it? I’ll be the one pretending to read.';

const REPLIES = [
  'Hello! Your profile made me smile. How is your day going?',
  'I like that. What would a perfect free afternoon around here look like for you?',
  'Good answer. There is a little café by the park that I keep meaning to try.',
  PLAN_INTRODUCTION,
  'Ha! Save the rest of that story for when we meet.',
  'I have to run, but I’m really glad you wrote.',
];

export async function sendNextReply({ user }: DemoUser, chatId: string): Promise<void> {
  const chat = (await getChats(database).doc(chatId).get()).data();
  const body = REPLIES[(chat?.textCounts[user.id] ?? 0) % REPLIES.length] ?? '';
  await callAsUser('sendMessage', user, { chatId, kind: 'text', body });
  if (body !== PLAN_INTRODUCTION) return;
  const startsAt = Math.ceil((Date.now() + DAY_MS) / HOUR_MS) * HOUR_MS;
  await callAsUser('sendMessage', user, { chatId, kind: 'plan', place: 'The café by the park', startsAt });
}

function canAccept({ kind, plan, senderId }: Message, userId: string): boolean {
  if (kind !== 'plan' || plan === null) return false;
  return getAllowedPlanResponses(plan, senderId === userId, Date.now()).includes('accepted');
}

/** Reads the chat, accepts its open plans, and replies to a last message that is not about a plan. */
export async function respondToUnreadChat(demoUser: DemoUser, chatId: string): Promise<void> {
  const { user } = demoUser;
  const { docs } = await getMessages(database, chatId).orderBy('sequence', 'desc').limit(MESSAGE_PAGE_SIZE).get();
  const messages = docs.map((snapshot) => snapshot.data());
  const [lastMessage] = messages;
  if (lastMessage === undefined) return;

  await callAsUser('markChatRead', user, { chatId, sequence: lastMessage.sequence });
  for (const { id: planMessageId } of messages.filter((message) => canAccept(message, user.id))) {
    await callAsUser('sendMessage', user, { chatId, kind: 'planResponse', planMessageId, response: 'accepted' });
  }
  if (lastMessage.plan !== null) return;
  if (lastMessage.kind !== 'text' || lastMessage.quotedMessageId !== null) {
    await callAsUser('setMessageLiked', user, { chatId, messageId: lastMessage.id, isLiked: true });
  }
  await sendNextReply(demoUser, chatId);
}
