import { createUser } from '@nearlight/server/test/users';
import { readSignInCode } from '@nearlight/dev/server/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { createEmailAddress, requestCode, signInWithEmail } from '../../../test/signInSteps';
import { pressButton, typeText } from '../../../test/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { getServices } from '../../services/services';
import { usePendingSignInStore } from '../../stores/auth/pendingSignInStore';

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

async function getWrongCode(email) {
  return (await readSignInCode(email)) === '000000' ? '000001' : '000000';
}

it('accepts an address with spaces and capitals, and a code pasted with a space', async () => {
  const email = createEmailAddress();
  await renderApp();
  await requestCode(` ${email.toUpperCase()} `);
  const code = await readSignInCode(email);

  enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
});

it('names a malformed address without sending it', async () => {
  const { network } = await renderApp();
  await pressButton('Continue with e-mail');

  await typeText('E-mail address', 'sam@example');
  await pressButton('Send code');

  expect(screen.getByText(/doesn’t look like an e-mail address/)).toBeOnTheScreen();
  expect(network.getRequests('requestSignInCode')).toEqual([]);
});

it('creates no session for a wrong code', async () => {
  const email = createEmailAddress();
  await renderApp();
  await requestCode(email);

  enterCode(await getWrongCode(email));

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(getServices().auth.currentUser).toBeNull();
});

it('accepts a code that is pasted after a wrong one', async () => {
  const email = createEmailAddress();
  await renderApp();
  await requestCode(email);
  const code = await readSignInCode(email);
  const wrongCode = await getWrongCode(email);
  enterCode(wrongCode);
  await screen.findByText(/That code isn’t right/);

  enterCode(`${wrongCode}${code}`);

  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
});

it('does not resubmit a rejected code, which would use up its attempts', async () => {
  const email = createEmailAddress();
  await renderApp();
  await requestCode(email);

  enterCode(await getWrongCode(email));

  await screen.findByText(/That code isn’t right/);
  expect(screen.getByRole('button', { name: /^(Sign in|Try again)$/ })).toBeDisabled();
});

it('shows a rejection beside the submitted code, despite an edit during the request', async () => {
  const email = createEmailAddress();
  await renderApp();
  await requestCode(email);
  const wrongCode = await getWrongCode(email);

  enterCode(wrongCode);
  enterCode(wrongCode.slice(0, -1));

  await screen.findByText(/That code isn’t right/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(wrongCode);
});

it('stays on the welcome screen after Back during the request for a code', async () => {
  const { network } = await renderApp();
  const releaseRequests = network.holdRequests('requestSignInCode');
  await pressButton('Continue with e-mail');
  await typeText('E-mail address', createEmailAddress());
  await pressButton('Send code');
  await pressButton('Back');

  releaseRequests();
  await waitFor(() => expect(usePendingSignInStore.getState().pendingSignIn).not.toBeNull());
  await act(() => AsyncStorage.getAllKeys());

  expect(navigationRef.getCurrentRoute().name).toBe('Welcome');
});

it('signs in on a retry after the server used the code and its response was lost', async () => {
  const email = createEmailAddress();
  const { network } = await renderApp();
  await requestCode(email);
  const stopFailing = network.failRequests('verifySignInCode', 'dropResponse');
  enterCode(await readSignInCode(email));
  await screen.findByText(/No connection/);

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
});

it('returns to the code screen after a restart, and accepts the mailed code', async () => {
  const email = createEmailAddress();
  const { restart } = await renderApp();
  await requestCode(email);

  await restart();
  await typeText('6-digit code', await readSignInCode(email));

  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
});

it('keeps no address on the device after the sign-in', async () => {
  const email = createEmailAddress();
  const { readStorage } = await renderApp();

  await signInWithEmail(email);

  await screen.findByText('When were you born?');
  expect(JSON.stringify(await readStorage())).not.toContain(email);
});

it('does not set caretHidden on the code field, which removes Paste on Android', async () => {
  await renderApp();

  await requestCode(createEmailAddress());

  expect(screen.getByLabelText('6-digit code')).not.toHaveProp('caretHidden', true);
});

it('opens the terms before sign-in', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('link', { name: 'Terms' }));

  expect(await screen.findByText('Who can join')).toBeOnTheScreen();
});

it('shows a suspended user the reason and the support address', async () => {
  await renderApp({ user: await createUser({ status: 'suspended', suspensionReason: 'Requests for money' }) });

  expect(await screen.findByText('Requests for money')).toBeOnTheScreen();
  expect(screen.getByText(getServices().config.supportEmail, { exact: false })).toBeOnTheScreen();
});

it('acceptance 11: a birth date 17 years ago blocks the account, across sign-ins', async () => {
  const email = createEmailAddress();
  await renderApp();
  await signInWithEmail(email);

  await typeText('Day', '1');
  fireEvent.changeText(screen.getByLabelText('Month'), '1');
  fireEvent.changeText(screen.getByLabelText('Year'), String(new Date().getFullYear() - 17));
  await pressButton('Continue');
  await pressButton('Yes, that’s right');
  expect(await screen.findByText('Nearlight is for adults')).toBeOnTheScreen();

  await pressButton('Sign out');
  await signInWithEmail(email);
  expect(await screen.findByText('Nearlight is for adults')).toBeOnTheScreen();
});
