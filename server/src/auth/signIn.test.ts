import { HOUR_MS, MINUTE_MS } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { sentMails } from '../../test/adapters';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { linkEmailAddress, requestDeletion } from '../../test/filledAccount';
import { createWrongCode, requestCode, signInWithEmail, verifyCode } from '../../test/signIn';
import { createUser, getUser } from '../../test/users';
import { getSignInCodes } from './collections';
import { purgeSignInCodes } from './signInCode';

const EMAIL = 'sam@example.com';

it('creates an onboarding account at the first sign-in', async () => {
  const userId = await signInWithEmail(EMAIL);

  expect(await getUser(userId)).toMatchObject({ status: 'onboarding', tier: 'free', authSubject: userId });
});

it.each([' Sam@Example.COM ', 'ｓａｍ＠example.com', 'sam@example.com\u200B'])(
  'signs %j in to the same account',
  async (email) => {
    const userId = await signInWithEmail(EMAIL);

    expect(await signInWithEmail(email)).toBe(userId);
  },
);

it('accepts a code pasted with a space', async () => {
  const code = await requestCode(EMAIL);

  await expect(verifyCode(EMAIL, `${code.slice(0, 3)} ${code.slice(3)}`)).resolves.toEqual(expect.any(String));
});

it.each(['sam', 'sam@xn--a.example', 'sam@example.com\nBcc: eve@example.com', 'sam@example.com,eve@example.com'])(
  'rejects the address %j',
  async (email) => {
    await expect(requestCode(email)).rejects.toMatchObject({ reason: 'invalidRequest', details: { field: 'email' } });
  },
);

it('stores neither the address nor the code', async () => {
  const code = await requestCode(EMAIL);
  await verifyCode(EMAIL, code);

  const snapshots = await Promise.all((await database.listCollections()).map((collection) => collection.get()));
  const storedText = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.id, document.data()])),
  );
  expect(storedText).not.toContain(EMAIL);
  expect(storedText).not.toContain(`"${code}"`);
});

it('sends the same mail and response whether or not the address has an account', async () => {
  await signInWithEmail(EMAIL);

  const knownResponse = await callFunction('requestSignInCode', null, { email: EMAIL, locale: 'en' });
  const unknownResponse = await callFunction('requestSignInCode', null, { email: 'new@example.com', locale: 'en' });

  expect(unknownResponse).toEqual(knownResponse);
  expect(sentMails.at(-1).subject).toBe(sentMails.at(-2).subject);
});

it('writes the mail in the requested language', async () => {
  await callFunction('requestSignInCode', null, { email: EMAIL, locale: 'de' });

  expect(sentMails[0].subject).toBe('Dein Nearlight-Code');
});

it('creates no account for a wrong code', async () => {
  const code = await requestCode(EMAIL);

  await expect(verifyCode(EMAIL, createWrongCode(code))).rejects.toMatchObject({ reason: 'codeInvalid' });
  expect((await database.collection('users').get()).size).toBe(0);
});

it('rejects a code a second time', async () => {
  const code = await requestCode(EMAIL);
  await verifyCode(EMAIL, code);

  await expect(verifyCode(EMAIL, code)).rejects.toMatchObject({ reason: 'codeExpired' });
});

it('returns the same account for a retried verification', async () => {
  const code = await requestCode(EMAIL);
  const requestId = randomUUID();
  const userId = await verifyCode(EMAIL, code, { requestId });

  expect(await verifyCode(EMAIL, code, { requestId })).toBe(userId);
});

it('sends one mail for a retried request', async () => {
  const requestId = randomUUID();
  await requestCode(EMAIL, { requestId });
  await requestCode(EMAIL, { requestId });

  expect(sentMails).toHaveLength(1);
});

it('rejects a code after 10 minutes', async () => {
  const now = Date.now();
  const code = await requestCode(EMAIL, { now });

  await expect(verifyCode(EMAIL, code, { now: now + 10 * MINUTE_MS })).rejects.toMatchObject({ reason: 'codeExpired' });
});

it('opens no new account for a verification that is repeated after the deletion', async () => {
  const code = await requestCode(EMAIL);
  const requestId = randomUUID();
  await requestDeletion({ id: await verifyCode(EMAIL, code, { requestId }) });

  await expect(verifyCode(EMAIL, code, { requestId })).rejects.toMatchObject({ reason: 'accountDeleted' });
  expect((await database.collection('users').get()).size).toBe(1);
});

describe('requiresAccount', () => {
  it('creates no account for an unknown address', async () => {
    await expect(signInWithEmail(EMAIL, { requiresAccount: true })).rejects.toMatchObject({
      reason: 'accountNotFound',
    });
    expect((await database.collection('users').get()).size).toBe(0);
  });

  it('opens an existing account', async () => {
    const userId = await signInWithEmail(EMAIL);

    expect(await signInWithEmail(EMAIL, { requiresAccount: true })).toBe(userId);
  });

  it('reveals nothing to a wrong code', async () => {
    const wrongCode = createWrongCode(await requestCode(EMAIL));

    await expect(verifyCode(EMAIL, wrongCode, { requiresAccount: true })).rejects.toMatchObject({
      reason: 'codeInvalid',
    });
  });
});

describe('an internationalized domain', () => {
  const UNICODE_EMAIL = 'sam@köln.example';
  const ASCII_EMAIL = 'sam@xn--kln-sna.example';

  it('has one account for both spellings', async () => {
    const userId = await signInWithEmail(UNICODE_EMAIL);

    expect(await signInWithEmail(ASCII_EMAIL)).toBe(userId);
  });

  it.each([UNICODE_EMAIL, ASCII_EMAIL])('opens with %s an account that 1.1.0 stored in Unicode', async (email) => {
    const user = await createUser();
    await linkEmailAddress(user, UNICODE_EMAIL);

    expect(await signInWithEmail(email)).toBe(user.id);
  });

  it('keeps apart two accounts that 1.1.0 stored for the two spellings', async () => {
    const [unicodeUser, asciiUser] = await Promise.all([createUser(), createUser()]);
    await linkEmailAddress(unicodeUser, UNICODE_EMAIL);
    await linkEmailAddress(asciiUser, ASCII_EMAIL);

    expect([await signInWithEmail(UNICODE_EMAIL), await signInWithEmail(ASCII_EMAIL)]).toEqual([
      unicodeUser.id,
      asciiUser.id,
    ]);
  });
});

it.each(['First.Last@gmail.com', 'sam+app@example.com'])(
  'opens the account that 1.1.0 stored for %s',
  async (email) => {
    const user = await createUser();
    await linkEmailAddress(user, email.toLowerCase());

    expect(await signInWithEmail(email)).toBe(user.id);
  },
);

it('gives an alias an account of its own', async () => {
  const userId = await signInWithEmail(EMAIL);

  expect(await signInWithEmail('sam+partner@example.com')).not.toBe(userId);
});

it('purges expired codes', async () => {
  await requestCode(EMAIL);

  await purgeSignInCodes(createPublicContext({ now: Date.now() + HOUR_MS }));

  expect((await getSignInCodes(database).get()).size).toBe(0);
});

describe('an account blocked for age', () => {
  let userId;

  beforeEach(async () => {
    const now = Date.parse('2027-01-10T12:00Z');
    userId = await verifyCode(EMAIL, await requestCode(EMAIL, { now }), { now });
    await callFunction('submitBirthDate', { id: userId }, { birthDate: '2010-01-01', timeZone: 'UTC' }, { now });
  });

  it('stays blocked at the next sign-in', async () => {
    await signInWithEmail(EMAIL, { now: Date.parse('2027-12-31T12:00Z') });

    expect(await getUser(userId)).toMatchObject({ status: 'ineligible' });
  });

  it('can set up a profile from the 18th birthday', async () => {
    await signInWithEmail(EMAIL, { now: Date.parse('2028-01-01T12:00Z') });

    expect(await getUser(userId)).toMatchObject({ status: 'onboarding' });
  });
});
