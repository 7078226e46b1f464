import { loadRelease1 } from '@nearlight/server/test/release1';
import { listSentSparks } from '@nearlight/server/test/sparks';
import { getWallet } from '@nearlight/server/test/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { waitForMessages } from '../test/chat';
import { renderApp } from '../test/renderApp';
import { listBlocks } from '../test/safetySheet';
import { useSparksStore } from './stores/sparks/sparksStore';

async function openRelease1({ hasSavedState, isOffline = false }) {
  const { storage, position, userIds, chatId } = await loadRelease1();
  const user = { id: userIds.Sam };
  const app = await renderApp({ user, position });
  if (hasSavedState) {
    await app.restart(async () => {
      if (isOffline) await app.goOffline();
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]));
    });
  }
  return { app, user, userIds, chatId };
}

/** Visits each screen, and finds what 1.1.0 showed there. */
async function findListedData({ app, chatId }) {
  await app.navigate('Tabs', { screen: 'Moments' });
  await screen.findByText('Sunrise swim tomorrow?');
  await screen.findByRole('button', { name: 'Show 1 reply' });
  await app.navigate('Tabs', { screen: 'Chats' });
  await screen.findByRole('button', { name: /^Mira, / });
  await app.navigate('Sparks');
  await screen.findByText(/Theo/);
  await app.navigate('Notifications');
  await screen.findByText(/Jonas/);
  await app.navigate('BlockedList');
  await screen.findByText('Kenji');
  await app.navigate('Conversation', { chatId });
  await screen.findByText('Which lake do you swim in?');
  await screen.findByText('The coldest one.');
}

describe('Firestore data of 1.1.0', () => {
  it('shows on every screen of a new installation', async () => {
    const scenario = await openRelease1({ hasSavedState: false });

    await findListedData(scenario);

    expect(screen.getByText('Are you coming?')).toBeOnTheScreen();
    expect(await getWallet(scenario.user.id)).toMatchObject({ packBalance: 7, ultraBalance: 2 });
  });
});

describe('the saved state of 1.1.0', () => {
  it('shows its lists offline', async () => {
    const scenario = await openRelease1({ hasSavedState: true, isOffline: true });
    await screen.findAllByLabelText(/^Noor, /);

    await findListedData(scenario);

    expect(screen.getByText('Queued before the update')).toBeOnTheScreen();
  });

  it('keeps its drafts', async () => {
    const { app, chatId, userIds } = await openRelease1({ hasSavedState: true, isOffline: true });

    await app.navigate('Tabs', { screen: 'Moments' });
    await screen.findByText('A draft of a Moment');
    await app.navigate('Conversation', { chatId });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
    expect(useSparksStore.getState().ultraDrafts[userIds.Jonas]).toBe('A draft of an Ultra Spark');
  });

  it('delivers its queued message, Spark and block', async () => {
    const { user, userIds, chatId } = await openRelease1({ hasSavedState: true });

    await waitForMessages(chatId, [{ body: 'Queued before the update', senderId: user.id }], 3);
    await waitFor(async () => expect(await listSentSparks(user)).toMatchObject([{ toId: userIds.Noor }]));
    await waitFor(async () =>
      expect(await listBlocks(user)).toContainEqual(expect.objectContaining({ blockedId: userIds.Elif })),
    );
  });
});
