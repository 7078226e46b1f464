import type { MediaKind } from '@nearlight/common';

export interface MediaStore {
  /** Uploads `bytes`, and returns a key that works only for this user and `kind`. `onProgress` receives 0 to 1. */
  put: (bytes: Uint8Array, kind: MediaKind, onProgress?: (fraction: number) => void) => Promise<string>;
  /** Returns a short-lived URL for the media of a message. */
  getUrl: (key: string) => Promise<string>;
  /** Deletes an upload that no message uses. */
  delete: (key: string) => Promise<void>;
}
