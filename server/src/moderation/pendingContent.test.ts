import { database } from '../../test/database';
import { createTestAdapters } from '../../test/adapters';
import { sendImage } from '../../test/media';
import { createUsersWithChat, createUsersWithUnlockedChat, sendText } from '../../test/messages';
import { moderateText } from './moderateText';
import { getPendingContent } from './pendingContent';

async function listPendingContent() {
  return (await getPendingContent(database).get()).docs.map((snapshot) => snapshot.data());
}

it('marks a sign of being under 18, which puts the item first in the queue', async () => {
  const { sender, chatId } = await createUsersWithChat();

  await sendText(sender, chatId, "I'm 15 btw", { adapters: createTestAdapters({ moderateText }) });

  expect(await listPendingContent()).toMatchObject([{ category: 'underage', isUnderage: true }]);
});

it('names the media of a flagged image', async () => {
  const { sender, chatId } = await createUsersWithUnlockedChat();
  const adapters = createTestAdapters({ moderateImage: async () => 'pending' });

  const { mediaKey } = await sendImage(sender, chatId, undefined, { adapters });

  expect(await listPendingContent()).toMatchObject([{ category: 'explicit', mediaKey }]);
});
