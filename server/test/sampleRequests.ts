import { DELETION_CONFIRMATION, type ApiRequest, type EndpointName, type User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callFunction } from './context';
import { createJpeg, sendImage, uploadBytes } from './media';
import { createUsersWithUnlockedChat } from './messages';
import { createModerator, reportAndReview } from './moderation';
import { MOMENT_CELL, seedMoment, seedReply } from './moments';
import { createPresence } from './presence';
import { createSpark } from './sparks';
import { addStorePurchase } from './storeLedger';
import { createUser } from './users';

export type SampleRequests = { [Name in EndpointName]: ApiRequest<Name> };

const cell = MOMENT_CELL;
const timeZone = 'Europe/Berlin';
const reason = 'Spam';
const challenge = 'A'.repeat(43);
const passkeyFields = { credentialId: 'AAAA', clientDataJSON: 'AAAA' };

/** Stores a Pro user with one of everything, and returns a well-formed request for each callable that names them. */
export async function createSampleRequests(): Promise<{ owner: User; moderator: User; requests: SampleRequests }> {
  const { sender: partner, recipient: owner, chatId } = await createUsersWithUnlockedChat({}, { tier: 'pro' });
  const [admirer, neighbour, moderator] = await Promise.all([createUser(), createUser(), createModerator()]);
  const [image, uploadKey, sparkId, moment, neighbourMoment, purchase, verification] = await Promise.all([
    sendImage(partner, chatId),
    uploadBytes(owner, 'image', await createJpeg()),
    createSpark(admirer, owner),
    seedMoment(owner),
    seedMoment(neighbour),
    addStorePurchase(owner.id, 'plus_1_month'),
    callFunction('startVerification', owner, { method: 'selfie' }),
    createPresence(owner, cell),
  ]);
  await seedReply(moment, neighbour);
  const review = await reportAndReview(owner, { targetType: 'moment', targetId: neighbourMoment.id });
  const mediaKey = image.mediaKey ?? '';
  const momentId = moment.id;

  const requests: SampleRequests = {
    requestSignInCode: { email: 'sam@example.com', locale: 'en' },
    verifySignInCode: { email: 'sam@example.com', code: '123456', timeZone },
    startPasskeyRegistration: {},
    finishPasskeyRegistration: { challenge, attestation: { ...passkeyFields, attestationObject: 'AAAA' } },
    startPasskeySignIn: {},
    finishPasskeySignIn: { challenge, assertion: { ...passkeyFields, authenticatorData: 'AAAA', signature: 'AAAA' } },
    listPasskeys: {},
    deletePasskey: { passkeyId: 'a'.repeat(64) },

    submitBirthDate: { birthDate: '1996-05-17', timeZone },
    updateTimeZone: { timeZone },
    exportAccountData: { cursor: { sectionIndex: 0, documentPath: `users/${owner.id}` } },
    exportMediaFile: { mediaId: mediaKey },
    deleteAccount: { confirmation: DELETION_CONFIRMATION },

    checkProfileText: { displayName: 'Sam', bio: 'Hello' },
    saveProfile: {
      displayName: 'Sam',
      bio: 'Hello',
      interests: ['hiking', 'books', 'coffee'],
      intentions: ['chat'],
      languages: ['en'],
    },
    updatePaidSettings: { colour: 'aurora', invisible: true },
    getProfileCards: { userIds: [partner.id] },

    sendHeartbeat: { cell },
    refreshPulse: { cell, filters: { maxBand: 5, minAge: 20, maxAge: 40, languages: ['en'] } },
    getPulsePage: { cursor: 'AAAA' },
    endPresence: {},
    checkDiscoverable: { userIds: [neighbour.id] },
    dismissUser: { userId: neighbour.id },
    undoDismissal: { userId: neighbour.id },
    clearDismissals: {},
    getSplitPairs: { cell },
    recordSplitPick: { pairId: randomUUID(), pickedId: neighbour.id },
    listSplitUnlocks: {},

    sendSpark: { toId: neighbour.id, source: 'moment', band: 5, momentId: neighbourMoment.id, ultraMessage: null },
    acceptSpark: { sparkId },
    declineSpark: { sparkId },
    getSparkOpenings: { keys: [{ userId: neighbour.id, momentId }] },
    syncPurchase: purchase,

    sendMessage: { chatId, kind: 'text', body: 'Hello' },
    setMessageLiked: { chatId, messageId: image.id, isLiked: true },
    markChatRead: { chatId, sequence: 1 },
    uploadMedia: { kind: 'image', base64: 'AAAA' },
    getMediaUrl: { key: mediaKey },
    markImageViewed: { key: mediaKey },
    deleteMedia: { key: uploadKey },

    createMoment: { cell, text: 'Hello' },
    deleteMoment: { momentId },
    listMoments: { cell, cursor: { expiresAt: moment.expiresAt, tieBreaker: 0.5 } },
    listPulseMoments: { cell },
    listUserMoments: { userId: neighbour.id, cell, cursor: { expiresAt: moment.expiresAt, tieBreaker: 0.5 } },
    listOwnMoments: {},
    getMomentPreviews: { momentIds: [momentId] },
    replyToMoment: { momentId: neighbourMoment.id, text: 'Hello' },
    listMomentReplies: { momentId, cursor: { createdAt: moment.expiresAt, tieBreaker: 0.5 } },
    getMomentReplies: { keys: [{ momentId, senderId: neighbour.id }] },

    registerPushToken: { platform: 'ios', token: 'a'.repeat(64), registrationId: randomUUID() },
    unregisterPushToken: { registrationId: randomUUID() },

    startVerification: { method: 'selfie' },
    submitVerification: {
      challengeId: verification.challenge.id,
      frameKeys: verification.challenge.poses.map(() => uploadKey),
      depthGrid: null,
    },

    blockUser: { userId: neighbour.id },
    unblockUser: { userId: neighbour.id },
    unmatchUser: { chatId },
    createReport: { targetType: 'message', targetId: image.id, chatId, reason: 'spam', note: 'Hello' },
    listEndedConversations: { cursor: { endedAt: Date.now(), chatId } },

    dismissReview: { review, reason },
    hideContent: { review, reason },
    restoreContent: { targetType: 'moment', targetId: neighbourMoment.id, reason },
    suspendUser: { userId: neighbour.id, review, reason },
    reinstateUser: { userId: neighbour.id, reason },
    placeHold: { userId: neighbour.id, reason },
    liftHold: { userId: neighbour.id, reason },
    getModeratedUsers: { userIds: [neighbour.id] },
    listSuspendedUsers: { email: 'sam@example.com', cursor: owner.id },
    getEvidenceUrl: { mediaKey },
  };
  return { owner, moderator, requests };
}
