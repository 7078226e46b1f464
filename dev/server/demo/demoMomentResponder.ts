import { getMoments, getReplies } from '@nearlight/server/src/moments/collections';
import { database } from '@nearlight/server/test/database';
import { callAsUser, getDemoUser, type DemoCity } from './demoCity';

const REPLIES: [displayName: string, text: string][] = [
  ['Mira', 'Count me in. When were you thinking?'],
  ['Jonas', 'This made my afternoon. Tell me more?'],
];

async function replyToMoment(city: DemoCity, momentId: string): Promise<void> {
  for (const [displayName, text] of REPLIES) {
    await callAsUser('replyToMoment', getDemoUser(city, displayName).user, { momentId, text });
  }
}

/**
 * Returns one polling step: demo users reply to each new Moment of another user, and those who accept Sparks answer a
 * reply to their own Moment with one. Each Moment and reply is handled once, so a rejected request is not repeated.
 */
export function createMomentResponder(city: DemoCity): () => Promise<void> {
  const startedAt = Date.now();
  const handledIds = new Set<string>();
  const findDemoUser = (userId: string) => city.demoUsers.find(({ user }) => user.id === userId);

  return async () => {
    const [moments, replies] = await Promise.all([
      getMoments(database).where('createdAt', '>=', startedAt).get(),
      getReplies(database).where('createdAt', '>=', startedAt).get(),
    ]);
    for (const snapshot of moments.docs.filter(({ id }) => !handledIds.has(id))) {
      handledIds.add(snapshot.id);
      if (findDemoUser(snapshot.data().authorId) === undefined) await replyToMoment(city, snapshot.id);
    }
    for (const snapshot of replies.docs.filter(({ id }) => !handledIds.has(id))) {
      handledIds.add(snapshot.id);
      const { recipientId, senderId, momentId, band } = snapshot.data();
      const author = findDemoUser(recipientId);
      if (author?.behaviour !== 'accepts') continue;
      await callAsUser('sendSpark', author.user, { toId: senderId, source: 'notification', momentId, band });
    }
  };
}
