import { MAX_IMAGE_SIDE, MAX_MEDIA_BYTE_COUNT } from '@nearlight/common';
import sharp from 'sharp';
import { createTestAdapters } from '../../test/adapters';
import { createContext } from '../../test/context';
import { createJpegWithScans, createVoiceWithEmptyBoxes } from '../../test/costlyMedia';
import { database } from '../../test/database';
import { BLOCKED_IMAGE_WIDTH, PENDING_IMAGE_WIDTH } from '../../test/fixedImageModeration';
import { createGeotaggedJpeg, createJpeg, inspectImage, readVoiceFixture, uploadBytes } from '../../test/media';
import { createUser } from '../../test/users';
import { getMedia } from './collections';
import { parseMediaKey } from './mediaKey';
import { readVerificationFrame } from './unusedUpload';

const { mediaStore } = createTestAdapters();

async function expectRejection(kind, bytes, reason, userOptions = { tier: 'pro' }) {
  await expect(uploadBytes(await createUser(userOptions), kind, bytes)).rejects.toMatchObject({ reason });
  expect((await getMedia(database).get()).size).toBe(0);
}

describe('an image', () => {
  it('is stored upright and without EXIF', async () => {
    const key = await uploadBytes(await createUser(), 'image', await createGeotaggedJpeg(320, 240));

    expect(await inspectImage(await mediaStore.get(key))).toEqual({ width: 240, height: 320, hasExif: false });
  });

  it('is marked as pending when the check flags it', async () => {
    const key = await uploadBytes(await createUser(), 'image', await createJpeg(PENDING_IMAGE_WIDTH));

    expect((await getMedia(database).doc(key).get()).data().moderationState).toBe('pending');
  });

  it('is rejected when it is explicit', async () => {
    await expectRejection('image', await createJpeg(BLOCKED_IMAGE_WIDTH), 'contentBlocked');
  });

  it('is rejected when it has another real type', async () => {
    await expectRejection('image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'mediaInvalid');
  });

  it('is rejected when it is truncated', async () => {
    await expectRejection('image', (await createJpeg(800, 800)).subarray(0, 1000), 'mediaInvalid');
  });

  it('is rejected when it has too many pixels', async () => {
    await expectRejection('image', await createJpeg(MAX_IMAGE_SIDE + 1, 10), 'mediaTooLarge');
  });

  it('is rejected when it has thousands of scans', async () => {
    await expectRejection('image', await createJpegWithScans(2000), 'mediaInvalid');
  });

  it('is rejected when it has too many bytes', async () => {
    await expectRejection('image', Buffer.alloc(MAX_MEDIA_BYTE_COUNT + 1), 'mediaTooLarge');
  });
});

describe('a voice recording', () => {
  it('is accepted at 60 s', async () => {
    const key = await uploadBytes(await createUser({ tier: 'pro' }), 'voice', readVoiceFixture('silence60s'));

    expect((await getMedia(database).doc(key).get()).data().measurements).toEqual({ durationMs: 60_000 });
  });

  it('is rejected at 62 s', async () => {
    await expectRejection('voice', readVoiceFixture('silence62s'), 'voiceTooLong');
  });

  it('is rejected from a Plus user', async () => {
    await expectRejection('voice', readVoiceFixture(), 'tierRequired', { tier: 'plus' });
  });

  it('is rejected when it has another real type', async () => {
    await expectRejection('voice', await createJpeg(), 'mediaInvalid');
  });

  it('is rejected when it declares more samples than it can hold', async () => {
    const recording = readVoiceFixture();
    const sampleSizeOffset = recording.lastIndexOf('stsz') + 8;
    recording.writeUInt32BE(1, sampleSizeOffset);
    recording.writeUInt32BE(1_000_000, sampleSizeOffset + 4);

    await expectRejection('voice', recording, 'mediaInvalid');
  });

  it('is rejected when it has thousands of boxes', async () => {
    await expectRejection('voice', createVoiceWithEmptyBoxes(), 'mediaInvalid');
  });

  it('is rejected when the recording was not finished', async () => {
    await expectRejection('voice', readVoiceFixture().subarray(0, 2000), 'mediaInvalid');
  });
});

describe('a verification frame', () => {
  it('is not an image in the store', async () => {
    const key = await uploadBytes(await createUser(), 'verification', await createJpeg());

    const storedBytes = await mediaStore.get(parseMediaKey(key).mediaId);

    await expect(sharp(storedBytes).metadata()).rejects.toThrow('unsupported image format');
  });

  it('is readable with its key', async () => {
    const user = await createUser();
    const key = await uploadBytes(user, 'verification', await createJpeg(320, 240));

    const frame = await readVerificationFrame(createContext(user), key);

    expect(await sharp(frame).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
  });

  it('is not readable without the secret in its key', async () => {
    const user = await createUser();
    const { mediaId } = parseMediaKey(await uploadBytes(user, 'verification', await createJpeg()));

    const result = readVerificationFrame(createContext(user), mediaId);

    await expect(result).rejects.toMatchObject({ reason: 'mediaUnavailable' });
  });

  it('is not readable by another user who has its key', async () => {
    const key = await uploadBytes(await createUser(), 'verification', await createJpeg());

    const result = readVerificationFrame(createContext(await createUser()), key);

    await expect(result).rejects.toMatchObject({ reason: 'mediaUnavailable' });
  });
});
