import { collectionsTile } from '../collections/collectionsTile';
import { farmersTile } from '../farmers/farmersTile';
import { settingsTile } from '../settings/settingsTile';
import type { HomeTile } from './homeTile';

export const homeTiles: HomeTile[] = [farmersTile, collectionsTile, settingsTile];
