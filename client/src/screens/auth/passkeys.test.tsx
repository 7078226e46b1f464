import { createUser } from '@nearlight/server/test/users';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { createEmailAddress } from '../../../test/signInSteps';
import { pressButton } from '../../../test/steps';
import { signOut } from '../../services/account/signOut';
import { requestSignInCode } from '../../services/auth/emailSignIn';
import { passkeyList } from '../../services/auth/passkeys';
import { getServices } from '../../services/services';
import { usePendingSignInStore } from '../../stores/auth/pendingSignInStore';

const OFFER_TITLE = 'Skip the code next time';

function renderWithPasskeys(user?) {
  return renderApp({ user, prepare: ({ fakes }) => fakes.passkeyClient.setState({ isSupported: true }) });
}

async function renderSecondVisit(user) {
  const app = await renderWithPasskeys(user);
  await app.restart();
  return app;
}

async function acceptOffer() {
  await pressButton('Add a passkey');
  await screen.findAllByText('Passkey added');
}

it('offers no passkey on the first visit', async () => {
  const app = await renderWithPasskeys(await createUser());
  await passkeyList.refresh(null);

  await app.moveToBackground();
  await app.moveToForeground();

  await screen.findByText('Nobody nearby right now');
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('signs in with the passkey that was offered on the second visit', async () => {
  const user = await createUser();
  await renderSecondVisit(user);
  await acceptOffer();
  await signOut();

  await pressButton('Sign in with a passkey');

  await screen.findByRole('tab', { name: /Pulse/ });
  expect(getServices().auth.currentUser.uid).toBe(user.id);
});

it('deletes the address of an unused code at a sign-in with a passkey', async () => {
  await renderSecondVisit(await createUser());
  await acceptOffer();
  await signOut();
  await screen.findByText('Continue with e-mail');
  await requestSignInCode(createEmailAddress());

  await pressButton('Sign in with a passkey');

  await waitFor(() => expect(usePendingSignInStore.getState().pendingSignIn).toBeNull());
});

it('does not repeat a declined offer after a restart', async () => {
  const app = await renderSecondVisit(await createUser());
  await pressButton('Not now');

  await app.restart();

  expect(passkeyList.useStore.getState()).toMatchObject({ items: [], syncedAt: expect.any(Number) });
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('delays the offer until an open sheet has closed', async () => {
  const app = await renderWithPasskeys(await createUser());
  const releaseRequests = app.network.holdRequests('listPasskeys');
  await app.restart();
  await pressButton(/^Filters/);
  releaseRequests();
  await waitFor(() => expect(passkeyList.useStore.getState().syncedAt).not.toBeNull());
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();

  await pressButton('Close');

  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
});

it('removes a passkey in Settings', async () => {
  const app = await renderSecondVisit(await createUser());
  await acceptOffer();
  app.navigate('Settings');
  await pressButton('Passkeys');

  await pressButton('Remove Passkey');
  await pressButton('Remove passkey');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

it('points to e-mail, and creates no session, when the phone has no passkey', async () => {
  await renderWithPasskeys();

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(/no Nearlight passkey yet/)).toBeOnTheScreen();
  expect(getServices().auth.currentUser).toBeNull();
});

it('has no passkey button where passkeys are unsupported', async () => {
  await renderApp();

  await screen.findByRole('button', { name: 'Continue with e-mail' });
  expect(screen.queryByRole('button', { name: 'Sign in with a passkey' })).toBeNull();
});
