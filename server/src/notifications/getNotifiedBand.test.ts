import { createNotification, createReplyNotification } from '../../test/notifications';
import { createNearbyUser } from '../../test/presence';
import { createSpark, getSpark } from '../../test/sparks';

const createUsers = () => Promise.all([createNearbyUser(), createNearbyUser()]);

it('gives the Spark action of a nearby alert the alert’s band', async () => {
  const [user, actor] = await createUsers();
  await createNotification(user, { kind: 'nearby', actorId: actor.id, band: 1 });

  expect(await getSpark(await createSpark(user, actor, { source: 'notification' }))).toMatchObject({ band: 1 });
});

it('gives the Spark action of a reply the reply’s band', async () => {
  const [user, actor] = await createUsers();
  const { id: momentId } = await createReplyNotification(user, actor);

  const sparkId = await createSpark(user, actor, { source: 'notification', momentId });

  expect(await getSpark(sparkId)).toMatchObject({ band: 5 });
});

it('gives no band without a notification, even for a user who is nearby', async () => {
  const [user, actor] = await createUsers();

  expect(await getSpark(await createSpark(user, actor, { source: 'notification' }))).toMatchObject({ band: null });
});
