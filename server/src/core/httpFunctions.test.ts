import { APP_VERSION_HEADER, endpoints, getEndpointPath, type EndpointName } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { createTestAdapters } from '../../test/adapters';
import { startHttpFunction } from '../../test/startHttpFunction';
import { createFunctions } from '../createFunctions';
import { DEFAULT_CALLS_PER_MINUTE } from './callLimiter';

const adapters = createTestAdapters({ config: { ...createTestAdapters().config, minimumAppVersion: '2.1.0' } });
const functions = createFunctions(() => adapters);
const servers = {};

beforeAll(async () => {
  for (const name of ['api', 'media', 'verification']) servers[name] = await startHttpFunction(functions[name]);
});

afterAll(() => Object.values(servers).forEach((server) => server.stop()));

afterEach(() => jest.restoreAllMocks());

function sendRequest(path: string, options?: RequestInit): Promise<Response> {
  const [functionName, route] = path.split('/');
  return fetch(`${servers[functionName].url}/${route}`, options);
}

/** Returns the reason of the rejection, or `accepted`. */
async function postJson(name: EndpointName, dataJson: string, headers = {}): Promise<string> {
  const response = await sendRequest(getEndpointPath(name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: `{"data": ${dataJson}}`,
  });
  return (await response.json()).error?.details.reason ?? 'accepted';
}

const createDataJson = (fields = {}) => JSON.stringify({ requestId: randomUUID(), ...fields });

it('serves every endpoint at getEndpointPath', async () => {
  const names = Object.keys(endpoints) as EndpointName[];

  const reasons = await Promise.all(names.map((name) => postJson(name, '{}')));

  expect(new Set(reasons)).toEqual(new Set(['unauthenticated', 'invalidRequest']));
});

it.each(['api/uploadMedia', 'media/sendSpark', 'api/constructor', 'api/'])('has no route at %s', async (path) => {
  expect((await sendRequest(path, { method: 'POST' })).status).toBe(404);
});

describe('request size', () => {
  it.each([
    ['a body of 200 KB', createDataJson({ padding: 'a'.repeat(200_000) })],
    ['an array of 5,000 values', createDataJson({ padding: Array(5000).fill(0) })],
    ['JSON nested 20,000 deep', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  ])('rejects %s before it checks the session', async (_description, dataJson) => {
    expect(await postJson('saveProfile', dataJson)).toBe('invalidRequest');
  });

  it.each([
    ['sendMessage', { body: '😀'.repeat(20_000) }],
    ['uploadMedia', { base64: Buffer.alloc(900_000).toString('base64') }],
    ['submitVerification', { depthGrid: Array(1024).fill(65_535) }],
    ['getModeratedUsers', { userIds: Array(100).fill(randomUUID()) }],
  ] as const)('lets the largest request of %s reach the session check', async (name, fields) => {
    expect(await postJson(name, createDataJson(fields))).toBe('unauthenticated');
  });
});

describe('the app version', () => {
  it.each([
    ['2.0.9', 'appUpdateRequired'],
    ['2.1.0', 'accepted'],
    ['2.1', 'invalidRequest'],
  ])('%s under the minimum 2.1.0 is %s', async (version, expectedResult) => {
    const headers = { [APP_VERSION_HEADER]: version };

    expect(await postJson('startPasskeySignIn', createDataJson(), headers)).toBe(expectedResult);
  });

  it('is optional, as for the web pages', async () => {
    expect(await postJson('startPasskeySignIn', createDataJson())).toBe('accepted');
  });
});

it('limits the calls of a plain route by network', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const requestDownload = (address: string) =>
    sendRequest(getEndpointPath('downloadMedia'), { headers: { 'X-Forwarded-For': address } });
  for (let count = 0; count < DEFAULT_CALLS_PER_MINUTE; count += 1) await requestDownload('192.0.2.1');

  const responses = [await requestDownload('192.0.2.1'), await requestDownload('192.0.2.2')];

  expect(responses.map(({ status }) => status)).toEqual([429, 404]);
});
