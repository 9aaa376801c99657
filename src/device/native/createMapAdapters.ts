import type { MapAdapters } from '../mapAdapters';

export function createMapAdapters(): MapAdapters {
  return {};
}
