/** A flat directory of the app's own files. */
export interface FileDirectory {
  write: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns null for an absent file, as getUri does. */
  read: (name: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  getUri: (name: string) => Promise<string | null>;
  list: () => Promise<string[]>;
  delete: (name: string) => Promise<void>;
}

export interface SharedArchive {
  append: (bytes: Uint8Array<ArrayBuffer>) => void;
  share: () => Promise<void>;
}

export interface FileSystem {
  /** The system may empty a `cache` directory, and leaves it out of backups. */
  openDirectory: (location: 'document' | 'cache', directoryName: string) => FileDirectory;
  /** Reads a file that a picker, camera, recorder or encoder has left in the app's cache. */
  readTemporaryFile: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  deleteTemporaryFile: (uri: string) => void;
  /** Creates an empty ZIP file. It stays until deleteSharedFiles, since an Android app can read it much later. */
  createSharedArchive: (fileName: string) => SharedArchive;
  deleteSharedFiles: () => void;
}
