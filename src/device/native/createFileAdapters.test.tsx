import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileAdapters } from './createFileAdapters';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: jest.fn(() => ({ exists: false, create: jest.fn() })),
  Paths: {},
}));

const { files } = createFileAdapters();
const pickOptions = { mediaTypes: ['text/csv'], maxByteCount: 3 };
const content = new Uint8Array([1, 2, 3]);

function stubPickedFile(overrides = {}) {
  const cachedCopy = { size: 3, bytes: jest.fn(async () => content), delete: jest.fn(), ...overrides };
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'farmers.csv', uri: 'file:///cache/1.csv' }],
  });
  File.mockImplementation(() => cachedCopy);
  return cachedCopy;
}

it('returns the name and content of the picked file', async () => {
  stubPickedFile();
  expect(await files.pickFile(pickOptions)).toEqual({
    status: 'picked',
    file: { name: 'farmers.csv', content },
  });
});

it("asks Android for a copy, so that the user's own file is not deleted", async () => {
  stubPickedFile();
  await files.pickFile(pickOptions);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: ['text/csv'], copyToCacheDirectory: true });
});

it('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(pickOptions)).toEqual({ status: 'cancelled' });
});

it('refuses an oversized file without reading it', async () => {
  const cachedCopy = stubPickedFile({ size: 4 });
  expect(await files.pickFile(pickOptions)).toEqual({ status: 'tooLarge' });
  expect(cachedCopy.bytes).not.toHaveBeenCalled();
});

it.each([
  ['read', {}],
  ['oversized', { size: 4 }],
  ['unreadable', { bytes: () => Promise.reject(new Error('I/O error')) }],
])('deletes the cached copy of a file that was %s', async (_outcome, overrides) => {
  const cachedCopy = stubPickedFile(overrides);
  await Promise.allSettled([files.pickFile(pickOptions)]);
  expect(cachedCopy.delete).toHaveBeenCalledTimes(1);
});

it('shares the written file under a name without path separators', async () => {
  const write = jest.fn();
  File.mockImplementation((_directory, name) => ({ uri: `file:///cache/${name}`, write }));
  await files.shareFile({ name: 'Stock 2026/27.csv', content }, 'text/csv');
  expect(write).toHaveBeenCalledWith(content);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Stock 2026-27.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
