import { SECOND_MS, type Spark } from '@nearlight/common';
import { getSparks } from '@nearlight/server/src/sparks/collections';
import { database } from '@nearlight/server/test/database';
import { setTimeout as delay } from 'node:timers/promises';
import { respondToUnreadChat, sendNextReply } from './demoChatResponder';
import { callAsUser, type DemoCity, type DemoUser } from './demoCity';
import { createMomentResponder } from './demoMomentResponder';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

async function respondToSpark(demoUser: DemoUser, { id: sparkId }: Spark): Promise<void> {
  if (demoUser.behaviour === 'declines') await callAsUser('declineSpark', demoUser.user, { sparkId });
  if (demoUser.behaviour !== 'accepts') return;
  const { chatId } = await callAsUser('acceptSpark', demoUser.user, { sparkId });
  await sendNextReply(demoUser, chatId);
}

function logFailure(error: unknown): void {
  console.warn(`A demo user could not respond: ${error}`);
}

async function respondToWaitingItems({ demoUsers }: DemoCity): Promise<void> {
  const [pendingSparks, unreadSummaries] = await Promise.all([
    getSparks(database).where('state', '==', 'pending').get(),
    database.collectionGroup('chatSummaries').where('unreadCount', '>', 0).get(),
  ]);
  for (const demoUser of demoUsers.filter(({ behaviour }) => behaviour !== 'ignores')) {
    const sparks = pendingSparks.docs
      .map((snapshot) => snapshot.data())
      .filter(({ toId }) => toId === demoUser.user.id);
    const summaries = unreadSummaries.docs.filter(({ ref }) => ref.parent.parent?.id === demoUser.user.id);
    for (const spark of sparks) await respondToSpark(demoUser, spark).catch(logFailure);
    for (const { id: chatId } of summaries) await respondToUnreadChat(demoUser, chatId).catch(logFailure);
  }
}

/**
 * Makes the demo users respond to Sparks, Moments, messages and plans through the real handlers. The result stops
 * them. Polling retries a response that has failed, and spares the emulator two listeners per user.
 */
export function startDemoResponders(city: DemoCity): () => void {
  const respondToMoments = createMomentResponder(city);
  let isRunning = true;

  async function pollUntilStopped(): Promise<void> {
    for (;;) {
      await delay(POLL_INTERVAL_MS);
      if (!isRunning) return;
      await respondToWaitingItems(city).catch(logFailure);
      await respondToMoments().catch(logFailure);
    }
  }

  void pollUntilStopped();
  return () => {
    isRunning = false;
  };
}
