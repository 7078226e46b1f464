import { NOTIFICATION_LIFETIME_MS } from '@nearlight/common';
import { createPublicContext } from '../../test/context';
import { createNotification, listNotifications, listPushTokens, registerDevice } from '../../test/notifications';
import { createUser } from '../../test/users';
import { purgeNotifications, PUSH_TOKEN_LIFETIME_MS } from './purgeNotifications';

const now = Date.UTC(2027, 0, 10);

it('deletes a notification after 30 days', async () => {
  const [recipient, actor] = await Promise.all([createUser(), createUser()]);
  await createNotification(recipient, { kind: 'nearby', actorId: actor.id }, now - NOTIFICATION_LIFETIME_MS);
  await createNotification(recipient, { kind: 'message', actorId: actor.id }, now - NOTIFICATION_LIFETIME_MS + 1);

  await purgeNotifications(createPublicContext({ now }));

  expect(await listNotifications(recipient)).toMatchObject([{ kind: 'message' }]);
});

it('deletes a token that has not been registered for 270 days', async () => {
  const user = await createUser();
  await registerDevice(user, { now: now - PUSH_TOKEN_LIFETIME_MS });
  const { token } = await registerDevice(user, { now });

  await purgeNotifications(createPublicContext({ now }));

  expect(await listPushTokens(user)).toEqual([token]);
});
