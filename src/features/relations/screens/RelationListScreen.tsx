import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountRelationsQuery } from '../../../services/api';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../shared/components';
import {
  RELATION_FILTERS,
  RelationFilterPills,
  type RelationFilterName,
} from '../components/RelationFilterPills';
import { NoRelationsFound, RelationList } from '../components/RelationList';

export function RelationListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [filterName, setFilterName] = useState<RelationFilterName>('all');
  const { currentData: counts } = useCountRelationsQuery();
  const hasNoRelations =
    counts !== undefined && counts.customerCount + counts.clientCount + counts.inactiveCount === 0;
  const addRelation = () => navigation.navigate('RelationEditor', {});
  const openImport = () => navigation.navigate('Import');

  return (
    <Screen>
      <ScreenHeader
        title={t('relations.title')}
        actions={
          <>
            <IconButton
              icon="tray-arrow-down"
              label={t('relations.importOrExport')}
              onPress={openImport}
            />
            <IconButton
              icon="account-plus-outline"
              label={t('relations.new')}
              onPress={addRelation}
            />
          </>
        }
      >
        {!hasNoRelations && (
          <>
            <SearchField placeholder={t('relations.search')} value={search} onChange={setSearch} />
            <RelationFilterPills counts={counts} value={filterName} onChange={setFilterName} />
          </>
        )}
      </ScreenHeader>
      <RelationList
        filter={hasNoRelations ? {} : { ...RELATION_FILTERS[filterName], search }}
        onSelect={relation => navigation.navigate('RelationDetail', { relationId: relation.id })}
        emptyState={
          hasNoRelations || filterName === 'all' ? (
            <EmptyState
              icon="account-group-outline"
              title={t('relations.emptyTitle')}
              message={t('relations.emptyMessage')}
            >
              <Button label={t('relations.add')} onPress={addRelation} />
              <Button variant="secondary" label={t('relations.import')} onPress={openImport} />
            </EmptyState>
          ) : (
            <NoRelationsFound />
          )
        }
      />
    </Screen>
  );
}
