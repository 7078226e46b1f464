import { callFunction } from '../../test/context';
import { createOnboardingUser, getUser } from '../../test/users';

function submitBirthDate(user, birthDate, { timeZone = 'UTC', currentTime = '2027-01-10T12:00Z' } = {}) {
  return callFunction('submitBirthDate', user, { birthDate, timeZone }, { now: Date.parse(currentTime) });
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
])('refuses %j with %s and leaves the account open', async (birthDate, reason) => {
  const user = await createOnboardingUser();

  await expect(submitBirthDate(user, birthDate)).rejects.toMatchObject({ reason });
  expect(await getUser(user.id)).toMatchObject({ status: 'onboarding', birthDate: null });
});

it('refuses a second birth date', async () => {
  const user = await createOnboardingUser();
  await submitBirthDate(user, '2010-01-10');

  await expect(submitBirthDate(user, '1990-01-10')).rejects.toMatchObject({ reason: 'birthDateAlreadySet' });
});

it('gives a retried request the same answer', async () => {
  const user = await createOnboardingUser();
  await submitBirthDate(user, '2010-01-10');

  expect(await submitBirthDate(user, '2010-01-10')).toEqual({ isEligible: false });
});
