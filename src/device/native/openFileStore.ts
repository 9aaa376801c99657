import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, FileStoreLocation } from '../fileStore';

export function openFileStore(location: FileStoreLocation, directoryName: string): FileStore {
  const directory = new Directory(location === 'documents' ? Paths.document : Paths.cache, directoryName);
  function findFile(name: string): File | null {
    const file = new File(directory, name);
    return file.exists ? file : null;
  }

  return {
    async write(name, content) {
      // The system may have removed the directory since the last write.
      directory.create({ idempotent: true, intermediates: true });
      // The rename keeps a partly written file from being taken for a whole one.
      const temporaryFile = new File(directory, `${name}.tmp`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(content);
      await temporaryFile.move(new File(directory, name), { overwrite: true });
    },
    read: async (name) => (await findFile(name)?.bytes()) ?? null,
    findUri: async (name) => findFile(name)?.uri ?? null,
    listNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    remove: async (name) => findFile(name)?.delete(),
  };
}
