import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Assignment } from '../../../../services/api';
import { FilterPills } from '../../../../shared/components';
import { FormSheet, FormTextField, optionalText, useApiForm } from '../../../../shared/forms';
import { SKIP_REASONS } from '../../../../shared/utils/skipReasons';
import { useAssignmentUpdate } from '../../hooks/useAssignmentUpdate';

interface Props {
  assignment: Assignment;
  onClose(): void;
}

const schema = z.object({ skipReason: optionalText });

export function SkipSheet({ assignment, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [updateAssignment] = useAssignmentUpdate(assignment.id);
  const form = useApiForm({
    schema,
    defaultValues: { skipReason: '' },
    save: values => updateAssignment({ ...values, status: 'skipped' }),
    onSaved: onClose,
  });
  const presets = SKIP_REASONS.map<string>(({ key }) => t(`common.skipReasons.${key}`));
  const reason = form.watch('skipReason');
  return (
    <FormSheet
      title={t('assignments.skip')}
      subtitle={t('assignments.skipHint')}
      submitLabel={t('assignments.markSkipped')}
      form={form}
      confirmsDiscard={reason !== '' && !presets.includes(reason)}
      onClose={onClose}
    >
      <FilterPills
        label={t('assignments.commonReasons')}
        options={presets.map(text => ({ value: text, label: text }))}
        value={reason}
        onChange={text => form.setValue('skipReason', text)}
      />
      <FormTextField
        control={form.control}
        name="skipReason"
        label={t('assignments.skipReason')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
