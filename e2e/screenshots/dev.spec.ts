import { createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';

test('dev menu', async ({ openApp }) => {
  const { page, captureScreen } = await openApp({ user: await createUser(), isDevMenuVisible: true });
  await captureScreen('handle', { hasVariants: true });

  await page.getByRole('button', { name: 'Open the dev menu' }).click();
  await expect(page.getByText('Test logins')).toBeVisible();
  await captureScreen('menu');
});
