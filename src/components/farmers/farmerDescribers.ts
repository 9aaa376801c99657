import { t } from 'i18next';

import { deleteFarmerOperation, saveFarmerOperation } from '../../../domain/farmer';
import { findRow } from '../../database/rows';
import { farmers } from '../../database/tables/farmers';
import { joinDetails } from '../../i18n/format';
import { formatPhoneNumber } from '../../i18n/numberFormat';
import { defineItemDescriber, type ItemDescriber } from '../sync/itemDescriber';

export const farmerDescribers: ItemDescriber[] = [
  defineItemDescriber(saveFarmerOperation, (_db, farmer) => ({
    art: 'farmer',
    title: t('fields.farmer_id'),
    summary: joinDetails(farmer.name, farmer.village),
    details: joinDetails(farmer.member_code, farmer.phone && formatPhoneNumber(farmer.phone)),
    openEditor: (navigation) => navigation.navigate('FarmerForm', { farmerId: farmer.id }),
  })),
  defineItemDescriber(deleteFarmerOperation, async (db, { id }) => ({
    art: 'farmer',
    title: t('farmers.delete'),
    summary: (await findRow(db, farmers, id))?.name ?? '',
  })),
];
