import { callFunction } from '../../test/context';
import { database } from '../../test/database';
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

it('rejects the first save without accepted terms', async () => {
  const user = await createOnboardingUser({ birthDate: '1996-05-17' });

  await expect(saveProfile(user)).rejects.toMatchObject({ reason: 'termsNotAccepted' });
});

it('rejects a save before the age gate', async () => {
  await expect(saveProfile(await createOnboardingUser(), { acceptsTerms: true })).rejects.toMatchObject({
    reason: 'birthDateRequired',
  });
});

it.each(['displayName', 'bio'])('rejects a blocked word in %s and names the field', async (field) => {
  await expect(saveProfile(await createUser(), { [field]: BLOCKED_WORD })).rejects.toMatchObject({
    reason: 'contentBlocked',
    details: { field },
  });
});

it('publishes a flagged bio as pending', async () => {
  const user = await createUser();

  await saveProfile(user, { bio: PENDING_WORD });

  expect(await getProfile(user.id)).toMatchObject({ bio: PENDING_WORD, moderationState: 'pending' });
});

it('keeps a hidden profile hidden when its text is saved unchanged', async () => {
  const user = await createUser({ profile: { ...PROFILE_FIELDS, moderationState: 'hidden' } });

  await saveProfile(user, { languages: ['de'] });

  expect(await getProfile(user.id)).toMatchObject({ moderationState: 'hidden' });
});

it('keeps a hidden profile hidden when its text is rewritten', async () => {
  const user = await createUser({ profile: { ...PROFILE_FIELDS, moderationState: 'hidden' } });

  await saveProfile(user, { bio: 'Something new' });

  expect(await getProfile(user.id)).toMatchObject({ moderationState: 'hidden', isRewritePending: true });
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
])('rejects invalid fields, case %#', async (fields, reason) => {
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

it('changes only the fields that the request names', async () => {
  const user = await createUser({ profile: { displayName: 'Mira', languages: ['de'] } });

  await callFunction('saveProfile', user, { bio: 'New' });

  expect(await getProfile(user.id)).toMatchObject({ displayName: 'Mira', languages: ['de'], bio: 'New' });
});

it('rejects a first save that omits a required field', async () => {
  const user = await createOnboardingUser({ birthDate: '1996-05-17' });

  await expect(callFunction('saveProfile', user, { displayName: 'Mira', acceptsTerms: true })).rejects.toMatchObject({
    reason: 'invalidRequest',
    details: { field: 'bio' },
  });
});

describe('dating answers', () => {
  const ANSWERS = { gender: 'woman', datingGenders: ['man', 'nonBinary'] };

  it('stores them and sets wasAskedDatingQuestions', async () => {
    const user = await createUser({ profile: { wasAskedDatingQuestions: false } });

    await saveProfile(user, ANSWERS);

    expect(await getProfile(user.id)).toMatchObject({ ...ANSWERS, wasAskedDatingQuestions: true });
  });

  it('sets wasAskedDatingQuestions when the questions are skipped', async () => {
    const user = await createUser({ profile: { intentions: ['dating'], wasAskedDatingQuestions: false } });

    await callFunction('saveProfile', user, { wasAskedDatingQuestions: true });

    expect(await getProfile(user.id)).toMatchObject({ gender: null, wasAskedDatingQuestions: true });
  });

  it('keeps them when the request omits them', async () => {
    const user = await createUser({ profile: { intentions: ['dating'], ...ANSWERS } });

    await saveProfile(user);

    expect(await getProfile(user.id)).toMatchObject(ANSWERS);
  });

  it('erases them when the dating intention is removed', async () => {
    const user = await createUser({ profile: { intentions: ['dating'], ...ANSWERS } });

    await saveProfile(user, { intentions: ['chat'], ...ANSWERS });

    expect(await getProfile(user.id)).toMatchObject({ gender: null, datingGenders: [] });
  });

  it('reads a 1.1.0 profile as not yet asked', async () => {
    const user = await createUser();
    const { gender, datingGenders, wasAskedDatingQuestions, ...legacyProfile } = await getProfile(user.id);
    await database.doc(`profiles/${user.id}`).set(legacyProfile);

    expect(await getProfile(user.id)).toMatchObject({
      gender: null,
      datingGenders: [],
      wasAskedDatingQuestions: false,
    });
  });
});
