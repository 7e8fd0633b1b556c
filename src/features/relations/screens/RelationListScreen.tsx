import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RelationKind } from '../../../services/api';
import {
  Button,
  EmptyState,
  FilterPills,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../shared/components';
import { RelationList } from '../components/RelationList';

export function RelationListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<RelationKind>();
  const addRelation = () => navigation.navigate('RelationEditor', {});

  return (
    <Screen>
      <ScreenHeader
        title={t('relations.title')}
        actions={
          <IconButton
            icon="account-plus-outline"
            label={t('relations.new')}
            onPress={addRelation}
          />
        }
      >
        <SearchField placeholder={t('relations.search')} value={search} onChange={setSearch} />
        <FilterPills
          label={t('relations.kind')}
          value={kind}
          onChange={setKind}
          options={[
            { value: undefined, label: t('common.all') },
            { value: 'customer', label: t('relations.customers') },
            { value: 'client', label: t('relations.clients') },
          ]}
        />
      </ScreenHeader>
      <RelationList
        search={search}
        kind={kind}
        onSelect={relation => navigation.navigate('RelationDetail', { relationId: relation.id })}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('relations.emptyTitle')}
            message={t('relations.emptyMessage')}
          >
            <Button label={t('relations.add')} onPress={addRelation} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
