import { useEffect, useRef } from 'react';

import type { GeoPoint } from '../../../../domain/geometry';
import type { TrackFix } from '../../../../domain/gpsTrack';
import type { Db } from '../../../database/LocalDatabase';
import { defineStoredValue, type StoredValue } from '../../../database/storedValues';
import { useMemberSession } from '../../common/hooks/useSession';

export interface BoundaryDraft {
  points: GeoPoint[];
  /** The fixes of an unfinished walk. */
  fixes: TrackFix[] | null;
}

export function defineBoundaryDraft(draftKey: string): StoredValue<BoundaryDraft> {
  return defineStoredValue(`boundaryDraft:${draftKey}`);
}

export async function hasBoundaryDraft(db: Db, draftKey: string): Promise<boolean> {
  return (await defineBoundaryDraft(draftKey).get(db)) !== undefined;
}

/** Stores each change at once while `isDirty`. Returns a function that stops storing and deletes the draft. */
export function useBoundaryDraft(
  draftKey: string,
  { points, fixes }: BoundaryDraft,
  isDirty: boolean,
): () => Promise<void> {
  const { database } = useMemberSession();
  const isClosedRef = useRef(false);

  useEffect(() => {
    if (isClosedRef.current) return;
    const draft = defineBoundaryDraft(draftKey);
    database
      .write('silent', (db) => (isDirty ? draft.set(db, { points, fixes }) : draft.remove(db)))
      .catch((error: unknown) => console.warn(`Storing the draft ${draft.key} failed`, error));
  }, [database, draftKey, points, fixes, isDirty]);

  return async () => {
    isClosedRef.current = true;
    const draft = defineBoundaryDraft(draftKey);
    await database
      .write('silent', (db) => draft.remove(db))
      .catch((error: unknown) => console.warn(`Deleting the draft ${draft.key} failed`, error));
  };
}
