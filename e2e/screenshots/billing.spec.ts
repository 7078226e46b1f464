import type { FakeBillingState } from '@nearlight/dev/client/FakeBilling';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';
import type { App } from '../support/openApp';
import { captureWhenVisible, pressButton } from '../support/steps';

const setBillingState = ({ page }: App, state: Partial<FakeBillingState>) =>
  page.evaluate((change) => nearlight.fakes.billing.state.setState(change), state);

const scrollToEnd = ({ page }: App) =>
  page.getByRole('button', { name: 'Privacy' }).evaluate((element) => element.scrollIntoView());

test('the catalog', async ({ openApp }) => {
  const app = await openApp({ user: await createUser({ wallet: { packBalance: 3 } }) });
  await app.navigate('Store', {});
  await captureWhenVisible(app, 'Nearlight Pro', 'pro', { hasVariants: true });
  await scrollToEnd(app);
  await app.captureScreen('end', { hasVariants: true });

  for (const feature of ['advancedFilters', 'voiceMessages', 'ultraSparks']) {
    await pressButton(app, 'Close');
    await app.navigate('Store', { feature });
    await captureWhenVisible(app, 'Spark packs', `feature-${feature}`);
  }
});

// The small-de variant changes only the app's language, and prices follow the device.
test('prices on a German device', async ({ openApp }) => {
  const app = await openApp({ user: await createUser(), locale: 'de' });
  await app.navigate('Store', {});
  await expect(app.page.getByText('11,99 €', { exact: true })).toBeVisible();
  await app.captureScreen('pro-german-device');
});

test('loading and unavailable', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await setBillingState(app, { catalogOutcome: 'failure' });
  await app.navigate('Store', {});
  await captureWhenVisible(app, 'The store isn’t answering', 'unavailable');
  await setBillingState(app, { catalogOutcome: 'open' });
  await pressButton(app, 'Try again');
  await app.captureScreen('loading');
});

test('purchases that do not complete', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await app.navigate('Store', {});
  const cases = [
    ['cancel', 'Purchase cancelled', 'cancelled'],
    ['failure', 'The purchase didn’t go through', 'failed'],
    ['delay', 'Waiting for your payment', 'delayed'],
    ['open', 'Nearlight Pro', 'purchasing'],
  ] as const;
  for (const [purchaseOutcome, text, name] of cases) {
    await setBillingState(app, { purchaseOutcome });
    await pressButton(app, /^Get Pro/);
    await captureWhenVisible(app, text, name);
  }
});

test('a pending sync, success and the current plan', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await app.navigate('Tabs', { screen: 'Profile' });
  await pressButton(app, 'Nearlight Free');
  const stopFailures = await app.failRequests('syncPurchase');
  await pressButton(app, /^Get Pro/);
  await captureWhenVisible(app, 'Purchase pending', 'pending', { hasVariants: true });
  await stopFailures();
  await captureWhenVisible(app, 'Welcome to Nearlight Pro', 'success', { hasVariants: true });
  await pressButton(app, 'Continue');
  await captureWhenVisible(app, /^Renews on/, 'profile-plan');
  await pressButton(app, 'Nearlight Pro');
  await captureWhenVisible(app, 'Your current plan', 'current-plan');
  await pressButton(app, 'Restore purchases');
  await expect(app.page.getByText('Your purchases are restored')).toBeVisible();
  await scrollToEnd(app);
  await app.captureScreen('restored');
});

test('a plan change for the next renewal', async ({ openApp }) => {
  const app = await openApp({ user: await createUser({ tier: 'pro' }) });
  await app.navigate('Store', {});
  await expect(app.page.getByText('Ultra Sparks').first()).toBeVisible();
  await app.page.evaluate(() =>
    nearlight.overrides.setPurchaseProgress({ status: 'scheduled', productId: 'plus_1_month' }),
  );
  await captureWhenVisible(app, 'Continue', 'scheduled', { hasVariants: true });
});

test('a build without an app store', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await app.page.evaluate(() => nearlight.overrides.removeBilling());
  await app.navigate('Store', {});
  await captureWhenVisible(app, /^Purchases/, 'unsupported');
});
