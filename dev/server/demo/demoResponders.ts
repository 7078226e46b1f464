import { SECOND_MS, type Spark } from '@nearlight/common';
import { getChats, getChatSummaries, getMessages } from '@nearlight/server/src/chat/collections';
import { getSparks } from '@nearlight/server/src/sparks/collections';
import { database } from '@nearlight/server/test/database';
import type { Query } from 'firebase-admin/firestore';
import { setTimeout as delay } from 'node:timers/promises';
import { callAsUser, type DemoCity, type DemoUser } from './demoCity';

const RESPONSE_DELAY_MS = 2 * SECOND_MS;

const REPLIES = [
  'Hello! Your profile made me smile. How is your day going?',
  'I like that. What would a perfect free afternoon around here look like for you?',
  'Good answer. There is a little café by the park that I keep meaning to try.',
  'Shall we say Saturday, around eleven? I’ll be the one pretending to read.',
  'Ha! Save the rest of that story for when we meet.',
  'I have to run, but I’m really glad you wrote.',
];

/** Calls `respond`, after a delay, with each document that enters `query`. */
function respondToDocuments<Model>(query: Query<Model>, respond: (model: Model) => Promise<unknown>): () => void {
  return query.onSnapshot((snapshot) => {
    for (const change of snapshot.docChanges().filter(({ type }) => type === 'added')) {
      delay(RESPONSE_DELAY_MS)
        .then(() => respond(change.doc.data()))
        .catch((error: unknown) => console.warn(`A demo user could not respond: ${error}`));
    }
  });
}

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

/** Makes the demo users answer Sparks and messages through the real handlers. The result stops them. */
export function startDemoResponders({ demoUsers }: DemoCity): () => void {
  const unsubscribes = demoUsers
    .filter(({ behaviour }) => behaviour !== 'ignores')
    .flatMap((demoUser) => {
      const pendingSparks = getSparks(database).where('toId', '==', demoUser.user.id).where('state', '==', 'pending');
      const unreadChats = getChatSummaries(database, demoUser.user.id).where('unreadCount', '>', 0);
      return [
        respondToDocuments(pendingSparks, (spark) => answerSpark(demoUser, spark)),
        respondToDocuments(unreadChats, ({ chatId }) => answerUnreadChat(demoUser, chatId)),
      ];
    });
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
