export function createFakeMapAdapters() {
  return { TileMap: null, keepScreenAwake: () => () => undefined };
}
