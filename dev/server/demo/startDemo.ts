import { MINUTE_MS } from '@nearlight/common';
import type { DevServer } from '../devServer';
import { createDemoCity, moveDemoCity, refreshPresences, type DemoCity } from './demoCity';
import { seedConversations } from './demoConversations';
import { seedMediaChats } from './demoMedia';
import { seedMoments } from './demoMoments';
import { startModerationDemo } from './demoModeration';
import { startDemoResponders } from './demoResponders';
import { emitNotification } from './emitNotification';
import { seedSplitPicks } from './demoSplit';
import { createTestLoginToken, createTestUsers, type TestUsers } from './testLogins';

const PRESENCE_INTERVAL_MS = 3 * MINUTE_MS;

const SEED_STEPS: ((city: DemoCity, testUsers: TestUsers) => Promise<void>)[] = [
  seedMediaChats,
  seedConversations,
  seedMoments,
  seedSplitPicks,
];

/** Loads the demo data, and keeps its users present and responding. The result stops them. */
export async function startDemo(devServer: Pick<DevServer, 'addEndpoint'>): Promise<() => void> {
  const city = await createDemoCity();
  const testUsers = await createTestUsers();
  for (const seed of SEED_STEPS) await seed(city, testUsers);
  await startModerationDemo(devServer);

  devServer.addEndpoint('createTestLoginToken', ({ login }) => createTestLoginToken(testUsers, login));
  devServer.addEndpoint('moveDemoCity', ({ cell }) => moveDemoCity(city, cell).then(() => null));
  devServer.addEndpoint('emitNotification', ({ userId, kind }) =>
    emitNotification(city, userId, kind).then(() => null),
  );
  const presenceTimer = setInterval(() => refreshPresences(city).catch(console.error), PRESENCE_INTERVAL_MS);
  const stopResponders = startDemoResponders(city);

  return () => {
    clearInterval(presenceTimer);
    stopResponders();
  };
}
