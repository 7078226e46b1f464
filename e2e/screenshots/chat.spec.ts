import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { seedMessages } from '@nearlight/server/test/messages';
import { seedMoment } from '@nearlight/server/test/moments';
import { createNearbyUser } from '@nearlight/server/test/presence';
import { createSpark } from '@nearlight/server/test/sparks';
import { createNamedUser, createUser } from '@nearlight/server/test/users';
import { sendTypedText } from '../support/chat';
import { test } from '../support/fixtures';

async function createConversation() {
  const sam = await createUser({ tier: 'pro' });
  const mira = await createNearbyUser({ tier: 'pro', verified: true, profile: { displayName: 'Mira' } });
  const chatId = await createChat(sam, mira);
  const now = Date.now();
  await seedMessages(chatId, [
    {
      senderId: sam.id,
      body: 'Brave, no. Motivated by cinnamon buns, very.',
      createdAt: now - 4 * MINUTE_MS,
      readAt: now,
    },
    { senderId: mira.id, body: 'That counts as brave in January', createdAt: now - 2 * MINUTE_MS },
    { senderId: mira.id, body: '7:15 at the north jetty?', createdAt: now - 2 * MINUTE_MS },
    { senderId: sam.id, body: 'I’ll bring the flask', createdAt: now - MINUTE_MS, readAt: now },
  ]);
  return { sam, mira, chatId };
}

test('the Chats tab', async ({ openApp }) => {
  const sam = await createUser();
  const app = await openApp({ user: sam });
  await app.navigate('Tabs', { screen: 'Chats' });
  await app.page.getByText('No chats yet').waitFor();
  await app.captureScreen('list-empty');

  const chats = [
    { name: 'Mira', ageMs: 2 * MINUTE_MS, count: 2, message: { body: '7:15 at the north jetty?' } },
    { name: 'Tomás', ageMs: HOUR_MS, count: 1, message: { kind: 'voice' as const } },
    {
      name: 'Maximiliane-Josephine von Berg',
      ageMs: DAY_MS,
      isOwn: true,
      message: { body: 'I finished it on the train and missed my stop' },
    },
    { name: 'Kenji', ageMs: 3 * DAY_MS, isOwn: true, message: { kind: 'image' as const } },
  ];
  for (const { name, ageMs, count = 1, isOwn, message } of chats) {
    const user = await createNamedUser(name, { verified: name.startsWith('M') });
    const seed = { ...message, senderId: isOwn ? sam.id : user.id, createdAt: Date.now() - ageMs };
    await seedMessages(await createChat(sam, user), Array(count).fill(seed));
  }
  await createChat(sam, await createNearbyUser({ profile: { displayName: 'Noor' } }));
  await createSpark(await createNamedUser('Priya'), sam);
  await app.page.getByText('Priya').waitFor();
  await app.page.getByText('Noor').waitFor();
  await app.captureScreen('list', { hasVariants: true });

  await app.goOffline();
  await app.captureScreen('list-offline');
});

test('a conversation', async ({ openApp }) => {
  const { sam, mira, chatId } = await createConversation();
  const app = await openApp({ user: sam });
  const stopHoldingCards = await app.holdRequests('getProfileCards');
  await app.navigate('Conversation', { chatId });
  await app.captureScreen('conversation-loading');
  await stopHoldingCards();
  await app.page.reload();
  await app.page.getByRole('tab', { name: /Chats/ }).click();
  await app.page.getByRole('button', { name: /^Mira, / }).click();

  await app.holdRequests('sendMessage');
  await sendTypedText(app.page, 'Tea or coffee?');
  await app.captureScreen('conversation', { hasVariants: true });

  await app.goOffline();
  await app.page
    .getByRole('textbox', { name: 'Message' })
    .fill('Either is fine, as long as it is hot and there is a lot of it. The water is four degrees.');
  await app.captureScreen('conversation-offline');

  await app.goOnline();
  await callFunction('blockUser', mira, { userId: sam.id });
  await app.page.getByText('This conversation has ended').waitFor({ timeout: 60_000 });
  await app.page.getByRole('heading', { name: 'Not sent' }).last().waitFor();
  await app.captureScreen('conversation-ended', { hasVariants: true });

  await app.page.getByRole('button', { name: 'Back to Chats' }).click();
  await app.captureScreen('list-undeliverable', { hasVariants: true });
});

test('messages that were not sent', async ({ openApp }) => {
  const { sam, mira, chatId } = await createConversation();
  await seedMessages(chatId, [{ senderId: mira.id, body: null, moderationState: 'hidden' }]);
  const app = await openApp({ user: sam });
  await app.navigate('Conversation', { chatId });

  await sendTypedText(app.page, `Some ${BLOCKED_WORD}`);
  await app.page.getByRole('button', { name: 'Edit' }).waitFor();
  await app.failRequests('sendMessage');
  await sendTypedText(app.page, 'Tea or coffee?');
  await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  await app.captureScreen('conversation-refused', { hasVariants: true });

  await app.page.getByRole('textbox', { name: 'Message' }).fill('Far too long. '.repeat(150));
  await app.captureScreen('conversation-too-long');
});

test('a new conversation that began with a Moment and an Ultra Spark', async ({ openApp }) => {
  const sam = await createUser({ wallet: { ultraBalance: 1 } });
  const mira = await createNamedUser('Mira');
  const moment = await seedMoment(mira, { text: 'Sunrise swim tomorrow, then cinnamon buns. Brave enough?' });
  const sparkId = await createSpark(sam, mira, { momentId: moment.id, ultraMessage: 'I own a wetsuit and no shame.' });
  const { chatId } = await callFunction('acceptSpark', mira, { sparkId });
  const app = await openApp({ user: sam });

  await app.navigate('Conversation', { chatId });

  await app.page.getByText(moment.text).waitFor();
  await app.captureScreen('conversation-new');
});

test('a conversation that cannot load', async ({ openApp }) => {
  const { sam, chatId } = await createConversation();
  const app = await openApp({ user: sam });
  await app.failRequests('getProfileCards');

  await app.navigate('Conversation', { chatId });

  await app.page.getByRole('button', { name: 'Try again' }).last().waitFor();
  await app.captureScreen('conversation-error');
});
