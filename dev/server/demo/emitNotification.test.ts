import { notificationKindSchema } from '@nearlight/common';
import { clearDatabase } from '@nearlight/server/test/database';
import { listNotifications } from '@nearlight/server/test/notifications';
import { createUser } from '@nearlight/server/test/users';
import { createDemoCity } from './demoCity';
import { emitNotification } from './emitNotification';

beforeEach(clearDatabase);

it('emits each kind from a different demo user', async () => {
  const [city, user] = await Promise.all([createDemoCity(), createUser()]);

  for (const kind of notificationKindSchema.options) await emitNotification(city, user.id, kind);

  const notifications = await listNotifications(user);
  expect(notifications.map(({ kind }) => kind).sort()).toEqual(notificationKindSchema.options.toSorted());
  expect(new Set(notifications.map(({ actorId }) => actorId)).size).toBe(notifications.length);
});
