import { getReplies } from '@nearlight/server/src/moments/collections';
import { clearDatabase, database } from '@nearlight/server/test/database';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { listSentSparks } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { createDemoCity, getDemoUser } from './demoCity';
import { createMomentResponder } from './demoMomentResponder';

beforeEach(clearDatabase);

it('replies to a new Moment', async () => {
  const city = await createDemoCity();
  const respondToMoments = createMomentResponder(city);
  const moment = await seedMoment(await createUser(), { cell: city.centreCell });

  await respondToMoments();

  expect((await getReplies(database).where('momentId', '==', moment.id).get()).size).toBe(2);
});

it('answers a reply with a Spark', async () => {
  const city = await createDemoCity();
  const respondToMoments = createMomentResponder(city);
  const [mira, replier] = [getDemoUser(city, 'Mira').user, await createUser()];
  const { momentId } = await seedReply(await seedMoment(mira), replier);

  await respondToMoments();

  expect(await listSentSparks(mira)).toMatchObject([{ toId: replier.id, momentId }]);
});
