import { callFunction } from '../../test/context';
import { BLOCKED_WORD, PENDING_WORD } from '../../test/fixedModeration';
import { createOnboardingUser, createUser, getProfile, getUser } from '../../test/users';

const PROFILE_FIELDS = {
  displayName: 'Mira',
  bio: 'Bookbinder by day.',
  interests: ['hiking', 'books', 'coffee'],
  intentions: ['dating'],
  languages: ['en'],
};

function saveProfile(user, fields = {}) {
  return callFunction('saveProfile', user, { ...PROFILE_FIELDS, ...fields });
}

it('activates the account at the first save', async () => {
  const user = await createOnboardingUser({ birthDate: '1996-05-17' });

  await saveProfile(user, { acceptsTerms: true });

  expect(await getUser(user.id)).toMatchObject({ status: 'active', termsAcceptedAt: expect.any(Number) });
});

it('refuses the first save without accepted terms', async () => {
  const user = await createOnboardingUser({ birthDate: '1996-05-17' });

  await expect(saveProfile(user)).rejects.toMatchObject({ reason: 'termsNotAccepted' });
});

it('refuses a save before the age gate', async () => {
  await expect(saveProfile(await createOnboardingUser(), { acceptsTerms: true })).rejects.toMatchObject({
    reason: 'birthDateRequired',
  });
});

it.each(['displayName', 'bio'])('refuses a blocked word in %s and names the field', async (field) => {
  await expect(saveProfile(await createUser(), { [field]: BLOCKED_WORD })).rejects.toMatchObject({
    reason: 'contentBlocked',
    details: { field },
  });
});

it('publishes a doubtful bio as pending', async () => {
  const user = await createUser();

  await saveProfile(user, { bio: PENDING_WORD });

  expect(await getProfile(user.id)).toMatchObject({ bio: PENDING_WORD, moderationState: 'pending' });
});

it('keeps a hidden profile hidden when its text is saved unchanged', async () => {
  const user = await createUser({ profile: { ...PROFILE_FIELDS, moderationState: 'hidden' } });

  await saveProfile(user, { languages: ['de'] });

  expect(await getProfile(user.id)).toMatchObject({ moderationState: 'hidden' });
});

it('queues a hidden profile again when its text is rewritten', async () => {
  const user = await createUser({ profile: { ...PROFILE_FIELDS, moderationState: 'hidden' } });

  await saveProfile(user, { bio: 'Something new' });

  expect(await getProfile(user.id)).toMatchObject({ moderationState: 'pending' });
});

it('stores a name without surrounding spaces or line breaks', async () => {
  const user = await createUser();

  await saveProfile(user, { displayName: '  Mira\n Lind ' });

  expect(await getProfile(user.id)).toMatchObject({ displayName: 'Mira Lind' });
});

it.each([
  [{ displayName: ' \u200B\u200D ' }, 'textEmpty'],
  [{ displayName: 'M' }, 'textTooShort'],
  [{ bio: 'a'.repeat(301) }, 'textTooLong'],
  [{ interests: ['hiking', 'books'] }, 'invalidRequest'],
  [{ interests: ['hiking', 'hiking', 'hiking'] }, 'invalidRequest'],
  [{ intentions: [] }, 'invalidRequest'],
  [{ languages: ['klingon'] }, 'invalidRequest'],
])('refuses invalid fields, case %#', async (fields, reason) => {
  await expect(saveProfile(await createUser(), fields)).rejects.toMatchObject({ reason });
});

it('ignores paid settings in the request', async () => {
  const user = await createUser();

  await saveProfile(user, { invisible: true, colour: 'aurora' });

  expect(await getProfile(user.id)).toMatchObject({ invisible: false, colour: null });
});

it('keeps the stored paid settings', async () => {
  const user = await createUser({ tier: 'pro', profile: { invisible: true } });

  await saveProfile(user);

  expect(await getProfile(user.id)).toMatchObject({ invisible: true });
});
