import { getCellId, MOMENTS_PAGE_SIZE, PULSE_PAGE_SIZE } from '@nearlight/common';
import { createUsersWithChat } from '@nearlight/server/test/messages';
import { seedMomentsOfManyAuthors } from '@nearlight/server/test/moments';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, NEIGHBOURS } from '../support/neighbourhood';
import type { App } from '../support/openApp';
import { DENIED_COLLECTION_ID } from '../support/recordListeners';
import { captureWhenVisible } from '../support/steps';

/** Redirects the queries of `collectionId` to a collection that the rules deny, which fails their listeners. */
function denyQueries({ page }: App, collectionId: string) {
  const encodeField = (id: string) => encodeURIComponent(`"collectionId":"${id}"`);
  return page.route(/\/Listen\/channel/, (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll(encodeField(collectionId), encodeField(DENIED_COLLECTION_ID)),
    }),
  );
}

async function scrollToNextPageButton({ page }: App, listTestId: string): Promise<void> {
  const list = page.getByTestId(listTestId);
  await expect(async () => {
    await list.hover();
    await page.mouse.wheel(0, 10_000);
    await expect(list.locator('[aria-busy=true]')).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
}

for (const [routeName, collectionId, name] of [
  ['Notifications', 'notifications', 'notifications-error'],
  ['BlockedList', 'blocks', 'blocked-error'],
]) {
  test(name, async ({ openApp }) => {
    const app = await openApp();
    await denyQueries(app, collectionId);
    await app.signIn(await createUser());
    await app.navigate(routeName);
    await captureWhenVisible(app, 'That didn’t load', name, { hasVariants: true });
  });
}

test('Pulse loading its next page', async ({ openApp }) => {
  const position = createRandomPosition();
  const neighbours = Array.from({ length: PULSE_PAGE_SIZE + 5 }, (_, index) => NEIGHBOURS[index % NEIGHBOURS.length]);
  await createNeighbourhood(position, neighbours);
  const app = await openApp({ user: await createUser(), position });
  await app.holdRequests('getPulsePage');
  await expect(app.page.getByRole('button', { name: /^Mira, / }).first()).toBeVisible();

  await scrollToNextPageButton(app, 'pulse-list');
  await app.captureScreen('pulse-next-page');
});

test('Moments loading its next page', async ({ openApp }) => {
  const position = createRandomPosition();
  await seedMomentsOfManyAuthors(MOMENTS_PAGE_SIZE + 5, { cell: getCellId(position) });
  const app = await openApp({ user: await createUser(), position });
  await app.navigate('Tabs', { screen: 'Moments' });
  await expect(app.page.getByRole('button', { name: /^Reply to / }).first()).toBeVisible();
  await app.holdRequests('listMoments');

  await scrollToNextPageButton(app, 'moment-feed');
  await app.captureScreen('moments-next-page');
});

test('saved chats whose listener fails', async ({ openApp }) => {
  const { sender } = await createUsersWithChat();
  const app = await openApp({ user: sender });
  await app.navigate('Tabs', { screen: 'Chats' });
  await app.page.getByText('Say hello!').waitFor();
  await denyQueries(app, 'chatSummaries');

  await app.page.reload();
  await app.page.getByRole('tab', { name: /^Chats/ }).click();
  await captureWhenVisible(app, 'Try again', 'chats-refresh-failed', { hasVariants: true });
});
