import { getUsers } from '@nearlight/server/src/account/collections';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { readVoiceFixture, sendImage, sendVoice } from '@nearlight/server/test/media';
import { getPresence } from '@nearlight/server/test/presence';
import { createUsersWithChat, createUsersWithUnlockedChat, sendText } from '@nearlight/server/test/messages';
import { createSpark, getSpark } from '@nearlight/server/test/sparks';
import { createUser, getProfile, getUser } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { openConversation, sendTypedText } from '../../../test/chat';
import { renderApp } from '../../../test/renderApp';
import { createEmailAddress, signInWithEmail } from '../../../test/signInSteps';
import { pressButton, typeText } from '../../../test/steps';
import { getUserId } from '../../core/authStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => shareAsync.mockClear());

async function renderSettings(user) {
  const app = await renderApp({ user: user ?? (await createUser()) });
  app.navigate('Settings');
  return app;
}

async function confirmDeletion(confirmation = 'DELETE') {
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', confirmation);
  await pressButton('Delete my account');
}

async function downloadData() {
  await pressButton('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]);
}

async function downloadArchive() {
  const files = unzipSync(await (await downloadData()).bytes());
  return { files, sections: JSON.parse(strFromU8(files['nearlight-data.json'])) };
}

it('acceptance 12: after deletion a sign-in starts a new account, and others cannot find the profile', async () => {
  const email = createEmailAddress();
  const { navigate, readStorage } = await renderApp();
  await signInWithEmail(email);
  await screen.findByText('When were you born?');
  const [user, viewer] = await Promise.all([createUser({ id: getUserId() }), createUser()]);
  const findCards = async () => (await callFunction('getProfileCards', viewer, { userIds: [user.id] })).cards;
  expect(await findCards()).toHaveLength(1);
  await screen.findByRole('tab', { name: 'Profile' });

  navigate('Settings');
  await confirmDeletion();
  await screen.findByText('Your account has been deleted');
  await signInWithEmail(email);

  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
  expect(getUserId()).not.toBe(user.id);
  expect(await findCards()).toEqual([]);
  expect(await getProfile(user.id)).toBeUndefined();
  expect(JSON.stringify(await readStorage())).not.toContain(user.id);
}, 60_000);

it('keeps the delete button disabled until the whole word is typed', async () => {
  await renderSettings();
  await pressButton('Delete account');

  await typeText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('lets a suspended user delete the account', async () => {
  const user = await createUser({ status: 'suspended', suspensionReason: 'Spam' });
  await renderApp({ user });

  await confirmDeletion('delete ');

  await screen.findByText('Your account has been deleted');
  expect(await getUser(user.id)).toMatchObject({ status: 'deleted' });
});

it('reports a deletion that did not reach the server', async () => {
  const { network } = await renderSettings();
  network.failRequests('deleteAccount');

  await confirmDeletion();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

it("shares an archive of the user's data", async () => {
  const { sender, chatId } = await createUsersWithChat();
  await sendText(sender, chatId, 'Tea or coffee?');
  await renderSettings(sender);

  const { sections } = await downloadArchive();

  expect(sections).toMatchObject({
    profile: [{ displayName: 'Sam' }],
    sentMessages: [{ body: 'Tea or coffee?' }],
  });
});

it("puts the user's own media into the archive", async () => {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat({ tier: 'pro' });
  await sendVoice(sender, chatId);
  await sendImage(recipient, chatId);
  await renderSettings(sender);

  const { files, sections } = await downloadArchive();

  expect(sections.media).toMatchObject([{ kind: 'voice', file: expect.stringMatching(/\.m4a$/) }]);
  expect([...files[sections.media[0].file]]).toEqual([...readVoiceFixture()]);
});

it('removes the shared file at sign-out', async () => {
  const { navigate } = await renderSettings();
  const file = await downloadData();
  expect(file.exists).toBe(true);

  navigate('Tabs', { screen: 'Profile' }, { pop: true });
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByText('Continue with e-mail');
  expect(file.exists).toBe(false);
});

it('leaves Pulse at sign-out', async () => {
  const user = await createUser();
  const { navigate } = await renderApp({ user });
  await waitFor(async () => expect((await getPresence(user.id))?.cell).toEqual(expect.any(String)));

  navigate('Tabs', { screen: 'Profile' });
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByText('Continue with e-mail');
  expect((await getPresence(user.id))?.cell ?? null).toBeNull();
});

describe('a sign-out with a queued decline', () => {
  async function declineAndConfirmSignOut(prepare?) {
    const user = await createUser();
    const sparkId = await createSpark(await createUser(), user);
    const { navigate } = await renderApp({ user, prepare });
    await navigate('Sparks');
    await pressButton('Decline');
    await navigate('Tabs', { screen: 'Profile' }, { pop: true });
    await pressButton('Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    return sparkId;
  }
  const failDeclines = ({ network }) => network.failRequests('declineSpark');

  it('sends it first', async () => {
    const sparkId = await declineAndConfirmSignOut();

    await screen.findByText('Continue with e-mail');
    expect(await getSpark(sparkId)).toMatchObject({ state: 'declined' });
  });

  it('asks again when it cannot be sent', async () => {
    await declineAndConfirmSignOut(failDeclines);

    await screen.findByRole('button', { name: 'Sign out anyway' });
    expect(screen.getByText('Not sent yet: 1 declined Spark')).toBeOnTheScreen();
  });

  it('discards it after the second confirmation', async () => {
    await declineAndConfirmSignOut(failDeclines);

    await pressButton('Sign out anyway');

    expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
  });
});

it('names an unsent message before a suspended account signs out', async () => {
  const { sender, chatId } = await createUsersWithChat();
  const app = await openConversation(sender, chatId);
  app.network.failRequests('sendMessage');
  await sendTypedText('Still queued');
  await getUsers(database).doc(sender.id).update({ status: 'suspended' });
  await screen.findByText('Your account is suspended');

  await pressButton('Sign out');

  expect(await screen.findByText('Not sent yet: 1 message')).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const { restart } = await renderSettings();
  await pressButton(/^Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await screen.findByText('Einstellungen');

  await restart();

  expect(await screen.findByRole('tab', { name: 'Profil' })).toBeOnTheScreen();
});
