import { collectionsTile } from '../collections/collectionsTile';
import { farmersTile } from '../farmers/farmersTile';
import { farmsTile, observationsTile } from '../farms/farmTiles';
import { settingsTile } from '../settings/settingsTile';
import type { HomeTile } from './homeTile';

export const homeTiles: HomeTile[] = [
  farmersTile,
  farmsTile,
  observationsTile,
  collectionsTile,
  settingsTile,
];
