import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanningStatus } from '../../../services/api';
import { Banner } from '../../../shared/components';

/** The banners for work that needs the owner's attention, whichever period is shown. */
export function PlanningAlerts({ status }: { status: PlanningStatus | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { overdueCount = 0, replanCount = 0 } = status ?? {};
  return (
    <>
      {overdueCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={t('planning.overdue.banner', { count: overdueCount })}
          onPress={() => navigation.navigate('OverdueList')}
        />
      )}
      {replanCount > 0 && (
        <Banner
          tone="warning"
          icon="calendar-refresh-outline"
          text={t('planning.replan.banner', { count: replanCount })}
          onPress={() => navigation.navigate('ReplanList')}
        />
      )}
    </>
  );
}
