import { collectionDescribers } from '../collections/collectionDescribers';
import { farmerDescribers } from '../farmers/farmerDescribers';
import { farmDescribers } from '../farms/farmDescribers';
import { administrationDescribers } from '../members/administrationDescribers';
import { paymentDescribers } from '../payments/paymentDescribers';
import { settingsDescribers } from '../settings/settingsDescribers';
import { stockDescribers } from '../stock/stockDescribers';
import { tripDescribers } from '../trips/tripDescribers';
import type { ItemDescriber } from './itemDescriber';

/** One for each operation that the app can queue. */
export const itemDescribers: ItemDescriber[] = [
  ...farmerDescribers,
  ...farmDescribers,
  ...collectionDescribers,
  ...settingsDescribers,
  ...administrationDescribers,
  ...stockDescribers,
  ...tripDescribers,
  ...paymentDescribers,
];
