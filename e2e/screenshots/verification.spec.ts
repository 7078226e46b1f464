import { HOUR_MS } from '@nearlight/common';
import { createUser } from '@nearlight/server/test/users';
import { seedFailedVerification } from '@nearlight/server/test/verification';
import { expect, test } from '../support/fixtures';

/** Delays calls of the function until the result is called. */
async function pauseRequests(page, name: string): Promise<() => void> {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(`**/${name}`, (route) => released.then(() => route.continue()));
  return releaseRequests;
}

async function openProfileTab(openApp, user) {
  const app = await openApp({ user });
  await app.navigate('Tabs', { screen: 'Profile' });
  const press = (name: string) => app.page.getByRole('button', { name, exact: true }).last().click();

  return {
    ...app,
    press,
    waitForHeading: (name: string) => expect(app.page.getByRole('heading', { name })).toBeVisible({ timeout: 30_000 }),
    async takePictures(stepNumbers = [1, 2, 3, 4]) {
      for (const stepNumber of stepNumbers) {
        await expect(app.page.getByText(`Step ${stepNumber} of`)).toBeVisible();
        await press('Take picture');
      }
    },
  };
}

test('a passed check', async ({ openApp }) => {
  const { page, press, takePictures, waitForHeading, captureScreen } = await openProfileTab(
    openApp,
    await createUser(),
  );
  await page.evaluate(() => nearlight.fakes.depthScanner.setState({ surface: 'head' }));
  await captureScreen('card');
  await press('Get verified');
  await captureScreen('intro', { hasVariants: true });

  await press('Start the check');
  await waitForHeading('Look straight ahead');
  await captureScreen('capture-front');
  await takePictures([1]);
  await waitForHeading('Turn to your');
  await captureScreen('capture-turn', { hasVariants: true });
  await takePictures([2, 3, 4]);
  await waitForHeading('Now the 3D scan');
  await captureScreen('capture-depth');

  const releaseUploads = await pauseRequests(page, 'uploadMedia');
  const releaseCheck = await pauseRequests(page, 'submitVerification');
  await press('Start 3D scan');
  await waitForHeading('Sending your selfie');
  await captureScreen('uploading');
  releaseUploads();
  await waitForHeading('Checking your selfie');
  await captureScreen('pending');
  releaseCheck();
  await waitForHeading('You’re verified');
  await captureScreen('verified', { hasVariants: true });
  await press('Done');
  await captureScreen('card-verified');
});

test('a failed check', async ({ openApp }) => {
  const user = await createUser();
  await seedFailedVerification(user);
  const { page, press, takePictures, waitForHeading, captureScreen, failRequests } = await openProfileTab(
    openApp,
    user,
  );
  await expect(page.getByText('A picture was blurred')).toBeVisible();
  await captureScreen('card-failed', { hasVariants: true });

  await page.evaluate(() => nearlight.fakes.selfieCamera.setState({ subject: 'stillPhoto' }));
  const restoreUploads = await failRequests('uploadMedia');
  await press('Try verification again');
  await takePictures();
  await waitForHeading('Your selfie wasn’t sent');
  await captureScreen('upload-failed');

  await restoreUploads();
  await press('Send again');
  await waitForHeading('Your head turns didn’t match');
  await captureScreen('failed', { hasVariants: true });
});

test('no retry left', async ({ openApp }) => {
  const user = await createUser();
  await seedFailedVerification(user, { failure: 'tooDark', retryTimes: Array(5).fill(Date.now() - 2 * HOUR_MS) });
  const { press, waitForHeading, captureScreen } = await openProfileTab(openApp, user);

  await press('Verification failed');
  await waitForHeading('It was too dark');
  await captureScreen('retries-used');
});

test('camera problems', async ({ openApp }) => {
  const { page, navigate, press, waitForHeading, captureScreen } = await openProfileTab(openApp, await createUser());
  await page.evaluate(() => nearlight.fakes.selfieCamera.setState({ permission: 'denied' }));
  await navigate('VerificationCapture');
  await waitForHeading('Nearlight needs the camera');
  await captureScreen('permission-denied');

  await page.evaluate(() => nearlight.fakes.selfieCamera.setState({ permission: 'granted', isBroken: true }));
  await press('Try again');
  await waitForHeading('The camera didn’t respond');
  await captureScreen('camera-failed');
});
