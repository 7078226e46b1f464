import { MINUTE_MS } from '@nearlight/common';
import { fromByteArray } from 'base64-js';
import { callApi } from '../../core/callApi';
import { getServices } from '../services';
import type { MediaStore } from './MediaStore';

/** Enough for the largest upload at 160 kbit/s. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

export const functionsMediaStore: MediaStore = {
  async put(bytes, kind, onProgress) {
    const request = { kind, base64: fromByteArray(bytes) };
    // No silent retry: after a wait this long, the user sees the failure and can retry or cancel.
    const { key } = await callApi('uploadMedia', request, { timeoutMs: UPLOAD_TIMEOUT_MS, retryCount: 0, onProgress });
    return key;
  },

  async getUrl(key) {
    const { path } = await callApi('getMediaUrl', { key });
    return `${getServices().config.functionsUrl}/${path}`;
  },

  async delete(key) {
    await callApi('deleteMedia', { key });
  },
};
