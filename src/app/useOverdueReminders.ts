import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOverdueCountsQuery } from '../services/api';
import { useDevice } from '../services/device';
import { scheduleOverdueReminders, useSyncDispatch } from '../services/sync';

/** For an admin's home screen: keeps the 08:00 reminders scheduled and opens the list from one. */
export function useOverdueReminders(): void {
  const dispatch = useSyncDispatch();
  const navigation = useNavigation();
  const { notifications, crashReporter } = useDevice();
  const { language } = useTranslation().i18n;
  const { counts } = useListOverdueCountsQuery(undefined, {
    skip: !notifications,
    selectFromResult: ({ currentData }) => ({ counts: currentData?.items }),
  });

  useEffect(() => {
    if (counts) {
      // The system asks once; afterwards this only reads the answer.
      notifications
        ?.requestPermission()
        .then(() => dispatch(scheduleOverdueReminders(counts)), crashReporter.recordError);
    }
  }, [counts, crashReporter, dispatch, language, notifications]);

  useEffect(
    () => notifications?.subscribeToPresses(() => navigation.navigate('OverdueList')),
    [navigation, notifications],
  );
}
