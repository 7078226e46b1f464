import { getCellId, MINUTE_MS } from '@nearlight/common';
import { buildMoment, storeMoments } from '@nearlight/server/test/moments';
import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from './support/fixtures';

const MOMENT_TEXT = 'Sunrise swim tomorrow, then cinnamon buns. Brave enough?';

test('a Moment leads through its author’s profile and a Spark to a chat about it', async ({ openApp }) => {
  const position = createRandomPosition();
  const mira = await openApp({ user: await createUser({ profile: { displayName: 'Mira' } }), position });
  const sam = await openApp({ user: await createUser(), position: offsetPosition(position, 3) });

  await mira.page.getByRole('tab', { name: 'Moments' }).click();
  await mira.page.getByRole('button', { name: 'New Moment' }).click();
  await mira.page.getByRole('textbox', { name: 'Your Moment' }).fill(MOMENT_TEXT);
  await mira.page.getByRole('button', { name: 'Post Moment' }).click();
  await expect(mira.page.getByText('7 days left')).toBeVisible();

  await sam.page.getByRole('tab', { name: 'Moments' }).click();
  await sam.page.getByRole('button', { name: 'Open Mira’s profile' }).click();
  await expect(sam.page.getByText('From the Moment you opened')).toBeVisible();
  await sam.page.getByRole('button', { name: 'Send Spark' }).click();

  await mira.page.getByRole('button', { name: 'Sparks, 1 new' }).click();
  await expect(mira.page.getByText('About your Moment')).toBeVisible();
  await mira.page.getByRole('button', { name: /^Accept/ }).click();
  await mira.page.getByRole('textbox', { name: 'Message' }).fill('7:15 at the north jetty?');
  await expect(mira.page.getByText(MOMENT_TEXT).filter({ visible: true })).toBeVisible();
  await mira.page.getByRole('button', { name: /^Send/ }).click();

  await sam.page.getByRole('button', { name: 'Open chat' }).first().click();
  await expect(sam.page.getByText('7:15 at the north jetty?').filter({ visible: true })).toBeVisible();
  await expect(sam.page.getByText(MOMENT_TEXT).filter({ visible: true })).toBeVisible();
});

test('back from an author’s profile returns to the same position on the second page', async ({ openApp }) => {
  const position = createRandomPosition();
  const authors = await Promise.all(Array.from({ length: 30 }, () => createUser({ profile: { displayName: 'Mira' } })));
  await storeMoments(
    authors.map((author, index) =>
      buildMoment(author, {
        cell: getCellId(position),
        text: `Plan ${index}`,
        createdAt: Date.now() - index * MINUTE_MS,
      }),
    ),
  );
  const { page } = await openApp({ user: await createUser(), position });
  await page.getByRole('tab', { name: 'Moments' }).click();
  const moment = page.getByTestId('moment-feed').getByText('Plan 24', { exact: true });
  await expect(async () => {
    await page.getByTestId('moment-feed').evaluate((list) => list.scrollBy(0, 400));
    await expect(moment).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  const profileButton = page
    .getByTestId('moment-card')
    .filter({ has: page.getByText('Plan 24', { exact: true }) })
    .getByRole('button', { name: 'Open Mira’s profile' });
  await profileButton.click({ trial: true });
  const initialBox = await moment.boundingBox();

  await profileButton.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => moment.boundingBox()).toEqual(initialBox);
});
