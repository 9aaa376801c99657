import { collectionsTile } from '../collections/collectionsTile';
import { farmersTile } from '../farmers/farmersTile';
import { farmsTile, observationsTile } from '../farms/farmTiles';
import { membersTile } from '../members/membersTile';
import { paymentsTile } from '../payments/paymentsTile';
import { settingsTile } from '../settings/settingsTile';
import { warehouseTile } from '../stock/warehouseTile';
import { tripsTile } from '../trips/tripsTile';
import type { HomeTile } from './homeTile';

export const homeTiles: HomeTile[] = [
  farmersTile,
  farmsTile,
  observationsTile,
  collectionsTile,
  warehouseTile,
  tripsTile,
  membersTile,
  paymentsTile,
  settingsTile,
];
