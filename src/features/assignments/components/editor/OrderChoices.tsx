import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionRow, AppText, ChoiceRow, Column, FieldError } from '../../../../shared/components';
import { describeReason } from '../../../../shared/forms';
import { toggleValue } from '../../../../shared/utils/collections';
import { formatCents } from '../../../../shared/utils/money';
import type { WorkValues } from '../../formSchemas';

export interface OrderChoice {
  id: string;
  description: string;
  amountCents: number;
}

interface Props {
  objectId: string;
  orders: OrderChoice[];
}

export function OrderChoices({ objectId, orders }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController<WorkValues, 'orderIds'>({ name: 'orderIds' });
  const reason = fieldState.error?.message;
  return (
    <>
      {orders.map(({ id, description, amountCents }) => {
        const isChecked = field.value.includes(id);
        return (
          <ChoiceRow
            key={id}
            role="checkbox"
            label={description}
            isChecked={isChecked}
            trailing={
              <AppText
                variant={isChecked ? 'strong' : 'body'}
                color={isChecked ? 'text' : 'textSecondary'}
                tabular
              >
                {formatCents(amountCents)}
              </AppText>
            }
            onPress={() => field.onChange(toggleValue(field.value, id))}
          />
        );
      })}
      {orders.length === 0 && (
        <ActionRow
          icon="plus"
          label={t('assignments.addFirstOrder')}
          onPress={() => navigation.navigate('OrderEditor', { objectId })}
        />
      )}
      {reason ? (
        <Column padding="md">
          <FieldError text={describeReason(reason)} />
        </Column>
      ) : null}
    </>
  );
}
