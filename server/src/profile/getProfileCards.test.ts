import { callFunction } from '../../test/context';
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
