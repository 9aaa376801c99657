import { Directory, Paths } from 'expo-file-system';

import { openFileStore } from './openFileStore';

const content = new Uint8Array([1, 2, 3]);

/** Returns a store that held one file when the system cleared the cache. */
async function openClearedStore() {
  const store = openFileStore('cache', 'photos');
  await store.write('old.jpg', content);
  new Directory(Paths.cache, 'photos').delete();
  return store;
}

describe('after the system clears the cache', () => {
  it('reads a file as missing', async () => {
    expect(await (await openClearedStore()).read('old.jpg')).toBeNull();
  });

  it('lists no files', async () => {
    expect(await (await openClearedStore()).listNames()).toEqual([]);
  });

  it('stores a new file', async () => {
    const store = await openClearedStore();
    await store.write('new.jpg', content);
    expect(await store.read('new.jpg')).toEqual(content);
  });
});
