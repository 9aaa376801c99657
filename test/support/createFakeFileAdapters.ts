export function createFakeFileAdapters() {
  return {};
}
