import { formatChallanNumber, type TripStatus } from '../../../../domain/trips/trip';
import { headers } from './headers';
import { type Label, type Register, type RegisterRow, WIDE_COLUMN_WIDTH } from './register';

const statusLabels: Record<TripStatus, Label> = {
  planned: { en: 'Planned', hi: 'तय', mr: 'नियोजित' },
  loaded: { en: 'Loaded', hi: 'माल लदा', mr: 'माल भरला' },
  in_transit: { en: 'In transit', hi: 'रास्ते में', mr: 'वाटेत' },
  delivered: { en: 'Delivered', hi: 'पहुँचा', mr: 'पोहोचली' },
  cancelled: { en: 'Cancelled', hi: 'रद्द', mr: 'रद्द' },
};

function getChallanNumber({ organisation_code, id, planned_date }: RegisterRow): string {
  return formatChallanNumber(String(organisation_code), {
    id: String(id),
    planned_date: String(planned_date),
  });
}

/** One row for each commodity and grade of a trip, so that every quantity is a number. */
export const tripsRegister: Register = {
  sheetName: { en: 'Trips', hi: 'फेरे', mr: 'फेऱ्या' },
  query: `
    SELECT trips.id, (SELECT code FROM organisations) AS organisation_code, planned_date, trips.status, vehicle_no,
      driver_name, origin, destination, line.commodity, line.grade, line.qty_kg, weighed.qty_kg AS weighed_kg,
      weighed.qty_kg - line.qty_kg AS difference_kg, events.loaded_at, events.delivered_at
    FROM trips
    CROSS JOIN jsonb_to_recordset(load) AS line (commodity_id uuid, commodity text, grade text, qty_kg numeric)
    LEFT JOIN jsonb_to_recordset(weighed_load) AS weighed (commodity_id uuid, grade text, qty_kg numeric)
      USING (commodity_id, grade)
    CROSS JOIN LATERAL (
      SELECT max(changed_at) FILTER (WHERE event.status = 'loaded') AS loaded_at,
        max(changed_at) FILTER (WHERE event.status = 'delivered') AS delivered_at
      FROM jsonb_to_recordset(status_events) AS event (status text, changed_at timestamptz)
    ) events
    WHERE planned_date BETWEEN $1 AND $2`,
  orderBy: 'planned_date, id, commodity, grade',
  columns: [
    { header: headers.challanNumber, type: 'text', source: getChallanNumber, width: WIDE_COLUMN_WIDTH },
    { header: headers.plannedDate, type: 'date', source: 'planned_date' },
    { header: headers.status, type: 'text', source: 'status', valueLabels: statusLabels },
    { header: headers.vehicleNumber, type: 'text', source: 'vehicle_no' },
    { header: headers.driver, type: 'text', source: 'driver_name' },
    { header: headers.origin, type: 'text', source: 'origin', width: WIDE_COLUMN_WIDTH },
    { header: headers.destination, type: 'text', source: 'destination', width: WIDE_COLUMN_WIDTH },
    { header: headers.commodity, type: 'text', source: 'commodity' },
    { header: headers.grade, type: 'text', source: 'grade' },
    { header: headers.load, type: 'decimal', source: 'qty_kg' },
    { header: headers.weighedLoad, type: 'decimal', source: 'weighed_kg' },
    { header: headers.weightDifference, type: 'decimal', source: 'difference_kg' },
    { header: headers.loadedAt, type: 'timestamp', source: 'loaded_at' },
    { header: headers.deliveredAt, type: 'timestamp', source: 'delivered_at' },
  ],
};
