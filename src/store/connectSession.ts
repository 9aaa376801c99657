import type { Dispatch } from '@reduxjs/toolkit';

import { getInitialPullPhase, lastSyncedAt, pullProgress } from '../database/pulledRows';
import { getQueueCounts } from '../database/queue/queueStatus';
import { findProfile } from '../database/repositories/profileRepository';
import type { MemberSession } from '../services/session/MemberSession';
import { profileChanged } from './sessionSlice';
import { syncStatusChanged } from './syncSlice';

/** Mirrors the session's profile and sync status into the store. Returns a function that disconnects. */
export function connectSession(
  { database, syncService, memberId }: MemberSession,
  dispatch: Dispatch,
): () => void {
  const publishStoredState = (): void => {
    database
      .read(async (db) => {
        const profile = await findProfile(db, memberId);
        if (!profile) return;
        const status = {
          ...(await getQueueCounts(db)),
          lastSyncedAt: (await lastSyncedAt.get(db)) ?? null,
          pullProgress: (await pullProgress.get(db)) ?? 0,
          initialPullPhase: await getInitialPullPhase(db),
        };
        dispatch(profileChanged(profile));
        dispatch(syncStatusChanged(status));
      })
      .catch((error: unknown) => console.error('Reading the sync status failed', error));
  };

  publishStoredState();
  const unsubscribeFromDatabase = database.subscribe(publishStoredState);
  const unsubscribeFromSync = syncService.subscribe((activity) => dispatch(syncStatusChanged(activity)));
  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromSync();
  };
}
