import { DAY_MS, REPORTING_PERIOD_MS, type User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { requestDeletion } from '../../../test/filledAccount';
import { PENDING_WORD } from '../../../test/fixedModeration';
import { createUsersWithChat, sendText } from '../../../test/messages';
import { callAsModerator, createModerator, fileReport, listReports, reportAndReview } from '../../../test/moderation';
import { seedMoment } from '../../../test/moments';
import { createNearbyUser, HOME_CELL } from '../../../test/presence';
import { findCollectionsContaining } from '../../../test/scanDatabase';
import { createUser } from '../../../test/users';
import { continueAccountDeletions } from '../../account/deletion/deleteAccount';
import { deriveDocumentId } from '../../core/identifiers';
import { getReplyId } from '../../moments/collections';
import { migrateReporters } from './migrateReporters';

const MODERATOR_COLLECTIONS = [
  'auditLog',
  'evidenceHolds',
  'heldContent',
  'hiddenContent',
  'pendingContent',
  'reports',
];

async function findModeratorCollectionsContaining(texts: string[]): Promise<string[]> {
  return (await findCollectionsContaining(texts)).filter((id) => MODERATOR_COLLECTIONS.includes(id));
}

async function eraseAccount(user: User): Promise<void> {
  await requestDeletion(user, { now: Date.now() - REPORTING_PERIOD_MS });
  await continueAccountDeletions(createPublicContext());
}

describe('the documents that a moderator can read', () => {
  it("hold neither the reporter's id nor an id that derives from it", async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(recipient, chatId);
    const requestId = randomUUID();

    await fileReport(recipient, { targetType: 'user', targetId: sender.id, chatId }, { requestId });

    const derivedId = deriveDocumentId({ userId: recipient.id, requestId });
    expect(await findModeratorCollectionsContaining([recipient.id, derivedId])).toEqual([]);
  });

  it('hold neither the Moment of a reported reply, which names the reporter, nor an id that derives from it', async () => {
    const [reporter, sender, moderator] = await Promise.all([createUser(), createNearbyUser(), createModerator()]);
    const { id: momentId } = await seedMoment(reporter, { cell: HOME_CELL });
    await callFunction('replyToMoment', sender, { momentId, text: PENDING_WORD });
    const [reply] = (await callFunction('listMomentReplies', reporter, { momentId, cursor: null })).replies;
    const review = await reportAndReview(reporter, { targetType: 'momentReply', targetId: reply.id });

    await callAsModerator('placeHold', moderator, { userId: sender.id, reason: 'Under 18' });
    await callAsModerator('hideContent', moderator, { review, reason: 'Under 18' });

    const derivedId = getReplyId({ momentId, senderId: sender.id });
    expect(await findModeratorCollectionsContaining([reporter.id, momentId, derivedId])).toEqual([]);
  });
});

describe('reporterAlias', () => {
  let reporter: User, author: User;

  const reportUser = (caller: User, { id }: User) => fileReport(caller, { targetType: 'user', targetId: id });
  const countAliases = async () => new Set((await listReports()).map(({ reporterAlias }) => reporterAlias)).size;

  beforeEach(async () => {
    [reporter, author] = await Promise.all([createUser(), createUser()]);
    await reportUser(reporter, author);
  });

  it("is the same in one reporter's reports of one target", async () => {
    await reportUser(reporter, author);

    expect(await countAliases()).toBe(1);
  });

  it('differs between reporters', async () => {
    await reportUser(await createUser(), author);

    expect(await countAliases()).toBe(2);
  });

  it('differs between targets', async () => {
    await reportUser(reporter, await createUser());

    expect(await countAliases()).toBe(2);
  });
});

describe('a report that 2.0.0 stored', () => {
  let reporter: User, author: User, chatId: string;

  async function storeReport(fields = {}): Promise<void> {
    const id = randomUUID();
    await database.doc(`reports/${id}`).set({
      id,
      targetType: 'user',
      targetId: author.id,
      parentId: chatId,
      authorId: author.id,
      reporterId: reporter.id,
      reason: 'spam',
      note: 'Asked for money',
      isUnderage: false,
      state: 'open',
      evidence: { profile: { displayName: 'Max', bio: '' }, entries: [] },
      evidenceExpiresAt: null,
      createdAt: Date.now(),
      resolvedAt: null,
      formatVersion: 1,
      ...fields,
    });
  }

  const runMigration = () => migrateReporters(createPublicContext());
  const exportReports = async () =>
    (await callFunction('exportAccountData', reporter, { cursor: null })).sections.reports;

  beforeEach(async () => {
    ({ sender: author, recipient: reporter, chatId } = await createUsersWithChat());
  });

  it("loses the reporter's id", async () => {
    await storeReport();

    await runMigration();

    expect(await findModeratorCollectionsContaining([reporter.id])).toEqual([]);
  });

  it('keeps its content, and gets the alias of a new report by the same reporter', async () => {
    await storeReport({ createdAt: Date.now() - DAY_MS });
    await fileReport(reporter, { targetType: 'user', targetId: author.id });
    const [storedReport, { reporterAlias }] = await listReports();

    await runMigration();

    expect((await listReports())[0]).toEqual({ ...storedReport, reporterAlias });
  });

  it("stays in the reporter's export", async () => {
    await storeReport();

    await runMigration();

    expect(await exportReports()).toMatchObject([{ reason: 'spam', note: 'Asked for money' }]);
  });

  it('still marks its ended conversation as reported', async () => {
    await callFunction('unmatchUser', reporter, { chatId });
    await storeReport();

    await runMigration();

    const { conversations } = await callFunction('listEndedConversations', reporter, {});
    expect(conversations).toMatchObject([{ isReported: true }]);
  });

  it('loses its reporter when that account is erased before the job has run', async () => {
    await storeReport();

    await eraseAccount(reporter);

    expect(await findCollectionsContaining([reporter.id, 'Asked for money'])).toEqual([]);
  });

  it('loses the Moment of a reply, as do the other records of that reply', async () => {
    const target = { targetType: 'momentReply', targetId: randomUUID(), parentId: randomUUID() };
    await storeReport(target);
    for (const id of ['auditLog', 'heldContent', 'hiddenContent', 'pendingContent'])
      await database.collection(id).add(target);

    await runMigration();

    expect(await findCollectionsContaining([target.parentId])).toEqual([]);
  });
});
