import { SECOND_MS, type Spark } from '@nearlight/common';
import { getChats, getMessages } from '@nearlight/server/src/chat/collections';
import { getSparks } from '@nearlight/server/src/sparks/collections';
import { database } from '@nearlight/server/test/database';
import { setTimeout as delay } from 'node:timers/promises';
import { callAsUser, type DemoCity, type DemoUser } from './demoCity';
import { createMomentResponder } from './demoMomentResponder';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

const REPLIES = [
  'Hello! Your profile made me smile. How is your day going?',
  'I like that. What would a perfect free afternoon around here look like for you?',
  'Good answer. There is a little café by the park that I keep meaning to try.',
  'Shall we say Saturday, around eleven? I’ll be the one pretending to read.',
  'Ha! Save the rest of that story for when we meet.',
  'I have to run, but I’m really glad you wrote.',
];

async function sendNextReply({ user }: DemoUser, chatId: string): Promise<void> {
  const chat = (await getChats(database).doc(chatId).get()).data();
  const body = REPLIES[(chat?.textCounts[user.id] ?? 0) % REPLIES.length] ?? '';
  await callAsUser('sendMessage', user, { chatId, kind: 'text', body });
}

async function answerSpark(demoUser: DemoUser, { id: sparkId }: Spark): Promise<void> {
  if (demoUser.behaviour === 'declines') await callAsUser('declineSpark', demoUser.user, { sparkId });
  if (demoUser.behaviour !== 'accepts') return;
  const { chatId } = await callAsUser('acceptSpark', demoUser.user, { sparkId });
  await sendNextReply(demoUser, chatId);
}

async function answerUnreadChat(demoUser: DemoUser, chatId: string): Promise<void> {
  const [lastMessage] = (await getMessages(database, chatId).orderBy('sequence', 'desc').limit(1).get()).docs;
  await callAsUser('markChatRead', demoUser.user, { chatId, sequence: lastMessage?.data().sequence ?? 0 });
  await sendNextReply(demoUser, chatId);
}

function logFailure(error: unknown): void {
  console.warn(`A demo user could not respond: ${error}`);
}

async function answerWaitingItems({ demoUsers }: DemoCity): Promise<void> {
  const [pendingSparks, unreadSummaries] = await Promise.all([
    getSparks(database).where('state', '==', 'pending').get(),
    database.collectionGroup('chatSummaries').where('unreadCount', '>', 0).get(),
  ]);
  for (const demoUser of demoUsers.filter(({ behaviour }) => behaviour !== 'ignores')) {
    const sparks = pendingSparks.docs
      .map((snapshot) => snapshot.data())
      .filter(({ toId }) => toId === demoUser.user.id);
    const summaries = unreadSummaries.docs.filter(({ ref }) => ref.parent.parent?.id === demoUser.user.id);
    for (const spark of sparks) await answerSpark(demoUser, spark).catch(logFailure);
    for (const { id: chatId } of summaries) await answerUnreadChat(demoUser, chatId).catch(logFailure);
  }
}

/**
 * Makes the demo users answer Sparks, Moments and messages through the real handlers. The result stops them. Polling retries
 * an answer that has failed, and spares the emulator two listeners per user.
 */
export function startDemoResponders(city: DemoCity): () => void {
  const respondToMoments = createMomentResponder(city);
  let isRunning = true;

  async function pollUntilStopped(): Promise<void> {
    for (;;) {
      await delay(POLL_INTERVAL_MS);
      if (!isRunning) return;
      await answerWaitingItems(city).catch(logFailure);
      await respondToMoments().catch(logFailure);
    }
  }

  void pollUntilStopped();
  return () => {
    isRunning = false;
  };
}
