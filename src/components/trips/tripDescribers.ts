import { t } from 'i18next';

import { changeTripStatusOperation, saveTripOperation } from '../../../domain/trips/trip';
import { findRow } from '../../database/rows';
import { type Trip, trips } from '../../database/tables/tripTables';
import { formatDate, joinDetails } from '../../i18n/format';
import { formatStockLine } from '../stock/stockFormat';
import { defineItemDescriber, type ItemDescriber, type ItemDescription } from '../sync/itemDescriber';
import { formatRoute } from './tripFormat';

/** Only a planned trip can be corrected. Saving it repeats its rejected and held status changes. */
function getEditor(trip: Trip | undefined): ItemDescription['openEditor'] {
  return trip?.status === 'planned'
    ? (navigation) => navigation.navigate('TripForm', { tripId: trip.id })
    : undefined;
}

export const tripDescribers: ItemDescriber[] = [
  defineItemDescriber(saveTripOperation, async (db, plan) => ({
    art: 'truck',
    title: t('trips.itemTitle'),
    summary: formatRoute(plan),
    details: joinDetails(
      ...plan.load.map(formatStockLine),
      plan.vehicle_no,
      plan.driver_name,
      formatDate(plan.planned_date),
    ),
    openEditor: getEditor(await findRow(db, trips, plan.id)),
  })),
  defineItemDescriber(changeTripStatusOperation, async (db, { id, status, weighed_load }) => {
    const trip = await findRow(db, trips, id);
    return {
      art: 'truck',
      title: joinDetails(t('trips.itemTitle'), t(`trips.statuses.${status}`)),
      summary: trip ? formatRoute(trip) : '',
      details: joinDetails(
        ...(trip?.load.map(formatStockLine) ?? []),
        ...weighed_load.map((line) => `${t('stock.weighing.weighed')} ${formatStockLine(line)}`),
      ),
      openEditor: getEditor(trip),
    };
  }),
];
