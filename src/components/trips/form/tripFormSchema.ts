import Big from 'big.js';
import { z } from 'zod';

import { dateField, idField } from '../../../../domain/fields';
import { findByStockKey, formatStockKey } from '../../../../domain/stock/stockLine';
import { collectionIdsField } from '../../../../domain/stock/stockOperations';
import { driverNameField } from '../../../../domain/trips/trip';
import type { Db } from '../../../database/LocalDatabase';
import type { TripInput } from '../../../database/repositories/tripRepository';
import {
  formatLineQuantities,
  lineQuantitiesField,
  parseLineQuantities,
} from '../../stock/forms/lineQuantities';
import { loadCollectionSelection } from '../../stock/forms/useCollectionSelection';
import type { TripFormData } from './loadTripFormData';

/** `quantities` is the load from a warehouse, and `collection_ids` that from a collection point. */
const valuesSchema = z.object({
  origin_id: idField,
  destination_id: idField,
  vehicle_id: idField,
  driver_name: driverNameField,
  planned_date: dateField,
  quantities: lineQuantitiesField,
  collection_ids: collectionIdsField,
});
export type TripFormValues = z.input<typeof valuesSchema>;
export type TripFormOutput = z.output<typeof valuesSchema>;

export function findById<Row extends { id: string }>(rows: Row[], id: string): Row | undefined {
  return rows.find((row) => row.id === id);
}

export function createTripFormSchema({
  warehouses,
}: TripFormData): z.ZodType<TripFormOutput, TripFormValues> {
  return valuesSchema.superRefine((values, context) => {
    const addIssue = (path: string[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    if (values.origin_id !== '' && values.origin_id === values.destination_id)
      addIssue(['destination_id'], 'same_as_origin');

    const balances = findById(warehouses, values.origin_id)?.balances ?? [];
    const load = parseLineQuantities(balances, values.quantities);
    if (load.length + values.collection_ids.length === 0) addIssue(['collection_ids'], 'load_required');
    for (const line of load) {
      const exceedsStock = new Big(line.qty_kg).gt(findByStockKey(balances, line)?.qty_kg ?? 0);
      if (exceedsStock) addIssue(['quantities', formatStockKey(line)], 'exceeds_stock');
    }
  });
}

export function getTripFormValues({ trip, vehicles }: TripFormData, today: string): TripFormValues {
  const activeVehicles = vehicles.filter((vehicle) => !vehicle.archived);
  const onlyVehicle = activeVehicles.length === 1 ? activeVehicles[0] : undefined;
  return {
    origin_id: trip?.origin_warehouse_id ?? trip?.origin_point_id ?? '',
    destination_id: trip?.dest_warehouse_id ?? trip?.buyer_id ?? '',
    vehicle_id: trip?.vehicle_id ?? onlyVehicle?.id ?? '',
    driver_name: trip?.driver_name ?? onlyVehicle?.driver_name ?? '',
    planned_date: trip?.planned_date ?? today,
    quantities: formatLineQuantities(trip?.origin_warehouse_id ? trip.load : []),
    collection_ids: trip?.collection_ids ?? [],
  };
}

export async function buildTripInput(db: Db, data: TripFormData, values: TripFormOutput): Promise<TripInput> {
  const originWarehouse = findById(data.warehouses, values.origin_id);
  const originPoint = findById(data.points, values.origin_id);
  const destinationWarehouse = findById(data.warehouses, values.destination_id);
  const buyer = findById(data.buyers, values.destination_id);
  const selection = await loadCollectionSelection(db, values.collection_ids);
  return {
    id: data.id,
    vehicle_id: values.vehicle_id,
    vehicle_no: findById(data.vehicles, values.vehicle_id)?.name ?? '',
    driver_name: values.driver_name,
    planned_date: values.planned_date,
    origin: (originWarehouse ?? originPoint)?.name ?? '',
    destination: (destinationWarehouse ?? buyer)?.name ?? '',
    origin_warehouse_id: originWarehouse?.id ?? null,
    origin_point_id: originPoint?.id ?? null,
    dest_warehouse_id: destinationWarehouse?.id ?? null,
    buyer_id: buyer?.id ?? null,
    load: originWarehouse ? parseLineQuantities(originWarehouse.balances, values.quantities) : selection.load,
    collection_ids: selection.ids,
  };
}
