import { onRequest } from 'firebase-functions/https';
import { gzipSync } from 'node:zlib';
import { startHttpFunction } from '../../test/startHttpFunction';
import { limitRequestBodies } from './requestSize';

const MAX_BYTE_COUNT = 1000;
const SMALL_JSON = JSON.stringify([0]);
const LARGE_JSON = JSON.stringify(Array(MAX_BYTE_COUNT).fill(0));

let server: Awaited<ReturnType<typeof startHttpFunction>>;
let removeLimit: () => void;

beforeAll(async () => {
  removeLimit = limitRequestBodies({ maxByteCount: MAX_BYTE_COUNT, maxValueCount: Infinity });
  server = await startHttpFunction(onRequest((request, response) => void response.json(Array.isArray(request.body))));
});

afterAll(() => {
  removeLimit();
  server.stop();
});

async function isParsed(body: BodyInit, headers = {}): Promise<boolean> {
  const options = { method: 'POST', headers: { 'Content-Type': 'application/json', ...headers }, duplex: 'half' };
  return (await fetch(server.url, { ...options, body })).json();
}

it('lets the runtime parse a body within the limit', async () => {
  expect(await isParsed(SMALL_JSON)).toBe(true);
});

it('lets the runtime parse a chunked body within the limit', async () => {
  expect(await isParsed(new Blob([SMALL_JSON]).stream())).toBe(true);
});

it('keeps a body above the limit from the parser', async () => {
  expect(await isParsed(LARGE_JSON)).toBe(false);
});

it('keeps a compressed body from the parser', async () => {
  expect(await isParsed(gzipSync(LARGE_JSON), { 'Content-Encoding': 'gzip' })).toBe(false);
});

it('closes the connection of a chunked body above the limit', async () => {
  await expect(isParsed(new Blob([LARGE_JSON]).stream())).rejects.toThrow('fetch failed');
});
