/** A form holds a row's `lat` and `lng` as one `position`. */
import { z } from 'zod';

import { latitudeField, longitudeField } from '../../../../domain/fields';
import type { GeoPoint } from '../../../../domain/geometry';

export interface Coordinates {
  lat: number | null;
  lng: number | null;
}

export const positionFields = { position: z.object({ lat: latitudeField, lng: longitudeField }).nullable() };

export function getPosition(row: Coordinates | undefined): GeoPoint | null {
  return row && row.lat !== null && row.lng !== null ? { lat: row.lat, lng: row.lng } : null;
}

export function getCoordinates(position: GeoPoint | null): Coordinates {
  return { lat: position?.lat ?? null, lng: position?.lng ?? null };
}

export function flattenPosition<Values extends { position: GeoPoint | null }>({
  position,
  ...fields
}: Values): Omit<Values, 'position'> & Coordinates {
  return { ...fields, ...getCoordinates(position) };
}
