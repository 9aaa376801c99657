import type { FileStore, FileStoreLocation } from '../../src/device/fileStore';

export class MemoryFileSystem {
  private readonly directories = new Map<string, Map<string, Uint8Array>>();

  readonly openFileStore = (location: FileStoreLocation, directoryName: string): FileStore => {
    const directoryPath = `${location}/${directoryName}`;
    const files = this.directories.get(directoryPath) ?? new Map<string, Uint8Array>();
    this.directories.set(directoryPath, files);
    return {
      write: async (name, content) => void files.set(name, content),
      read: async (name) => files.get(name) ?? null,
      findUri: async (name) => (files.has(name) ? `memory://${directoryPath}/${name}` : null),
      listNames: async () => [...files.keys()],
      remove: async (name) => void files.delete(name),
    };
  };

  /** Does what the system may do at any time. */
  clearCache(): void {
    for (const [directoryPath, files] of this.directories)
      if (directoryPath.startsWith('cache/')) files.clear();
  }
}
