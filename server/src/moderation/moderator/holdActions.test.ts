import { DAY_MS, type User } from '@nearlight/common';
import { callFunction, createPublicContext } from '../../../test/context';
import { database } from '../../../test/database';
import { requestDeletion } from '../../../test/filledAccount';
import { PENDING_WORD } from '../../../test/fixedModeration';
import { PENDING_IMAGE_WIDTH } from '../../../test/fixedImageModeration';
import { createJpeg, sendImage } from '../../../test/media';
import { createUsersWithUnlockedChat, sendText } from '../../../test/messages';
import { callAsModerator, createModerator, fileReport, listReports } from '../../../test/moderation';
import { findCollectionsContaining } from '../../../test/scanDatabase';
import { continueAccountDeletions } from '../../account/deletion/deleteAccount';
import { getHeldContent } from '../collections';
import { copyContentForHolds } from '../reports/heldContent';
import { purgeExpiredEvidence } from '../reports/purgeEvidence';

const reason = 'Reported to the authorities';
let moderator: User;

const createContextAfter = (dayCount: number) => createPublicContext({ now: Date.now() + dayCount * DAY_MS });
const liftHold = ({ id }: User) => callAsModerator('liftHold', moderator, { userId: id, reason });
const listHeldContent = async () => (await getHeldContent(database).get()).docs.map((snapshot) => snapshot.data());

async function eraseAccount(user: User): Promise<void> {
  await requestDeletion(user);
  await continueAccountDeletions(createContextAfter(29));
}

/** A reported conversation with a flagged image, under a hold. */
async function createHeldCase() {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
  await sendImage(sender, chatId, await createJpeg(PENDING_IMAGE_WIDTH));
  await fileReport(recipient, { targetType: 'conversation', targetId: chatId, reason: 'underage', note: 'I am 15' });
  await callAsModerator('placeHold', moderator, { userId: sender.id, reason });
  return { offender: sender, reporter: recipient, chatId, reportsBefore: await listReports() };
}

beforeEach(async () => {
  moderator = await createModerator();
});

describe('a hold', () => {
  it("keeps the reports past the erasure of the offender's account", async () => {
    const { offender, reportsBefore } = await createHeldCase();

    await eraseAccount(offender);

    expect(await listReports()).toEqual(reportsBefore);
  });

  it("keeps the reporter's side past the erasure of their account", async () => {
    const { reporter, reportsBefore } = await createHeldCase();

    await eraseAccount(reporter);

    expect(await listReports()).toEqual(reportsBefore);
  });

  it('keeps the evidence of a resolved report past 30 days', async () => {
    const { offender, reportsBefore } = await createHeldCase();
    const review = { targetType: 'user', targetId: offender.id, reviewedUntil: Date.now() } as const;
    await callAsModerator('suspendUser', moderator, { userId: offender.id, review, reason });

    await purgeExpiredEvidence(createContextAfter(31));

    expect(await listReports()).toMatchObject([{ evidence: reportsBefore[0].evidence }]);
  });

  it('keeps a flagged image past the purge of its chat', async () => {
    const { offender } = await createHeldCase();

    await eraseAccount(offender);

    const [{ mediaKey }] = await listHeldContent();
    await expect(callAsModerator('getEvidenceUrl', moderator, { mediaKey })).resolves.toHaveProperty('path');
  });

  it('extends to content that is flagged later', async () => {
    const { offender, chatId } = await createHeldCase();
    await sendText(offender, chatId, PENDING_WORD);

    await copyContentForHolds(createPublicContext());

    expect(await listHeldContent()).toContainEqual(expect.objectContaining({ text: PENDING_WORD }));
  });

  it('keeps the rewrite of a hidden profile that a moderator rejects', async () => {
    const { offender } = await createHeldCase();
    const hideProfile = () => {
      const review = { targetType: 'user', targetId: offender.id, reviewedUntil: Date.now() } as const;
      return callAsModerator('hideContent', moderator, { review, reason });
    };
    await hideProfile();
    await callFunction('saveProfile', offender, { bio: 'A rejected bio.' });

    await hideProfile();

    expect(await listHeldContent()).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('A rejected bio.') }),
    );
  });

  it('cannot be placed by a member', async () => {
    const { offender, reporter } = await createHeldCase();

    const request = callFunction('placeHold', offender, { userId: reporter.id, reason });

    await expect(request).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

describe('liftHold', () => {
  it('erases every record of an erased offender', async () => {
    const { offender } = await createHeldCase();
    await eraseAccount(offender);

    await liftHold(offender);

    for (const path of ['reports', 'heldContent', 'evidenceHolds', 'auditLog', 'media']) {
      expect([path, (await database.collection(path).get()).size]).toEqual([path, 0]);
    }
  });

  it('removes an erased reporter from the report', async () => {
    const { offender, reporter } = await createHeldCase();
    await eraseAccount(reporter);

    await liftHold(offender);

    expect(await listReports()).toMatchObject([{ reporterAlias: null, note: null }]);
  });

  it("erases an erased reporter's id together with an erased offender's records", async () => {
    const { offender, reporter } = await createHeldCase();
    await eraseAccount(reporter);
    await eraseAccount(offender);

    await liftHold(offender);

    expect(await findCollectionsContaining([reporter.id])).toEqual([]);
  });
});
