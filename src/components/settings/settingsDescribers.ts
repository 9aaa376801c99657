import { t } from 'i18next';

import { setDeductionTermsOperation } from '../../../domain/deductions';
import { addGradeRateOperation } from '../../../domain/gradeRate';
import {
  archiveCollectionPointOperation,
  archiveCommodityOperation,
  saveCollectionPointOperation,
  saveCommodityOperation,
} from '../../../domain/referenceData';
import { archiveWarehouseOperation, saveWarehouseOperation } from '../../../domain/stock/warehouse';
import {
  archiveBuyerOperation,
  archiveVehicleOperation,
  saveBuyerOperation,
  saveVehicleOperation,
} from '../../../domain/trips/tripReferenceData';
import type { ArchiveOperation, ReferenceTable } from '../../database/repositories/referenceRepository';
import { findRow } from '../../database/rows';
import { collectionPoints, commodities } from '../../database/tables/referenceTables';
import { warehouses } from '../../database/tables/stockTables';
import { buyers, vehicles } from '../../database/tables/tripTables';
import { formatDate, formatRatePerKg, joinDetails } from '../../i18n/format';
import { describeDeductionTerms } from '../collections/deductionText';
import type { ArtName } from '../common/Art';
import { getCommodityArt } from '../common/commodityArt';
import { defineItemDescriber, type ItemDescriber } from '../sync/itemDescriber';

function defineArchiveDescriber(
  operation: ArchiveOperation,
  table: ReferenceTable,
  art: ArtName,
): ItemDescriber {
  return defineItemDescriber(operation, async (db, { id, archived }) => ({
    art,
    title: archived ? t('settings.archive') : t('settings.restore'),
    summary: String((await findRow(db, table, id))?.name ?? ''),
  }));
}

export const settingsDescribers: ItemDescriber[] = [
  defineItemDescriber(saveCommodityOperation, (_db, { id, name, icon }) => ({
    art: getCommodityArt(icon),
    title: t('fields.commodity_id'),
    summary: name,
    openEditor: (navigation) => navigation.navigate('CommodityForm', { id }),
  })),
  defineArchiveDescriber(archiveCommodityOperation, commodities, 'sack'),
  defineItemDescriber(setDeductionTermsOperation, async (db, terms) => ({
    art: 'droplet',
    title: t('deductions.title'),
    summary: (await findRow(db, commodities, terms.id))?.name ?? '',
    details: describeDeductionTerms(terms),
    openEditor: (navigation) => navigation.navigate('DeductionForm', { commodityId: terms.id }),
  })),
  defineItemDescriber(saveCollectionPointOperation, (_db, { id, name }) => ({
    art: 'pushpin',
    title: t('fields.collection_point_id'),
    summary: name,
    openEditor: (navigation) => navigation.navigate('CollectionPointForm', { id }),
  })),
  defineArchiveDescriber(archiveCollectionPointOperation, collectionPoints, 'pushpin'),
  defineItemDescriber(saveWarehouseOperation, (_db, { id, name }) => ({
    art: 'warehouse',
    title: t('fields.warehouse_id'),
    summary: name,
    openEditor: (navigation) => navigation.navigate('WarehouseForm', { id }),
  })),
  defineArchiveDescriber(archiveWarehouseOperation, warehouses, 'warehouse'),
  defineItemDescriber(saveVehicleOperation, (_db, { id, name }) => ({
    art: 'truck',
    title: t('fields.vehicle_id'),
    summary: name,
    openEditor: (navigation) => navigation.navigate('VehicleForm', { id }),
  })),
  defineArchiveDescriber(archiveVehicleOperation, vehicles, 'truck'),
  defineItemDescriber(saveBuyerOperation, (_db, { id, name }) => ({
    art: 'shop',
    title: t('fields.buyer_id'),
    summary: name,
    openEditor: (navigation) => navigation.navigate('BuyerForm', { id }),
  })),
  defineArchiveDescriber(archiveBuyerOperation, buyers, 'shop'),
  defineItemDescriber(addGradeRateOperation, async (db, rate) => ({
    art: 'priceTag',
    title: t('fields.rate_per_kg'),
    summary: joinDetails(
      (await findRow(db, commodities, rate.commodity_id))?.name,
      t('common.gradeName', { grade: rate.grade }),
      formatRatePerKg(rate.rate_per_kg),
    ),
    details: t('settings.rates.from', { date: formatDate(rate.valid_from) }),
  })),
];
