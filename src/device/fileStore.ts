/** A flat directory of files. */
export interface FileStore {
  write(name: string, content: Uint8Array): Promise<void>;
  /** Resolves with null when the file does not exist. */
  read(name: string): Promise<Uint8Array | null>;
  /** Resolves with a URI that an Image can show, or with null when the file does not exist. */
  findUri(name: string): Promise<string | null>;
  listNames(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  remove(name: string): Promise<void>;
}

/** The system may clear `cache` at any time, and never clears `documents`. */
export type FileStoreLocation = 'documents' | 'cache';
