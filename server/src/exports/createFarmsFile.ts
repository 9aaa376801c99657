import { type GeoPoint, getRingEdges } from '../../../domain/geometry';
import type { Transaction } from '../database/transaction';
import { assertRowCountPermitted, collectFile } from './exportLimits';
import { type ExportQuery, iterateRowBatches } from './exportQuery';

/** Small, because one boundary can have 2,000 points. */
const BATCH_ROW_COUNT = 50;

export const farmsQuery: ExportQuery = {
  text: `
    SELECT farms.id, farms.name, survey_no, area_ha::float8, member_code, farmers.name AS farmer_name, village,
      members.name AS field_officer, boundary
    FROM farms
    LEFT JOIN farmers ON farmers.id = farmer_id
    LEFT JOIN members ON members.id = assigned_to
    WHERE NOT farms.deleted`,
  values: [],
  orderBy: 'farmer_name, name, id',
};

interface FarmRow {
  id: string;
  boundary: GeoPoint[];
}

function isClockwise(ring: GeoPoint[]): boolean {
  const edgeSum = getRingEdges(ring).reduce(
    (sum, [start, end]) => sum + (end.lng - start.lng) * (end.lat + start.lat),
    0,
  );
  return edgeSum > 0;
}

/** RFC 7946 requires a closed, counterclockwise ring of positions with the longitude first. */
function convertToLinearRing(boundary: GeoPoint[]): number[][] {
  const positions = [...boundary, ...boundary.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
  return isClockwise(boundary) ? positions.reverse() : positions;
}

function serializeFeature({ id, boundary, ...properties }: FarmRow): string {
  const geometry = { type: 'Polygon', coordinates: [convertToLinearRing(boundary)] };
  return JSON.stringify({ type: 'Feature', id, properties, geometry });
}

async function* streamFeatureCollection(farmBatches: AsyncIterable<FarmRow[]>): AsyncGenerator<Uint8Array> {
  yield Buffer.from('{"type":"FeatureCollection","features":[');
  let separator = '\n';
  for await (const farms of farmBatches) {
    yield Buffer.from(separator + farms.map(serializeFeature).join(',\n'));
    separator = ',\n';
  }
  yield Buffer.from('\n]}\n');
}

export async function createFarmsFile(transaction: Transaction): Promise<Buffer<ArrayBuffer>> {
  await assertRowCountPermitted(transaction, farmsQuery);
  return collectFile(streamFeatureCollection(iterateRowBatches(transaction, farmsQuery, BATCH_ROW_COUNT)));
}
