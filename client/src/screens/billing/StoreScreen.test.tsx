import { callFunction } from '@nearlight/server/test/context';
import { addStorePurchase } from '@nearlight/server/test/storeLedger';
import { createUser, getProfile, getUser, getWallet } from '@nearlight/server/test/users';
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

async function signInAsAnotherUser(afterSignOut: (buyer) => Promise<unknown> = async () => {}) {
  const { app, user: buyer } = await openStore();
  await buyPro();
  await signOut();
  await waitForRoute('Welcome');
  await afterSignOut(buyer);
  const user = await createUser();
  await app.signIn(user);
  await waitForRoute('Pulse');
  await app.navigate('Store', {});
  return { buyer, user };
}

const deleteAccount = (user) => callFunction('deleteAccount', user, { confirmation: 'DELETE' });

describe('the catalog', () => {
  it('lists the terms from the shortest to the longest', async () => {
    await openStore();

    const options = await screen.findAllByRole('radio');

    expect(options.map((option) => parseInt(option.props.accessibilityLabel))).toEqual([1, 3, 12]);
  });

  it('compares Free, Plus and Pro', async () => {
    await openStore();

    expect(await screen.findByLabelText('Sparks a day: Free 5, Plus 20, Pro unlimited')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profile colour: Plus and Pro')).toBeOnTheScreen();
    expect(screen.getByLabelText('Read receipts with other Pro members: Pro')).toBeOnTheScreen();
  });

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

  it('offers a retry when the store does not respond', async () => {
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
    await callFunction('syncPurchase', user, await addStorePurchase(user.id, 'pro_1_month', { willRenew: false }));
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

  it('of Pro replaces Plus without waiting for the renewal', async () => {
    const { app, user } = await openStore({ feature: 'profileColour' });
    await pressButton(/^Get Plus/);
    await pressButton('Continue');
    await app.navigate('Store', {});

    await buyPro();

    expect(await getUser(user.id)).toMatchObject({ tier: 'pro', fallbackPlan: null });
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

describe('a change from Pro to Plus', () => {
  async function selectPlusAsPro() {
    const context = await openStore();
    await buyPro();
    await callFunction('updatePaidSettings', context.user, { invisible: true });
    await context.app.navigate('Store', { feature: 'profileColour' });
    await pressButton(/^Get Plus/);
    return context;
  }

  it('warns that Invisible ends, before anything is bought', async () => {
    const { billing } = await selectPlusAsPro();

    expect(await screen.findByText('Invisible will switch off')).toBeOnTheScreen();
    expect(await billing.readTransactions()).toMatchObject([{ productId: 'pro_12_months', isFinished: true }]);
  });

  it('keeps Pro and Invisible for the paid term', async () => {
    const { user } = await selectPlusAsPro();

    await pressButton('Switch to Plus');

    await screen.findByText('Plan change scheduled');
    expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
    expect(await getProfile(user.id)).toMatchObject({ invisible: true });
  });

  it('takes effect at the renewal', async () => {
    const { user, billing } = await selectPlusAsPro();
    await pressButton('Switch to Plus');
    await screen.findByText('Plan change scheduled');

    await billing.changePurchase('renew');

    expect(await getUser(user.id)).toMatchObject({ tier: 'plus' });
  });
});

describe('a delayed payment for a plan', () => {
  async function delayPayment(params = {}) {
    const context = await openStore(params);
    context.billing.state.setState({ purchaseOutcome: 'delay' });
    await pressButton(/^Get Pro/);
    await screen.findByText('Waiting for your payment');
    return context;
  }

  it('takes the other plans off sale too', async () => {
    await delayPayment();

    fireEvent.press(screen.getByRole('tab', { name: 'Plus' }));

    expect(screen.getByRole('button', { name: /^Get Plus/ })).toBeDisabled();
  });

  it('is remembered after a restart', async () => {
    const { app } = await delayPayment();

    await app.restart();
    await app.navigate('Store', {});

    await screen.findByText('Waiting for your payment');
    expect(await screen.findByRole('button', { name: /^Get Pro/ })).toBeDisabled();
  });

  it('puts the plans on sale again once the store has declined it', async () => {
    const { app, billing } = await delayPayment();
    await pressButton('Close');

    await billing.declineDelayedPayments();
    await app.navigate('Store', {});

    expect(await screen.findByRole('button', { name: /^Get Pro/, disabled: false })).toBeOnTheScreen();
  });

  it('turns the requested switch on when it completes while the app is closed', async () => {
    const { app, user, billing } = await delayPayment({ feature: 'appearOffline' });

    await app.restart(billing.completeDelayedPayments);

    await waitFor(async () => expect(await getProfile(user.id)).toMatchObject({ appearOffline: true }));
  });
});

describe('Go invisible on Free', () => {
  it('makes the user invisible after the purchase of Pro', async () => {
    const user = await createUser();
    await renderApp({ user });
    await pressButton(/^Go invisible/);

    await pressButton(/^Get Pro/);

    await screen.findByText('You’re now invisible in Pulse');
    expect(await getProfile(user.id)).toMatchObject({ invisible: true });
  });

  it('is forgotten when the Store closes without a purchase', async () => {
    const { app } = await openStore({ feature: 'invisible' });
    await pressButton('Close');
    await app.navigate('Store', {});

    await buyPro();

    expect(app.network.getRequests('updatePaidSettings')).toEqual([]);
  });
});

describe('a second account on the phone', () => {
  it('cannot end the first one’s plan by buying', async () => {
    const { buyer } = await signInAsAnotherUser();

    await pressButton(/^Get Pro/);

    await screen.findByText(/already pays for the plan of another Nearlight account/);
    expect(await getUser(buyer.id)).toMatchObject({ tier: 'pro' });
  });

  it('gets the running plan of a deleted account instead of buying again', async () => {
    const { user } = await signInAsAnotherUser(deleteAccount);
    fireEvent.press(await screen.findByRole('tab', { name: 'Plus' }));

    await pressButton(/^Get Plus/);

    await screen.findByText('Welcome to Nearlight Pro');
    expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
  });
});

describe('Restore purchases', () => {
  it('says when there is nothing to restore', async () => {
    await openStore();

    await pressButton('Restore purchases');

    await screen.findByText('This store account has nothing to restore');
  });

  it('rejects the subscription of an account that exists', async () => {
    const { user } = await signInAsAnotherUser();

    await pressButton('Restore purchases');

    await screen.findByText('This purchase belongs to another Nearlight account.');
    expect(await getUser(user.id)).toMatchObject({ tier: 'free' });
  });

  it('moves the subscription of a deleted account', async () => {
    const { user } = await signInAsAnotherUser(deleteAccount);

    await pressButton('Restore purchases');

    await screen.findByText('Your purchases are restored');
    expect(await getUser(user.id)).toMatchObject({ tier: 'pro' });
  });
});
