import type { GeoPoint } from '../../../domain/geometry';
import type { TripDetails } from '../../database/repositories/tripQueries';
import { getPosition } from '../common/form/positionValue';
import type { MapMarker, MapPolyline } from '../maps/MapPanel';

const isDefined = (point: GeoPoint | null | undefined): point is GeoPoint => Boolean(point);

/** The route through the origin, each stamped position and the destination. The part still to travel is dashed. */
export function buildTripMap({ trip, origin, destination }: TripDetails): {
  markers: MapMarker[];
  polylines: MapPolyline[];
} {
  const start = getPosition(origin);
  const end = getPosition(destination);
  const stamps = trip.status_events.map(getPosition).filter(isDefined);
  const isDelivered = trip.status === 'delivered';
  const isActive = trip.status === 'loaded' || trip.status === 'in_transit';
  const travelledPoints = [start, ...stamps, isDelivered ? end : null].filter(isDefined);

  const markers = stamps.map((position, index): MapMarker => ({
    id: `stamp-${index}`,
    position,
    color: 'accent-light',
    art: isActive && index === stamps.length - 1 ? 'truck' : undefined,
  }));
  if (start) markers.unshift({ id: 'origin', position: start, label: trip.origin });
  if (end) markers.push({ id: 'destination', position: end, label: trip.destination, color: 'info' });

  const remainingPoints = isDelivered ? [] : [travelledPoints.at(-1), end].filter(isDefined);
  return {
    markers,
    polylines: [
      { id: 'travelled', points: travelledPoints },
      { id: 'remaining', points: remainingPoints, isDashed: true },
    ],
  };
}
