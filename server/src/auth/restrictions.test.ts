import { DAY_MS, MINUTE_MS, REPORTING_PERIOD_MS } from '@nearlight/common';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { linkEmailAddress, requestDeletion } from '../../test/filledAccount';
import { callAsModerator, createModerator } from '../../test/moderation';
import { findCollectionsContaining } from '../../test/scanDatabase';
import { signInWithEmail } from '../../test/signIn';
import { createUser, getUser } from '../../test/users';
import { continueAccountDeletions } from '../account/deletion/deleteAccount';
import { hashEmailAddress } from './emailIdentity';
import { purgeEmailRestrictions } from './restrictions';

const EMAIL = 'first.last@gmail.com';
const ALIASES = ['first.last+1@gmail.com', 'firstlast@gmail.com', 'f.irst.last+x@googlemail.com'];
const DELETED_AT = Date.parse('2027-01-10T12:00:00Z');
const DURING_PERIOD = DELETED_AT + DAY_MS;
const AFTER_PERIOD = DELETED_AT + REPORTING_PERIOD_MS + MINUTE_MS;
const SUSPENDED_USER = { status: 'suspended', suspensionReason: 'Threats' };
const UNDERAGE_USER = { status: 'ineligible', birthDate: '2010-06-15', profile: null };

async function createDeletedAccount(options = {}) {
  const user = await createUser(options);
  const emailHash = await linkEmailAddress(user, EMAIL);
  await requestDeletion(user, { now: DELETED_AT });
  return { user, emailHash };
}

async function runJobs(now) {
  await continueAccountDeletions(createPublicContext({ now }));
  await purgeEmailRestrictions(createPublicContext({ now }));
}

async function signInAt(now, email = EMAIL) {
  await runJobs(now);
  return getUser(await signInWithEmail(email, { now }));
}

describe.each([
  ['during', DURING_PERIOD],
  ['after', AFTER_PERIOD],
])('a sign-in %s the reporting period', (_name, now) => {
  it('starts a new account', async () => {
    const { user } = await createDeletedAccount();

    const newUser = await signInAt(now);

    expect(newUser).toMatchObject({ status: 'onboarding', birthDate: null });
    expect(newUser.id).not.toBe(user.id);
  });

  it('inherits a suspension', async () => {
    await createDeletedAccount(SUSPENDED_USER);

    expect(await signInAt(now)).toMatchObject(SUSPENDED_USER);
  });

  it('inherits an age block', async () => {
    await createDeletedAccount(UNDERAGE_USER);

    expect(await signInAt(now)).toMatchObject({ status: 'ineligible', birthDate: '2010-06-15' });
  });

  it.each(ALIASES)('inherits a suspension as %s', async (alias) => {
    await createDeletedAccount(SUSPENDED_USER);

    expect(await signInAt(now, alias)).toMatchObject(SUSPENDED_USER);
  });

  it.each(ALIASES)('inherits an age block as %s', async (alias) => {
    await createDeletedAccount(UNDERAGE_USER);

    expect(await signInAt(now, alias)).toMatchObject({ status: 'ineligible' });
  });
});

it('keeps a suspension for years, without the user id', async () => {
  const { user, emailHash } = await createDeletedAccount(SUSPENDED_USER);

  await runJobs(DELETED_AT + 3650 * DAY_MS);

  expect(await findCollectionsContaining([emailHash])).toEqual(['emailRestrictions']);
  expect(await findCollectionsContaining([user.id])).toEqual([]);
});

it('keeps an age block until the day before the 18th birthday', async () => {
  await createDeletedAccount(UNDERAGE_USER);

  expect(await signInAt(Date.parse('2028-06-14T21:00:00Z'))).toMatchObject({ status: 'ineligible' });
});

it('erases an age block on the 18th birthday', async () => {
  const { emailHash } = await createDeletedAccount(UNDERAGE_USER);
  await runJobs(AFTER_PERIOD);

  await runJobs(Date.parse('2028-06-15T12:00:00Z'));

  expect(await findCollectionsContaining([emailHash])).toEqual([]);
});

it('keeps the age block of a suspended user under 18', async () => {
  await createDeletedAccount({ ...UNDERAGE_USER, ...SUSPENDED_USER });
  const { id: userId } = await signInAt(DURING_PERIOD);

  await callAsModerator('reinstateUser', await createModerator(), { userId, reason: 'Appeal' }, { now: DURING_PERIOD });

  expect(await getUser(userId)).toMatchObject({ status: 'ineligible' });
});

it('applies the suspension of a deleted account to its successor', async () => {
  const { user } = await createDeletedAccount();
  const successor = await signInAt(DURING_PERIOD);

  await callAsModerator('suspendUser', await createModerator(), { userId: user.id, reason: 'Threats' });

  expect(await getUser(successor.id)).toMatchObject(SUSPENDED_USER);
});

it('unlinks the deleted account from its successor after the reporting period', async () => {
  const { user } = await createDeletedAccount();
  const successor = await signInAt(DURING_PERIOD);

  expect(await signInAt(AFTER_PERIOD)).toMatchObject({ id: successor.id });
  expect(await findCollectionsContaining([user.id])).toEqual([]);
});

describe('a mailbox', () => {
  async function callOnUser(name, userId) {
    await callAsModerator(name, await createModerator(), { userId, reason: 'Threats' });
  }

  function submitBirthDate(userId, birthDate) {
    return callFunction('submitBirthDate', { id: userId }, { birthDate, timeZone: 'UTC' }, { now: DELETED_AT });
  }

  it.each([
    ['f.i.r.s.t@gmail.com', 'fi.rst+a@gmail.com', 'suspended'],
    ['sam+a@example.com', 'sam+b@example.com', 'suspended'],
    ['sam@köln.example', 'sam+a@xn--kln-sna.example', 'suspended'],
    ['first.last@example.com', 'firstlast@example.com', 'onboarding'],
  ])('with %s suspended gives %s the status %s', async (email, otherEmail, status) => {
    await callOnUser('suspendUser', await signInWithEmail(email));

    expect(await getUser(await signInWithEmail(otherEmail))).toMatchObject({ status });
  });

  it('applies a suspension to an alias that already has an account', async () => {
    const aliasId = await signInWithEmail(ALIASES[0]);

    await callOnUser('suspendUser', await signInWithEmail(EMAIL));

    expect(await getUser(aliasId)).toMatchObject(SUSPENDED_USER);
  });

  it('applies a reinstatement to every alias', async () => {
    const user = await createUser(SUSPENDED_USER);
    await linkEmailAddress(user, EMAIL);
    const aliasId = await signInWithEmail(ALIASES[0]);

    await callOnUser('reinstateUser', user.id);

    expect(await getUser(aliasId)).toMatchObject({ status: 'onboarding' });
  });

  it('lifts the suspension of a deleted account when an alias is reinstated', async () => {
    await createDeletedAccount(SUSPENDED_USER);
    const alias = await signInAt(AFTER_PERIOD, ALIASES[0]);

    await callOnUser('reinstateUser', alias.id);

    expect(await signInAt(AFTER_PERIOD)).toMatchObject({ status: 'onboarding' });
  });

  it('applies an age block to an alias that is still at the age gate', async () => {
    const aliasId = await signInWithEmail(ALIASES[0]);
    await submitBirthDate(await signInWithEmail(EMAIL), UNDERAGE_USER.birthDate);

    expect(await submitBirthDate(aliasId, '1990-01-01')).toEqual({ isEligible: false });
  });

  it('asks an alias for its own birth date when the age block has ended', async () => {
    await createDeletedAccount(UNDERAGE_USER);
    await signInAt(DURING_PERIOD, ALIASES[0]);

    const alias = await signInAt(Date.parse('2028-06-15T12:00:00Z'), ALIASES[0]);

    expect(alias).toMatchObject({ status: 'onboarding', birthDate: null });
  });

  it('keeps a restriction in the format of 1.1.0', async () => {
    const emailHash = hashEmailAddress(createPublicContext(), EMAIL);
    const restriction = { suspensionReason: 'Threats', birthDate: null, timeZone: 'UTC', expiresAt: null };
    await database.doc(`emailRestrictions/${emailHash}`).set(restriction);

    expect(await signInAt(AFTER_PERIOD)).toMatchObject(SUSPENDED_USER);
  });
});
