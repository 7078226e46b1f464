import type { ApiRequest, AuditEntry, EndpointName, Report, Review, TargetKey, User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { getChats } from '../src/chat/collections';
import type { PublicRequestContext } from '../src/core/context';
import { getMedia } from '../src/media/collections';
import { getAuditLog, getBlockReference, getModerators, getReports } from '../src/moderation/collections';
import { writeNotification } from '../src/notifications/writeNotification';
import { createChat } from './chats';
import { callFunction, createPublicContext } from './context';
import { database } from './database';
import { seedMessages } from './messages';
import { seedMoment, seedReply } from './moments';
import { createOnboardingUser } from './users';

type Overrides = Partial<PublicRequestContext>;

/** Stores a moderator without a profile. The claim is supplied by callAsModerator or by the rules test. */
export async function createModerator(name = 'Robin'): Promise<User> {
  const user = await createOnboardingUser();
  await getModerators(database).doc(user.id).set({ name, createdAt: Date.now() });
  return user;
}

export function callAsModerator<Name extends EndpointName>(
  name: Name,
  moderator: Pick<User, 'id'>,
  request: ApiRequest<Name>,
  overrides: Overrides = {},
) {
  return callFunction(name, moderator, request, { isModerator: true, ...overrides });
}

export function fileReport(
  reporter: Pick<User, 'id'>,
  request: Omit<ApiRequest<'createReport'>, 'reason'> & Partial<ApiRequest<'createReport'>>,
  overrides?: Overrides,
) {
  return callFunction('createReport', reporter, { reason: 'harassment', ...request }, overrides);
}

/** Files a report, and returns the review of a moderator who has seen it. */
export async function reportAndReview(reporter: Pick<User, 'id'>, target: TargetKey, chatId?: string): Promise<Review> {
  await fileReport(reporter, { ...target, chatId });
  return { ...target, reviewedUntil: Date.now() };
}

export async function listReports(): Promise<Report[]> {
  return (await getReports(database).orderBy('createdAt').get()).docs.map((snapshot) => snapshot.data());
}

export async function listAuditEntries(): Promise<AuditEntry[]> {
  return (await getAuditLog(database).orderBy('createdAt').get()).docs.map((snapshot) => snapshot.data());
}

/** Stores a message with media, without the upload's checks. */
export async function seedMediaMessage(chatId: string, sender: User, kind: 'image' | 'voice', bytes: Buffer) {
  const { adapters, now } = createPublicContext();
  const [id, messageId] = [randomUUID(), randomUUID()];
  await adapters.mediaStore.put(id, bytes);
  await getMedia(database)
    .doc(id)
    .set({
      id,
      uploaderId: sender.id,
      kind,
      measurements: kind === 'image' ? { width: 320, height: 240 } : { durationMs: 3000 },
      moderationState: 'ok',
      chatId,
      messageId,
      isViewed: false,
      expiresAt: null,
      createdAt: now,
    });
  await seedMessages(chatId, [{ id: messageId, senderId: sender.id, kind, body: null, mediaKey: id }]);
}

/** Stores blocks of the users "Blocked 1" to "Blocked `count`", newest first, who have no account. */
export async function seedBlocks(blocker: Pick<User, 'id'>, count: number): Promise<void> {
  const batch = database.batch();
  const now = Date.now();
  for (let number = 1; number <= count; number++) {
    const blockedId = randomUUID();
    const block = { blockerId: blocker.id, blockedId, blockedName: `Blocked ${number}`, createdAt: now - number };
    batch.set(getBlockReference(database, blocker.id, blockedId), block);
  }
  await batch.commit();
}

/** Stores `count` chats that ended at `closedAt`, with the user on alternating sides, and returns their ids. */
export function seedEndedChats(user: Pick<User, 'id'>, count: number, closedAt = Date.now()): Promise<string[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const otherUser = { id: randomUUID() };
      const chatId = await (index % 2 === 0 ? createChat(user, otherUser) : createChat(otherUser, user));
      await getChats(database).doc(chatId).update({ state: 'closed', closedAt });
      return chatId;
    }),
  );
}

/** Stores a Moment of `author`, and a reply of `sender` with its notification. */
export async function seedNotifiedReply(author: User, sender: User) {
  const reply = await seedReply(await seedMoment(author), sender);
  const { momentId, band, createdAt: now } = reply;
  const notification = { kind: 'momentReply', actorId: sender.id, momentId, band } as const;
  await database.runTransaction(async (transaction) =>
    writeNotification(createPublicContext({ now }), transaction, author.id, notification),
  );
  return reply;
}
