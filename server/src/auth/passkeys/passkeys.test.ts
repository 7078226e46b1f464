import { MAX_PASSKEY_COUNT, PASSKEY_CHALLENGE_LIFETIME_MS } from '@nearlight/common';
import { decodeJwt } from 'jose';
import { randomUUID } from 'node:crypto';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { registerPasskey } from '../../../test/passkeys';
import { createAssertion, createCredential } from '../../../test/softwareAuthenticator';
import { createUser } from '../../../test/users';
import { purgePasskeyChallenges } from './challenges';
import { getPasskeyChallenges } from './collections';

let user;

beforeEach(async () => {
  user = await createUser();
});

async function createRegistrationRequest(registeringUser = user, overrides = {}) {
  const options = await callFunction('startPasskeyRegistration', registeringUser, {});
  return { challenge: options.challenge, attestation: createCredential(options, overrides).attestation };
}

async function createSignInRequest(credential, overrides = {}) {
  const options = await callFunction('startPasskeySignIn', null, {});
  return { challenge: options.challenge, assertion: createAssertion(options, credential, overrides) };
}

async function listPasskeys(owner = user) {
  return (await callFunction('listPasskeys', owner, {})).passkeys;
}

function expectRejection(response, reason) {
  return expect(response).rejects.toMatchObject({ reason });
}

const INVALID_RESPONSES = [
  ['another origin', { origin: 'https://other.example' }],
  ['another relying party', { relyingPartyId: 'other.example' }],
  ['another challenge', { challenge: 'A'.repeat(43) }],
  ['no user verification', { isUserVerified: false }],
];

describe('registration', () => {
  it('lists the new passkey with its provider, and without its key', async () => {
    await registerPasskey(user, { aaguid: 'bada5566-a7aa-401f-bd96-45619a55120d' });

    expect(await listPasskeys()).toEqual([
      { id: expect.any(String), providerName: '1Password', createdAt: expect.any(Number), lastUsedAt: null },
    ]);
  });

  it('stores one passkey when the request is retried', async () => {
    const request = await createRegistrationRequest();
    await callFunction('finishPasskeyRegistration', user, request);
    await callFunction('finishPasskeyRegistration', user, request);

    expect(await listPasskeys()).toHaveLength(1);
  });

  it.each([...INVALID_RESPONSES, ['an attestation format with certificates', { format: 'android-key' }]])(
    'rejects a response with %s',
    async (_description, overrides) => {
      const request = await createRegistrationRequest(user, overrides);
      await expectRejection(callFunction('finishPasskeyRegistration', user, request), 'passkeyInvalid');
    },
  );

  it('rejects a malformed attestation', async () => {
    const request = await createRegistrationRequest();
    request.attestation.attestationObject = 'AAAA';
    await expectRejection(callFunction('finishPasskeyRegistration', user, request), 'passkeyInvalid');
  });

  it('rejects a challenge that was issued to another user', async () => {
    const request = await createRegistrationRequest(await createUser());
    await expectRejection(callFunction('finishPasskeyRegistration', user, request), 'passkeyChallengeExpired');
  });

  it("rejects the credential id of another user's passkey", async () => {
    const { credentialId } = await registerPasskey(await createUser());
    const request = await createRegistrationRequest(user, { credentialId });
    await expectRejection(callFunction('finishPasskeyRegistration', user, request), 'passkeyInvalid');
  });

  it('excludes the credentials that the user already has', async () => {
    const { credentialId } = await registerPasskey(user);
    expect((await callFunction('startPasskeyRegistration', user, {})).excludedCredentialIds).toEqual([credentialId]);
  });

  it('enforces the limit for a registration that started below it', async () => {
    const request = await createRegistrationRequest();
    for (let index = 0; index < MAX_PASSKEY_COUNT; index += 1) await registerPasskey(user);
    await expectRejection(callFunction('finishPasskeyRegistration', user, request), 'passkeyLimitReached');
  });
});

describe('sign-in', () => {
  let credential;

  beforeEach(async () => {
    credential = await registerPasskey(user);
  });

  it("returns a custom token for the passkey's owner", async () => {
    const { customToken } = await callFunction('finishPasskeySignIn', null, await createSignInRequest(credential));
    expect(decodeJwt(customToken).uid).toBe(user.id);
  });

  it('records the time of use', async () => {
    const now = Date.now();
    await callFunction('finishPasskeySignIn', null, await createSignInRequest(credential), { now });
    expect(await listPasskeys()).toMatchObject([{ lastUsedAt: now }]);
  });

  it('rejects a replay, even with the same requestId', async () => {
    const request = await createSignInRequest(credential);
    const requestId = randomUUID();
    await callFunction('finishPasskeySignIn', null, request, { requestId });
    await expectRejection(callFunction('finishPasskeySignIn', null, request, { requestId }), 'passkeyChallengeExpired');
  });

  it('accepts one of two parallel uses of a challenge', async () => {
    const request = await createSignInRequest(credential);
    const results = await Promise.allSettled([1, 2].map(() => callFunction('finishPasskeySignIn', null, request)));
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('rejects an expired challenge', async () => {
    const request = await createSignInRequest(credential);
    const now = Date.now() + PASSKEY_CHALLENGE_LIFETIME_MS;
    await expectRejection(callFunction('finishPasskeySignIn', null, request, { now }), 'passkeyChallengeExpired');
  });

  it.each(INVALID_RESPONSES)('rejects a response with %s', async (_description, overrides) => {
    const request = await createSignInRequest(credential, overrides);
    await expectRejection(callFunction('finishPasskeySignIn', null, request), 'passkeyInvalid');
  });

  it('rejects a signature by another key', async () => {
    const { privateKey } = await registerPasskey(await createUser());
    const request = await createSignInRequest({ ...credential, privateKey });
    await expectRejection(callFunction('finishPasskeySignIn', null, request), 'passkeyInvalid');
  });

  it('rejects a signature counter that has not increased', async () => {
    await callFunction('finishPasskeySignIn', null, await createSignInRequest(credential, { signatureCounter: 2 }));
    const request = await createSignInRequest(credential, { signatureCounter: 2 });
    await expectRejection(callFunction('finishPasskeySignIn', null, request), 'passkeyInvalid');
  });

  it('rejects a removed passkey', async () => {
    const [{ id: passkeyId }] = await listPasskeys();
    await callFunction('deletePasskey', user, { passkeyId });
    const request = await createSignInRequest(credential);
    await expectRejection(callFunction('finishPasskeySignIn', null, request), 'passkeyUnknown');
  });

  it('rejects the passkey of a deleted account', async () => {
    await callFunction('deleteAccount', user, { confirmation: 'DELETE' });
    const request = await createSignInRequest(credential);
    await expectRejection(callFunction('finishPasskeySignIn', null, request), 'passkeyUnknown');
  });
});

it('keeps a passkey that another user asks to delete', async () => {
  await registerPasskey(user);
  const [{ id: passkeyId }] = await listPasskeys();

  await callFunction('deletePasskey', await createUser(), { passkeyId });

  expect(await listPasskeys()).toHaveLength(1);
});

it('purges only expired challenges', async () => {
  await callFunction('startPasskeySignIn', null, {}, { now: Date.now() - PASSKEY_CHALLENGE_LIFETIME_MS });
  await callFunction('startPasskeySignIn', null, {});

  await purgePasskeyChallenges(createPublicContext());

  expect((await getPasskeyChallenges(database).get()).size).toBe(1);
});
