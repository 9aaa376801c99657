export interface NamedFile {
  /** Includes the extension. */
  name: string;
  content: Uint8Array;
}

export interface FilePickOptions {
  mediaTypes: string[];
  /** A larger file is not read. */
  maxByteCount: number;
}

export type FilePickResult =
  { status: 'picked'; file: NamedFile } | { status: 'cancelled' } | { status: 'tooLarge' };

/** Each method resolves when the user cancels, and rejects only on a failure. */
export interface FileAccess {
  /** Reads a file that the user chooses into memory, and leaves no copy in the app's storage. */
  pickFile(options: FilePickOptions): Promise<FilePickResult>;
  shareFile(file: NamedFile, mediaType: string): Promise<void>;
}

export interface FileAdapters {
  files: FileAccess;
}
