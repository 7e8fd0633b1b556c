import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components';
import { FormSwitchRow } from '../../../shared/forms';

interface Props<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  change: 'moved' | 'cancelled';
}

export function NotifyCustomerSwitch<Input extends FieldValues, Output>({
  change,
  ...binding
}: Props<Input, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <FormSwitchRow
        {...binding}
        label={t('assignments.notifyCustomer')}
        hint={t(`assignments.notifyHint.${change}`)}
      />
    </Card>
  );
}
