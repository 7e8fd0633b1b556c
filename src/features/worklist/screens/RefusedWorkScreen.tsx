import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRefusedWorkQuery } from '../../../services/api';
import { AppText, EmptyState, QueryList, Screen, ScreenHeader } from '../../../shared/components';
import { RefusedWorkCard } from '../components/RefusedWorkCard';

export function RefusedWorkScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListRefusedWorkQuery();
  const reports = query.currentData?.items;
  return (
    <Screen>
      <ScreenHeader leading="back" title={t('worklist.review.title')} />
      <QueryList
        query={query}
        data={reports}
        keyExtractor={report => report.id}
        header={
          !!reports?.length && <AppText color="textSecondary">{t('worklist.review.intro')}</AppText>
        }
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('worklist.review.emptyTitle')}
            message={t('worklist.review.emptyMessage')}
          />
        }
        renderItem={({ item }) => <RefusedWorkCard key={item.id} report={item} />}
      />
    </Screen>
  );
}
