import type { FileStore, FileStoreLocation } from '../../src/device/fileStore';

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function openBrowserFileStore(location: FileStoreLocation, directoryName: string): FileStore {
  const openCache = (): Promise<Cache> => caches.open(`${location}-${directoryName}`);
  const findBlob = async (name: string): Promise<Blob | undefined> =>
    (await (await openCache()).match(`/${name}`))?.blob();
  return {
    write: async (name, content) =>
      (await openCache()).put(`/${name}`, new Response(new Uint8Array(content))),
    async read(name) {
      const blob = await findBlob(name);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async findUri(name) {
      const blob = await findBlob(name);
      return blob ? URL.createObjectURL(blob) : null;
    },
    listNames: async () =>
      (await (await openCache()).keys()).map((request) => new URL(request.url).pathname.slice(1)),
    remove: async (name) => void (await (await openCache()).delete(`/${name}`)),
  };
}
