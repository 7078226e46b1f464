import { calculateMatchScore, getCellId, getDistanceBand } from '@nearlight/common';
import { getMessages } from '@nearlight/server/src/chat/collections';
import { createChat } from '@nearlight/server/test/chats';
import { clearDatabase, database } from '@nearlight/server/test/database';
import { listMessages, sendPlan } from '@nearlight/server/test/messages';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser, getProfile } from '@nearlight/server/test/users';
import { respondToUnreadChat } from './demoChatResponder';
import { callAsUser, createDemoCity, getDemoUser, moveDemoCity } from './demoCity';
import { startDemoResponders } from './demoResponders';
import { startDemo } from './startDemo';
import { createTestUsers } from './testLogins';

function waitForFirstDocument(query) {
  return new Promise((resolve, reject) => {
    const unsubscribe = query.onSnapshot(({ docs: [document] }) => {
      if (document === undefined) return;
      unsubscribe();
      resolve(document.data());
    }, reject);
  });
}

beforeEach(clearDatabase);

it('loads all demo data through the current handlers', async () => {
  const stopDemo = await startDemo({ addEndpoint() {} });
  stopDemo();

  expect((await database.collection('chats').get()).size).toBeGreaterThanOrEqual(3);
});

it('has a match of at least 90% for the test logins', async () => {
  const mira = getDemoUser(await createDemoCity(), 'Mira');
  const { plus } = await createTestUsers();

  expect(calculateMatchScore(await getProfile(plus.id), mira, mira.band)).toBeGreaterThanOrEqual(90);
});

it('keeps every user in their band when the city moves', async () => {
  const city = await createDemoCity();
  const cell = getCellId({ latitude: -33.87, longitude: 151.21 });

  await moveDemoCity(city, cell);

  expect(city.demoUsers.filter((user) => getDistanceBand(cell, user.cell) !== user.band)).toEqual([]);
  expect((await callAsUser('refreshPulse', await createUser(), { cell })).cards).toHaveLength(30);
});

it('accepts a Spark and answers a message', async () => {
  const city = await createDemoCity();
  const mira = getDemoUser(city, 'Mira').user;
  const user = await createUser();
  const stopResponders = startDemoResponders(city);

  await createSpark(user, mira);
  const { chatId } = await waitForFirstDocument(database.collectionGroup('messages'));
  await callAsUser('sendMessage', user, { chatId, kind: 'text', body: 'Hello' });
  const reply = await waitForFirstDocument(getMessages(database, chatId).where('sequence', '==', 3));
  stopResponders();

  expect(reply.senderId).toBe(mira.id);
});

it('accepts a plan', async () => {
  const city = await createDemoCity();
  const user = await createUser();
  const chatId = await createChat(user, getDemoUser(city, 'Mira').user);
  await sendPlan(user, chatId);

  await respondToUnreadChat(getDemoUser(city, 'Mira'), chatId);

  expect(await listMessages(chatId)).toMatchObject([{ plan: { state: 'accepted' } }, { kind: 'planResponse' }]);
});
