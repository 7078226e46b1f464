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
  await app.page.getByText('Spark packs', { exact: true }).evaluate((element) => element.scrollIntoView());
  await app.captureScreen('packs', { hasVariants: true });
  await app.page.getByText('Compare plans').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('comparison', { hasVariants: true });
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
    ['open', 'Nearlight Pro', 'purchasing'],
  ] as const;
  for (const [purchaseOutcome, text, name] of cases) {
    await setBillingState(app, { purchaseOutcome });
    await pressButton(app, /^Get Pro/);
    await captureWhenVisible(app, text, name);
  }
});

test('delayed payments', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await setBillingState(app, { purchaseOutcome: 'delay' });
  await app.navigate('Store', { feature: 'sparks' });
  await pressButton(app, /^Buy 15 Sparks/);
  await captureWhenVisible(app, 'Pending', 'delayed-pack');
  await pressButton(app, /^Get Plus/);
  await captureWhenVisible(app, /^You can choose a plan again/, 'delayed', { hasVariants: true });
  await app.page.evaluate(() => nearlight.fakes.billing.completeDelayedPayments());
  await captureWhenVisible(app, 'Continue', 'delayed-success');
});

test('the plan of another account', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await app.navigate('Store', {});
  await pressButton(app, /^Get Pro/);
  await pressButton(app, 'Continue');
  const secondUser = await createUser({ profile: { displayName: 'Noor' } });
  await app.signIn(secondUser);
  await app.page.getByRole('tab', { name: 'Profile' }).click();
  await expect(app.page.getByRole('heading', { name: /Noor/ })).toBeVisible();
  await app.navigate('Store', {});
  await pressButton(app, /^Get Pro/);
  await captureWhenVisible(app, /already pays for/, 'other-account', { hasVariants: true });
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

test('a downgrade', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await app.navigate('Store', { feature: 'invisible' });
  await pressButton(app, /^Get Pro/);
  await captureWhenVisible(app, 'You’re now invisible in Pulse', 'success-invisible', { hasVariants: true });
  await pressButton(app, 'Continue');
  await app.navigate('Store', { feature: 'profileColour' });
  await pressButton(app, /^Get Plus/);
  await captureWhenVisible(app, 'Switch to Plus?', 'downgrade', { hasVariants: true });
  await pressButton(app, 'Switch to Plus');
  await captureWhenVisible(app, 'Plan change scheduled', 'scheduled', { hasVariants: true });
  await pressButton(app, 'Continue');
  await app.navigate('Store', { feature: 'profileColour' });
  await captureWhenVisible(app, /^Starts on/, 'downgrade-scheduled');
  await scrollToEnd(app);
  await captureWhenVisible(app, /^Changes to Plus/, 'downgrade-plan');
});

test('a build without an app store', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await app.page.evaluate(() => nearlight.overrides.removeBilling());
  await app.navigate('Store', {});
  await captureWhenVisible(app, /^Purchases/, 'unsupported');
});
