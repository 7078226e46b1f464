import type { User } from '@nearlight/common';
import { getWallets } from '@nearlight/server/src/sparks/collections';
import { database } from '@nearlight/server/test/database';
import { callAsUser, getDemoUser, type DemoCity, type DemoUser } from './demoCity';
import type { TestUsers } from './testLogins';

const ULTRA_MESSAGE = 'You had me at the bench. Is it the one by the canal, or do I have a new favourite to learn?';

/** Alternates between the demo user and the test user. */
const CONVERSATION = [
  'A fellow early swimmer! Which lake?',
  'Whichever is coldest, apparently. You?',
  'The small one past the allotments. Saturday at eight, and I’ll bring the coffee.',
];

function sendSpark(sender: DemoUser, recipient: User, ultraMessage: string | null = null) {
  return callAsUser('sendSpark', sender.user, { toId: recipient.id, source: 'pulse', band: sender.band, ultraMessage });
}

async function seedConversation(demoUser: DemoUser, testUser: User): Promise<void> {
  const response = await sendSpark(demoUser, testUser);
  if (response.outcome !== 'sent') throw new Error(`sendSpark returned outcome=${response.outcome}; expected sent.`);
  const { chatId } = await callAsUser('acceptSpark', testUser, { sparkId: response.sparkId });
  for (const [index, body] of CONVERSATION.entries()) {
    await callAsUser('sendMessage', index % 2 === 0 ? demoUser.user : testUser, { chatId, kind: 'text', body });
  }
}

/** Gives each test user a waiting Spark, a waiting Ultra Spark and a chat. */
export async function seedConversations(city: DemoCity, testUsers: TestUsers): Promise<void> {
  const ultraSender = getDemoUser(city, 'Priya');
  await getWallets(database)
    .doc(ultraSender.user.id)
    .update({ ultraBalance: Object.keys(testUsers).length });
  for (const testUser of Object.values(testUsers)) {
    await sendSpark(ultraSender, testUser, ULTRA_MESSAGE);
    await sendSpark(getDemoUser(city, 'Theo'), testUser);
    await seedConversation(getDemoUser(city, 'Jonas'), testUser);
  }
}
