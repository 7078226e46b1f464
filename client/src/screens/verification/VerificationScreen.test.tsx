import { HOUR_MS } from '@nearlight/common';
import { createUser, getUser } from '@nearlight/server/test/users';
import { seedFailedVerification } from '@nearlight/server/test/verification';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import { useSessionStore } from '../../stores/account/sessionStore';

let user;

beforeEach(async () => {
  user = await createUser();
});

async function openProfileTab(prepare = undefined) {
  const app = await renderApp({ user, prepare });
  app.navigate('Tabs', { screen: 'Profile' });
  return app;
}

async function startCheck(prepare = undefined) {
  const app = await openProfileTab(prepare);
  await pressButton('Get verified');
  await pressButton('Start the check');
  return app;
}

async function takePictures() {
  for (const stepNumber of [1, 2, 3, 4]) {
    await screen.findByText(new RegExp(`^Step ${stepNumber} of`));
    await pressButton('Take picture');
  }
}

it('acceptance 8: a retry on the profile makes the state pending and runs a new check', async () => {
  const app = await startCheck(({ fakes }) => fakes.selfieCamera.setState({ subject: 'stillPhoto' }));
  await takePictures();
  await screen.findByRole('heading', { name: 'Your head turns didn’t match' });
  app.fakes.selfieCamera.setState({ subject: 'cooperative' });
  await pressButton('Back');
  await screen.findByText('Verification failed');
  const observedStates = [];
  const unsubscribe = useSessionStore.subscribe((state) => observedStates.push(state.user?.verificationState));

  await pressButton('Try verification again');
  await takePictures();

  await screen.findByRole('heading', { name: 'You’re verified' });
  unsubscribe();
  expect([...new Set(observedStates)].slice(-2)).toEqual(['pending', 'verified']);
});

it('adds a depth scan on a phone with a depth sensor', async () => {
  await startCheck(({ fakes }) => fakes.depthScanner.setState({ surface: 'plane' }));

  await takePictures();
  await pressButton('Start 3D scan');

  expect(await screen.findByRole('heading', { name: 'The 3D scan found no face' })).toBeOnTheScreen();
});

it('verifies by the selfie alone after a failed depth check', async () => {
  await seedFailedVerification(user, { failure: 'noDepthRelief', hasDepthCheckFailed: true });
  await openProfileTab(({ fakes }) => fakes.depthScanner.setState({ surface: 'plane' }));
  await pressButton('Try verification again');

  await takePictures();

  expect(await screen.findByRole('heading', { name: 'You’re verified' })).toBeOnTheScreen();
});

it('continues with the selfie alone after the depth sensor fails', async () => {
  const depthScanner = { isAvailable: () => true, scanDepthGrid: () => Promise.reject(new Error('Sensor timeout.')) };
  const app = await renderApp({ user, services: { depthScanner } });
  app.navigate('VerificationCapture');
  await takePictures();
  await pressButton('Start 3D scan');

  await pressButton('Try again');

  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
});

it('sends the same frames again after a failed upload', async () => {
  const { network } = await startCheck();
  const restoreUploads = network.failRequests('uploadMedia');
  await takePictures();
  await screen.findByRole('heading', { name: 'Your selfie wasn’t sent' });

  restoreUploads();
  await pressButton('Send again');

  await screen.findByRole('heading', { name: 'You’re verified' });
  expect((await getUser(user.id)).verified).toBe(true);
});

it('saves no media key on the device', async () => {
  const app = await startCheck();
  app.network.holdRequests('submitVerification');
  await takePictures();

  await waitFor(() => expect(app.network.getRequests('submitVerification')).toHaveLength(1));

  const [{ frameKeys }] = app.network.getRequests('submitVerification');
  expect(JSON.stringify(await app.readStorage())).not.toContain(frameKeys[0]);
});

it('offers Settings when the camera permission is denied', async () => {
  await startCheck(({ fakes }) => fakes.selfieCamera.setState({ permission: 'denied' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('starts the capture on return when the camera was allowed in Settings', async () => {
  const app = await startCheck(({ fakes }) => fakes.selfieCamera.setState({ permission: 'denied' }));
  await pressButton('Open Settings');

  await app.moveToBackground();
  app.fakes.selfieCamera.setState({ permission: 'granted' });
  await app.moveToForeground();

  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
});

it('announces the pose on iOS, and leaves it to the live region on Android', async () => {
  await startCheck();

  await screen.findByText('Step 1 of 4');

  const isAnnounced = () =>
    AccessibilityInfo.announceForAccessibility.mock.calls.flat().includes('Look straight ahead');
  await waitFor(() => expect(isAnnounced()).toBe(Platform.OS === 'ios'));
});

it('disables the retry after five retries in a day', async () => {
  await seedFailedVerification(user, { retryTimes: Array(5).fill(Date.now() - 20.5 * HOUR_MS) });

  await openProfileTab();

  expect(await screen.findByText('No retries left. You can try again in 3 h.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try verification again' })).toBeDisabled();
});
