import { createTestPushMessage } from '../../../test/createTestPushMessage';
import { startFcmMock } from '../../../test/startFcmMock';
import { createFcmSender } from './createFcmSender';
import type { PushSender } from './PushSender';

const device = { platform: 'android', token: 'instance:registration-token' } as const;
const message = createTestPushMessage('momentReply');

let fcm: Awaited<ReturnType<typeof startFcmMock>>;
let sender: PushSender;

beforeEach(async () => {
  fcm = await startFcmMock();
  sender = createFcmSender(fcm.app, [0, 0]);
});

afterEach(() => fcm.stop());

it('sends a data-only, high-priority message with the keys that expo-notifications reads', async () => {
  expect(await sender.send(device, message)).toBe('sent');

  expect(fcm.requests).toEqual([
    {
      path: '/v1/projects/demo-push/messages:send',
      authorization: 'Bearer access-token',
      payload: {
        message: {
          token: device.token,
          android: { priority: 'high', ttl: '86400s' },
          data: {
            title: 'Tomás',
            message: 'Replied to your Moment',
            body: JSON.stringify(message.data),
            channelId: 'momentReply',
            tag: message.data.notificationId,
            categoryId: 'spark',
          },
        },
      },
    },
  ]);
});

it('omits the category for a kind without a Spark action', async () => {
  await sender.send(device, createTestPushMessage('message'));

  expect(fcm.requests[0]?.payload).not.toHaveProperty('message.data.categoryId');
});

it('returns tokenExpired after UNREGISTERED', async () => {
  fcm.queuedResponses.push({ code: 404, status: 'NOT_FOUND', errorCode: 'UNREGISTERED' });

  expect(await sender.send(device, message)).toBe('tokenExpired');
});

it.each([
  { code: 429, status: 'RESOURCE_EXHAUSTED', errorCode: 'QUOTA_EXCEEDED' },
  { code: 500, status: 'INTERNAL', errorCode: 'INTERNAL' },
  { code: 503, status: 'UNAVAILABLE', errorCode: 'UNAVAILABLE' },
])('retries after $errorCode', async (response) => {
  fcm.queuedResponses.push(response);

  expect(await sender.send(device, message)).toBe('sent');
  expect(fcm.requests).toHaveLength(2);
});

it('rejects without a retry after INVALID_ARGUMENT', async () => {
  fcm.queuedResponses.push({ code: 400, status: 'INVALID_ARGUMENT', errorCode: 'INVALID_ARGUMENT' });

  await expect(sender.send(device, message)).rejects.toMatchObject({ code: 'messaging/invalid-argument' });
  expect(fcm.requests).toHaveLength(1);
});
