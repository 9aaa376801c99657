import { useCallback, useEffect, useRef } from 'react';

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
  const latestWriteIdRef = useRef(0);

  const storeDraft = useCallback(
    async (value: BoundaryDraft | null): Promise<void> => {
      const draft = defineBoundaryDraft(draftKey);
      const writeId = ++latestWriteIdRef.current;
      await database
        .write('silent', async (db) => {
          // On slow storage, a write that a newer one has superseded would only delay it.
          if (writeId === latestWriteIdRef.current) await (value ? draft.set(db, value) : draft.remove(db));
        })
        .catch((error: unknown) => console.warn(`Storing the draft ${draft.key} failed`, error));
    },
    [database, draftKey],
  );

  useEffect(() => {
    if (!isClosedRef.current) void storeDraft(isDirty ? { points, fixes } : null);
  }, [storeDraft, points, fixes, isDirty]);

  return () => {
    isClosedRef.current = true;
    return storeDraft(null);
  };
}
