import { getFunctionsUrl, LOOPBACK_HOST } from '@nearlight/dev/devApi';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from './support/fixtures';
import type { App } from './support/openApp';

/** Registers a passkey in Chromium's virtual authenticator, and signs out. */
async function registerPasskey({ page, session, navigate }: App): Promise<void> {
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  // The offer comes on the second visit.
  await page.reload();
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Passkey added').first()).toBeVisible();

  await navigate('Tabs', { screen: 'Profile' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('a member registers a passkey and signs in with it', async ({ openApp }) => {
  const app = await openApp({ user: await createUser({ profile: { displayName: 'Noor' } }), passkeyMode: 'device' });
  await registerPasskey(app);

  await app.page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await app.page.getByRole('tab', { name: 'Profile' }).click();
  await expect(app.page.getByRole('heading', { name: /^Noor/ })).toBeVisible();
});

test('a replayed passkey sign-in is rejected', async ({ openApp, request }) => {
  const app = await openApp({ user: await createUser(), passkeyMode: 'device' });
  await registerPasskey(app);
  const signInResponse = app.page.waitForResponse('**/finishPasskeySignIn');
  await app.page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  expect((await signInResponse).ok()).toBe(true);

  const signInRequest = (await signInResponse).request();
  const replayResponse = await request.post(signInRequest.url(), {
    data: signInRequest.postDataJSON(),
  });

  expect(await replayResponse.json()).toMatchObject({ error: { details: { reason: 'passkeyChallengeExpired' } } });
});

for (const fileName of ['apple-app-site-association', 'assetlinks.json']) {
  test(`${fileName} is served as JSON`, async ({ request }) => {
    const response = await request.get(`${getFunctionsUrl(LOOPBACK_HOST)}/web/.well-known/${fileName}`);

    expect(response.headers()['content-type']).toContain('application/json');
    expect(await response.text()).toContain('app.nearlight');
  });
}
