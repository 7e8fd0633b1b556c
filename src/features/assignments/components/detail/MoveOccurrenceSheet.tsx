import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Assignment, AssignmentPatch } from '../../../../services/api';
import { useDevice } from '../../../../services/device';
import { Banner, useSnackbar } from '../../../../shared/components';
import { FormSheet, useApiForm } from '../../../../shared/forms';
import { useAction } from '../../../../shared/hooks';
import { addPeriods, formatDate, getToday } from '../../../../shared/utils/dates';
import { getFirstName, joinDetails } from '../../../../shared/utils/text';
import { useAssignmentUpdate } from '../../hooks/useAssignmentUpdate';
import { useOccupancyText } from '../../hooks/useOccupancyText';
import { NotifyCustomerSwitch } from '../NotifyCustomerSwitch';

interface Props {
  assignment: Assignment;
  onClose(): void;
}

const schema = z.object({ date: z.string(), notifyCustomer: z.boolean() });

function buildUndoPatch({ date, status, skipReason }: Assignment): AssignmentPatch {
  return status === 'skipped' ? { date, status, skipReason } : { date };
}

export function MoveOccurrenceSheet({ assignment, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDevice();
  const showSnackbar = useSnackbar();
  const runAction = useAction();
  const [updateAssignment] = useAssignmentUpdate(assignment.id);
  const [undoPatch] = useState(buildUndoPatch(assignment));
  const today = getToday();
  const form = useApiForm({
    schema,
    defaultValues: {
      date: assignment.date < today ? today : addPeriods(assignment.date, 1, 'day'),
      notifyCustomer: true,
    },
    save: values => updateAssignment({ ...values, expectedUpdatedAt: assignment.updatedAt }),
    onSaved(moved) {
      const notifyCustomer = form.getValues('notifyCustomer');
      showSnackbar({
        text: t('assignments.movedTo', { date: formatDate(moved.date, 'weekdayDayMonth') }),
        action: {
          label: t('common.undo'),
          onPress: () => runAction(() => updateAssignment({ ...undoPatch, notifyCustomer })),
        },
      });
      onClose();
    },
  });
  const date = form.watch('date');
  const isAlreadyCounted = date === assignment.date && assignment.status !== 'skipped';
  const describeOccupancy = useOccupancyText(date);
  const occupancy = describeOccupancy(
    assignment.employeeId,
    isAlreadyCounted ? 0 : assignment.minutes,
  );

  return (
    <FormSheet
      title={t('assignments.reschedule')}
      subtitle={assignment.relationName}
      submitLabel={t('assignments.moveTo', { date: formatDate(date, 'weekdayDayMonthShort') })}
      form={form}
      confirmsDiscard={false}
      onClose={onClose}
    >
      <DatePicker
        value={date}
        label={t('assignments.date')}
        language={i18n.language}
        onChange={value => form.setValue('date', value)}
      />
      <Banner
        tone={occupancy?.isOverCapacity ? 'danger' : 'neutral'}
        icon={occupancy?.isOverCapacity ? 'alert-outline' : 'account-outline'}
        text={joinDetails(getFirstName(assignment.employeeName), occupancy?.text)}
      />
      {assignment.status === 'announced' && (
        <NotifyCustomerSwitch control={form.control} name="notifyCustomer" change="moved" />
      )}
    </FormSheet>
  );
}
