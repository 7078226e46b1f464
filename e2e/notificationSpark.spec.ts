import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { listPushTokens } from '@nearlight/server/test/notifications';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from './support/fixtures';
import type { App } from './support/openApp';
import { pressButton } from './support/steps';

const getBanner = ({ page }: App) => page.getByRole('region', { name: 'Push notification' });

test('a reply leads through its push and the Spark action to a chat', async ({ openApp }) => {
  const position = createRandomPosition();
  const users = await Promise.all([createUser({ profile: { displayName: 'Mira' } }), createUser()]);
  const mira = await openApp({ user: users[0], position, pushPermission: 'granted' });
  const sam = await openApp({ user: users[1], position: offsetPosition(position, 3), pushPermission: 'granted' });
  for (const user of users) await expect.poll(() => listPushTokens(user)).toHaveLength(1);

  await mira.page.getByRole('tab', { name: 'Moments' }).click();
  await pressButton(mira, 'New Moment');
  await mira.page.getByRole('textbox', { name: 'Your Moment' }).fill('Tennis, anyone?');
  await pressButton(mira, 'Post Moment');
  await expect(mira.page.getByText('7 days left')).toBeVisible();

  await sam.page.getByRole('tab', { name: 'Moments' }).click();
  await pressButton(sam, 'Reply to Mira');
  await sam.page.getByRole('textbox', { name: 'Your reply' }).fill('I have a spare racket.');
  await pressButton(sam, 'Send reply');

  await getBanner(mira).getByRole('button', { name: 'Spark', exact: true }).click();
  await expect(mira.page.getByText('“I have a spare racket.”')).toBeVisible();

  await getBanner(sam).getByText('Sent you a Spark').click();
  // On the Notifications screen the acceptance would count as seen, which withholds its push.
  await pressButton(mira, 'Back');
  await pressButton(sam, /^Accept/);

  await getBanner(mira).getByText('Accepted your Spark').click();
  await mira.page.getByRole('textbox', { name: 'Message' }).fill('Saturday at ten?');
  await pressButton(mira, 'Send');

  await expect(sam.page.getByText('Saturday at ten?').filter({ visible: true })).toBeVisible();
  await expect(getBanner(sam)).toBeHidden();
});
