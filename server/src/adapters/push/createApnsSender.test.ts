import { createTestPushMessage } from '../../../test/createTestPushMessage';
import { startApnsMock } from '../../../test/startApnsMock';
import { createApnsSender } from './createApnsSender';
import type { PushSender } from './PushSender';

const device = { platform: 'ios', token: 'ab12'.repeat(16) } as const;
const message = createTestPushMessage('momentReply');

let apns: Awaited<ReturnType<typeof startApnsMock>>;
let sender: PushSender;

beforeEach(async () => {
  apns = await startApnsMock();
  sender = createApnsSender(apns.settings, [0, 0]);
});

afterEach(() => apns.stop());

it('posts an alert for the app to the device path', async () => {
  expect(await sender.send(device, message)).toBe('sent');

  expect(apns.requests[0]?.headers).toMatchObject({
    ':method': 'POST',
    ':path': `/3/device/${device.token}`,
    'apns-topic': 'app.nearlight',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(Date.UTC(2027, 0, 11) / 1000),
  });
});

it('puts the text and the Spark category in aps, and the data under body', async () => {
  await sender.send(device, message);

  expect(apns.requests[0]?.payload).toEqual({
    aps: {
      alert: { title: 'Tomás', body: 'Replied to your Moment' },
      badge: 2,
      sound: 'default',
      'thread-id': 'momentReply',
      category: 'spark',
    },
    body: message.data,
  });
});

it('omits the category for a kind without a Spark action', async () => {
  await sender.send(device, createTestPushMessage('message'));

  expect(apns.requests[0]?.payload).not.toHaveProperty('aps.category');
});

it('keeps the collapse id within 64 bytes', async () => {
  await sender.send(device, message);

  expect(apns.requests[0]?.headers['apns-collapse-id']?.length).toBeLessThanOrEqual(64);
});

it('reuses the connection and the provider token', async () => {
  await sender.send(device, message);
  await sender.send(device, message);

  expect(apns.sessions).toHaveLength(1);
  expect(apns.requests[1]?.headers.authorization).toBe(apns.requests[0]?.headers.authorization);
});

it.each([
  { status: 410, reason: 'Unregistered' },
  { status: 410, reason: 'ExpiredToken' },
  { status: 400, reason: 'BadDeviceToken' },
])('returns tokenExpired after $reason', async (response) => {
  apns.queuedResponses.push(response);

  expect(await sender.send(device, message)).toBe('tokenExpired');
});

it.each([
  { status: 429, reason: 'TooManyRequests' },
  { status: 500, reason: 'InternalServerError' },
  { status: 503, reason: 'Shutdown' },
  'connectionReset' as const,
])('retries after %j', async (response) => {
  apns.queuedResponses.push(response);

  expect(await sender.send(device, message)).toBe('sent');
  expect(apns.requests).toHaveLength(2);
});

it('signs a new provider token after ExpiredProviderToken', async () => {
  apns.queuedResponses.push({ status: 403, reason: 'ExpiredProviderToken' });

  expect(await sender.send(device, message)).toBe('sent');
  expect(apns.requests[1]?.headers.authorization).not.toBe(apns.requests[0]?.headers.authorization);
});

it('rejects after the last retry', async () => {
  apns.queuedResponses.push(...Array(3).fill({ status: 503, reason: 'ServiceUnavailable' }));

  await expect(sender.send(device, message)).rejects.toThrow('status=503');
});

it('rejects without a retry when the key id is wrong', async () => {
  const misconfiguredSender = createApnsSender({ ...apns.settings, keyId: 'WRONG12345' }, [0, 0]);

  await expect(misconfiguredSender.send(device, message)).rejects.toMatchObject({ code: 'InvalidProviderToken' });
  expect(apns.requests).toHaveLength(1);
});
