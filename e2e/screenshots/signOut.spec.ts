import { createSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { test } from '../support/fixtures';
import { captureWhenVisible, pressButton } from '../support/steps';

test('signing out with a decline that cannot be sent', async ({ openApp }) => {
  const user = await createUser();
  await createSpark(await createUser(), user);
  const app = await openApp({ user });
  await app.failRequests('declineSpark');
  await app.navigate('Sparks');
  await app.page.getByRole('button', { name: /^Decline/ }).click();
  await pressButton(app, 'Back');
  await app.page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(app, 'Sign out');
  await captureWhenVisible(app, /^Nearlight tries to send/, 'unsent', { hasVariants: true });
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await captureWhenVisible(app, 'Sign out anyway', 'sending-failed', { hasVariants: true });
});
