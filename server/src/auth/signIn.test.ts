import { HOUR_MS, MINUTE_MS } from '@nearlight/common';
import { decodeJwt } from 'jose';
import { randomUUID } from 'node:crypto';
import { createTestAdapters, sentMails } from '../../test/adapters';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { getUser } from '../../test/users';
import { getRateLimits } from '../core/rateLimit';
import { getSignInCodes } from './collections';
import { purgeSignInCodes } from './signInCode';

const EMAIL = 'sam@example.com';

async function requestCode(email = EMAIL, options = {}) {
  await callFunction('requestSignInCode', null, { email, locale: 'en' }, options);
  return sentMails.at(-1).text.match(/\d{6}/)[0];
}

async function verifyCode(code, email = EMAIL, options = {}) {
  const { customToken } = await callFunction(
    'verifySignInCode',
    null,
    { email, code, timeZone: 'Europe/Berlin' },
    options,
  );
  return decodeJwt(customToken).uid;
}

async function signInWithEmail(email = EMAIL, options = {}) {
  return verifyCode(await requestCode(email, options), email, options);
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

it('creates an onboarding account at the first sign-in', async () => {
  const userId = await signInWithEmail();

  expect(await getUser(userId)).toMatchObject({ status: 'onboarding', tier: 'free', authSubject: userId });
});

it.each([' Sam@Example.COM ', 'ｓａｍ＠example.com', 'sam@example.com\u200B'])(
  'signs %j in to the same account',
  async (email) => {
    const userId = await signInWithEmail();

    expect(await signInWithEmail(email)).toBe(userId);
  },
);

it('accepts a code pasted with a space', async () => {
  const code = await requestCode();

  await expect(verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).resolves.toEqual(expect.any(String));
});

it.each(['sam', 'sam@example.com\nBcc: eve@example.com', 'sam@example.com,eve@example.com'])(
  'refuses the address %j',
  async (email) => {
    await expect(requestCode(email)).rejects.toMatchObject({ reason: 'invalidRequest', details: { field: 'email' } });
  },
);

it('stores neither the address nor the code', async () => {
  const code = await requestCode();
  await verifyCode(code);

  const snapshots = await Promise.all((await database.listCollections()).map((collection) => collection.get()));
  const storedText = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.id, document.data()])),
  );
  expect(storedText).not.toContain(EMAIL);
  expect(storedText).not.toContain(`"${code}"`);
});

it('sends the same mail and response whether or not the address has an account', async () => {
  await signInWithEmail();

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
  const code = await requestCode();

  await expect(verifyCode(createWrongCode(code))).rejects.toMatchObject({ reason: 'codeInvalid' });
  expect((await database.collection('users').get()).size).toBe(0);
});

it('refuses a code a second time', async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'codeExpired' });
});

it('answers a retried verification with the same account', async () => {
  const code = await requestCode();
  const requestId = randomUUID();
  const userId = await verifyCode(code, EMAIL, { requestId });

  expect(await verifyCode(code, EMAIL, { requestId })).toBe(userId);
});

it('sends one mail for a retried request', async () => {
  const requestId = randomUUID();
  await requestCode(EMAIL, { requestId });
  await requestCode(EMAIL, { requestId });

  expect(sentMails).toHaveLength(1);
});

it('refuses a code after 10 minutes', async () => {
  const now = Date.now();
  const code = await requestCode(EMAIL, { now });

  await expect(verifyCode(code, EMAIL, { now: now + 10 * MINUTE_MS })).rejects.toMatchObject({ reason: 'codeExpired' });
});

it('refuses the right code after 5 wrong ones', async () => {
  const code = await requestCode();
  for (let index = 0; index < 5; index++) await expect(verifyCode(createWrongCode(code))).rejects.toThrow();

  await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'codeAttemptsExceeded' });
});

it('refuses the sixth code in an hour for one address', async () => {
  const now = Date.now();
  for (let index = 0; index < 5; index++) await requestCode(EMAIL, { now });

  await expect(requestCode(EMAIL, { now })).rejects.toMatchObject({
    reason: 'rateLimited',
    details: { limit: 5, retryAfterMs: HOUR_MS },
  });
});

it('refuses the 101st code in an hour from one IP address', async () => {
  for (let index = 0; index < 100; index++) await requestCode(`user${index}@example.com`);

  await expect(requestCode()).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 100 } });
});

it.each([
  ['two addresses of one IPv6 /64 network', '2001:db8:0:1::1', '2001:db8::1:abcd:0:0:2', 1],
  ['an IPv4 address and its IPv6-mapped form', '192.0.2.1', '::ffff:192.0.2.1', 1],
  ['two IPv6 /64 networks', '2001:db8:0:1::1', '2001:db8:0:2::1', 2],
  ['two IPv6-mapped IPv4 addresses', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 2],
])('counts the codes of %s (%s, %s) in %d counters', async (_, firstAddress, secondAddress, counterCount) => {
  await requestCode(EMAIL, { ipAddress: firstAddress });
  await requestCode(EMAIL, { ipAddress: secondAddress });

  const { docs } = await getRateLimits(database).get();
  expect(docs.filter(({ id }) => id.startsWith('codesPerIpAddress'))).toHaveLength(counterCount);
});

it('reports an SMTP failure and stores no code', async () => {
  const adapters = createTestAdapters({ mailSender: { send: () => Promise.reject(new Error('Connection refused.')) } });

  await expect(requestCode(EMAIL, { adapters })).rejects.toMatchObject({ reason: 'mailRejected' });
  expect((await getSignInCodes(database).get()).size).toBe(0);
});

it('purges expired codes', async () => {
  await requestCode();

  await purgeSignInCodes(createPublicContext({ now: Date.now() + HOUR_MS }));

  expect((await getSignInCodes(database).get()).size).toBe(0);
});

describe('an account blocked for age', () => {
  let userId;

  beforeEach(async () => {
    const now = Date.parse('2027-01-10T12:00Z');
    userId = await verifyCode(await requestCode(EMAIL, { now }), EMAIL, { now });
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
