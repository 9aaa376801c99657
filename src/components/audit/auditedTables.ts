import { t } from 'i18next';

import type { ArtName } from '../common/Art';

/** The audited tables, in the order of the filter. */
const tableArt = {
  collections: 'scale',
  ledger_entries: 'moneyBag',
  farmers: 'farmer',
  grade_rates: 'priceTag',
  members: 'idCard',
  stock_movements: 'parcel',
  trips: 'truck',
  farms: 'map',
  crop_seasons: 'seedling',
  observations: 'ladyBeetle',
  commodities: 'wheat',
  collection_points: 'pushpin',
  warehouses: 'warehouse',
  vehicles: 'truck',
  buyers: 'shop',
  organisations: 'office',
  devices: 'mobilePhone',
  review_flags: 'flag',
  rejected_records: 'flag',
} satisfies Record<string, ArtName>;

export const auditedTables = Object.keys(tableArt) as (keyof typeof tableArt)[];

/** A newer server may audit a table that this version does not know. */
export function describeTable(tableName: string): { label: string; art: ArtName } {
  const knownName = auditedTables.find((name) => name === tableName);
  return knownName
    ? { label: t(`audit.tables.${knownName}`), art: tableArt[knownName] }
    : { label: t('audit.otherRecord'), art: 'scroll' };
}
