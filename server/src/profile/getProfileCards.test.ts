import { MINUTE_MS, SECOND_MS } from '@nearlight/common';
import { createChat } from '../../test/chats';
import { callFunction } from '../../test/context';
import { createNearbyUser } from '../../test/presence';
import { createUser } from '../../test/users';

async function getCard(viewer, target, options = {}) {
  const { cards } = await callFunction('getProfileCards', viewer, { userIds: [target.id] }, options);
  return cards[0];
}

it('returns the public fields and nothing else', async () => {
  const target = await createUser({ birthDate: '1997-06-01', verified: true, tier: 'pro' });

  expect(await getCard(await createUser(), target, { now: Date.parse('2027-01-10T12:00Z') })).toEqual({
    userId: target.id,
    displayName: 'Sam',
    bio: 'Early swimmer, late reader.',
    interests: ['hiking', 'books', 'coffee'],
    intentions: ['friendship'],
    languages: ['en'],
    gender: null,
    colour: null,
    age: 29,
    verified: true,
    online: false,
    requiresVerification: false,
  });
});

it.each(['onboarding', 'ineligible', 'suspended', 'deleted'])('omits a user with status=%s', async (status) => {
  expect(await getCard(await createUser(), await createUser({ status }))).toBeUndefined();
});

it('omits a hidden profile', async () => {
  expect(
    await getCard(await createUser(), await createUser({ profile: { moderationState: 'hidden' } })),
  ).toBeUndefined();
});

it('omits each of two users from the other after a block', async () => {
  const [blocker, blocked] = await Promise.all([createUser(), createUser()]);

  await callFunction('blockUser', blocker, { userId: blocked.id });

  expect([await getCard(blocker, blocked), await getCard(blocked, blocker)]).toEqual([undefined, undefined]);
});

it.each([
  [false, true],
  [true, false],
])(
  'shows a viewer with verified=%s requiresVerification=%s for a verified-only user',
  async (verified, requiresVerification) => {
    const target = await createUser({ tier: 'pro', profile: { verifiedOnlySparks: true } });

    expect(await getCard(await createUser({ verified }), target)).toMatchObject({ requiresVerification });
  },
);

it('drops paid settings as soon as the subscription has expired', async () => {
  const profile = { colour: 'aurora', verifiedOnlySparks: true };
  const target = await createUser({ tier: 'pro', tierExpiresAt: Date.now() - 1, profile });

  expect(await getCard(await createUser(), target)).toMatchObject({ colour: null, requiresVerification: false });
});

it('removes Dating from the card of a user who does not fit the viewer', async () => {
  const viewer = await createUser({ profile: { intentions: ['dating'], gender: 'woman' } });
  const target = await createUser({ profile: { intentions: ['dating', 'chat'], datingGenders: ['man'] } });

  expect(await getCard(viewer, target)).toMatchObject({ intentions: ['chat'] });
});

describe("the caller's own card", () => {
  it('keeps Dating when their datingGenders exclude their own gender', async () => {
    const user = await createUser({ profile: { intentions: ['dating'], gender: 'woman', datingGenders: ['man'] } });

    expect(await getCard(user, user)).toMatchObject({ intentions: ['dating'] });
  });

  it('does not require verification', async () => {
    const user = await createUser({ tier: 'pro', profile: { verifiedOnlySparks: true } });

    expect(await getCard(user, user)).toMatchObject({ requiresVerification: false });
  });
});

describe('the online dot', () => {
  const MINUTE_START = Date.parse('2027-01-10T12:00Z');

  it.each([0, 30, 59])('of a user last active at second %d goes out at the same whole minute', async (second) => {
    const target = await createNearbyUser({ presence: { updatedAt: MINUTE_START + second * SECOND_MS } });
    const viewer = await createUser();
    const offlineAt = MINUTE_START + 6 * MINUTE_MS;

    const cards = await Promise.all([offlineAt - 1, offlineAt].map((now) => getCard(viewer, target, { now })));

    expect(cards).toMatchObject([{ online: true }, { online: false }]);
  });

  it('of an invisible user is hidden outside a chat', async () => {
    const target = await createNearbyUser({ tier: 'pro', profile: { invisible: true } });

    expect(await getCard(await createUser(), target)).toMatchObject({ online: false });
  });

  it('of an invisible user is shown to a chat partner', async () => {
    const [viewer, target] = [
      await createUser(),
      await createNearbyUser({ tier: 'pro', profile: { invisible: true } }),
    ];
    await createChat(viewer, target);

    expect(await getCard(viewer, target)).toMatchObject({ online: true });
  });
});
