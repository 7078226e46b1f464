import { getCellId } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { sendText } from '@nearlight/server/test/messages';
import { seedMoment } from '@nearlight/server/test/moments';
import { createReplyNotification } from '@nearlight/server/test/notifications';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createNearbyUser } from '@nearlight/server/test/presence';
import { createUser } from '@nearlight/server/test/users';
import { test } from '../support/fixtures';
import { VIEWER_PROFILE } from '../support/neighbourhood';
import { captureWhenVisible, pressButton } from '../support/steps';

const LONGEST_NAME = 'Maximiliane Wolkenstein-Okafor';
const BIO = 'I photograph doors, and learn a language for every country that has good ones.';
const MOMENT_TEXT = 'Door-spotting walk on Sunday. Bring a flask.';
const WITH_VARIANTS = { hasVariants: true };

async function createScene() {
  const position = createRandomPosition();
  const cell = getCellId(position);
  const [user, neighbour] = await Promise.all([
    createUser({ profile: VIEWER_PROFILE }),
    createNearbyUser({ cell, verified: true, profile: { ...VIEWER_PROFILE, displayName: LONGEST_NAME, bio: BIO } }),
  ]);
  await seedMoment(neighbour, { cell, text: MOMENT_TEXT });
  return { position, user, neighbour };
}

test('Pulse, the profile and its sheets', async ({ openApp }) => {
  const app = await openApp(await createScene());
  await app.page.getByText(BIO).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.captureScreen('pulse', WITH_VARIANTS);

  await app.page.getByText(BIO).click();
  await captureWhenVisible(app, 'Send Spark', 'profile', WITH_VARIANTS);

  await app.page.getByText('Speaks', { exact: true }).evaluate((element) => element.scrollIntoView());
  await app.captureScreen('profile-scrolled', WITH_VARIANTS);

  await pressButton(app, 'Ultra Spark');
  await captureWhenVisible(app, /for one Ultra Spark/, 'ultra-sheet', WITH_VARIANTS);
  await pressButton(app, 'Close');

  await pressButton(app, `Report or block ${LONGEST_NAME}`);
  await app.captureScreen('safety-menu', WITH_VARIANTS);
});

test('a Moment and its reply sheet', async ({ openApp }) => {
  const app = await openApp(await createScene());
  await app.navigate('Tabs', { screen: 'Moments' });
  const replyButton = app.page.getByTestId('moment-feed').getByRole('button', { name: /^Reply to / });
  await replyButton.waitFor();
  await app.captureScreen('moment', WITH_VARIANTS);

  await replyButton.click();
  await app.captureScreen('reply-sheet', WITH_VARIANTS);
});

test('a notification', async ({ openApp }) => {
  const scene = await createScene();
  await createReplyNotification(scene.user, scene.neighbour);
  const app = await openApp({ ...scene, pushPermission: 'granted' });

  await pressButton(app, 'Notifications, 1 new');

  await captureWhenVisible(app, /spare racket/, 'notification', WITH_VARIANTS);
});

test('a conversation', async ({ openApp }) => {
  const scene = await createScene();
  const chatId = await createChat(scene.user, scene.neighbour);
  await sendText(scene.neighbour, chatId, 'Sunday at ten?');
  const app = await openApp(scene);

  await app.navigate('Conversation', { chatId });

  await captureWhenVisible(app, 'Sunday at ten?', 'conversation', WITH_VARIANTS);
});
