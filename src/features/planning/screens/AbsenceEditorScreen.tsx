import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateAbsenceMutation,
  useGetAbsenceQuery,
  useUpdateAbsenceMutation,
  type Absence,
} from '../../../services/api';
import { AppText, Card, Column, PlaceholderScreen } from '../../../shared/components';
import {
  FormDateField,
  FormScreen,
  FormSelectField,
  FormTextField,
  optionalText,
  requiredText,
  useApiForm,
} from '../../../shared/forms';
import { useToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DeleteAbsenceButton } from '../components/DeleteAbsenceButton';
import { useEmployeeOptions } from '../hooks/useEmployeeOptions';

type Props = ScreenProps<'AbsenceEditor'>;

const schema = z.object({
  employeeId: z.string().nullable(),
  startDate: requiredText,
  endDate: z.string().nullable(),
  reason: optionalText,
});

export function AbsenceEditorScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  const { absenceId } = props.route.params ?? {};
  const query = useGetAbsenceQuery(absenceId ? { absenceId } : skipToken);
  if (absenceId && !query.currentData) {
    return <PlaceholderScreen title={t('planning.absence.edit')} query={query} />;
  }
  return <AbsenceForm {...props} absence={query.currentData} />;
}

function AbsenceForm({ route, navigation, absence }: Props & { absence?: Absence }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const employees = useEmployeeOptions();
  const [createAbsence] = useCreateAbsenceMutation();
  const [updateAbsence] = useUpdateAbsenceMutation();
  const form = useApiForm({
    schema,
    defaultValues: {
      employeeId: absence ? absence.employeeId : (route.params?.employeeId ?? null),
      startDate: absence?.startDate ?? route.params?.date ?? today,
      endDate: absence && absence.endDate !== absence.startDate ? absence.endDate : null,
      reason: absence?.reason ?? '',
    },
    save(values) {
      const fields = { ...values, endDate: values.endDate ?? values.startDate };
      return (
        absence
          ? updateAbsence({ absenceId: absence.id, absencePatch: fields })
          : createAbsence({ absenceInput: fields })
      ).unwrap();
    },
    onSaved: ({ id, unfinishedCount }) =>
      navigation.popTo('Absences', { movingAbsenceId: unfinishedCount > 0 ? id : undefined }),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(absence ? 'planning.absence.edit' : 'planning.absence.new')}
      submitLabel={t('planning.absence.save')}
      form={form}
    >
      <Card>
        <Column gap="md" padding="md">
          <FormSelectField
            control={control}
            name="employeeId"
            label={t('planning.absence.who')}
            options={[{ value: null, label: t('planning.absence.closure') }, ...employees]}
          />
          <FormDateField
            control={control}
            name="startDate"
            label={t('planning.absence.startDate')}
          />
          <FormDateField
            control={control}
            name="endDate"
            initialDate={form.watch('startDate')}
            label={t('planning.absence.endDate')}
            emptyLabel={t('planning.absence.oneDay')}
          />
          <FormTextField
            control={control}
            name="reason"
            label={t('planning.absence.reason')}
            placeholder={t('planning.absence.reasonPlaceholder')}
          />
        </Column>
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('planning.absence.explanation')}
      </AppText>
      {absence && (
        <DeleteAbsenceButton
          absence={absence}
          onDeleting={() => form.reset()}
          onDeleted={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
