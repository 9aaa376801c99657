import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { InitialPullPhase } from '../database/pulledRows';
import type { QueueCounts } from '../database/queue/queueStatus';
import { initialSyncActivity, type SyncActivity } from '../services/sync/SyncService';
import { sessionChanged } from './sessionSlice';

/** The part of the sync status that is read from SQLite. `initialPullPhase` is null until the first read. */
export interface StoredSyncStatus extends QueueCounts {
  lastSyncedAt: string | null;
  pullProgress: number;
  initialPullPhase: InitialPullPhase | null;
}

export type SyncStatus = SyncActivity & StoredSyncStatus;

const initialState: SyncStatus = {
  ...initialSyncActivity,
  waitingCount: 0,
  rejectedCount: 0,
  lastSyncedAt: null,
  pullProgress: 0,
  initialPullPhase: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionChanged, (state, action) =>
      action.payload.status === 'signedOut' ? initialState : state,
    );
  },
});

export const { syncStatusChanged } = syncSlice.actions;
