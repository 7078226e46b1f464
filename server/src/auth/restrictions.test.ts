import { DAY_MS, MINUTE_MS, REPORTING_PERIOD_MS } from '@nearlight/common';
import { createPublicContext } from '../../test/context';
import { linkEmailAddress, requestDeletion } from '../../test/filledAccount';
import { callAsModerator, createModerator } from '../../test/moderation';
import { findCollectionsContaining } from '../../test/scanDatabase';
import { createUser, getUser } from '../../test/users';
import { continueAccountDeletions } from '../account/deletion/deleteAccount';
import { resolveAccount } from './resolveAccount';
import { purgeEmailRestrictions } from './restrictions';

const DELETED_AT = Date.parse('2027-01-10T12:00:00Z');
const DURING_PERIOD = DELETED_AT + DAY_MS;
const AFTER_PERIOD = DELETED_AT + REPORTING_PERIOD_MS + MINUTE_MS;
const SUSPENDED_USER = { status: 'suspended', suspensionReason: 'Threats' };
const UNDERAGE_USER = { status: 'ineligible', birthDate: '2010-06-15', profile: null };

async function createDeletedAccount(options = {}) {
  const user = await createUser(options);
  const emailHash = await linkEmailAddress(user, 'sam@example.com');
  await requestDeletion(user, { now: DELETED_AT });
  return { user, emailHash };
}

async function runJobs(now) {
  await continueAccountDeletions(createPublicContext({ now }));
  await purgeEmailRestrictions(createPublicContext({ now }));
}

async function signInAt(now, emailHash) {
  await runJobs(now);
  return getUser(await resolveAccount(createPublicContext({ now }), emailHash, 'Europe/Berlin'));
}

describe.each([
  ['during', DURING_PERIOD],
  ['after', AFTER_PERIOD],
])('a sign-in %s the reporting period', (_name, now) => {
  it('starts a new account', async () => {
    const { user, emailHash } = await createDeletedAccount();

    const newUser = await signInAt(now, emailHash);

    expect(newUser).toMatchObject({ status: 'onboarding', birthDate: null });
    expect(newUser.id).not.toBe(user.id);
  });

  it('inherits a suspension', async () => {
    const { emailHash } = await createDeletedAccount(SUSPENDED_USER);

    expect(await signInAt(now, emailHash)).toMatchObject(SUSPENDED_USER);
  });

  it('inherits an age block', async () => {
    const { emailHash } = await createDeletedAccount(UNDERAGE_USER);

    expect(await signInAt(now, emailHash)).toMatchObject({ status: 'ineligible', birthDate: '2010-06-15' });
  });
});

it('keeps a suspension for years, without the user id', async () => {
  const { user, emailHash } = await createDeletedAccount(SUSPENDED_USER);

  await runJobs(DELETED_AT + 3650 * DAY_MS);

  expect(await findCollectionsContaining([emailHash])).toEqual(['emailRestrictions']);
  expect(await findCollectionsContaining([user.id])).toEqual([]);
});

it('keeps an age block until the day before the 18th birthday', async () => {
  const { emailHash } = await createDeletedAccount(UNDERAGE_USER);

  expect(await signInAt(Date.parse('2028-06-14T21:00:00Z'), emailHash)).toMatchObject({ status: 'ineligible' });
});

it('erases an age block on the 18th birthday', async () => {
  const { emailHash } = await createDeletedAccount(UNDERAGE_USER);
  await runJobs(AFTER_PERIOD);

  await runJobs(Date.parse('2028-06-15T12:00:00Z'));

  expect(await findCollectionsContaining([emailHash])).toEqual([]);
});

it('keeps the age block of a suspended user under 18', async () => {
  const { emailHash } = await createDeletedAccount({ ...UNDERAGE_USER, ...SUSPENDED_USER });
  const { id: userId } = await signInAt(DURING_PERIOD, emailHash);

  await callAsModerator('reinstateUser', await createModerator(), { userId, reason: 'Appeal' }, { now: DURING_PERIOD });

  expect(await getUser(userId)).toMatchObject({ status: 'ineligible' });
});

it('applies the suspension of a deleted account to its successor', async () => {
  const { user, emailHash } = await createDeletedAccount();
  const successor = await signInAt(DURING_PERIOD, emailHash);

  await callAsModerator('suspendUser', await createModerator(), { userId: user.id, reason: 'Threats' });

  expect(await getUser(successor.id)).toMatchObject(SUSPENDED_USER);
});

it('unlinks the deleted account from its successor after the reporting period', async () => {
  const { user, emailHash } = await createDeletedAccount();
  const successor = await signInAt(DURING_PERIOD, emailHash);

  expect(await signInAt(AFTER_PERIOD, emailHash)).toMatchObject({ id: successor.id });
  expect(await findCollectionsContaining([user.id])).toEqual([]);
});
