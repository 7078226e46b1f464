/** A flat directory of the app's own files. */
export interface FileDirectory {
  write: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns null for an absent file, as getUri does. */
  read: (name: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  getUri: (name: string) => Promise<string | null>;
  list: () => Promise<string[]>;
  delete: (name: string) => Promise<void>;
}
