import type { FileAdapters } from '../../src/device/fileAdapters';

export const browserFileAdapters: FileAdapters = {};
