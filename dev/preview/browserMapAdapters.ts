import type { MapAdapters } from '../../src/device/mapAdapters';

export const browserMapAdapters: MapAdapters = {};
