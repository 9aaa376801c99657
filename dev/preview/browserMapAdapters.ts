import type { MapAdapters } from '../../src/device/mapAdapters';

/** react-native-maps has no browser build, so the preview draws the app's own plain map. */
export const browserMapAdapters: MapAdapters = { TileMap: null, keepScreenAwake: () => () => undefined };
