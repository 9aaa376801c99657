import { and, count, eq } from 'drizzle-orm';

import type { Db } from '../LocalDatabase';
import { matchesSearch, type Page } from '../sqlHelpers';
import { type Farmer, farmers } from '../tables/farmers';
import { isRegisteredFarmer } from './farmerRepository';

export interface VillageSummary {
  village: string;
  farmerCount: number;
}

export function listVillages(db: Db, searchText: string, { offset, limit }: Page): Promise<VillageSummary[]> {
  return db
    .select({ village: farmers.village, farmerCount: count() })
    .from(farmers)
    .where(and(isRegisteredFarmer, matchesSearch([farmers.village], searchText)))
    .groupBy(farmers.village)
    .orderBy(farmers.village)
    .limit(limit)
    .offset(offset);
}

export function countVillageFarmers(db: Db, village: string): Promise<number> {
  return db.$count(farmers, and(isRegisteredFarmer, eq(farmers.village, village)));
}

export function listVillageFarmers(db: Db, village: string, { offset, limit }: Page): Promise<Farmer[]> {
  return db
    .select()
    .from(farmers)
    .where(and(isRegisteredFarmer, eq(farmers.village, village)))
    .orderBy(farmers.name, farmers.id)
    .limit(limit)
    .offset(offset);
}
