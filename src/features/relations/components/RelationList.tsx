import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRelationsApiArg, Relation } from '../../../services/api';
import { EmptyState, QueryList } from '../../../shared/components';
import { useDebouncedValue, useToday } from '../../../shared/hooks';
import { useRelationSearch } from '../hooks/useRelationSearch';
import { RelationRow } from './RelationRow';

interface Props {
  filter: ListRelationsApiArg;
  /** Shown when the filter matches nothing without a search. */
  emptyState: ReactElement;
  onSelect(relation: Relation): void;
}

export function RelationList({ filter, emptyState, onSelect }: Props): ReactElement {
  const today = useToday();
  const search = useDebouncedValue(filter.search?.trim()) || undefined;
  const { query, relations } = useRelationSearch({ ...filter, search });
  return (
    <QueryList
      query={query}
      data={relations}
      keyExtractor={relation => relation.id}
      emptyState={search ? <NoRelationsFound /> : emptyState}
      renderItem={({ item }) => (
        <RelationRow relation={item} today={today} onPress={() => onSelect(item)} />
      )}
    />
  );
}

export function NoRelationsFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
    />
  );
}
