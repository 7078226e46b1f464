import { APP_VERSION_HEADER } from '@nearlight/common';
import { PORTS } from '@nearlight/dev/devApi';
import { createSignInToken } from '@nearlight/dev/server/signIn';
import { createUsersWithChat, sendText } from '@nearlight/server/test/messages';
import { createUser } from '@nearlight/server/test/users';
import { test } from '../support/fixtures';

test('an account that cannot load after sign-in', async ({ openApp }) => {
  const token = await createSignInToken((await createUser()).id);
  const app = await openApp();
  await app.page.route(
    (url) => url.port === String(PORTS.firestore),
    (route) => route.abort(),
  );

  await app.page.evaluate((customToken) => nearlight.signInWithToken(customToken), token);

  await app.page.getByText('We can’t reach Nearlight').waitFor();
  await app.captureScreen('account-unreachable');
});

test('the recovery screen', async ({ openApp }) => {
  const { sender, chatId } = await createUsersWithChat();
  await sendText(sender, chatId);
  const app = await openApp({ user: sender });
  // Makes the time label of a message throw while it renders.
  await app.page.evaluate(() => Object.assign(Intl, { DateTimeFormat: undefined }));

  await app.navigate('Conversation', { chatId });

  await app.page.getByText('Something went wrong').waitFor();
  await app.captureScreen('recovery');
});

test('an app below the minimum version', async ({ openApp }) => {
  const app = await openApp();
  await app.page.route('**/api/*', (route) =>
    route.continue({ headers: { ...route.request().headers(), [APP_VERSION_HEADER.toLowerCase()]: '0.9.0' } }),
  );
  const token = await createSignInToken((await createUser()).id);

  await app.page.evaluate((customToken) => nearlight.signInWithToken(customToken), token);

  await app.page.getByRole('heading', { name: 'Update Nearlight' }).waitFor();
  await app.captureScreen('update-required', { hasVariants: true });
});
