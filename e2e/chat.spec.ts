import { DAY_MS } from '@nearlight/common';
import { createUsersWithChat, getChatSummary, seedTexts, sendText } from '@nearlight/server/test/messages';
import { chooseAttachment, openMessageMenu, sendTypedText } from './support/chat';
import { expect, test } from './support/fixtures';

const TOM = { profile: { displayName: 'Tom' } };

test('one member proposes a plan, and the other accepts it and tells a friend', async ({ openApp }) => {
  const { sender: tom, recipient: sam, chatId } = await createUsersWithChat(TOM);
  const [tomApp, samApp] = [await openApp({ user: tom }), await openApp({ user: sam })];
  for (const app of [tomApp, samApp]) await app.navigate('Conversation', { chatId });
  const day = new Date(Date.now() + 5 * DAY_MS);
  const weekday = day.toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });

  await chooseAttachment(tomApp.page, 'Plan to meet');
  await tomApp.page.getByLabel('Day').fill(day.toISOString().slice(0, 10));
  await tomApp.page.getByLabel('Time').fill('11:30');
  await tomApp.page.getByRole('textbox', { name: 'Place' }).fill('Lighthouse steps');
  await tomApp.page.getByRole('button', { name: 'Send plan' }).click();
  await samApp.page.getByRole('button', { name: 'Accept' }).click();

  await expect(tomApp.page.getByText('You’re both in')).toBeVisible();
  // The browser's stand-in for the share sheet is an alert.
  const sharedText = samApp.page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await samApp.page.getByRole('button', { name: 'Tell a friend' }).click();
  expect(await sharedText).toMatch(new RegExp(`Tom, \\d\\d.*${weekday}.*11:30.*Lighthouse steps`, 's'));
});

test('a like and a quoted reply reach the other member', async ({ openApp }) => {
  const { sender: tom, recipient: sam, chatId } = await createUsersWithChat(TOM);
  const text = 'Flat route or the cliffs?';
  await sendText(tom, chatId, text);
  const [tomApp, samApp] = [await openApp({ user: tom }), await openApp({ user: sam })];
  for (const app of [tomApp, samApp]) await app.navigate('Conversation', { chatId });

  for (const name of ['Like', 'Reply']) {
    await openMessageMenu(samApp.page, text);
    await samApp.page.getByRole('menuitem', { name }).click();
  }
  await sendTypedText(samApp.page, 'Cliffs, obviously');

  await expect(tomApp.page.getByRole('img', { name: 'Sam likes this message' })).toBeVisible();
  await expect(tomApp.page.getByRole('button', { name: `In reply to: ${text}` })).toBeVisible();
});

test('a chat opens at its first unread message, and the later ones stay unread until they are on screen', async ({
  openApp,
}) => {
  const { sender: tom, recipient: sam, chatId } = await createUsersWithChat(TOM);
  await seedTexts(chatId, tom, 45);
  const app = await openApp({ user: sam });
  const getUnreadCount = async () => (await getChatSummary(sam, chatId))?.unreadCount;

  await app.navigate('Conversation', { chatId });

  await expect(app.page.getByText('Message 1', { exact: true })).toBeInViewport();
  await expect.poll(getUnreadCount).toBeLessThan(45);
  expect(await getUnreadCount()).toBeGreaterThan(20);
  await app.page.getByRole('button', { name: /^Go to the newest message/ }).click();
  await expect.poll(getUnreadCount).toBe(0);
});

test('a chat opens at the first of 300 unread messages, and scrolls on from there', async ({ openApp }) => {
  const { sender: tom, recipient: sam, chatId } = await createUsersWithChat(TOM);
  await seedTexts(chatId, tom, 300);
  const { page, navigate } = await openApp({ user: sam });
  const getReadSequence = async () => (await getChatSummary(sam, chatId))?.readSequence;

  await navigate('Conversation', { chatId });

  await expect(page.getByText('Message 1', { exact: true })).toBeInViewport();
  await expect.poll(getReadSequence).toBeGreaterThan(0);
  expect(await getReadSequence()).toBeLessThan(25);
  await page.getByText('Message 1', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(await getReadSequence()).toBeGreaterThan(60);
  }).toPass({ intervals: [500] });
});
