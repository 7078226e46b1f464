import { ApiError, endpoints, moderatorEndpoints, type EndpointName, type User } from '@nearlight/common';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { callableDefinitions, callFunction, createPublicContext } from '../test/context';
import { database } from '../test/database';
import { createSampleRequests } from '../test/sampleRequests';
import { createOnboardingUser, createUser } from '../test/users';

const ENDPOINT_NAMES = Object.keys(endpoints) as EndpointName[];

const PUBLIC_NAMES: EndpointName[] = [
  'finishPasskeySignIn',
  'requestSignInCode',
  'startPasskeySignIn',
  'unregisterPushToken',
  'verifySignInCode',
];

/** A suspended user keeps the right to their data. */
const OPEN_TO_SUSPENDED_NAMES: EndpointName[] = ['deleteAccount', 'exportAccountData', 'exportMediaFile'];

const SEED = 20_270_110;
const INVALID_SAMPLE_COUNT = 8;

const EDGE_CASE_VALUES = [
  ...[undefined, null, true, {}, [], [[]], JSON.parse('{"__proto__": {"a": 1}}')],
  ...[0, -1, 0.5, 1e308, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER],
  ...['', ' ', '..', 'a/b', '/', 'a.b', '__name__', 'constructor', '\u0000', '\ud800', '9999-99-99', randomUUID()],
  ...['a'.repeat(1600), 'A'.repeat(2_000_000), Array(5000).fill(randomUUID())],
];

/** Returns `value` with each of its parts, in turn, replaced by each edge-case value. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return EDGE_CASE_VALUES;
  const replacePart = (key: string, part: unknown) =>
    Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: part });
  const partMutations = Object.entries(value).flatMap(([key, part]) =>
    listMutations(part).map((mutation) => replacePart(key, mutation)),
  );
  return [...EDGE_CASE_VALUES, ...partMutations];
}

/** Returns the reason of the rejection, or `accepted`. An error that is not an ApiError is rethrown. */
async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (error instanceof ApiError) return error.reason;
    throw error;
  }
}

/** Sends `data` as JSON. An object gets a requestId, so that the request's own fields are what is validated. */
function sendData(name: EndpointName, caller: User, data: unknown): Promise<string> {
  const isObject = typeof data === 'object' && data !== null && !Array.isArray(data);
  const request = {
    data: isObject ? JSON.parse(JSON.stringify({ ...data, requestId: randomUUID() })) : data,
    session: { userId: caller.id, signInProvider: 'custom', isModerator: true },
    ipAddress: '192.0.2.1',
  };
  return getOutcome(
    callableDefinitions.find((definition) => definition.name === name).execute(createPublicContext(), request),
  );
}

it('every endpoint has one callable, and a well-formed sample request', async () => {
  const { requests } = await createSampleRequests();

  expect(callableDefinitions.map(({ name }) => name).sort()).toEqual(ENDPOINT_NAMES.toSorted());
  expect(ENDPOINT_NAMES.filter((name) => !endpoints[name].request.safeParse(requests[name]).success)).toEqual([]);
});

it('only sign-in and unregisterPushToken work without a session', () => {
  const publicNames = callableDefinitions.filter(({ isPublic }) => isPublic).map(({ name }) => name);

  expect(publicNames.sort()).toEqual(PUBLIC_NAMES);
});

describe.each(ENDPOINT_NAMES.filter((name) => !PUBLIC_NAMES.includes(name)))('%s', (name) => {
  it('rejects a signed-out caller', async () => {
    expect(await getOutcome(callFunction(name, null, {}))).toBe('unauthenticated');
  });

  it('rejects a session that did not come from a custom token', async () => {
    const call = callFunction(name, { id: randomUUID() }, {}, { signInProvider: 'anonymous' });

    expect(await getOutcome(call)).toBe('unauthenticated');
  });

  it('rejects a deleted caller', async () => {
    expect(await sendData(name, await createUser({ status: 'deleted' }), {})).toBe('accountDeleted');
  });

  if (!OPEN_TO_SUSPENDED_NAMES.includes(name)) {
    it('rejects a suspended caller', async () => {
      expect(await sendData(name, await createUser({ status: 'suspended' }), {})).toBe('accountSuspended');
    });
  }
});

it.each(ENDPOINT_NAMES)('%s rejects malformed and oversized input with a typed error', async (name) => {
  const { owner, moderator, requests } = await createSampleRequests();
  const ordinaryCaller = name === 'submitBirthDate' ? await createOnboardingUser() : owner;
  const caller = name in moderatorEndpoints ? moderator : ordinaryCaller;
  const isValid = (data: unknown) => endpoints[name].request.safeParse(data).success;
  const mutations = listMutations(requests[name]);
  const invalidData = fc.oneof(fc.constantFrom(...mutations), fc.jsonValue()).filter((data) => !isValid(data));

  for (const data of fc.sample(invalidData, { seed: SEED, numRuns: INVALID_SAMPLE_COUNT })) {
    expect(await sendData(name, caller, data)).toMatch(/^(invalidRequest|text\w+)$/);
  }
  // What passes the schema reaches the handler, so every such mutation is sent, not a sample.
  for (const data of mutations.filter(isValid)) {
    const outcome = await sendData(name, caller, data);
    expect(`${outcome} for ${JSON.stringify(data).slice(0, 300)}`).not.toMatch(/^internal/);
  }
});

describe("a caller who names another user's resource", () => {
  const OWNED_COLLECTIONS = ['chats', 'media', 'momentReplies', 'moments', 'pairs', 'purchases', 'reports', 'sparks'];

  async function readOwnedDocuments() {
    const queries = [...OWNED_COLLECTIONS, 'messages', 'chatSummaries'].map((name) =>
      database.collectionGroup(name).get(),
    );
    return (await Promise.all(queries)).flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
  }

  it.each([
    ['acceptSpark', { reason: 'userUnavailable' }],
    ['declineSpark', { reason: 'userUnavailable' }],
    ['syncPurchase', { reason: 'purchaseOtherAccount' }],
    ['sendMessage', { reason: 'userUnavailable' }],
    ['setMessageLiked', { reason: 'userUnavailable' }],
    ['markChatRead', { reason: 'userUnavailable' }],
    ['unmatchUser', { reason: 'forbidden' }],
    ['markImageViewed', { reason: 'mediaUnavailable' }],
    ['getMediaUrl', { reason: 'mediaUnavailable' }],
    ['exportMediaFile', { response: { base64: null } }],
    ['deleteMedia', { response: {} }],
    ['deleteMoment', { response: {} }],
    ['listMomentReplies', { response: { replies: [], nextCursor: null } }],
    ['getMomentReplies', { response: { replies: [] } }],
    ['submitVerification', { reason: 'challengeExpired' }],
    ['createReport', { reason: 'reportTargetUnavailable' }],
  ] as const)('gets nothing from %s and changes nothing', async (name, expectedResult) => {
    const { requests } = await createSampleRequests();
    const documentsBefore = await readOwnedDocuments();

    const result = await callFunction(name, await createUser({ tier: 'pro' }), requests[name]).then(
      (response) => ({ response }),
      ({ reason }) => ({ reason }),
    );

    expect(result).toEqual(expectedResult);
    expect(await readOwnedDocuments()).toEqual(documentsBefore);
  });
});
