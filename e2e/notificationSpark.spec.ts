import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { listPushTokens } from '@nearlight/server/test/notifications';
import { createNamedUser } from '@nearlight/server/test/users';
import { expect, test } from './support/fixtures';
import type { App } from './support/openApp';
import { pressButton } from './support/steps';

const getBanner = ({ page }: App) => page.getByRole('region', { name: 'Push notification' });

const MOMENT_TEXT = 'Run tonight at 7';
const REPLY_TEXT = 'I can only do 7:30, meet at the lighthouse?';

const getVisibleText = ({ page }: App, text: string) => page.getByText(text).filter({ visible: true });

/** Mira posts a Moment, and Sam writes a reply to it without sending it yet. */
async function writeReply(openApp): Promise<{ mira: App; sam: App }> {
  const position = createRandomPosition();
  const users = await Promise.all([createNamedUser('Mira'), createNamedUser('Sam')]);
  const mira = await openApp({ user: users[0], position, pushPermission: 'granted' });
  const sam = await openApp({ user: users[1], position: offsetPosition(position, 3), pushPermission: 'granted' });
  for (const user of users) await expect.poll(() => listPushTokens(user)).toHaveLength(1);

  await mira.page.getByRole('tab', { name: 'Moments' }).click();
  await pressButton(mira, 'New Moment');
  await mira.page.getByRole('textbox', { name: 'Your Moment' }).fill(MOMENT_TEXT);
  await pressButton(mira, 'Post Moment');
  await expect(mira.page.getByText('7 days left')).toBeVisible();

  await sam.page.getByRole('tab', { name: 'Moments' }).click();
  await pressButton(sam, 'Reply to Mira');
  await sam.page.getByRole('textbox', { name: 'Your reply' }).fill(REPLY_TEXT);
  return { mira, sam };
}

async function expectChatWithReply(app: App): Promise<void> {
  await expect(app.page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(getVisibleText(app, MOMENT_TEXT)).toBeVisible();
  await expect(getVisibleText(app, REPLY_TEXT)).toBeVisible();
}

test('a reply leads through its push and the Spark action to a chat that opens with it', async ({ openApp }) => {
  const { mira, sam } = await writeReply(openApp);
  await pressButton(sam, 'Send reply');

  await getBanner(mira).getByRole('button', { name: 'Spark', exact: true }).click();
  await expect(getVisibleText(mira, REPLY_TEXT)).toBeVisible();

  await getBanner(sam).getByText('Sent you a Spark').click();
  await expect(sam.page.getByText('Mira answered your reply')).toBeVisible();
  // On the Notifications screen the acceptance would count as seen, which withholds its push.
  await pressButton(mira, 'Back');
  await pressButton(sam, /^Accept/);
  await expectChatWithReply(sam);

  await getBanner(mira).getByText('Accepted your Spark').click();
  await expectChatWithReply(mira);
  await mira.page.getByRole('textbox', { name: 'Message' }).fill('7:30 works.');
  await pressButton(mira, 'Send');

  await expect(getVisibleText(sam, '7:30 works.')).toBeVisible();
  await expect(getBanner(sam)).toBeHidden();
});

test('a reply with a Spark opens the chat at the author’s first Spark', async ({ openApp }) => {
  const { mira, sam } = await writeReply(openApp);
  await sam.page.getByRole('switch', { name: 'Send a Spark with it' }).click();
  await pressButton(sam, 'Send reply and Spark');

  await getBanner(mira).getByText('Sent you a Spark').waitFor();
  await pressButton(mira, 'Dismiss');
  await pressButton(mira, 'Show 1 reply');
  await pressButton(mira, 'Spark back');

  await expectChatWithReply(mira);
});
