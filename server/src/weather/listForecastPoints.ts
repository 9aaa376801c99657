import type { Pool } from 'pg';

import { runOwnerTransaction } from '../database/runOwnerTransaction';
import { runTransaction } from '../database/transaction';
import type { Point } from './forecast';

async function listOrganisationPoints(pool: Pool, orgId: string): Promise<Point[]> {
  const { rows } = await runTransaction(pool, { org_id: orgId, roles: 'admin' }, (transaction) =>
    transaction.query<Point>(
      `SELECT DISTINCT round(centroid_lat::numeric, 1)::float8 AS lat, round(centroid_lng::numeric, 1)::float8 AS lng
       FROM farms WHERE NOT deleted`,
    ),
  );
  return rows;
}

/** Returns the nearest point of a 0.1° grid for every farm of every organisation, sorted and without duplicates. */
export async function listForecastPoints(pool: Pool): Promise<Point[]> {
  const { rows: organisations } = await runOwnerTransaction(pool, (transaction) =>
    transaction.query<{ id: string }>('SELECT id FROM organisations'),
  );
  const pointsByKey = new Map<string, Point>();
  for (const { id } of organisations) {
    for (const point of await listOrganisationPoints(pool, id))
      pointsByKey.set(`${point.lat},${point.lng}`, point);
  }
  return [...pointsByKey.values()].sort((left, right) => left.lat - right.lat || left.lng - right.lng);
}
