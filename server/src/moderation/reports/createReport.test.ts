import { randomUUID } from 'node:crypto';
import { callFunction } from '../../../test/context';
import { database } from '../../../test/database';
import { sendImage } from '../../../test/media';
import {
  createUsersWithChat,
  createUsersWithUnlockedChat,
  seedMessages,
  seedTexts,
  sendText,
} from '../../../test/messages';
import { fileReport, listReports } from '../../../test/moderation';
import { seedMoment, seedReply } from '../../../test/moments';
import { createSpark } from '../../../test/sparks';
import { createUser } from '../../../test/users';
import { getMedia } from '../../media/collections';

const UNAVAILABLE = { reason: 'reportTargetUnavailable' };

describe('evidence', () => {
  it('fits 20 messages of the largest allowed size into one report', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    const body = '👩🏽‍❤️‍💋‍👨🏿'.repeat(2000);
    await seedMessages(chatId, Array(20).fill({ senderId: sender.id, body }));

    await fileReport(recipient, { targetType: 'conversation', targetId: chatId });

    const [{ evidence }] = await listReports();
    expect(evidence.entries).toHaveLength(20);
    expect(evidence.entries[0].text.slice(0, 10_000)).toBe(body.slice(0, 10_000));
  });

  it('copies the profile of a reported user', async () => {
    const reporter = await createUser();
    const author = await createUser({ profile: { displayName: 'Max', bio: 'Buy my coins' } });

    await fileReport(reporter, { targetType: 'user', targetId: author.id, reason: 'spam', note: ' Scam ' });

    expect(await listReports()).toMatchObject([
      {
        authorId: author.id,
        reason: 'spam',
        note: 'Scam',
        state: 'open',
        evidence: { profile: { displayName: 'Max', bio: 'Buy my coins' }, entries: [] },
      },
    ]);
  });

  it('keeps the text of a Moment that its author then deletes', async () => {
    const author = await createUser();
    const moment = await seedMoment(author, { text: 'Rude words' });

    await fileReport(await createUser(), { targetType: 'moment', targetId: moment.id });
    await callFunction('deleteMoment', author, { momentId: moment.id });

    expect(await listReports()).toMatchObject([{ evidence: { entries: [{ text: 'Rude words' }] } }]);
  });

  it('holds no cell', async () => {
    const moment = await seedMoment(await createUser());

    await fileReport(await createUser(), { targetType: 'moment', targetId: moment.id });

    const { docs } = await database.collection('reports').get();
    expect(JSON.stringify(docs[0].data())).not.toContain(moment.cell);
  });

  it('copies a reply', async () => {
    const [recipient, sender] = await Promise.all([createUser(), createUser()]);
    const reply = await seedReply(await seedMoment(recipient), sender, { text: 'Rude reply' });

    await fileReport(recipient, { targetType: 'momentReply', targetId: reply.id });

    expect(await listReports()).toMatchObject([
      { authorId: sender.id, evidence: { entries: [{ text: 'Rude reply' }] } },
    ]);
  });

  it('copies the message of an Ultra Spark', async () => {
    const [sender, recipient] = await Promise.all([createUser({ wallet: { ultraBalance: 1 } }), createUser()]);
    const sparkId = await createSpark(sender, recipient, { ultraMessage: 'Rude opener' });

    await fileReport(recipient, { targetType: 'spark', targetId: sparkId });

    expect(await listReports()).toMatchObject([{ evidence: { entries: [{ text: 'Rude opener' }] } }]);
  });

  it('copies a reported message and no other', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedTexts(chatId, sender, 2);
    const message = await sendText(sender, chatId, 'Rude message');

    await fileReport(recipient, { targetType: 'message', targetId: message.id, chatId });

    expect(await listReports()).toMatchObject([{ evidence: { entries: [{ text: 'Rude message' }] } }]);
  });

  it('copies the last 20 messages, oldest first, for a user reported from a chat', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await seedTexts(chatId, sender, 24);
    await sendText(recipient, chatId, 'Please stop');

    await fileReport(recipient, { targetType: 'user', targetId: sender.id, chatId });

    const [{ evidence }] = await listReports();
    expect(evidence.entries).toHaveLength(20);
    expect(evidence.entries[0]).toMatchObject({ text: 'Message 6', isByAuthor: true });
    expect(evidence.entries[19]).toMatchObject({ text: 'Please stop', isByAuthor: false });
  });

  it('makes one unexpiring copy of an image, also when the request is retried', async () => {
    const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
    const message = await sendImage(sender, chatId);
    const request = { targetType: 'message', targetId: message.id, chatId } as const;
    const requestId = randomUUID();

    await fileReport(recipient, request, { requestId });
    await fileReport(recipient, request, { requestId });

    const [{ evidence }] = await listReports();
    const copies = await getMedia(database).where('uploaderId', '==', null).get();
    expect(copies.docs.map((copy) => copy.data())).toMatchObject([
      { id: evidence.entries[0].mediaKey, expiresAt: null },
    ]);
  });
});

describe('access', () => {
  it('accepts a report from a user whom the author has blocked', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat();
    await sendText(sender, chatId, 'Rude message');
    await callFunction('blockUser', sender, { userId: recipient.id });

    await fileReport(recipient, { targetType: 'conversation', targetId: chatId });

    expect(await listReports()).toMatchObject([
      { targetType: 'user', targetId: sender.id, evidence: { entries: [{ text: 'Rude message' }] } },
    ]);
  });

  it('reports the author of a Moment that has been deleted', async () => {
    const author = await createUser();
    const moment = await seedMoment(author);
    await callFunction('deleteMoment', author, { momentId: moment.id });

    await fileReport(await createUser(), {
      targetType: 'moment',
      targetId: moment.id,
      authorId: author.id,
      note: 'Rude',
    });

    expect(await listReports()).toMatchObject([{ targetType: 'user', targetId: author.id, note: 'Rude' }]);
  });

  it("rejects another pair's conversation", async () => {
    const { chatId } = await createUsersWithChat();

    const report = fileReport(await createUser(), { targetType: 'conversation', targetId: chatId });

    await expect(report).rejects.toMatchObject(UNAVAILABLE);
  });

  it("rejects a message of another pair's chat", async () => {
    const { sender, chatId } = await createUsersWithChat();
    const message = await sendText(sender, chatId);

    const report = fileReport(await createUser(), { targetType: 'message', targetId: message.id, chatId });

    await expect(report).rejects.toMatchObject(UNAVAILABLE);
  });

  it('rejects a chat as evidence against a user who is not in it', async () => {
    const { recipient, chatId } = await createUsersWithChat();
    const bystander = await createUser();

    const report = fileReport(recipient, { targetType: 'user', targetId: bystander.id, chatId });

    await expect(report).rejects.toMatchObject(UNAVAILABLE);
  });

  it('stores no report of a reply that was sent to someone else', async () => {
    const reply = await seedReply(await seedMoment(await createUser()), await createUser());

    await fileReport(await createUser(), { targetType: 'momentReply', targetId: reply.id });

    expect(await listReports()).toEqual([]);
  });

  it('stores no report of a Spark that was sent to someone else', async () => {
    const sparkId = await createSpark(await createUser(), await createUser());

    await fileReport(await createUser(), { targetType: 'spark', targetId: sparkId });

    expect(await listReports()).toEqual([]);
  });

  it("rejects the caller's own content", async () => {
    const author = await createUser();
    const moment = await seedMoment(author);

    const report = fileReport(author, { targetType: 'moment', targetId: moment.id });

    await expect(report).rejects.toMatchObject({ reason: 'invalidRequest' });
  });
});

describe('limits', () => {
  it('requires a reason', async () => {
    const [reporter, author] = await Promise.all([createUser(), createUser()]);

    const report = fileReport(reporter, { targetType: 'user', targetId: author.id, reason: undefined });

    await expect(report).rejects.toMatchObject({ reason: 'invalidRequest', details: { field: 'reason' } });
  });

  it('rejects the 31st report of a day', async () => {
    const [reporter, author] = await Promise.all([createUser(), createUser()]);
    const request = { targetType: 'user', targetId: author.id } as const;
    for (let index = 0; index < 30; index++) await fileReport(reporter, request);

    await expect(fileReport(reporter, request)).rejects.toMatchObject({
      reason: 'rateLimited',
      details: { limit: 30 },
    });
  });
});
