import { DAY_MS, HOUR_MS } from '@nearlight/common';
import { seedPasskey } from '@nearlight/server/test/passkeys';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';

test('welcome', async ({ openApp }) => {
  const { page, captureScreen } = await openApp({ passkeyMode: 'fake' });
  await captureScreen('welcome', { hasVariants: true });

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  await expect(page.getByText(/no Nearlight passkey yet/)).toBeVisible();
  await captureScreen('welcome-no-passkey');
});

test('offer and empty list', async ({ openApp }) => {
  const { page, navigate, captureScreen } = await openApp({ user: await createUser(), passkeyMode: 'fake' });
  await page.reload();
  await expect(page.getByText('Skip the code next time')).toBeVisible();
  await captureScreen('offer', { hasVariants: true });

  await page.evaluate(() => nearlight.fakes.passkeyClient.setState({ failure: 'noBiometrics' }));
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText(/need Face ID or Touch ID/)).toBeVisible();
  await captureScreen('offer-error');

  await page.getByRole('button', { name: 'Not now' }).click();
  await navigate('Passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await captureScreen('empty');
});

test('list', async ({ openApp }) => {
  const user = await createUser();
  await seedPasskey(user, {
    providerName: 'Apple Passwords',
    createdAt: Date.now() - 40 * DAY_MS,
    lastUsedAt: Date.now() - 3 * HOUR_MS,
  });
  await seedPasskey(user, { providerName: 'Google Password Manager' });
  const { page, navigate, goOffline, captureScreen } = await openApp({ user, passkeyMode: 'fake' });

  await navigate('Passkeys');
  await expect(page.getByText('Apple Passwords')).toBeVisible();
  await captureScreen('list', { hasVariants: true });

  await page.getByRole('button', { name: 'Remove Apple Passwords' }).click();
  await captureScreen('remove');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await goOffline();
  await captureScreen('offline');
});

test('loading, error and unsupported', async ({ openApp }) => {
  const { page, navigate, holdRequests, failRequests, captureScreen } = await openApp({ user: await createUser() });
  const stopFailing = await failRequests('listPasskeys');
  await navigate('Passkeys');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('error');

  await stopFailing();
  const stopHolding = await holdRequests('listPasskeys');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen('loading');

  await stopHolding();
  await expect(page.getByText(/can’t create passkeys/)).toBeVisible();
  await captureScreen('unsupported');
});
