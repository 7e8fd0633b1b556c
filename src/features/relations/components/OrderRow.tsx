import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListCategoriesQuery, type Order } from '../../../services/api';
import { AppText, ListItem } from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';

export function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useListCategoriesQuery().currentData?.items;
  const vatText =
    order.vatMode === 'reverseCharge'
      ? t('common.vatMode.reverseCharge')
      : t(order.priceIncludesVat ? 'relations.order.inclVat' : 'relations.order.plusVat', {
          rate: order.vatRate,
        });
  return (
    <ListItem
      title={order.description}
      subtitle={joinDetails(
        categories?.find(({ id }) => id === order.categoryId)?.name,
        vatText,
        order.gAccountPercent !== null &&
          `${t('common.vatMode.gAccount')} ${order.gAccountPercent}%`,
      )}
      trailing={
        <AppText variant="strong" tabular>
          {formatCents(order.amountCents)}
        </AppText>
      }
      onPress={() =>
        navigation.navigate('OrderEditor', { objectId: order.objectId, orderId: order.id })
      }
    />
  );
}
