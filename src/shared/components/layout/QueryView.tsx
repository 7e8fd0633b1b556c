import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import { describeFailure } from '../../forms/errorMessages';
import { formatAge } from '../../utils/dates';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Screen, ScrollContent } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** The part of an RTK Query result that these components read. */
export interface QueryResult<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

/** What to show in place of data that has not loaded: a skeleton, or the failure with Retry. */
export function QueryPlaceholder({ query }: { query: QueryResult }): ReactElement {
  const { t } = useTranslation();
  if (!query.error || query.isFetching) {
    return <Skeleton />;
  }
  const isOffline = toApiFailure(query.error).kind === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={isOffline ? t('common.offlineMessage') : describeFailure(query.error)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

/** Says how old the data on screen is, when the phone is offline or a reload has failed. */
export function StaleDataBanner({ query }: { query: QueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.currentData === undefined || (isOnline && !query.error)) {
    return null;
  }
  const age = formatAge(query.fulfilledTimeStamp ?? Date.now());
  return isOnline ? (
    <Banner
      tone="warning"
      icon="alert-outline"
      text={t('common.reloadFailed', { age })}
      actionLabel={t('common.retry')}
      onPress={query.refetch}
    />
  ) : (
    <Banner tone="neutral" icon="cloud-off-outline" text={t('common.offlineSince', { age })} />
  );
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data with its loading, error and offline states. A failed reload keeps the data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  if (query.currentData === undefined) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.currentData)}
    </>
  );
}

/** A whole screen for an editor whose data has not loaded. */
export function PlaceholderScreen({
  title,
  query,
}: {
  title: string;
  query: QueryResult;
}): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} leading="close" />
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}
