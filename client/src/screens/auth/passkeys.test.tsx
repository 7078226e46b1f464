import { createUser } from '@nearlight/server/test/users';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import { signOut } from '../../services/account/signOut';
import { getServices } from '../../services/services';
import { closePasskeyOffer, usePasskeyStore } from '../../stores/auth/passkeyStore';

const OFFER_TITLE = 'Skip the code next time';

function renderWithPasskeys(user?) {
  return renderApp({ user, prepare: ({ fakes }) => fakes.passkeyClient.setState({ isSupported: true }) });
}

async function acceptOffer() {
  await pressButton('Add a passkey');
  await screen.findAllByText('Passkey added');
}

it('signs in with the passkey that was offered after the first sign-in', async () => {
  const user = await createUser();
  await renderWithPasskeys(user);
  await acceptOffer();
  await signOut();

  await pressButton('Sign in with a passkey');

  await screen.findByRole('tab', { name: /Pulse/ });
  expect(getServices().auth.currentUser.uid).toBe(user.id);
});

it('does not repeat a declined offer after a restart', async () => {
  const app = await renderWithPasskeys(await createUser());
  await pressButton('Not now');

  await app.restart();

  expect(usePasskeyStore.getState().passkeys).toEqual([]);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('delays the offer until an open sheet has closed', async () => {
  const app = await renderApp({ user: await createUser() });
  await pressButton('Filters');
  app.fakes.passkeyClient.setState({ isSupported: true });
  act(() => closePasskeyOffer());
  act(() => usePasskeyStore.setState({ passkeys: [], isOfferClosed: false }));
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();

  await pressButton('Close');

  expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
});

it('removes a passkey in Settings', async () => {
  const app = await renderWithPasskeys(await createUser());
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
