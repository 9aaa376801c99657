import { getAvailabilityError } from '../../../../domain/stock/stockEffects';
import { getCollectionLoad, type StockLine, sumQuantities } from '../../../../domain/stock/stockLine';
import { MAX_COLLECTION_COUNT } from '../../../../domain/stock/stockOperations';
import type { Db } from '../../../database/LocalDatabase';
import { listCollections } from '../../../database/repositories/collectionQueries';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';

export interface CollectionSelection {
  /** The chosen collections that are still available: a pull may show that one was received or voided. */
  ids: string[];
  unavailableReceiptNumbers: string[];
  load: StockLine[];
  totalKg: string;
  iconsByCommodityId: Record<string, string | null>;
}

const EMPTY_SELECTION: CollectionSelection = {
  ids: [],
  unavailableReceiptNumbers: [],
  load: [],
  totalKg: '0',
  iconsByCommodityId: {},
};

export async function loadCollectionSelection(db: Db, chosenIds: string[]): Promise<CollectionSelection> {
  const chosenItems = await listCollections(
    db,
    { ids: chosenIds },
    { offset: 0, limit: MAX_COLLECTION_COUNT },
  );
  const items = chosenItems.filter(({ collection }) => getAvailabilityError(collection) === null);
  const load = getCollectionLoad(items.map((item) => item.collection));
  return {
    ids: items.map((item) => item.collection.id),
    unavailableReceiptNumbers: chosenItems
      .filter((item) => !items.includes(item))
      .map((item) => item.collection.receipt_no),
    load,
    totalKg: sumQuantities(load),
    iconsByCommodityId: Object.fromEntries(
      items.map((item) => [item.collection.commodity_id, item.commodityIcon]),
    ),
  };
}

export function useCollectionSelection(chosenIds: string[]): CollectionSelection {
  const query = useLocalQuery(
    ['collectionSelection', chosenIds],
    (db) => loadCollectionSelection(db, chosenIds),
    {
      keepsPreviousData: true,
    },
  );
  return query.data ?? EMPTY_SELECTION;
}
