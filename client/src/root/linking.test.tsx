import { createSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { getStackRouteNames } from '../../test/push';
import { renderApp } from '../../test/renderApp';
import { pressButton, waitForRoute } from '../../test/steps';
import { usePasskeyOfferStore } from '../stores/auth/passkeyOfferStore';
import { openMomentComposer } from '../stores/moments/momentSheetStore';
import { usePushHistoryStore } from '../stores/notifications/pushStore';
import { useDatingPromptStore } from '../stores/profile/datingPromptStore';

function setLaunchUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

function openLink(url: string) {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => handleUrl({ url }));
}

afterEach(() => setLaunchUrl(null));

it.each([
  { url: 'nearlight://sparks', stack: ['Pulse', 'Sparks'] },
  { url: 'nearlight://chats', stack: ['Chats'] },
  { url: 'nearlight://unknown/path', stack: ['Pulse'] },
  { url: 'nearlight://sparks?userId=1', stack: ['Pulse'] },
])('launches $url as $stack', async ({ url, stack }) => {
  setLaunchUrl(url);

  await renderApp({ user: await createUser() });

  await waitForRoute(stack.at(-1));
  expect(getStackRouteNames()).toEqual(stack);
});

it('opens the launch link only after sign-in', async () => {
  setLaunchUrl('nearlight://notifications');
  const app = await renderApp();
  await waitForRoute('Welcome');

  await app.signIn(await createUser());

  await waitForRoute('Notifications');
});

it('closes an open sheet when a link opens a screen', async () => {
  await renderApp({ user: await createUser() });
  act(openMomentComposer);
  await screen.findByText('New Moment');

  openLink('nearlight://sparks');

  await waitForRoute('Sparks');
  await waitFor(() => expect(screen.queryByText('New Moment')).toBeNull());
});

describe.each([
  {
    title: 'Two questions for Dating',
    launchApp: async () =>
      renderApp({ user: await createUser({ profile: { intentions: ['dating'], wasAskedDatingQuestions: false } }) }),
    isAnswered: () => useDatingPromptStore.getState().isClosed,
  },
  {
    title: 'Don’t miss their answer',
    async launchApp() {
      const user = await createUser();
      await createSpark(user, await createUser());
      const prepare = ({ fakes }) => fakes.push.store.setState({ permission: 'requestable' });
      await (await renderApp({ user, prepare })).navigate('Sparks');
    },
    isAnswered: () => usePushHistoryStore.getState().hasAnsweredOffer,
  },
  {
    title: 'Skip the code next time',
    async launchApp() {
      const prepare = ({ fakes }) => fakes.passkeyClient.setState({ isSupported: true });
      await (await renderApp({ user: await createUser(), prepare })).restart();
    },
    isAnswered: () => usePasskeyOfferStore.getState().isOfferClosed,
  },
])('the one-time prompt "$title"', ({ title, launchApp, isAnswered }) => {
  it('returns after a link has interrupted it', async () => {
    await launchApp();
    await screen.findByText(title);

    openLink('nearlight://help');

    await waitFor(() => expect(screen.queryByText(title, { includeHiddenElements: true })).toBeNull());
    expect(isAnswered()).toBe(false);
    await pressButton('Back');
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  it('goes back from a linked screen through its tab to Pulse with Android’s back button', async () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    const app = await renderApp({ user: await createUser() });
    await app.navigate('Tabs', { screen: 'Chats' });
    await app.navigate('Sparks');

    pressBack();
    await waitForRoute('Chats');
    pressBack();

    await waitForRoute('Pulse');
  });
}
