import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday, type IsoDate } from '../utils/dates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/** Returns the company's date, and renders again after midnight. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
