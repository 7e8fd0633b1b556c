import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUninvoicedRelationsQuery } from '../../../services/api';
import { CardSlice, EmptyState, ListItem, QueryList, Tile } from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';

export function RelationStep({ onSelect }: { onSelect(relationId: string): void }): ReactElement {
  const { t } = useTranslation();
  const query = useListUninvoicedRelationsQuery();
  const relations = query.currentData?.items ?? [];
  return (
    <QueryList
      query={query}
      data={relations}
      keyExtractor={relation => relation.relationId}
      emptyState={
        <EmptyState
          icon="check-all"
          title={t('invoices.nothingTitle')}
          message={t('invoices.nothingMessage')}
        />
      }
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === relations.length - 1}>
          <ListItem
            leading={<Tile icon="home-outline" />}
            title={item.relationName}
            subtitle={joinDetails(
              t('invoices.visits', { count: item.assignmentCount }),
              formatCents(item.netCents),
            )}
            onPress={() => onSelect(item.relationId)}
          />
        </CardSlice>
      )}
    />
  );
}
