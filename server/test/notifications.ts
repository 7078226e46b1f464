import type { AppNotification, DevicePushToken, PushMessage, User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import type { PushResult, PushSender } from '../src/adapters/push/PushSender';
import { getPreferencesReference } from '../src/account/collections';
import { getNotifications, getPushTokens } from '../src/notifications/collections';
import { registerPushToken } from '../src/notifications/pushTokens';
import { getNotificationId, writeNotification } from '../src/notifications/writeNotification';
import { createContext, createPublicContext } from './context';
import { database } from './database';
import { seedMoment, seedReply } from './moments';
import { createNearbyUser, type NearbyUserOptions } from './presence';

/** Stores a notification and returns its id. */
export async function createNotification(
  recipient: Pick<User, 'id'>,
  input: Parameters<typeof writeNotification>[3],
  now = Date.now(),
): Promise<string> {
  await database.runTransaction(async (transaction) => {
    writeNotification(createPublicContext({ now }), transaction, recipient.id, input);
  });
  return getNotificationId(input);
}

/** Stores a Moment by `author`, a reply to it by `sender`, and the reply's notification. */
export async function createReplyNotification(
  author: Pick<User, 'id'>,
  sender: Pick<User, 'id'>,
  { text = 'I have a spare racket. Saturday?', now = Date.now() } = {},
) {
  const moment = await seedMoment(author, { text: 'Looking for a tennis partner who forgives a bad backhand.' });
  await seedReply(moment, sender, { text });
  await createNotification(author, { kind: 'momentReply', actorId: sender.id, band: 5, momentId: moment.id }, now);
  return moment;
}

export async function listNotifications(user: Pick<User, 'id'>): Promise<AppNotification[]> {
  return (await getNotifications(database, user.id).get()).docs.map((snapshot) => snapshot.data());
}

export async function setNearbyPreference(user: Pick<User, 'id'>, notifyNearby: boolean): Promise<void> {
  await getPreferencesReference(database, user.id).set({ notifyNearby }, { merge: true });
}

/** A nearby user who has turned on nearby alerts. */
export async function createNearbySubscriber(options: NearbyUserOptions = {}): Promise<User> {
  const user = await createNearbyUser({ ...options, presence: { acceptsNearbyAlerts: true } });
  await setNearbyPreference(user, true);
  return user;
}

export async function registerDevice(
  user: User,
  { token = randomUUID(), registrationId = randomUUID(), now = Date.now() }: Partial<RegistrationOptions> = {},
) {
  await registerPushToken(createContext(user, { now }), { platform: 'ios', token, registrationId });
  return { token, registrationId };
}

interface RegistrationOptions {
  token: string;
  registrationId: string;
  now: number;
}

export async function listPushTokens(user: Pick<User, 'id'>): Promise<string[]> {
  const { docs } = await getPushTokens(database).where('userId', '==', user.id).get();
  return docs.map((snapshot) => snapshot.data().token);
}

/** A PushSender that records each push, and returns the result of `getResult`. */
export function createRecordingPushSender(getResult: (device: DevicePushToken) => PushResult = () => 'sent') {
  const pushes: (PushMessage & { token: string })[] = [];
  const pushSender: PushSender = {
    async send(device, message) {
      const result = getResult(device);
      pushes.push({ ...message, token: device.token });
      return result;
    },
  };
  return { pushes, pushSender };
}
