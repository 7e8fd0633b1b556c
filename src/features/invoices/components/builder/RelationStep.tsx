import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUninvoicedRelationsQuery, type RelationKind } from '../../../../services/api';
import {
  Button,
  CardSlice,
  EmptyState,
  ListHeading,
  ListItem,
  QueryList,
  Tile,
} from '../../../../shared/components';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { RelationPickerSheet } from '../../../relations';

export function RelationStep({ onSelect }: { onSelect(relationId: string): void }): ReactElement {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const query = useListUninvoicedRelationsQuery();
  const relations = query.currentData?.items ?? [];
  return (
    <>
      <QueryList
        query={query}
        data={relations}
        keyExtractor={relation => relation.relationId}
        header={
          <>
            <Button
              variant="secondary"
              icon="magnify"
              label={t('invoices.builder.searchRelations')}
              onPress={() => setIsSearching(true)}
            />
            {relations.length > 0 && <ListHeading title={t('invoices.builder.withWork')} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="check-all"
            title={t('invoices.nothingTitle')}
            message={t('invoices.builder.nothingMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === relations.length - 1}>
            <ListItem
              leading={<RelationKindTile kind={item.kind} />}
              title={item.relationName}
              subtitle={joinDetails(
                t('invoices.visits', { count: item.assignmentCount }),
                item.customerCount > 1 &&
                  t('invoices.builder.customers', { count: item.customerCount }),
                formatCents(item.netCents),
                item.parentClientName &&
                  t('invoices.builder.paidBy', { name: item.parentClientName }),
              )}
              onPress={() => onSelect(item.relationId)}
            />
          </CardSlice>
        )}
      />
      {isSearching && (
        <RelationPickerSheet
          title={t('invoices.builder.steps.relation')}
          onSelect={({ id }) => onSelect(id)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

export function RelationKindTile({ kind }: { kind: RelationKind }): ReactElement {
  return kind === 'client' ? <Tile tone="accent" icon="domain" /> : <Tile icon="home-outline" />;
}
