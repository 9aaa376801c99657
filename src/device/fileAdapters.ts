export type FileAdapters = Record<never, never>;
