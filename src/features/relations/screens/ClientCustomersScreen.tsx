import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery } from '../../../services/api';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { RelationList } from '../components/RelationList';

export function ClientCustomersScreen({
  route,
  navigation,
}: ScreenProps<'ClientCustomers'>): ReactElement {
  const { t } = useTranslation();
  const parentClientId = route.params.relationId;
  const [search, setSearch] = useState('');
  const { currentData: client } = useGetRelationQuery({ relationId: parentClientId });
  const addLabel = t('relations.picker.add.customer');
  const addCustomer = () => navigation.navigate('RelationEditor', { parentClientId });
  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t('relations.filters.customers')}
        subtitle={client?.name}
        actions={<IconButton icon="account-plus-outline" label={addLabel} onPress={addCustomer} />}
      >
        <SearchField placeholder={t('relations.search')} value={search} onChange={setSearch} />
      </ScreenHeader>
      <RelationList
        filter={{ parentClientId, search }}
        onSelect={customer => navigation.navigate('RelationDetail', { relationId: customer.id })}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('relations.noCustomersTitle')}
            message={t('relations.noCustomersMessage')}
          >
            <Button label={addLabel} onPress={addCustomer} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
