/** Holds the bytes of uploads. Who may use them, and for how long, is in the `media` collection. */
export interface MediaStore {
  put: (mediaId: string, bytes: Buffer) => Promise<void>;
  /** Returns null for an unknown id. */
  get: (mediaId: string) => Promise<Buffer | null>;
  /** Succeeds for an unknown id too. */
  delete: (mediaId: string) => Promise<void>;
}
