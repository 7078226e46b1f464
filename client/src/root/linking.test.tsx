import { createUser } from '@nearlight/server/test/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { getStackRouteNames } from '../../test/push';
import { renderApp } from '../../test/renderApp';
import { waitForRoute } from '../../test/steps';
import { openMomentComposer } from '../stores/moments/momentSheetStore';

function setLaunchUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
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
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  act(() => handleUrl({ url: 'nearlight://sparks' }));

  await waitForRoute('Sparks');
  await waitFor(() => expect(screen.queryByText('New Moment')).toBeNull());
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
