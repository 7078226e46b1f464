import { DAY_MS } from '@nearlight/common';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { PENDING_WORD } from '../../../test/fixedModeration';
import { sendImage } from '../../../test/media';
import { createUsersWithChat, createUsersWithUnlockedChat, listMessages, sendText } from '../../../test/messages';
import {
  callAsModerator,
  createModerator,
  fileReport,
  listAuditEntries,
  listReports,
  reportAndReview,
} from '../../../test/moderation';
import { findCollectionsContaining } from '../../../test/scanDatabase';
import { purgeEndedChats } from '../../chat/purgeChats';
import { eraseModerationRecords, purgeExpiredEvidence } from './purgeEvidence';

const createContextAfter = (dayCount: number) => createPublicContext({ now: Date.now() + dayCount * DAY_MS });
const countDocuments = async (path: string) => (await database.collection(path).get()).size;

async function createEndedChat() {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
  await sendText(sender, chatId, PENDING_WORD);
  await sendImage(sender, chatId);
  await callFunction('blockUser', sender, { userId: recipient.id });
  return { sender, recipient, chatId };
}

async function createHiddenImage() {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
  const message = await sendImage(sender, chatId);
  const review = await reportAndReview(recipient, { targetType: 'message', targetId: message.id }, chatId);
  const moderator = await createModerator();
  await callAsModerator('hideContent', moderator, { review, reason: 'Explicit' });
  return { sender, moderator };
}

describe('purgeEndedChats', () => {
  it('keeps the messages for 28 days', async () => {
    const { chatId } = await createEndedChat();

    await purgeEndedChats(createContextAfter(27));

    expect(await listMessages(chatId)).toHaveLength(8);
  });

  it('then deletes the chat with its messages, media and flags', async () => {
    const { chatId } = await createEndedChat();

    await purgeEndedChats(createContextAfter(28));

    const paths = ['chats', `chats/${chatId}/messages`, 'media', 'pendingContent'];
    expect(await Promise.all(paths.map(countDocuments))).toEqual([0, 0, 0, 0]);
  });

  it('keeps an open chat', async () => {
    await createUsersWithChat();

    await purgeEndedChats(createContextAfter(100));

    expect(await countDocuments('chats')).toBe(1);
  });
});

describe('purgeExpiredEvidence', () => {
  it('keeps the evidence of an open report', async () => {
    const { recipient, chatId } = await createEndedChat();
    await fileReport(recipient, { targetType: 'conversation', targetId: chatId });

    await purgeExpiredEvidence(createContextAfter(100));

    expect((await listReports())[0].evidence.entries).toHaveLength(8);
  });

  it('keeps evidence for 30 days after the resolution', async () => {
    await createHiddenImage();

    await purgeExpiredEvidence(createContextAfter(29));

    expect((await listReports())[0].evidence.entries).toHaveLength(1);
  });

  it('then deletes the evidence, its media copy and the hidden content', async () => {
    await createHiddenImage();

    await purgeExpiredEvidence(createContextAfter(30));

    expect(await listReports()).toMatchObject([{ state: 'actioned', evidence: null }]);
    expect((await database.collection('media').where('uploaderId', '==', null).get()).size).toBe(0);
    expect(await countDocuments('hiddenContent')).toBe(0);
  });
});

describe("the reporter's own record of a report", () => {
  async function createFiledReport() {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await fileReport(recipient, { targetType: 'conversation', targetId: chatId, note: 'He is called Max' });
    return { author: sender, reporter: recipient, chatId };
  }

  it('keeps its note for the reporting period', async () => {
    const { reporter } = await createFiledReport();

    await purgeExpiredEvidence(createContextAfter(27));

    const { sections } = await callFunction('exportAccountData', reporter, { cursor: null });
    expect(sections.reports).toMatchObject([{ note: 'He is called Max' }]);
  });

  it('holds nothing about the reported user afterwards', async () => {
    const { author, chatId } = await createFiledReport();

    await purgeExpiredEvidence(createContextAfter(28));

    expect(await findCollectionsContaining([author.id, chatId, 'He is called Max'])).not.toContain('filedReports');
  });
});

describe('eraseModerationRecords', () => {
  it('deletes every record about an author', async () => {
    const { sender } = await createHiddenImage();

    await eraseModerationRecords(createPublicContext(), sender.id);

    expect(await Promise.all(['reports', 'hiddenContent', 'auditLog'].map(countDocuments))).toEqual([0, 0, 0]);
  });

  it("keeps a reporter's report without their id, note or messages", async () => {
    const { recipient, chatId } = await createEndedChat();
    await fileReport(recipient, { targetType: 'conversation', targetId: chatId, note: 'My story' });

    await eraseModerationRecords(createPublicContext(), recipient.id);

    const [report] = await listReports();
    expect(report).toMatchObject({ reporterAlias: null, note: null, state: 'open' });
    expect(report.evidence.entries.map(({ isByAuthor }) => isByAuthor)).toEqual(Array(5).fill(true));
  });

  it("keeps a moderator's audit entries without their id or name", async () => {
    const { moderator } = await createHiddenImage();

    await eraseModerationRecords(createPublicContext(), moderator.id);

    expect(await listAuditEntries()).toMatchObject([{ action: 'hide', moderatorId: null, moderatorName: null }]);
  });
});
