import { getAreaId, hasActor, NOTIFICATION_PREFERENCE_KEYS, type NotificationKind } from '@nearlight/common';
import { getPreferencesReference } from '@nearlight/server/src/account/collections';
import { getPairReference } from '@nearlight/server/src/sparks/collections';
import { createChat } from '@nearlight/server/test/chats';
import { database } from '@nearlight/server/test/database';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { createNotification, listNotifications } from '@nearlight/server/test/notifications';
import { callAsUser, type DemoCity, type DemoUser } from './demoCity';

/** Returns the nearest demo user with whom userId has no pair document and no notification. */
async function findUnrelatedUser({ demoUsers }: DemoCity, userId: string): Promise<DemoUser> {
  const actorIds = (await listNotifications({ id: userId })).map(({ actorId }) => actorId);
  for (const demoUser of demoUsers.toSorted((a, b) => a.band - b.band)) {
    const pair = await getPairReference(database, userId, demoUser.user.id).get();
    if (!pair.exists && !actorIds.includes(demoUser.user.id)) return demoUser;
  }
  throw new Error(`User ${userId} has a pair document or a notification for every demo user.`);
}

/** Turns `kind` on for the user, and has a demo user cause a notification of that kind. */
export async function emitNotification(city: DemoCity, userId: string, kind: NotificationKind): Promise<void> {
  const recipient = { id: userId };
  if (!hasActor(kind)) {
    const moment = await seedMoment(recipient, { cell: city.centreCell, moderationState: 'hidden' });
    await createNotification(recipient, { kind, actorId: userId, momentId: moment.id });
    return;
  }
  const { user: actor, band } = await findUnrelatedUser(city, userId);
  await getPreferencesReference(database, userId).set({ [NOTIFICATION_PREFERENCE_KEYS[kind]]: true }, { merge: true });

  switch (kind) {
    case 'sparkReceived':
      await callAsUser('sendSpark', actor, { toId: userId, source: 'pulse', band });
      break;
    case 'sparkAccepted':
      await createNotification(recipient, { kind, actorId: actor.id, chatId: await createChat(recipient, actor) });
      break;
    case 'message': {
      const chatId = await createChat(recipient, actor);
      await callAsUser('sendMessage', actor, { chatId, kind: 'text', body: 'Coffee this week? I know a quiet place.' });
      break;
    }
    case 'momentReply': {
      const text = 'Looking for a tennis partner who forgives a bad backhand.';
      const moment = await seedMoment(recipient, { text, cell: city.centreCell, areaId: getAreaId(city.centreCell) });
      await seedReply(moment, actor, { text: 'I have a spare racket. Saturday?', band });
      await createNotification(recipient, { kind, actorId: actor.id, band, momentId: moment.id });
      break;
    }
    case 'nearby':
      await createNotification(recipient, { kind, actorId: actor.id, band: band === 1 ? 1 : 5 });
  }
}
