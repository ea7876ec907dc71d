import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@/lib/api/types';

export type SyncFailure = 'network' | 'server' | 'storage';

export interface SyncState {
  /** The server's last profile, without queued changes. */
  profile: Profile | null;
  isOnline: boolean;
  isSyncing: boolean;
  failure: SyncFailure | null;
  /** null until the first download has completed. */
  lastSyncedAtMs: number | null;
}

const initialState: SyncState = {
  profile: null,
  isOnline: true,
  isSyncing: false,
  failure: null,
  lastSyncedAtMs: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      // Assigning field by field keeps the object's identity when nothing has changed.
      state.profile = Object.assign(state.profile ?? {}, payload);
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    pullCompleted(state, { payload }: PayloadAction<number>) {
      state.lastSyncedAtMs = payload;
    },
    syncEnded(state, { payload }: PayloadAction<SyncFailure | null>) {
      state.isSyncing = false;
      state.failure = payload;
    },
  },
});

export const { profileReceived, connectivityChanged, syncStarted, pullCompleted, syncEnded } =
  syncSlice.actions;
