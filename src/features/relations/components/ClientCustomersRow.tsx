import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Relation } from '../../../services/api';
import { Card, ListItem, Tile } from '../../../shared/components';

export function ClientCustomersRow({ client }: { client: Relation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListItem
        leading={<Tile tone="accent" icon="account-group-outline" />}
        title={t('relations.paysFor', { count: client.customerCount })}
        subtitle={t(
          client.invoicePerCustomer
            ? 'relations.invoicePerCustomer'
            : 'relations.oneCollectiveInvoice',
        )}
        onPress={() => navigation.navigate('ClientCustomers', { relationId: client.id })}
      />
    </Card>
  );
}
