import { useDispatch } from 'react-redux';
import type { SyncDispatch } from './types';

/** A dispatch that accepts this service's thunks. */
export const useSyncDispatch = useDispatch.withTypes<SyncDispatch>();
