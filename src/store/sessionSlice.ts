import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../database/repositories/profileRepository';
import type { SessionState } from '../services/session/SessionManager';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring' } as SessionState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionState>) => action.payload,
    profileChanged(state, action: PayloadAction<Profile>) {
      // Keeping an equal profile's identity spares every screen a render after each sync.
      const isChanged =
        'profile' in state && JSON.stringify(state.profile) !== JSON.stringify(action.payload);
      if (isChanged) state.profile = action.payload;
    },
  },
});

export const { sessionChanged, profileChanged } = sessionSlice.actions;
