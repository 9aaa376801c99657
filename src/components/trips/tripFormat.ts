import { t } from 'i18next';

import { type StockLine, sumQuantities } from '../../../domain/stock/stockLine';
import type { TargetStatus } from '../../../domain/trips/trip';
import type { Trip, Vehicle } from '../../database/tables/tripTables';
import { formatKg, joinDetails } from '../../i18n/format';

export function formatRoute({ origin, destination }: Pick<Trip, 'origin' | 'destination'>): string {
  return `${origin} → ${destination}`;
}

/** States the total of a load, and its commodities. */
export function summarizeLoad(load: StockLine[]): string {
  return joinDetails(
    formatKg(sumQuantities(load)),
    [...new Set(load.map((line) => line.commodity))].join(', '),
  );
}

export function describeVehicle({ driver_name, capacity_kg }: Vehicle): string {
  return joinDetails(driver_name, capacity_kg && t('settings.capacity', { capacity: formatKg(capacity_kg) }));
}

/** Says what reaching `status` does to stock, or '' when it does nothing. */
export function describeStockEffect(trip: Trip, status: TargetStatus): string {
  const quantity = formatKg(sumQuantities(trip.load));
  const wasLoaded = trip.status_events.some((event) => event.status === 'loaded');
  const receiptCount = trip.collection_ids.length;
  const effects: Record<TargetStatus, string | false> = {
    loaded: trip.origin_warehouse_id
      ? t('trips.effects.outOfStock', { quantity, name: trip.origin })
      : joinDetails(
          t('collections.receiptCount', { count: receiptCount }),
          t('trips.effects.onVehicle', { quantity }),
        ),
    in_transit: false,
    delivered: trip.dest_warehouse_id
      ? t('trips.effects.intoStock', { quantity, name: trip.destination })
      : t('trips.effects.toBuyer', { quantity, name: trip.destination }),
    cancelled: wasLoaded && t('trips.effects.returned', { quantity, name: trip.origin }),
  };
  return effects[status] || '';
}
