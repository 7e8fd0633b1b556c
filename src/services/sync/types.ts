import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '../api';
import type { sessionSlice } from '../session';
import type { CacheState } from './cacheRetention';
import type { Queue } from './queueSlice';

/** The part of the store's state that this service reads. */
export interface SyncState {
  session: ReturnType<typeof sessionSlice.reducer>;
  api: CacheState;
  queue: Queue;
}

export type SyncDispatch = ThunkDispatch<SyncState, ApiClient, UnknownAction>;

export type SyncThunk<Result> = ThunkAction<Result, SyncState, ApiClient, UnknownAction>;

export interface SyncStore {
  dispatch: SyncDispatch;
  getState(): SyncState;
  subscribe(listener: () => void): () => void;
}
