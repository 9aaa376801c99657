import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listBalances } from '../../../database/repositories/duesQueries';
import { useAction } from '../../common/hooks/useAction';
import { useMemberSession } from '../../common/hooks/useSession';
import { showToast } from '../../common/ToastHost';

/** The batch form shows one amount field for each farmer. */
export const MAX_BATCH_FARMER_COUNT = 100;

export interface DuesSelection {
  /** Null while the list is not in selection mode. The selection outlives a change of the search. */
  farmerIds: string[] | null;
  start: () => void;
  stop: () => void;
  toggleFarmer: (farmerId: string) => void;
  /** Adds the oldest dues that match `searchText`, up to the batch limit. */
  selectMatches: (searchText: string) => void;
}

export function useDuesSelection(): DuesSelection {
  const { t } = useTranslation();
  const { database } = useMemberSession();
  const [farmerIds, setFarmerIds] = useState<string[] | null>(null);
  const selectedIds = farmerIds ?? [];

  function selectWithinLimit(ids: string[]): void {
    if (ids.length > MAX_BATCH_FARMER_COUNT)
      showToast('danger', t('payments.dues.batchLimit', { total: MAX_BATCH_FARMER_COUNT }));
    setFarmerIds(ids.slice(0, MAX_BATCH_FARMER_COUNT));
  }

  const matchSelection = useAction(async (searchText: string) => {
    const matches = await database.read((db) =>
      listBalances(db, { status: 'due', searchText }, { offset: 0, limit: MAX_BATCH_FARMER_COUNT }),
    );
    selectWithinLimit([...new Set([...selectedIds, ...matches.map(({ farmer }) => farmer.id)])]);
  });

  return {
    farmerIds,
    start: () => setFarmerIds([]),
    stop: () => setFarmerIds(null),
    toggleFarmer: (farmerId) =>
      selectWithinLimit(
        selectedIds.includes(farmerId)
          ? selectedIds.filter((id) => id !== farmerId)
          : [...selectedIds, farmerId],
      ),
    selectMatches: matchSelection.run,
  };
}
