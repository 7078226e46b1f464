import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { seedMessages, seedTexts, sendPlan, sendPlanResponse, sendText } from '@nearlight/server/test/messages';
import { callAsModerator, createModerator, reportAndReview } from '@nearlight/server/test/moderation';
import { seedMoment } from '@nearlight/server/test/moments';
import { createNearbyUser } from '@nearlight/server/test/presence';
import { createSpark } from '@nearlight/server/test/sparks';
import { createNamedUser, createUser } from '@nearlight/server/test/users';
import { randomUUID } from 'node:crypto';
import { openAttachmentMenu, openMessageMenu, sendTypedText } from '../support/chat';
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
  const jonas = await createNamedUser('Jonas');
  const waitingChatId = await createChat(sam, jonas);
  await sendText(jonas, waitingChatId, 'Flat route or the cliffs?');
  await callFunction('markChatRead', sam, { chatId: waitingChatId, sequence: 1 });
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
  await app.captureScreen('conversation-rejected', { hasVariants: true });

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

async function createRunners(name = 'Tom') {
  const kim = await createUser({
    profile: { displayName: 'Kim', interests: ['running', 'cycling', 'film', 'animals'] },
  });
  const bio = 'New here. Looking for someone who also thinks that hills are the point.';
  const tom = await createNearbyUser({
    verified: true,
    profile: { displayName: name, bio, interests: ['running', 'cycling', 'cooking', 'boardGames'] },
  });
  return { kim, tom };
}

test('a new conversation that began with a reply', async ({ openApp }) => {
  const { kim, tom } = await createRunners();
  const { id: momentId } = await seedMoment(tom, { text: 'Easy 8 km run tonight at 7 from the harbour. Anyone?' });
  const text = 'I can only do 7:30. Meet at the lighthouse?';
  const reply = {
    id: randomUUID(),
    momentId,
    senderId: kim.id,
    text,
    moderationState: 'ok',
    createdAt: Date.now(),
  } as const;
  const chatId = await createChat(tom, kim, momentId, reply);
  const app = await openApp({ user: kim });
  await app.navigate('Conversation', { chatId });
  await app.page.getByText('Tom’s Moment').waitFor();
  await app.captureScreen('opening', { hasVariants: true });

  await openAttachmentMenu(app.page);
  await app.captureScreen('attachment-menu');

  await app.page.getByRole('menuitem', { name: 'Plan to meet' }).click();
  await app.page.getByRole('textbox', { name: 'Place' }).fill('Lighthouse steps');
  await app.captureScreen('plan-form', { hasVariants: true });

  await app.page.getByRole('button', { name: 'Send plan' }).click();
  await app.page.getByText('Waiting for an answer').waitFor();
  await app.captureScreen('plan-waiting');

  await app.page.getByRole('button', { name: 'Cancel plan' }).click();
  await app.captureScreen('plan-cancellation');
});

test('quotes, likes, links and a plan', async ({ openApp }) => {
  const { kim, tom } = await createRunners();
  const chatId = await createChat(tom, kim);
  const quotedMessageId = randomUUID();
  await seedMessages(chatId, [
    ...['Hello, hill person', 'I’m in for tomorrow', 'Is 7:30 too late?'].map((body) => ({ senderId: kim.id, body })),
    { id: quotedMessageId, senderId: tom.id, body: '7:30 works. Flat route or the cliffs?' },
    { senderId: kim.id, body: 'Cliffs, obviously', quotedMessageId, likedById: tom.id },
    { senderId: tom.id, body: 'Route: https://trails.example/cliff-loop' },
  ]);
  await sendPlan(tom, chatId);
  const { sequence } = await sendText(tom, chatId, 'I’ll be the one in the loud jacket');
  await callFunction('markChatRead', kim, { chatId, sequence });
  const app = await openApp({ user: kim });
  await app.navigate('Conversation', { chatId });
  await app.page.getByRole('button', { name: 'Accept' }).waitFor();
  await app.captureScreen('plan-proposed', { hasVariants: true });

  await app.page.getByRole('button', { name: 'Accept' }).click();
  await app.page.getByText('You’re both in').waitFor();
  await app.captureScreen('plan-accepted', { hasVariants: true });

  await openMessageMenu(app.page, 'I’ll be the one in the loud jacket');
  await app.captureScreen('message-menu');

  await app.page.getByRole('menuitem', { name: 'Reply' }).click();
  await app.page.getByRole('textbox', { name: 'Message' }).fill('How loud?');
  await app.captureScreen('replying');

  await app.page.getByRole('link').click();
  await app.captureScreen('link-confirmation', { hasVariants: true });
  await app.page.getByRole('button', { name: 'Cancel', exact: true }).click();

  await app.page.getByRole('button', { name: 'Report or block Tom' }).click();
  await app.captureScreen('chat-menu');
});

test('plans that are off, and a message of an unknown kind', async ({ openApp }) => {
  const { kim, tom } = await createRunners('Maximiliane-Josephine von Berg');
  const chatId = await createChat(tom, kim);
  await sendPlanResponse(tom, await sendPlan(kim, chatId), 'declined');
  await sendPlanResponse(tom, await sendPlan(tom, chatId, { place: 'The café by the park' }), 'cancelled');
  await seedMessages(chatId, [
    { senderId: tom.id, kind: 'unknown' },
    { senderId: tom.id, body: 'Sorry! Next week?' },
  ]);
  await callFunction('markChatRead', kim, { chatId, sequence: 5 });
  const app = await openApp({ user: kim });

  await app.navigate('Conversation', { chatId });

  await app.page.getByText('New messages').waitFor();
  await app.captureScreen('plans-off', { hasVariants: true });
});

test('a conversation with many unread messages', async ({ openApp }) => {
  const { kim, tom } = await createRunners();
  const chatId = await createChat(tom, kim);
  await seedTexts(chatId, tom, 45);
  await callFunction('markChatRead', kim, { chatId, sequence: 5 });
  const app = await openApp({ user: kim });

  await app.navigate('Conversation', { chatId });

  await app.page.getByRole('button', { name: /^Go to the newest message, 2\d new/ }).waitFor();
  await app.captureScreen('unread');
});

test('a conversation that this phone has not opened, offline', async ({ openApp }) => {
  const { sam } = await createConversation();
  const app = await openApp({ user: sam });
  await app.navigate('Tabs', { screen: 'Chats' });
  const row = app.page.getByRole('button', { name: /^Mira, / });
  await row.waitFor();
  await app.goOffline();

  await row.click();
  await sendTypedText(app.page, 'On the train, back soon');

  await app.captureScreen('conversation-offline-unopened');
});

test('a paused chat', async ({ openApp }) => {
  const { sam, mira, chatId } = await createConversation();
  const review = await reportAndReview(sam, { targetType: 'user', targetId: mira.id });
  await callAsModerator('hideContent', await createModerator(), { review, reason: 'Spam' });
  const app = await openApp({ user: sam });
  await app.navigate('Tabs', { screen: 'Chats' });
  await app.page.getByText('Paused chat').waitFor();
  await app.captureScreen('list-paused');

  await app.navigate('Conversation', { chatId });

  await app.page.getByText('This chat is paused').waitFor();
  await app.captureScreen('conversation-paused', { hasVariants: true });
});
