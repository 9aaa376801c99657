import { and, count, desc, eq, ne, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { DomainError } from '../../../domain/errors';
import { deleteFarmerOperation, type FarmerFields, saveFarmerOperation } from '../../../domain/farmer';
import { parseFarmerCardCode } from '../../../domain/farmerCard';
import { normalizePhoneNumber } from '../../../domain/phone';
import { convertToAsciiDigits, normalizeText } from '../../../domain/text';
import type { Db } from '../LocalDatabase';
import { buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { enqueueSaves } from '../queue/enqueueSave';
import { containsText, isInList, matchesSearch, type Page } from '../sqlHelpers';
import { type Farmer, farmers } from '../tables/farmers';
import type { WriteContext } from '../writeContext';

const VILLAGE_SUGGESTION_COUNT = 4;
/** Shorter numbers are member IDs, and would match a part of almost every phone number. */
const PARTIAL_PHONE_NUMBER = /^\d{5,}$/;

/** With more matching farmers than this, reading the newest rows first fills a page sooner than sorting theirs. */
const MAX_INDEXED_FARMER_COUNT = 50;

const isNotDeleted = eq(farmers.deleted, false);
/** Excludes a rejected farmer, whom neither the server nor any other device has. */
export const isRegisteredFarmer = and(isNotDeleted, ne(farmers.sync_state, 'rejected'));

/** Matches `searchText` against name, village, member ID and phone number. */
export function matchesFarmerSearch(searchText: string): SQL | undefined {
  const digits = convertToAsciiDigits(searchText).replace(/[\s+-]/g, '');
  const phoneText = normalizePhoneNumber(searchText) ?? (PARTIAL_PHONE_NUMBER.test(digits) ? digits : null);
  return or(
    matchesSearch([farmers.name, farmers.village, farmers.member_code], searchText),
    phoneText ? containsText(farmers.phone, phoneText) : undefined,
  );
}

/** Matches the rows of a growing table whose `farmerIdColumn` names a farmer that `searchText` finds. */
export async function buildFarmerIdCondition(
  db: Db,
  farmerIdColumn: SQLiteColumn,
  searchText: string,
): Promise<SQL> {
  const matchingFarmers = await db
    .select({ id: farmers.id })
    .from(farmers)
    .where(matchesFarmerSearch(searchText));
  const matchesFarmer = isInList(
    farmerIdColumn,
    matchingFarmers.map((farmer) => farmer.id),
  );
  // A unary plus stops SQLite from using the column's index.
  return matchingFarmers.length > MAX_INDEXED_FARMER_COUNT ? sql`+${matchesFarmer}` : matchesFarmer;
}

export function listFarmers(db: Db, searchText: string, { offset, limit }: Page): Promise<Farmer[]> {
  return db
    .select()
    .from(farmers)
    .where(and(isNotDeleted, matchesFarmerSearch(searchText)))
    .orderBy(farmers.name, farmers.id)
    .limit(limit)
    .offset(offset);
}

export function countFarmers(db: Db): Promise<number> {
  return db.$count(farmers, isRegisteredFarmer);
}

/** Lists the most common villages that contain `typedText`, so that one village keeps one spelling. */
export async function listVillageSuggestions(db: Db, typedText: string): Promise<string[]> {
  const rows = await db
    .select({ village: farmers.village })
    .from(farmers)
    .where(and(isNotDeleted, containsText(farmers.village, normalizeText(typedText))))
    .groupBy(farmers.village)
    .orderBy(desc(count()))
    .limit(VILLAGE_SUGGESTION_COUNT);
  return rows.map((row) => row.village);
}

export interface TypedFarmer {
  id: string;
  name: string;
  village: string;
  phone: string | null;
}

/** Finds another farmer with the same phone number, or with the same name and village. */
export async function findLikelyDuplicate(
  db: Db,
  typed: TypedFarmer,
): Promise<{ farmer: Farmer; reason: 'phone' | 'name' } | undefined> {
  const phoneNumber = normalizePhoneNumber(typed.phone ?? '');
  const hasSameName = and(
    eq(farmers.name, normalizeText(typed.name)),
    eq(farmers.village, normalizeText(typed.village)),
  );
  const farmer = await db
    .select()
    .from(farmers)
    .where(
      and(
        isNotDeleted,
        ne(farmers.id, typed.id),
        or(hasSameName, phoneNumber ? eq(farmers.phone, phoneNumber) : undefined),
      ),
    )
    .limit(1)
    .get();
  return farmer && { farmer, reason: phoneNumber && farmer.phone === phoneNumber ? 'phone' : 'name' };
}

/** Finds a farmer by the code on their card, or by their member ID. */
export function findFarmerByCode(db: Db, code: string): Promise<Farmer | undefined> {
  const farmerId = parseFarmerCardCode(code);
  const hasMemberCode = and(isNotDeleted, eq(farmers.member_code, convertToAsciiDigits(normalizeText(code))));
  return db
    .select()
    .from(farmers)
    .where(farmerId ? eq(farmers.id, farmerId) : hasMemberCode)
    .get();
}

export type FarmerSave = FarmerFields & { id: string };

/** Saves distinct farmers, except those whose member ID another farmer has. Returns the saves that were made. */
export async function saveFarmers(context: WriteContext, saves: FarmerSave[]): Promise<FarmerSave[]> {
  const holders = await context.db
    .select({ id: farmers.id, memberCode: farmers.member_code })
    .from(farmers)
    // A unary plus keeps SQLite on the index of member_code.
    .where(
      and(
        isInList(
          farmers.member_code,
          saves.map((save) => save.member_code),
        ),
        sql`+${isNotDeleted}`,
        ne(farmers.sync_state, 'rejected'),
      ),
    );
  const validSaves = saves.filter(
    ({ id, member_code }) =>
      !holders.some(
        (holder) => holder.id !== id && holder.memberCode.toLowerCase() === member_code.toLowerCase(),
      ),
  );
  const creationDefaults = { created_by: context.memberId, deleted: false };
  await enqueueSaves(
    context,
    { table: 'farmers', operation: saveFarmerOperation, creationDefaults },
    validSaves,
  );
  return validSaves;
}

export async function saveFarmer(context: WriteContext, id: string, fields: FarmerFields): Promise<void> {
  const savedFarmers = await saveFarmers(context, [{ ...fields, id }]);
  if (savedFarmers.length === 0) throw new DomainError('duplicate_member_code', { field: 'member_code' });
}

export function deleteFarmer(context: WriteContext, id: string): Promise<void> {
  return enqueueItem(context, {
    operation: deleteFarmerOperation,
    payload: { id },
    changes: [buildUpdateChange('farmers', { id, deleted: true })],
  });
}
