import {
  hasActor,
  NOTIFICATION_PREFERENCE_KEYS,
  notificationKindSchema,
  type Preferences,
  type User,
} from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { createTestAdapters } from '../../test/adapters';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import {
  createNotification,
  createRecordingPushSender,
  listPushTokens,
  registerDevice,
} from '../../test/notifications';
import { createUser } from '../../test/users';
import { getPreferencesReference, getUsers } from '../account/collections';
import { PUSH_LIFETIME_MS } from '../adapters/push/PushSender';
import { getProfiles } from '../profile/collections';
import { getNotifications } from './collections';
import { deliverPush } from './deliverPush';

let recipient: User;
let actor: User;
let token: string;

beforeEach(async () => {
  [recipient, actor] = await Promise.all([createUser(), createUser({ profile: { displayName: 'Tomás' } })]);
  ({ token } = await registerDevice(recipient));
});

function storeNotification() {
  return createNotification(recipient, { kind: 'momentReply', actorId: actor.id, band: 5, momentId: randomUUID() });
}

function setPreferences(preferences: Partial<Preferences>) {
  return getPreferencesReference(database, recipient.id).set(preferences, { merge: true });
}

async function runDelivery(notificationId: string, { pushes, pushSender } = createRecordingPushSender()) {
  await deliverPush(
    createPublicContext({ adapters: createTestAdapters({ pushSender }) }),
    recipient.id,
    notificationId,
  );
  return pushes;
}

it('sends the actor’s name, a fixed text and ids, and no band', async () => {
  const notificationId = await storeNotification();

  expect(await runDelivery(notificationId)).toEqual([
    {
      token,
      title: 'Tomás',
      body: 'Replied to your Moment',
      badgeCount: 1,
      data: {
        pushId: expect.any(String),
        notificationId,
        recipientId: recipient.id,
        kind: 'momentReply',
        actorId: actor.id,
        momentId: expect.any(String),
        createdAt: expect.any(Number),
      },
    },
  ]);
});

it('writes the text in the recipient’s language', async () => {
  await setPreferences({ locale: 'de' });

  expect(await runDelivery(await storeNotification())).toMatchObject([{ body: 'Hat auf deinen Moment geantwortet' }]);
});

it('keeps markup and placeholders in a name as text', async () => {
  actor = await createUser({ profile: { displayName: '<script>{{name}}$t(key)' } });

  expect(await runDelivery(await storeNotification())).toMatchObject([{ title: '<script>{{name}}$t(key)' }]);
});

it('sends once when the trigger fires three times in parallel', async () => {
  const notificationId = await storeNotification();

  const results = await Promise.all([1, 2, 3].map(() => runDelivery(notificationId)));

  expect(results.flat()).toHaveLength(1);
});

it('sends again when a later message replaces the notification', async () => {
  const input = { kind: 'message', actorId: actor.id, chatId: randomUUID() } as const;
  await runDelivery(await createNotification(recipient, input, Date.now() - 2000));

  expect(await runDelivery(await createNotification(recipient, input, Date.now() - 1000))).toHaveLength(1);
});

it.each(notificationKindSchema.options.filter(hasActor))('sends kind=%s only while its setting is on', async (kind) => {
  const notificationId = await createNotification(recipient, { kind, actorId: actor.id });

  await setPreferences({ [NOTIFICATION_PREFERENCE_KEYS[kind]]: false });
  expect(await runDelivery(notificationId)).toHaveLength(0);
  await setPreferences({ [NOTIFICATION_PREFERENCE_KEYS[kind]]: true });
  expect(await runDelivery(notificationId)).toHaveLength(1);
});

it('sends nothing for a notification that has been seen', async () => {
  const notificationId = await storeNotification();
  await getNotifications(database, recipient.id).doc(notificationId).update({ seen: true });

  expect(await runDelivery(notificationId)).toEqual([]);
});

it('sends nothing after a block', async () => {
  const notificationId = await storeNotification();
  await callFunction('blockUser', actor, { userId: recipient.id });

  expect(await runDelivery(notificationId)).toEqual([]);
});

it.each(['actor', 'recipient'] as const)('sends nothing after the %s is suspended', async (role) => {
  const notificationId = await storeNotification();
  await getUsers(database).doc({ actor, recipient }[role].id).update({ status: 'suspended' });

  expect(await runDelivery(notificationId)).toEqual([]);
});

it('removes only the expired token', async () => {
  const validDevice = await registerDevice(recipient);
  const sender = createRecordingPushSender((device) => (device.token === token ? 'tokenExpired' : 'sent'));

  await runDelivery(await storeNotification(), sender);

  expect(await listPushTokens(recipient)).toEqual([validDevice.token]);
});

it('reaches the other device when one send fails', async () => {
  const otherDevice = await registerDevice(recipient);
  const sender = createRecordingPushSender((device) => {
    if (device.token === token) throw new Error('APNs returned status=503.');
    return 'sent';
  });

  expect(await runDelivery(await storeNotification(), sender)).toMatchObject([{ token: otherDevice.token }]);
});

it('sends nothing for a notification that is older than PUSH_LIFETIME_MS', async () => {
  const input = { kind: 'nearby', actorId: actor.id } as const;
  await setPreferences({ notifyNearby: true });

  expect(await runDelivery(await createNotification(recipient, input, Date.now() - PUSH_LIFETIME_MS))).toEqual([]);
});

it("sends kind=momentHidden under the app's name, also while the recipient's profile is hidden", async () => {
  await getProfiles(database).doc(recipient.id).update({ moderationState: 'hidden' });
  const input = { kind: 'momentHidden', actorId: recipient.id, momentId: randomUUID() } as const;

  expect(await runDelivery(await createNotification(recipient, input))).toMatchObject([
    { title: 'Nearlight', body: 'A moderator hid one of your Moments' },
  ]);
});

it('sends nothing for a kind that a later version wrote', async () => {
  const notificationId = await storeNotification();
  await getNotifications(database, recipient.id).doc(notificationId).update({ kind: 'eventInvitation' });

  expect(await runDelivery(notificationId)).toEqual([]);
});
