import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

test('welcome and sign-in', async ({ openApp }) => {
  const { page, captureScreen, failRequests } = await openApp({ passkeyMode: 'fake' });
  await captureScreen('welcome', { hasVariants: true });

  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await captureScreen('email', { hasVariants: true });

  await page.getByLabel('E-mail address').fill(`mira.${randomUUID().slice(0, 4)}@example.com`);
  const stopFailing = await failRequests('requestSignInCode');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen('email-offline');

  await stopFailing();
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen('code', { hasVariants: true });

  await page.getByLabel('6-digit code').fill('481516');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen('code-wrong');
});
