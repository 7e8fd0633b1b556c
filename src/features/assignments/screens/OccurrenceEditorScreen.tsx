import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetAssignmentQuery, type Assignment } from '../../../services/api';
import {
  Banner,
  Column,
  PlaceholderScreen,
  TitledSection,
  useSnackbar,
} from '../../../shared/components';
import { FormDateField, FormScreen, useApiForm } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { isFinished } from '../assignmentStatus';
import { FixedWorkSection } from '../components/editor/FixedWorkSection';
import { WhoSection } from '../components/editor/WhoSection';
import { NotifyCustomerSwitch } from '../components/NotifyCustomerSwitch';
import { occurrenceSchema } from '../formSchemas';
import { useAssignmentUpdate } from '../hooks/useAssignmentUpdate';
import { useRefreshedValues } from '../hooks/useRefreshedValues';

export function OccurrenceEditorScreen({
  route,
  navigation,
}: ScreenProps<'OccurrenceEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetAssignmentQuery(route.params);
  return query.currentData ? (
    <OccurrenceForm assignment={query.currentData} onDone={navigation.goBack} />
  ) : (
    <PlaceholderScreen title={t('assignments.editOccurrence')} query={query} />
  );
}

interface FormProps {
  assignment: Assignment;
  onDone(): void;
}

function OccurrenceForm({ assignment, onDone }: FormProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [updateAssignment] = useAssignmentUpdate(assignment.id);
  const storedValues = {
    orderIds: assignment.lines.map(line => line.orderId),
    employeeId: assignment.employeeId,
    minutes: String(assignment.minutes),
    note: assignment.note ?? '',
    date: assignment.date,
    notifyCustomer: true,
  };
  const form = useApiForm({
    schema: occurrenceSchema,
    defaultValues: storedValues,
    save: values =>
      updateAssignment({
        ...values,
        // Sending the same date would make a skipped assignment planned again.
        date: values.date === assignment.date ? undefined : values.date,
        expectedUpdatedAt: assignment.updatedAt,
      }),
    onSaved() {
      showSnackbar({ text: t('common.saved') });
      onDone();
    },
  });
  useRefreshedValues(form.reset, storedValues, assignment.updatedAt);
  const date = form.watch('date');
  const isMoved = date !== assignment.date;

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('assignments.editOccurrence')}
        submitLabel={t('assignments.saveOccurrence')}
        form={form}
      >
        <Banner tone="info" icon="information-outline" text={t('assignments.occurrenceNotice')} />
        <FixedWorkSection
          relationId={assignment.relationId}
          objectId={assignment.objectId}
          storedLines={assignment.lines.map(({ orderId, description, amountCents = 0 }) => ({
            id: orderId,
            description,
            amountCents,
          }))}
        />
        {!isFinished(assignment) && (
          <TitledSection icon="calendar-outline" title={t('assignments.when')}>
            <Column gap="md" padding="md">
              <FormDateField control={form.control} name="date" label={t('assignments.date')} />
              {isMoved && assignment.status === 'announced' && (
                <NotifyCustomerSwitch control={form.control} name="notifyCustomer" change="moved" />
              )}
            </Column>
          </TitledSection>
        )}
        <WhoSection
          date={date}
          replacedWork={isMoved || assignment.status === 'skipped' ? undefined : assignment}
        />
      </FormScreen>
    </FormProvider>
  );
}
