import { callFunction } from '../../test/context';
import { sendImage } from '../../test/media';
import {
  createUsersWithChat,
  createUsersWithUnlockedChat,
  getChatSummary,
  listMessages,
  sendPlan,
  sendText,
} from '../../test/messages';
import { callAsModerator, createModerator, fileReport, listReports, reportAndReview } from '../../test/moderation';

async function hideMessage(reporter, { id: targetId, chatId }) {
  const review = await reportAndReview(reporter, { targetType: 'message', targetId }, chatId);
  await callAsModerator('hideContent', await createModerator(), { review, reason: 'Harassment' });
}

async function readEvidence(reporter, { id: targetId, chatId }) {
  await fileReport(reporter, { targetType: 'message', targetId, chatId });
  const [{ evidence }] = await listReports();
  return evidence.entries;
}

it('marks the preview of a hidden image as hidden', async () => {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat();

  await hideMessage(recipient, await sendImage(sender, chatId));

  expect(await getChatSummary(recipient, chatId)).toMatchObject({ lastMessage: { kind: 'image', isHidden: true } });
});

it('removes the place of a hidden plan', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();

  await hideMessage(recipient, await sendPlan(sender, chatId));

  expect(await listMessages(chatId)).toMatchObject([{ kind: 'plan', body: null }]);
});

it("copies a plan's place and time into the evidence", async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const message = await sendPlan(sender, chatId, { place: 'Lighthouse steps' });

  expect(await readEvidence(recipient, message)).toMatchObject([{ text: 'Lighthouse steps', plan: message.plan }]);
});

it('copies the quote of a reported message into the evidence', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const { id: quotedMessageId } = await sendText(recipient, chatId, 'Please stop');
  const { message } = await callFunction('sendMessage', sender, { chatId, kind: 'text', body: 'No', quotedMessageId });

  expect(await readEvidence(recipient, message)).toMatchObject([{ text: 'No', quote: { preview: 'Please stop' } }]);
});

it('copies the like of a reported message into the evidence', async () => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const message = await sendText(sender, chatId);
  await callFunction('setMessageLiked', recipient, { chatId, messageId: message.id, isLiked: true });

  expect(await readEvidence(recipient, message)).toMatchObject([{ isLiked: true }]);
});
