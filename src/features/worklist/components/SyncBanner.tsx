import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../services/sync';
import { Banner, StaleDataBanner, type QueryResult } from '../../../shared/components';
import { formatAge } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';

interface Props {
  query: QueryResult;
  pendingCount: number;
}

/** StaleDataBanner, which offline also says how many changes are waiting. */
export function SyncBanner({ query, pendingCount }: Props): ReactElement {
  const { t } = useTranslation();
  if (useIsOnline() || pendingCount === 0) {
    return <StaleDataBanner query={query} />;
  }
  const age = formatAge(query.fulfilledTimeStamp ?? Date.now());
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      text={joinDetails(
        t('common.offlineSince', { age }),
        t('worklist.pendingChanges', { count: pendingCount }),
      )}
    />
  );
}
