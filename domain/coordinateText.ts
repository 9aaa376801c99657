import { type GeoPoint, isValidPoint, roundPoint } from './geometry';
import { convertToAsciiDigits, normalizeText } from './text';

export type CoordinateParseResult =
  | { ok: true; points: GeoPoint[] }
  | { ok: false; errorCode: 'unreadable' | 'outOfRange' | 'swapped'; lineNumber: number };

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;

/** Captures the sign, degrees, minutes, seconds and hemisphere of `-18.52` or `18°31'12"N`. */
function createAnglePattern(hemispheres: string): string {
  return `([-+]?)${NUMBER}(?: ?[°º](?: ?${NUMBER}['′’](?: ?${NUMBER}["″”])?)?)?(?: ?([${hemispheres}]))?`;
}

const ANGLE_GROUP_COUNT = 5;
const COORDINATE_LINE = new RegExp(
  `^[([]?${createAnglePattern('NS')}(?: ?[,;] ?| )${createAnglePattern('EW')}[)\\]]?[,;]?$`,
  'i',
);

/** NaN when the minutes or seconds are out of range. */
function convertToDegrees([sign, degrees, minutes = '0', seconds = '0', hemisphere = '']: string[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

/** GIS tools write the longitude first. Read as a latitude, an Indian longitude is in the Arctic. */
function isSwappedIndianPoint({ lat, lng }: GeoPoint): boolean {
  return lat >= 68 && lat <= 98 && lng >= 6 && lng <= 38;
}

/** Reads one latitude and longitude from each non-blank line, in decimal degrees or degrees, minutes and seconds. */
export function parseCoordinateLines(text: string): CoordinateParseResult {
  const points: GeoPoint[] = [];
  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = convertToAsciiDigits(normalizeText(rawLine));
    if (line === '') continue;
    const lineNumber = index + 1;
    const groups = COORDINATE_LINE.exec(line)?.slice(1);
    if (!groups) return { ok: false, errorCode: 'unreadable', lineNumber };
    const point = { lat: convertToDegrees(groups), lng: convertToDegrees(groups.slice(ANGLE_GROUP_COUNT)) };
    if (isSwappedIndianPoint(point)) return { ok: false, errorCode: 'swapped', lineNumber };
    if (!isValidPoint(point)) return { ok: false, errorCode: 'outOfRange', lineNumber };
    points.push(roundPoint(point));
  }
  return { ok: true, points };
}

export function formatCoordinateLines(points: readonly GeoPoint[]): string {
  return points.map(({ lat, lng }) => `${lat.toFixed(7)}, ${lng.toFixed(7)}`).join('\n');
}
