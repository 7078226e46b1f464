import { ApiError, MINUTE_MS, type Message } from '@nearlight/common';
import axios, { isAxiosError, isCancel } from 'axios';
import { NetworkError, SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { useAuthStore } from '../../core/authStore';
import { updateMessage } from '../../stores/chat/conversationStore';
import { addCacheEntry, createFileName } from '../../stores/media/mediaCacheStore';
import { getServices } from '../services';
import { cachedFiles } from './mediaFiles';

const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

export async function cacheMedia(message: Message, otherUserId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await cachedFiles.write(createFileName(message.id, message.kind), bytes);
  addCacheEntry(message, otherUserId);
}

async function downloadBytes(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const { sessionSignal: signal } = useAuthStore.getState();
  try {
    const options = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS, signal } as const;
    return new Uint8Array((await axios.get<ArrayBuffer>(url, options)).data);
  } catch (error) {
    if (isCancel(error)) throw new SessionEndedError('The download was aborted.');
    const status = isAxiosError(error) ? error.response?.status : undefined;
    if (!status) throw new NetworkError('The media download failed.');
    throw new ApiError(status === 404 ? 'mediaUnavailable' : 'serviceUnavailable', `Download: HTTP status=${status}.`);
  }
}

/** Returns `message` with the expiry that the recipient's first view starts. */
async function markImageViewed(message: Message, key: string): Promise<Message> {
  if (message.mediaExpiresAt === null) return message;
  const { mediaExpiresAt } = await callApi('markImageViewed', { key });
  updateMessage(message, { mediaExpiresAt });
  return { ...message, mediaExpiresAt };
}

/** Returns the URI of the device's copy, and downloads one if needed. The expiry starts after the download. */
export async function loadMessageMedia(message: Message, otherUserId: string): Promise<string> {
  const fileName = createFileName(message.id, message.kind);
  let uri = await cachedFiles.getUri(fileName);
  if (uri === null && message.mediaKey !== null) {
    const bytes = await downloadBytes(await getServices().mediaStore.getUrl(message.mediaKey));
    await cacheMedia(await markImageViewed(message, message.mediaKey), otherUserId, bytes);
    uri = await cachedFiles.getUri(fileName);
  }
  if (uri === null) throw new ApiError('mediaUnavailable', `Message ${message.id} has no media.`);
  return uri;
}

export function hasMediaExpired({ mediaExpiresAt }: Message, now: number): boolean {
  return mediaExpiresAt !== null && mediaExpiresAt <= now;
}
