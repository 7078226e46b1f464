import { createFirestoreMediaStore } from '@nearlight/server/src/adapters/firestoreMediaStore';
import { createTestAdapters } from '@nearlight/server/test/adapters';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { downloadPath, readVoiceFixture, uploadBytes } from '@nearlight/server/test/media';
import { createUsersWithChat } from '@nearlight/server/test/messages';
import { createUser } from '@nearlight/server/test/users';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FakeMediaStore } from './FakeMediaStore';

const directory = mkdtempSync(path.join(tmpdir(), 'nearlight-media-'));

afterAll(() => rmSync(directory, { recursive: true }));

describe.each([
  ['the Firestore adapter', createFirestoreMediaStore(database)],
  ['FakeMediaStore', new FakeMediaStore(directory)],
])('the MediaStore contract of %s', (_, mediaStore) => {
  const overrides = { adapters: createTestAdapters({ mediaStore }) };

  it('serves through getUrl the bytes that put stored', async () => {
    const { sender, recipient, chatId } = await createUsersWithChat({ tier: 'pro' });
    const key = await uploadBytes(sender, 'voice', readVoiceFixture(), overrides);
    await callFunction('sendMessage', sender, { chatId, kind: 'voice', mediaKey: key, waveform: [] }, overrides);

    const { path: signedPath } = await callFunction('getMediaUrl', recipient, { key }, overrides);

    expect(await downloadPath(signedPath, overrides)).toEqual({ bytes: readVoiceFixture(), contentType: 'audio/mp4' });
  });

  it('holds no bytes after delete', async () => {
    const user = await createUser({ tier: 'pro' });
    const key = await uploadBytes(user, 'voice', readVoiceFixture(), overrides);

    await callFunction('deleteMedia', user, { key }, overrides);

    expect(await mediaStore.get(key)).toBeNull();
  });

  it('stores an object of 1,000,000 bytes', async () => {
    const [mediaId, bytes] = [randomUUID(), randomBytes(1_000_000)];

    await mediaStore.put(mediaId, bytes);

    expect(bytes.equals(await mediaStore.get(mediaId))).toBe(true);
  });

  it('deletes an unknown id without an error', async () => {
    await expect(mediaStore.delete(randomUUID())).resolves.toBeUndefined();
  });
});

it('FakeMediaStore rejects with a transient error in its failing mode', async () => {
  const mediaStore = new FakeMediaStore(path.join(directory, 'failing'));

  await mediaStore.setMode('failing');

  await expect(mediaStore.put(randomUUID(), Buffer.of(1))).rejects.toMatchObject({ reason: 'serviceUnavailable' });
});
