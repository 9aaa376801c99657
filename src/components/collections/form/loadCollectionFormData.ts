import type { Db } from '../../../database/LocalDatabase';
import { getInitialPullPhase } from '../../../database/pulledRows';
import { lastCollectionChoices } from '../../../database/repositories/collectionRepository';
import { listActiveReferenceRows } from '../../../database/repositories/referenceRepository';
import {
  type CollectionPoint,
  collectionPoints,
  commodities,
  type Commodity,
} from '../../../database/tables/referenceTables';
import { collectionDraft, type CollectionFormValues } from './collectionFormSchema';

export interface CollectionFormData {
  /** False until the first pull has delivered every rate and farmer. */
  isReady: boolean;
  commodities: Commodity[];
  points: CollectionPoint[];
  choices: Pick<CollectionFormValues, 'commodity_id' | 'collection_point_id' | 'grade'>;
  draft: CollectionFormValues | undefined;
}

/** The remembered entry if it is still offered, or else the only entry. */
function getDefaultId(rows: { id: string }[], rememberedId: string | undefined): string {
  const row = rows.length === 1 ? rows[0] : rows.find(({ id }) => id === rememberedId);
  return row?.id ?? '';
}

export async function loadCollectionFormData(db: Db): Promise<CollectionFormData> {
  const activeCommodities = await listActiveReferenceRows(db, commodities);
  const activePoints = await listActiveReferenceRows(db, collectionPoints);
  const lastChoices = await lastCollectionChoices.get(db);
  return {
    isReady: (await getInitialPullPhase(db)) !== 'required',
    commodities: activeCommodities,
    points: activePoints,
    choices: {
      commodity_id: getDefaultId(activeCommodities, lastChoices?.commodity_id),
      collection_point_id: getDefaultId(activePoints, lastChoices?.collection_point_id),
      grade: lastChoices?.grade ?? 'A',
    },
    draft: await collectionDraft.get(db),
  };
}
