import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WorkObject } from '../../../services/api';
import {
  ActionRow,
  AppText,
  Button,
  ListItem,
  Row,
  TitledSection,
} from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';

export function ObjectSection({ object }: { object: WorkObject }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: objectId, relationId } = object;
  return (
    <TitledSection icon="map-marker-outline" title={object.label}>
      <Row style={styles.address}>
        <AppText variant="caption" color="textSecondary" stretch>
          {object.address}
        </AppText>
        <Button
          variant="link"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ObjectEditor', { relationId, objectId })}
        />
      </Row>
      {object.orders.map(order => (
        <ListItem
          key={order.id}
          title={order.description}
          subtitle={joinDetails(
            t(order.priceIncludesVat ? 'relations.order.inclVat' : 'relations.order.plusVat', {
              rate: order.vatRate,
            }),
            order.vatMode !== 'normal' && t(`common.vatMode.${order.vatMode}`),
          )}
          trailing={
            <AppText variant="strong" tabular>
              {formatCents(order.amountCents)}
            </AppText>
          }
          onPress={() => navigation.navigate('OrderEditor', { objectId, orderId: order.id })}
        />
      ))}
      <ActionRow
        icon="plus"
        label={t('relations.order.add')}
        onPress={() => navigation.navigate('OrderEditor', { objectId })}
      />
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: spacing.md },
});
