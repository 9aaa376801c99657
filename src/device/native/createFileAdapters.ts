import type { FileAdapters } from '../fileAdapters';

export function createFileAdapters(): FileAdapters {
  return {};
}
