import { createUsersWithChat, listMessages } from '@nearlight/server/test/messages';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** Clicks the same point twice, whatever is there the second time. */
async function tapTwice(button: Locator): Promise<void> {
  const page = button.page();
  // An earlier tap's timer runs on the real clock, and would remove the next shield early.
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  // The page's timers follow this clock, so a slow machine cannot lengthen the gap.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(250);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('a double tap on Decline declines one Spark', async ({ openApp }) => {
  const user = await createUser();
  for (const displayName of ['Elif', 'Theo']) await createSpark(await createUser({ profile: { displayName } }), user);
  const { page } = await openApp({ user });
  await page.getByRole('button', { name: /^Sparks/ }).click();
  const declineButtons = page.getByRole('button', { name: /^Decline/ });
  await expect(declineButtons).toHaveCount(2);

  await tapTwice(declineButtons.first());

  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await expect(declineButtons).toHaveCount(1);
});

test('a double tap on Send sends one message and opens nothing', async ({ openApp }) => {
  const { sender, chatId } = await createUsersWithChat();
  const { page } = await openApp({ user: sender });
  await page.evaluate((id) => nearlight.navigationRef.navigate('Conversation', { chatId: id }), chatId);
  await page.getByRole('textbox', { name: 'Message' }).fill('Hello');

  await tapTwice(page.getByRole('button', { name: /^Send/ }));

  await expect.poll(() => listMessages(chatId)).toMatchObject([{ body: 'Hello' }]);
  expect(await page.evaluate(() => nearlight.navigationRef.getCurrentRoute().name)).toBe('Conversation');
});
