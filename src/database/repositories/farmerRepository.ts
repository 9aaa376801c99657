import { and, count, desc, eq, ne, or, type SQL } from 'drizzle-orm';

import { DomainError } from '../../../domain/errors';
import { deleteFarmerOperation, type FarmerFields, saveFarmerOperation } from '../../../domain/farmer';
import { normalizePhoneNumber } from '../../../domain/phone';
import { convertToAsciiDigits, normalizeText } from '../../../domain/text';
import type { Db } from '../LocalDatabase';
import { buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { enqueueSave } from '../queue/enqueueSave';
import { containsText, matchesSearch, type Page } from '../sqlHelpers';
import { type Farmer, farmers } from '../tables/farmers';
import type { WriteContext } from '../writeContext';

const VILLAGE_SUGGESTION_COUNT = 4;
/** Shorter numbers are member IDs, and would match a part of almost every phone number. */
const PARTIAL_PHONE_NUMBER = /^\d{5,}$/;

const isNotDeleted = eq(farmers.deleted, false);

/** Matches `searchText` against name, village, member ID and phone number. */
export function matchesFarmerSearch(searchText: string): SQL | undefined {
  const digits = convertToAsciiDigits(searchText).replace(/[\s+-]/g, '');
  const phoneText = normalizePhoneNumber(searchText) ?? (PARTIAL_PHONE_NUMBER.test(digits) ? digits : null);
  return or(
    matchesSearch([farmers.name, farmers.village, farmers.member_code], searchText),
    phoneText ? containsText(farmers.phone, phoneText) : undefined,
  );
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
  return db.$count(farmers, and(isNotDeleted, ne(farmers.sync_state, 'rejected')));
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

export async function saveFarmer(context: WriteContext, id: string, fields: FarmerFields): Promise<void> {
  const hasSameCode = and(eq(farmers.member_code, fields.member_code), ne(farmers.id, id), isNotDeleted);
  if (await context.db.$count(farmers, and(hasSameCode, ne(farmers.sync_state, 'rejected')))) {
    throw new DomainError('duplicate_member_code', { field: 'member_code' });
  }
  await enqueueSave(context, {
    table: 'farmers',
    operation: saveFarmerOperation,
    fields: { ...fields, id },
    creationDefaults: { created_by: context.memberId, deleted: false },
  });
}

export function deleteFarmer(context: WriteContext, id: string): Promise<void> {
  return enqueueItem(context, {
    operation: deleteFarmerOperation,
    payload: { id },
    changes: [buildUpdateChange('farmers', { id, deleted: true })],
  });
}
