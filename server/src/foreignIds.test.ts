import { endpoints, type EndpointName, type User } from '@nearlight/common';
import { randomBytes, randomUUID } from 'node:crypto';
import { callFunction } from '../test/context';
import { clearDatabase } from '../test/database';
import { createDatabaseSnapshot } from '../test/databaseSnapshot';
import { getFieldName, listIdPaths, replaceField } from '../test/idFields';
import { createJpeg, sendImage, uploadBytes } from '../test/media';
import { createUsersWithUnlockedChat, sendPlan } from '../test/messages';
import { seedMoment, seedReply } from '../test/moments';
import { seedPasskey } from '../test/passkeys';
import { createNearbyUser, HOME_CELL } from '../test/presence';
import { createSampleRequests, type SampleRequests } from '../test/sampleRequests';
import { createSpark } from '../test/sparks';
import { createUser } from '../test/users';

/** Stores one of everything that exists and that `caller` has no right to. */
async function seedForeignIds(caller: User) {
  const { sender, recipient, chatId } = await createUsersWithUnlockedChat();
  const [blocker, suspendedUser] = await Promise.all([createNearbyUser(), createUser({ status: 'suspended' })]);
  await Promise.all([createNearbyUser(), createNearbyUser()]);
  const passkeyId = randomBytes(32).toString('hex');
  const [image, plan, uploadKey, sparkId, sentSparkId, moment, blockerMoment, split, verification] = await Promise.all([
    sendImage(sender, chatId),
    sendPlan(sender, chatId),
    uploadBytes(sender, 'image', await createJpeg()),
    createSpark(blocker, sender),
    createSpark(caller, blocker),
    seedMoment(recipient),
    seedMoment(blocker),
    callFunction('getSplitPairs', sender, { cell: HOME_CELL }),
    callFunction('startVerification', recipient, { method: 'selfie' }),
    seedPasskey(sender, { id: passkeyId }),
  ]);
  const reply = await seedReply(moment, sender);
  await callFunction('blockUser', blocker, { userId: caller.id });
  return {
    user: [blocker.id, suspendedUser.id],
    chat: [chatId],
    message: [image.id, plan.id],
    media: [image.mediaKey, uploadKey],
    spark: [sparkId, sentSparkId],
    moment: [blockerMoment.id],
    reply: [reply.id],
    splitPair: [split.pairs[0].id],
    challenge: [verification.challenge.id],
    passkey: [passkeyId],
  };
}

type IdKind = keyof Awaited<ReturnType<typeof seedForeignIds>>;

/** What each id field names. A field with a new name fails the test until it is listed here or in EXEMPT_FIELD_NAMES. */
const KINDS_BY_FIELD_NAME: Record<string, IdKind[]> = {
  authorId: ['user'],
  challengeId: ['challenge'],
  chatId: ['chat'],
  cursor: ['user'],
  frameKeys: ['media'],
  key: ['media'],
  mediaId: ['media'],
  mediaKey: ['media'],
  messageId: ['message'],
  momentId: ['moment'],
  momentIds: ['moment'],
  pairId: ['splitPair'],
  passkeyId: ['passkey'],
  pickedId: ['user'],
  planMessageId: ['message'],
  quotedMessageId: ['message'],
  senderId: ['user'],
  sparkId: ['spark'],
  targetId: ['user', 'chat', 'message', 'spark', 'moment', 'reply'],
  toId: ['user'],
  userId: ['user'],
  userIds: ['user'],
};

/** A product id is public. The others are secrets of a device or a store account, so knowing one is the right to it. */
const EXEMPT_FIELD_NAMES = ['productId', 'credentialId', 'registrationId', 'requesterId', 'storeTxId'];

/** Returns the sample request, and a variant of it for each branch that reads another id. */
function listRequests(name: EndpointName, requests: SampleRequests): object[] {
  const variants: Partial<Record<EndpointName, object[]>> = {
    sendMessage: [
      { kind: 'image', mediaKey: requests.deleteMedia.key },
      { kind: 'planResponse', planMessageId: randomUUID(), response: 'accepted' },
    ],
    createReport: ['user', 'moment', 'momentReply', 'spark', 'conversation'].map((targetType) => ({
      targetType,
      chatId: undefined,
    })),
  };
  return [{}, ...(variants[name] ?? [])].map((variant) => ({ ...requests[name], ...variant }));
}

/** Returns all that the caller receives, with every id masked. */
async function getMaskedResult(name: EndpointName, caller: User, request: unknown, now: number): Promise<string> {
  const result = await callFunction(name, caller, request, { now }).catch(({ reason, message, details }) => ({
    reason,
    message,
    details,
  }));
  return JSON.stringify(result).replace(/[\da-f]{64}|[\da-f]{8}-[\da-f-]{27}/g, '<id>');
}

const ID_FIELDS = (Object.keys(endpoints) as EndpointName[])
  .flatMap((name) => listIdPaths(name).map((path) => ({ name, path, label: path.join('.') })))
  .filter(({ path }) => !EXEMPT_FIELD_NAMES.includes(getFieldName(path)));

describe('an id that the caller has no right to', () => {
  let owner: User;
  let requests: SampleRequests;
  let foreignIds: Record<IdKind, string[]>;
  let restoreDatabase: () => Promise<void>;

  beforeAll(async () => {
    await clearDatabase();
    ({ owner, requests } = await createSampleRequests());
    foreignIds = await seedForeignIds(owner);
    restoreDatabase = await createDatabaseSnapshot();
  });

  it.each(ID_FIELDS)('gets the result of an unknown id in $name, field $label', async ({ name, path }) => {
    const now = Date.now();
    const kinds = KINDS_BY_FIELD_NAME[getFieldName(path)];
    expect(kinds).toBeDefined();
    const unknownId = kinds.includes('passkey') ? randomBytes(32).toString('hex') : randomUUID();
    const readsField = (request: object) =>
      JSON.stringify(endpoints[name].request.safeParse(replaceField(request, path, unknownId)).data ?? {}).includes(
        unknownId,
      );
    const baseRequests = listRequests(name, requests).filter(readsField);
    expect(baseRequests).not.toEqual([]);

    async function callWithId(request: object, id: string): Promise<string> {
      return getMaskedResult(name, owner, replaceField(request, path, id), now);
    }

    for (const request of baseRequests) {
      await restoreDatabase();
      const expectedResult = await callWithId(request, unknownId);
      for (const id of kinds.flatMap((kind) => foreignIds[kind])) {
        await restoreDatabase();
        expect(await callWithId(request, id)).toBe(expectedResult);
      }
    }
  });
});
