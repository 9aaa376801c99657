import { t } from 'i18next';

import { findByStockKey, sumQuantities } from '../../../../domain/stock/stockLine';
import { formatChallanNumber } from '../../../../domain/trips/trip';
import type { TripDetails } from '../../../database/repositories/tripQueries';
import type { Organisation } from '../../../database/tables/organisationTables';
import { formatDate, formatDateTime, formatKg, joinDetails } from '../../../i18n/format';
import { formatPhoneNumber } from '../../../i18n/numberFormat';
import { formatStockName } from '../../stock/stockFormat';

const NO_BREAK_SPACE = '\u00a0';

interface ChallanLine {
  label: string;
  value: string;
}

/** The text of a delivery challan, which the screen and the printed page share. */
export interface ChallanContent {
  organisationName: string;
  organisationAddress: string;
  number: string;
  /** Set while the challan does not stand for produce on its way. */
  notice: string | null;
  parties: { label: string; name: string; details: string }[];
  details: ChallanLine[];
  lines: ChallanLine[];
  total: ChallanLine;
}

export function getChallanContent(
  { trip, destination }: TripDetails,
  organisation: Organisation,
): ChallanContent {
  const buyer = destination && 'address' in destination ? destination : undefined;
  const isProvisional = trip.status === 'planned' || trip.status === 'cancelled';
  return {
    organisationName: organisation.name,
    organisationAddress: `${organisation.district}, ${organisation.state}`,
    number: formatChallanNumber(organisation.code, trip),
    notice: isProvisional
      ? t(trip.status === 'planned' ? 'trips.challan.notLoaded' : 'trips.statuses.cancelled')
      : null,
    parties: [
      { label: t('fields.origin'), name: trip.origin, details: '' },
      {
        label: t('fields.destination'),
        name: trip.destination,
        details: joinDetails(
          buyer?.address,
          buyer?.phone && formatPhoneNumber(buyer.phone).replace(/ /g, NO_BREAK_SPACE),
        ),
      },
    ],
    details: [
      { label: t('fields.planned_date'), value: formatDate(trip.planned_date) },
      { label: t('fields.vehicle_id'), value: trip.vehicle_no },
      { label: t('fields.driver_name'), value: trip.driver_name },
      ...trip.status_events.map((event) => ({
        label: t(`trips.statuses.${event.status}`),
        value: formatDateTime(event.changed_at),
      })),
    ],
    lines: trip.load.map((line) => {
      const weighedKg = findByStockKey(trip.weighed_load, line)?.qty_kg;
      return {
        label: joinDetails(
          formatStockName(line),
          weighedKg && `${t('stock.weighing.weighed')} ${formatKg(weighedKg, 2)}`,
        ),
        value: formatKg(line.qty_kg, 2),
      };
    }),
    total: { label: t('trips.challan.total'), value: formatKg(sumQuantities(trip.load), 2) },
  };
}
