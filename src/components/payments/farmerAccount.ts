import type { UseQueryResult } from '@tanstack/react-query';

import type { FarmerTotals } from '../../../domain/ledger/balance';
import type { Db } from '../../database/LocalDatabase';
import { loadFarmerTotals } from '../../database/repositories/farmerBalances';
import { listRowsByIds } from '../../database/rows';
import { type Farmer, farmers } from '../../database/tables/farmers';
import { useLocalQuery } from '../common/hooks/useLocalQuery';

/** Totals summed from the farmer's records, never from the dues list's cache. */
export interface FarmerAccount {
  farmer: Farmer;
  totals: FarmerTotals;
}

/** Keeps the order of `farmerIds`, and omits repeated and unknown ids. */
export async function listFarmerAccounts(db: Db, farmerIds: string[]): Promise<FarmerAccount[]> {
  const getTotals = await loadFarmerTotals(db, farmerIds);
  return (await listRowsByIds(db, farmers, farmerIds))
    .sort((first, second) => farmerIds.indexOf(first.id) - farmerIds.indexOf(second.id))
    .map((farmer) => ({ farmer, totals: getTotals(farmer.id) }));
}

export function useFarmerAccount(farmerId: string): UseQueryResult<FarmerAccount | null> {
  return useLocalQuery(
    ['farmerAccount', farmerId],
    async (db) => (await listFarmerAccounts(db, [farmerId]))[0],
  );
}
