import { DEFAULT_PAID_SETTINGS } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { createNearbyUser, getPulseFeed, HOME_CELL } from '../../test/presence';
import { createUser, getProfile } from '../../test/users';

const PRO_SETTINGS = [{ invisible: true }, { appearOffline: true }, { verifiedOnlySparks: true }];
const COLOUR_SETTING = { colour: 'aurora' } as const;

function refreshFeed(viewer) {
  return callFunction('refreshPulse', viewer, { cell: HOME_CELL });
}

describe('updatePaidSettings', () => {
  it.each([...PRO_SETTINGS, COLOUR_SETTING])('stores %j for a Pro user', async (changes) => {
    const user = await createUser({ tier: 'pro' });
    await callFunction('updatePaidSettings', user, changes);
    expect(await getProfile(user.id)).toMatchObject({ ...DEFAULT_PAID_SETTINGS, ...changes });
  });

  it('stores a colour for a Plus user', async () => {
    const user = await createUser({ tier: 'plus' });
    await callFunction('updatePaidSettings', user, COLOUR_SETTING);
    expect(await getProfile(user.id)).toMatchObject(COLOUR_SETTING);
  });

  it.each([
    ...PRO_SETTINGS.map((changes) => [changes, { tier: 'plus' }] as const),
    [COLOUR_SETTING, { tier: 'free' }] as const,
    [{ invisible: true }, { tier: 'pro', tierExpiresAt: 1 }] as const,
  ])('rejects %j from %j', async (changes, options) => {
    const user = await createUser(options);
    await expect(callFunction('updatePaidSettings', user, changes)).rejects.toMatchObject({ reason: 'tierRequired' });
    expect(await getProfile(user.id)).toMatchObject(DEFAULT_PAID_SETTINGS);
  });

  it('lets a user whose plan has expired switch a setting off', async () => {
    const user = await createUser({ tier: 'pro', tierExpiresAt: 1, profile: { invisible: true } });
    await callFunction('updatePaidSettings', user, { invisible: false });
    expect(await getProfile(user.id)).toMatchObject({ invisible: false });
  });

  it('removes an invisible user from every feed at once', async () => {
    const user = await createNearbyUser({ tier: 'pro' });
    const viewers = await Promise.all(Array.from({ length: 22 }, () => createUser()));
    for (const viewer of viewers) {
      await callFunction('refreshPulse', viewer, { cell: HOME_CELL, filters: { maxBand: 1 } });
    }

    await callFunction('updatePaidSettings', user, { invisible: true });

    const feeds = await Promise.all(viewers.map((viewer) => getPulseFeed(viewer.id)));
    expect(feeds.flatMap((feed) => feed.cards.map((card) => card.userId))).not.toContain(user.id);
  });

  it('lets an invisible user browse', async () => {
    const other = await createNearbyUser();
    const user = await createUser({ tier: 'pro', profile: { invisible: true } });
    expect((await refreshFeed(user)).userIds).toEqual([other.id]);
  });

  it('shows a user again without waiting for a heartbeat', async () => {
    const user = await createNearbyUser({ tier: 'pro', profile: { invisible: true } });
    await callFunction('updatePaidSettings', user, { invisible: false });
    expect((await refreshFeed(await createUser())).userIds).toEqual([user.id]);
  });

  it.each([
    [{ appearOffline: true }, { online: false }],
    [{ verifiedOnlySparks: true }, { requiresVerification: true }],
    [COLOUR_SETTING, COLOUR_SETTING],
  ])('shows %j to others as %j', async (changes, expectedCard) => {
    await callFunction('updatePaidSettings', await createNearbyUser({ tier: 'pro' }), changes);
    expect((await refreshFeed(await createUser())).cards).toMatchObject([expectedCard]);
  });
});
