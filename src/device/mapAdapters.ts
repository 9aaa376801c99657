export type MapAdapters = Record<never, never>;
