import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateAssignmentLineMutation, type AssignmentLine } from '../../../../services/api';
import { Card } from '../../../../shared/components';
import {
  FormSheet,
  FormSwitchRow,
  FormTextField,
  requiredAmount,
  requiredText,
  useApiForm,
} from '../../../../shared/forms';
import { formatAmount } from '../../../../shared/utils/money';
import { isBillable, isPriceIncludingVat } from '../../assignmentStatus';

interface Props {
  assignmentId: string;
  line: AssignmentLine;
  onClose(): void;
}

const schema = z.object({
  description: requiredText,
  amountCents: requiredAmount,
  isBilled: z.boolean(),
});

export function LineCorrectionSheet({ assignmentId, line, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [updateLine] = useUpdateAssignmentLineMutation();
  const form = useApiForm({
    schema,
    defaultValues: {
      description: line.description,
      amountCents: formatAmount(line.amountCents ?? 0),
      isBilled: isBillable(line),
    },
    save: ({ isBilled, ...values }) =>
      updateLine({
        assignmentId,
        orderId: line.orderId,
        assignmentLinePatch: {
          ...values,
          // Billing an unticked line overrules the cleaner; not billing it needs no waiver.
          performed: isBilled || line.performed,
          waived: !isBilled && line.performed,
        },
      }).unwrap(),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('assignments.correctLine')}
      subtitle={t('assignments.correctLineHint')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="description"
        label={t('assignments.lineDescription')}
      />
      <FormTextField
        control={form.control}
        name="amountCents"
        kind="amount"
        label={t('assignments.linePrice')}
        hint={isPriceIncludingVat(line) ? t('assignments.includingVat') : undefined}
      />
      <Card>
        <FormSwitchRow
          control={form.control}
          name="isBilled"
          label={t('assignments.billLine')}
          hint={line.performed ? undefined : t('assignments.notPerformed')}
        />
      </Card>
    </FormSheet>
  );
}
