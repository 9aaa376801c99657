import type { LatLng } from 'react-native-maps';

import type { GeoPoint } from '../../../domain/geometry';

export function convertToLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lng: longitude };
}
