import { DAY_MS, HOUR_MS, SIGN_IN_CODE_LENGTH } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { createTestAdapters, sentMails } from '../../test/adapters';
import { callFunction } from '../../test/context';
import { database } from '../../test/database';
import { createWrongCode, requestCode, verifyCode } from '../../test/signIn';
import { RecipientRejectedError } from '../adapters/mailSender';
import { getRateLimits } from '../core/rateLimit';
import { DAILY_MAIL_LIMIT, WRONG_GUESS_LIMIT } from './signInLimits';

const EMAIL = 'sam@example.com';

/** Guesses until the code allows `options` no further attempt, and returns the count of compared guesses. */
async function exhaustAttempts(code, options) {
  for (let guessCount = 0; ; guessCount++) {
    const { reason } = await verifyCode(EMAIL, createWrongCode(code), options).catch((error) => error);
    if (reason !== 'codeInvalid') return guessCount;
  }
}

function createFailingAdapters(error) {
  return createTestAdapters({ mailSender: { send: () => Promise.reject(error) } });
}

beforeEach(() => jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation(() => {}));

afterEach(() => jest.restoreAllMocks());

it('rejects the right code after 5 wrong ones', async () => {
  const code = await requestCode(EMAIL);
  for (let index = 0; index < 5; index++) await expect(verifyCode(EMAIL, createWrongCode(code))).rejects.toThrow();

  await expect(verifyCode(EMAIL, code)).rejects.toMatchObject({ reason: 'codeAttemptsExceeded' });
});

it('rejects the sixth code in an hour for one address', async () => {
  const now = Date.now();
  for (let index = 0; index < 5; index++) await requestCode(EMAIL, { now });

  await expect(requestCode(EMAIL, { now })).rejects.toMatchObject({
    reason: 'rateLimited',
    details: { limit: 5, retryAfterMs: HOUR_MS },
  });
});

it('rejects the 101st code in an hour from one IP address', async () => {
  for (let index = 0; index < 100; index++) await requestCode(`user${index}@example.com`);

  await expect(requestCode(EMAIL)).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 100 } });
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

it('counts the aliases of a mailbox toward one hourly limit', async () => {
  for (let index = 0; index < 5; index++) await requestCode(`first.last+${index}@gmail.com`);

  await expect(requestCode('firstlast@googlemail.com')).rejects.toMatchObject({ reason: 'rateLimited' });
});

it('rejects the 21st code in a day', async () => {
  const startTime = Date.now();
  for (let index = 0; index < 20; index++) await requestCode(EMAIL, { now: startTime + index * HOUR_MS });

  await expect(requestCode(EMAIL, { now: startTime + 20 * HOUR_MS })).rejects.toMatchObject({
    reason: 'rateLimited',
    details: { limit: 20, retryAfterMs: 4 * HOUR_MS },
  });
});

it('rejects the 201st verification in an hour from one IP address', async () => {
  for (let index = 0; index < 200; index++) await expect(verifyCode(EMAIL, '000000')).rejects.toThrow();

  await expect(verifyCode(EMAIL, '000000')).rejects.toMatchObject({ reason: 'rateLimited', details: { limit: 200 } });
});

describe('another requester', () => {
  const owner = { requesterId: randomUUID() };
  const otherRequester = { requesterId: randomUUID() };

  it('cannot invalidate a code by guessing', async () => {
    const code = await requestCode(EMAIL, owner);
    await exhaustAttempts(code, otherRequester);

    await expect(verifyCode(EMAIL, code, { ...owner, ipAddress: '192.0.2.99' })).resolves.toEqual(expect.any(String));
  });

  it('cannot invalidate a code by requesting another', async () => {
    const code = await requestCode(EMAIL, owner);
    await requestCode(EMAIL, otherRequester);

    await expect(verifyCode(EMAIL, code, owner)).resolves.toEqual(expect.any(String));
  });

  it('cannot lock the owner out by reaching WRONG_GUESS_LIMIT', async () => {
    for (let index = 0; index < 4; index++) {
      const code = await requestCode(EMAIL, otherRequester);
      await exhaustAttempts(code, otherRequester);
      await exhaustAttempts(code, { requesterId: randomUUID() });
    }
    const code = await requestCode(EMAIL, owner);

    expect(await exhaustAttempts(code, otherRequester)).toBe(0);
    await expect(verifyCode(EMAIL, code, owner)).resolves.toEqual(expect.any(String));
  });

  it('gets at most one guess a code beyond WRONG_GUESS_LIMIT', async () => {
    let guessCount = 0;
    for (let index = 0; index < DAILY_MAIL_LIMIT.limit; index++) {
      const now = Date.now() + index * HOUR_MS;
      const code = await requestCode(EMAIL, { ...otherRequester, now });
      guessCount += await exhaustAttempts(code, { requesterId: randomUUID(), now });
      guessCount += await exhaustAttempts(code, { ...otherRequester, now });
    }

    expect(guessCount).toBeLessThanOrEqual(DAILY_MAIL_LIMIT.limit + WRONG_GUESS_LIMIT.limit);
  });

  it('opens an account with a chance under 1% a year', () => {
    const countPerYear = ({ limit, windowMs }) => limit * Math.ceil((366 * DAY_MS) / windowMs);

    const guessCount = countPerYear(DAILY_MAIL_LIMIT) + countPerYear(WRONG_GUESS_LIMIT);

    expect(guessCount / 10 ** SIGN_IN_CODE_LENGTH).toBeLessThan(0.01);
  });
});

describe('an SMTP outage', () => {
  const requestDuringOutage = () => requestCode(EMAIL, { adapters: createFailingAdapters(new Error('ECONNREFUSED')) });

  it('has the reason mailUnavailable', async () => {
    await expect(requestDuringOutage()).rejects.toMatchObject({ reason: 'mailUnavailable' });
  });

  it('leaves the mailed code valid', async () => {
    const code = await requestCode(EMAIL);
    await expect(requestDuringOutage()).rejects.toThrow();

    await expect(verifyCode(EMAIL, code)).resolves.toEqual(expect.any(String));
  });

  it("does not count toward the mailbox's limits", async () => {
    for (let index = 0; index < 5; index++) await expect(requestDuringOutage()).rejects.toThrow();

    await expect(requestCode(EMAIL)).resolves.toMatch(/^\d{6}$/);
  });
});

it('has the reason mailRejected for a rejected recipient', async () => {
  const adapters = createFailingAdapters(new RecipientRejectedError());

  await expect(requestCode(EMAIL, { adapters })).rejects.toMatchObject({ reason: 'mailRejected' });
});

describe('signInMailsPerHour', () => {
  const now = Date.now();
  let adapters;

  beforeEach(async () => {
    adapters = createTestAdapters();
    adapters.config.signInMailsPerHour = 10;
    for (let index = 0; index < 10; index++) {
      await callFunction(
        'requestSignInCode',
        null,
        { email: `user${index}@example.com`, locale: 'en' },
        { adapters, now },
      );
    }
  });

  it('rejects a further code in the same hour', async () => {
    await expect(requestCode(EMAIL, { adapters, now })).rejects.toMatchObject({ reason: 'mailUnavailable' });
  });

  it('allows a code in the next hour', async () => {
    await expect(requestCode(EMAIL, { adapters, now: now + HOUR_MS })).resolves.toMatch(/^\d{6}$/);
  });

  it('alerts the operator once', () => {
    expect(sentMails.filter(({ to }) => to === adapters.config.operatorAlertEmail)).toHaveLength(1);
  });
});
