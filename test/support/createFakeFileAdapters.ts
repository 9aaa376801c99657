export function createFakeFileAdapters() {
  return { files: { pickFile: jest.fn(async () => ({ status: 'cancelled' })), shareFile: jest.fn() } };
}
