import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getToday, type IsoDate } from '../utils/dates';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the company's date, and renders again after midnight. */
export function useToday(): IsoDate {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
    };
  }, []);

  return today;
}
