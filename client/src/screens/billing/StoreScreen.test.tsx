import { getUsers } from '@nearlight/server/src/account/collections';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { addStorePurchase } from '@nearlight/server/test/storeLedger';
import { createUser, getUser, getWallet } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';
import { signOut } from '../../services/account/signOut';

async function openStore(params = {}, options = {}) {
  const user = options.user ?? (await createUser());
  const app = await renderApp({ user, ...options });
  await app.navigate('Store', params);
  return { app, user, billing: app.fakes.billing };
}

async function buyPro() {
  await pressButton('Get Pro for €71.90 a year');
  await screen.findByText('Welcome to Nearlight Pro');
  await pressButton('Continue');
}

describe('the catalog', () => {
  it('shows the store’s prices for every term', async () => {
    await openStore();

    await screen.findByRole('radio', { name: '12 months, €71.90, €5.99/month, Save 50%', checked: true });
    fireEvent.press(screen.getByRole('radio', { name: /^3 months/ }));

    expect(screen.getByRole('button', { name: 'Get Pro for €26.99 a quarter' })).toBeOnTheScreen();
  });

  it('formats prices by the device’s locale, not by the app’s language', async () => {
    // The app has no French, and falls back to English.
    await openStore({}, { languageCode: 'fr' });

    expect(await screen.findByRole('radio', { name: /^12 months, 71,90\s€, 5,99\s€\/month/ })).toBeOnTheScreen();
  });

  it('opens on the plan that has the feature', async () => {
    await openStore({ feature: 'advancedFilters' });

    await screen.findByRole('tab', { name: 'Plus', selected: true });
  });

  it('offers a retry when the store does not answer', async () => {
    const prepare = ({ fakes }) => fakes.billing.state.setState({ catalogOutcome: 'failure' });
    const { billing } = await openStore({}, { prepare });
    await screen.findByText('The store isn’t answering');

    billing.state.setState({ catalogOutcome: 'success' });
    await pressButton('Try again');

    await screen.findByText('Nearlight Pro');
  });

  it('says that purchases are unavailable without the native module', async () => {
    await openStore({}, { services: { billing: null } });

    await screen.findByText('Purchases are unavailable');
  });

  it('leads to the store’s settings for a plan that will not renew', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const user = await createUser();
    await callFunction('syncPurchase', user, await addStorePurchase(user.id, 'pro_1_month'));
    await getUsers(database).doc(user.id).update({ tierWillRenew: false });
    await openStore({ feature: 'invisible' }, { user });

    await pressButton('Turn renewal back on');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/account\/subscriptions$/));
  });

  it('sells no second subscription to a subscriber of the other store', async () => {
    const user = await createUser();
    await callFunction('syncPurchase', user, {
      ...(await addStorePurchase(user.id, 'plus_1_month')),
      store: 'appStore',
    });

    await openStore({}, { user });

    await screen.findByText('Your plan runs through App Store. Change it there.');
    expect(screen.getByRole('button', { name: /^Get Pro/ })).toBeDisabled();
  });
});

describe('a purchase', () => {
  it('grants the plan and returns to the previous screen', async () => {
    const { user } = await openStore();

    await buyPro();

    await waitForRoute('Pulse');
    expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
  });

  it('replaces the current subscription', async () => {
    const { app, user } = await openStore();
    await buyPro();
    await app.navigate('Store', { feature: 'profileColour' });

    await pressButton(/^Get Plus/);

    await screen.findByText('Welcome to Nearlight Plus');
    expect(await getUser(user.id)).toMatchObject({ tier: 'plus' });
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['failure', 'The purchase didn’t go through'],
  ] as const)('that ends in %s says so and syncs nothing', async (purchaseOutcome, title) => {
    const { app, billing } = await openStore();
    billing.state.setState({ purchaseOutcome });

    await pressButton(/^Buy 5 Sparks/);

    await screen.findByText(title);
    expect(app.network.getRequests('syncPurchase')).toEqual([]);
  });

  it('that is delayed is granted when the payment completes', async () => {
    const { billing } = await openStore();
    billing.state.setState({ purchaseOutcome: 'delay' });
    await pressButton(/^Buy 15 Sparks/);
    await screen.findByText('Waiting for your payment');

    await billing.completeDelayedPayments();

    await screen.findByText('15 Sparks added');
  });

  it('is pending, and unfinished at the store, until its sync succeeds', async () => {
    const { app, billing } = await openStore();
    const stopFailures = app.network.failRequests('syncPurchase');
    await pressButton(/^Buy 5 Ultra Sparks/);
    await screen.findByText('Purchase pending');
    expect(await billing.readTransactions()).toMatchObject([{ isFinished: false }]);

    stopFailures();
    await pressButton('Retry');

    await screen.findByText('5 Ultra Sparks added');
    expect(await billing.readTransactions()).toEqual([]);
  });

  it('survives the app being closed before its sync, and is granted once', async () => {
    const { app, user, billing } = await openStore();
    const stopFailures = app.network.failRequests('syncPurchase');
    await pressButton(/^Buy 5 Sparks/);
    await waitFor(() => expect(app.network.getRequests('syncPurchase')).not.toEqual([]));

    await app.restart(stopFailures);

    await screen.findByText('5 Sparks added to your account');
    expect(await getWallet(user.id)).toMatchObject({ packBalance: 5 });
    expect(await billing.readTransactions()).toEqual([]);
  });

  it('survives a sign-out before its sync', async () => {
    const { app, user } = await openStore();
    const stopFailures = app.network.failRequests('syncPurchase');
    await pressButton(/^Buy 5 Sparks/);
    await waitFor(() => expect(app.network.getRequests('syncPurchase')).not.toEqual([]));
    await signOut();
    await waitForRoute('Welcome');

    stopFailures();
    await app.signIn(user);

    await screen.findByText('5 Sparks added to your account');
  });

  it.each(['expire', 'refund'] as const)('returns the user to Free after the store’s %s', async (change) => {
    const { app, billing } = await openStore();
    await buyPro();
    await app.navigate('Store', {});
    await screen.findByText(/^Renews on/);

    await billing.changePurchase(change);

    await screen.findByText('Nearlight Free');
  });
});

describe('Restore purchases', () => {
  async function restoreAsAnotherUser(afterSignOut: (buyer) => Promise<unknown>) {
    const { app, user: buyer } = await openStore();
    await buyPro();
    await signOut();
    await waitForRoute('Welcome');
    await afterSignOut(buyer);
    const user = await createUser();
    await app.signIn(user);
    await waitForRoute('Pulse');
    await app.navigate('Store', {});
    await pressButton('Restore purchases');
    return user;
  }

  it('says when there is nothing to restore', async () => {
    await openStore();

    await pressButton('Restore purchases');

    await screen.findByText('This store account has nothing to restore');
  });

  it('rejects the subscription of an account that exists', async () => {
    const user = await restoreAsAnotherUser(async () => {});

    await screen.findByText('This purchase belongs to another Nearlight account.');
    expect(await getUser(user.id)).toMatchObject({ tier: 'free' });
  });

  it('moves the subscription of a deleted account', async () => {
    const user = await restoreAsAnotherUser((buyer) =>
      callFunction('deleteAccount', buyer, { confirmation: 'DELETE' }),
    );

    await screen.findByText('Your purchases are restored');
    expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
  });
});
