import { callFunction } from '../../test/context';
import { createOnboardingUser, getUser } from '../../test/users';

function submitBirthDate(
  user,
  birthDate,
  { timeZone = 'UTC', currentTime = '2027-01-10T12:00Z', storeMaximumAge = undefined } = {},
) {
  return callFunction(
    'submitBirthDate',
    user,
    { birthDate, timeZone, storeMaximumAge },
    { now: Date.parse(currentTime) },
  );
}

it.each([
  ['2009-01-10', 'UTC', '2027-01-10T00:00Z', true],
  ['2009-01-11', 'America/New_York', '2027-01-10T23:30-05:00', false],
  ['2008-02-29', 'UTC', '2026-02-28T12:00Z', false],
  ['2008-02-29', 'UTC', '2026-03-01T12:00Z', true],
])('born %s, in %s at %s, has isEligible=%s', async (birthDate, timeZone, currentTime, isEligible) => {
  const user = await createOnboardingUser();

  expect(await submitBirthDate(user, birthDate, { timeZone, currentTime })).toEqual({ isEligible });
});

it('blocks the account of a 17-year-old', async () => {
  const user = await createOnboardingUser();

  await submitBirthDate(user, '2010-01-10');

  expect(await getUser(user.id)).toMatchObject({ status: 'ineligible' });
});

it.each([
  ['', 'birthDateInvalid'],
  ['2000-02-31', 'birthDateInvalid'],
  ['2030-01-01', 'birthDateInFuture'],
  ['1850-01-01', 'birthDateTooEarly'],
])('rejects %j with %s and leaves the account open', async (birthDate, reason) => {
  const user = await createOnboardingUser();

  await expect(submitBirthDate(user, birthDate)).rejects.toMatchObject({ reason });
  expect(await getUser(user.id)).toMatchObject({ status: 'onboarding', birthDate: null });
});

it('rejects a second birth date', async () => {
  const user = await createOnboardingUser();
  await submitBirthDate(user, '2010-01-10');

  await expect(submitBirthDate(user, '1990-01-10')).rejects.toMatchObject({ reason: 'birthDateAlreadySet' });
});

it('gives a retried request the same response', async () => {
  const user = await createOnboardingUser();
  await submitBirthDate(user, '2010-01-10');

  expect(await submitBirthDate(user, '2010-01-10')).toEqual({ isEligible: false });
});

describe("the store's age signal", () => {
  it.each([
    [17, false],
    [18, true],
    [undefined, true],
  ])('with storeMaximumAge=%s gives an adult birth date isEligible=%s', async (storeMaximumAge, isEligible) => {
    const user = await createOnboardingUser();

    expect(await submitBirthDate(user, '1990-01-01', { storeMaximumAge })).toEqual({ isEligible });
  });

  it('does not admit a typed date under 18', async () => {
    const user = await createOnboardingUser();

    expect(await submitBirthDate(user, '2010-01-10', { storeMaximumAge: 25 })).toEqual({ isEligible: false });
  });

  it('still blocks a second submission that has no signal', async () => {
    const user = await createOnboardingUser();
    await submitBirthDate(user, '1990-01-01', { storeMaximumAge: 15 });

    expect(await submitBirthDate(user, '1990-01-01')).toEqual({ isEligible: false });
  });

  it('stores a valid provisional date on 29 February', async () => {
    const user = await createOnboardingUser();

    await submitBirthDate(user, '1990-01-01', { storeMaximumAge: 15, currentTime: '2028-02-29T12:00Z' });

    expect(await getUser(user.id)).toMatchObject({ birthDate: '2013-02-28', isBirthDateProvisional: true });
  });
});
