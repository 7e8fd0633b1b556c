import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDevice } from '../../../services/device';
import { Banner } from '../../../shared/components';

/** Tells an admin that the phone blocks the 08:00 reminder, and leads to the system's settings. */
export function BlockedRemindersBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useDevice();
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    const checkPermission = () =>
      notifications?.isBlocked().then(setIsBlocked, crashReporter.recordError);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [crashReporter, notifications]);

  return isBlocked ? (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      text={t('worklist.reminder.blocked')}
      actionLabel={t('worklist.reminder.openSettings')}
      onPress={notifications?.openSettings}
    />
  ) : null;
}
