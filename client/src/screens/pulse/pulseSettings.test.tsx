import { DAY_MS, getCellId } from '@nearlight/common';
import { callFunction } from '@nearlight/server/test/context';
import { getProfile } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createNeighbour,
  findCard,
  listCardNames,
  openPulse,
  position,
  pullToRefresh,
  queryCard,
  waitUntilLoaded,
} from '../../../test/pulse';
import { pressButton, waitForRoute } from '../../../test/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { usePulseStore } from '../../stores/pulse/pulseStore';

describe('with a profile that a moderator has hidden', () => {
  const hiddenUserOptions = { profile: { moderationState: 'hidden' } };

  it('shows a notice that opens the profile editor', async () => {
    await openPulse(hiddenUserOptions);
    await screen.findByText('Your profile is hidden');

    await pressButton('Edit profile');

    await waitForRoute('EditProfile');
  });

  it('omits the Visible chip', async () => {
    await openPulse(hiddenUserOptions);
    await screen.findByRole('button', { name: 'Filters' });

    expect(screen.queryByRole('button', { name: 'Go invisible' })).toBeNull();
  });
});

describe('filters', () => {
  it('lets a Free user filter by intention', async () => {
    await createNeighbour('Mira', 0, { profile: { intentions: ['dating'] } });
    await createNeighbour('Jonas');
    const { network } = await openPulse();
    await findCard('Jonas');

    await pressButton('Filters');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Dating' }));
    await pressButton('Show people');

    await waitFor(() => expect(network.getRequests('refreshPulse').at(-1).filters.intentions).toEqual(['dating']));
    expect(listCardNames()).toEqual(['Mira']);
  });

  it('opens the Store on the advanced filters for a Free user', async () => {
    await openPulse();
    await pressButton('Filters');
    await pressButton('See Plus');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Store', params: { feature: 'advancedFilters' } });
  });

  it('sends the age range of a Plus user', async () => {
    const { network } = await openPulse({ tier: 'plus' });
    await pressButton('Filters');
    fireEvent(screen.getByLabelText('From age'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await pressButton('Show people');
    await waitFor(() => expect(network.getRequests('refreshPulse').at(-1).filters).toMatchObject({ minAge: 19 }));
  });

  it('applies the minimum match at once, and sends it with the next search', async () => {
    await createNeighbour('Mira');
    await createNeighbour('Jonas', 15);
    const { network } = await openPulse({ tier: 'plus' });
    await findCard('Jonas');

    await pressButton('Filters');
    fireEvent.press(screen.getByRole('radio', { name: '90%+' }));
    await pressButton('Show people');

    expect(listCardNames()).toEqual(['Mira']);
    await waitFor(() => expect(network.getRequests('refreshPulse').at(-1).filters.minMatch).toBe(90));
  });

  it('ignores saved advanced filters after the subscription has ended', async () => {
    await createNeighbour('Mira');
    const { network } = await openPulse({ tier: 'plus', tierExpiresAt: Date.now() - 1 });
    await waitUntilLoaded();

    act(() => usePulseStore.setState(({ filters }) => ({ filters: { ...filters, verifiedOnly: true } })));
    pullToRefresh();

    await waitFor(() => expect(network.getRequests('refreshPulse')).toHaveLength(2));
    expect(network.getRequests('refreshPulse')[1].filters.verifiedOnly).toBe(false);
    expect(queryCard('Mira')).toBeOnTheScreen();
  });
});

describe('Plus and Pro', () => {
  it.each([
    ['free', false],
    ['plus', true],
  ])('for a %s viewer, a 100%% match has the gold frame: %p', async (tier, isGold) => {
    await createNeighbour('Mira');
    await openPulse({ tier });
    expect((await findCard('Mira')).props.accessibilityLabel.includes('A rare match')).toBe(isGold);
  });

  it('acceptance 6: a verified-only Pro user disables the Spark button for an unverified viewer', async () => {
    const target = await createNeighbour('Mira', 0, { tier: 'pro' });
    await callFunction('updatePaidSettings', target, { verifiedOnlySparks: true });
    await openPulse();

    fireEvent.press(await findCard('Mira'));

    expect(await screen.findByText(/takes Sparks only from verified members/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send Spark' })).toBeDisabled();
  });

  it("acceptance 7: a Pro user who toggles Invisible is absent from another user's refresh", async () => {
    const other = await createNeighbour('Jonas');
    const refreshAsOther = async () =>
      (await callFunction('refreshPulse', other, { cell: getCellId(position) })).userIds;
    const { user } = await openPulse({ tier: 'pro' });
    await waitUntilLoaded();
    expect(await refreshAsOther()).toEqual([user.id]);

    await pressButton('Go invisible');
    await screen.findByText('You’re invisible');

    expect(await refreshAsOther()).toEqual([]);
  });

  it('opens the Store on Invisible for a Plus user', async () => {
    await openPulse({ tier: 'plus' });
    await pressButton('Go invisible');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Store', params: { feature: 'invisible' } });
  });

  it.each([
    [2, false, /^Invisible ends on/],
    [4, false, 'You’re invisible'],
    [2, true, 'You’re invisible'],
  ])('with %d days of Pro left and tierWillRenew=%p, shows %s', async (dayCount, tierWillRenew, expectedText) => {
    const tierExpiresAt = Date.now() + dayCount * DAY_MS;
    await openPulse({ tier: 'pro', tierExpiresAt, tierWillRenew, profile: { invisible: true } });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  describe('in Settings', () => {
    async function openSettings(tier: string, prepare?) {
      const app = await openPulse({ tier }, prepare);
      await screen.findByRole('button', { name: 'Filters' });
      app.navigate('Settings');
      return app;
    }

    it('stores a switch', async () => {
      const { user } = await openSettings('pro');
      fireEvent.press(await screen.findByRole('switch', { name: 'Appear offline' }));
      await waitFor(async () => expect(await getProfile(user.id)).toMatchObject({ appearOffline: true }));
    });

    it('turns a switch back, with the cause, when saving fails', async () => {
      await openSettings('pro', ({ network }) => network.failRequests('updatePaidSettings'));
      fireEvent.press(await screen.findByRole('switch', { name: 'Invisible' }));
      await screen.findByText(/^No connection/);
      expect(screen.getByRole('switch', { name: 'Invisible' })).not.toBeChecked();
    });

    it('stores a profile colour', async () => {
      const { user } = await openSettings('plus');
      await pressButton(/^Profile colour/);
      fireEvent.press(screen.getByRole('radio', { name: 'Lagoon' }));
      await pressButton('Use this colour');
      await waitFor(async () => expect(await getProfile(user.id)).toMatchObject({ colour: 'lagoon' }));
    });

    it('opens the Store from a locked row', async () => {
      await openSettings('free');
      await pressButton('Verified Sparks only');
      expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { feature: 'verifiedOnlySparks' } });
    });
  });
});
