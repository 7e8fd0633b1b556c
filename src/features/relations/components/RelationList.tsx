import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useListRelationPagesInfiniteQuery,
  type Relation,
  type RelationKind,
} from '../../../services/api';
import { Badge, Card, EmptyState, ListItem, QueryList, Tile } from '../../../shared/components';
import { useDebouncedValue } from '../../../shared/hooks';
import { joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';

interface Props {
  search: string;
  kind?: RelationKind;
  /** Shown when the company has no relations at all. */
  emptyState: ReactElement;
  onSelect(relation: Relation): void;
}

export function RelationList({ search, kind, emptyState, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const searchText = useDebouncedValue(search.trim()) || undefined;
  const query = useListRelationPagesInfiniteQuery({ search: searchText, kind });
  const noResults = (
    <EmptyState
      icon="magnify"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
    />
  );

  return (
    <QueryList
      query={query}
      data={query.currentData?.pages.flatMap(page => page.items)}
      keyExtractor={relation => relation.id}
      emptyState={searchText || kind ? noResults : emptyState}
      renderItem={({ item: relation }) => {
        const isClient = relation.kind === 'client';
        return (
          <Card style={styles.card}>
            <ListItem
              leading={
                <Tile
                  tone={isClient ? 'accent' : 'info'}
                  icon={isClient ? 'domain' : 'home-outline'}
                />
              }
              title={relation.name}
              subtitle={joinDetails(relation.street, relation.city)}
              trailing={
                isClient ? <Badge tone="accent" label={t('relations.client')} /> : undefined
              }
              onPress={() => onSelect(relation)}
            />
          </Card>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
