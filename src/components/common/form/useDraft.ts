import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import type { StoredValue } from '../../../database/storedValues';
import { useMemberSession } from '../hooks/useSession';

const DRAFT_DELAY_MS = 400;

/**
 * Stores the form's values in `draft` while `isActive`, so that they survive the end of the process.
 * Returns a function that stops storing and deletes the draft.
 */
export function useDraft<Values extends FieldValues, Output>(
  { subscribe, getValues }: UseFormReturn<Values, unknown, Output>,
  draft: StoredValue<Values> | undefined,
  isActive: boolean,
): () => Promise<void> {
  const { database } = useMemberSession();
  const isClosedRef = useRef(false);

  useEffect(() => {
    if (!draft) return undefined;
    const storeDraft = (): void => {
      database
        .write('silent', (db) =>
          isActive && !isClosedRef.current ? draft.set(db, getValues()) : draft.remove(db),
        )
        .catch((error: unknown) => console.warn(`Storing the draft ${draft.key} failed`, error));
    };
    let timer = setTimeout(storeDraft, DRAFT_DELAY_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(storeDraft, DRAFT_DELAY_MS);
      },
    });
    // Timers stop in the background, where the system may end the process.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') storeDraft();
    });
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [database, draft, isActive, subscribe, getValues]);

  return async () => {
    isClosedRef.current = true;
    if (!draft) return;
    await database
      .write('silent', (db) => draft.remove(db))
      .catch((error: unknown) => console.warn(`Deleting the draft ${draft.key} failed`, error));
  };
}
