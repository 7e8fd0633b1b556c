import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetObjectQuery, useListObjectVisitPagesInfiniteQuery } from '../../../services/api';
import {
  CardSlice,
  EmptyState,
  ListItem,
  QueryList,
  Screen,
  ScreenHeader,
  StatusBadge,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatDate } from '../../../shared/utils/dates';
import { formatCents } from '../../../shared/utils/money';
import { getFirstName, joinDetails } from '../../../shared/utils/text';

export function ObjectHistoryScreen({
  route,
  navigation,
}: ScreenProps<'ObjectHistory'>): ReactElement {
  const { t } = useTranslation();
  const { objectId } = route.params;
  const { currentData: object } = useGetObjectQuery({ objectId });
  const query = useListObjectVisitPagesInfiniteQuery({ objectId });
  const visits = query.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t('relations.history.title')}
        subtitle={joinDetails(object?.label, object?.address)}
      />
      <QueryList
        query={query}
        data={visits}
        keyExtractor={visit => visit.assignmentId}
        emptyState={
          <EmptyState
            icon="history"
            title={t('relations.history.emptyTitle')}
            message={t('relations.history.emptyMessage')}
          />
        }
        renderItem={({
          item: { assignmentId, date, status, employeeName, netCents, remark },
          index,
        }) => (
          <CardSlice isFirst={index === 0} isLast={index === visits.length - 1}>
            <ListItem
              title={formatDate(date, 'dayMonthYear')}
              subtitle={joinDetails(
                getFirstName(employeeName),
                status !== 'skipped' && formatCents(netCents),
                remark,
              )}
              trailing={
                <StatusBadge
                  status={status === 'planned' || status === 'announced' ? 'overdue' : status}
                />
              }
              onPress={() => navigation.navigate('AssignmentDetail', { assignmentId })}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
