import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewRescheduleQuery, type Assignment } from '../../../services/api';
import {
  ActionRow,
  Banner,
  BottomSheet,
  Button,
  Card,
  ChoiceRow,
  DateSheet,
  QueryPlaceholder,
  Row,
  SelectField,
  SendButton,
} from '../../../shared/components';
import { FailureBanner } from '../../../shared/forms';
import { formatDate } from '../../../shared/utils/dates';
import { useEmployeeOptions } from '../hooks/useEmployeeOptions';
import { useReschedule } from '../hooks/useReschedule';
import { useRescheduleForm } from '../hooks/useRescheduleForm';
import { getTargetKey } from '../rescheduleTargets';
import { RescheduleOption } from './RescheduleOption';
import { RescheduleWarnings } from './RescheduleWarnings';

/** The API's limit for one reschedule. */
const MAX_ASSIGNMENT_COUNT = 2000;

interface Props {
  /** At least one. */
  assignments: Assignment[];
  onMoved?(): void;
  /** Also runs after a move. */
  onClose(): void;
}

/** Moves, spreads or reassigns work. Render it only while it is open. */
export function RescheduleSheet({ assignments, onMoved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const employees = useEmployeeOptions();
  const batch = assignments.slice(0, MAX_ASSIGNMENT_COUNT);
  const form = useRescheduleForm(batch);
  const [notifyCustomer, setNotifyCustomer] = useState(true);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { selectedOption } = form;
  const { currentData: preview, error: previewError } = usePreviewRescheduleQuery(
    selectedOption ? { rescheduleInput: selectedOption } : skipToken,
  );
  const reschedule = useReschedule(() => {
    onMoved?.();
    onClose();
  });
  const error = reschedule.error ?? previewError;
  const sourceDates = [...new Set(batch.map(assignment => assignment.date))];

  return (
    <BottomSheet
      isVisible
      title={t('planning.move.title', { count: batch.length })}
      subtitle={t('planning.move.source', {
        count: sourceDates.length,
        date: formatDate(sourceDates[0], 'weekdayDayMonth'),
      })}
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={error} />
          <Row>
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
            <SendButton
              label={t('planning.move.submit')}
              isLoading={reschedule.isSaving}
              disabled={!selectedOption || preview?.movedCount === 0}
              onPress={() =>
                selectedOption && reschedule.submit({ ...selectedOption, notifyCustomer })
              }
              stretch
            />
          </Row>
        </>
      }
    >
      {batch.length < assignments.length && (
        <Banner
          tone="info"
          icon="information-outline"
          text={t('planning.move.limit', { count: MAX_ASSIGNMENT_COUNT })}
        />
      )}
      {form.options.length === 0 ? (
        <QueryPlaceholder query={form.query} />
      ) : (
        <Card>
          {form.options.map(option => (
            <RescheduleOption
              key={getTargetKey(option)}
              input={option}
              isChecked={option === selectedOption}
              onPress={() => form.selectTarget(option)}
            />
          ))}
          <ActionRow
            icon="calendar-search"
            label={t('planning.move.otherDate')}
            onPress={() => setIsPickingDate(true)}
          />
        </Card>
      )}
      {preview && preview.announcedCustomerCount > 0 && (
        <Card>
          <ChoiceRow
            role="checkbox"
            label={t('planning.move.notify', { count: preview.announcedCustomerCount })}
            isChecked={notifyCustomer}
            onPress={() => setNotifyCustomer(!notifyCustomer)}
          />
        </Card>
      )}
      {preview && <RescheduleWarnings preview={preview} />}
      {employees.length > 1 && (
        <SelectField<string | undefined>
          label={t('planning.employee')}
          options={[{ value: undefined, label: t('planning.move.sameEmployee') }, ...employees]}
          value={form.employeeId}
          onChange={form.selectEmployee}
        />
      )}
      {isPickingDate && (
        <DateSheet
          title={t('planning.move.otherDate')}
          initialDate={form.firstSuggestedDate}
          onClose={() => setIsPickingDate(false)}
          onSelect={date => {
            setIsPickingDate(false);
            form.selectTarget({ date });
          }}
        />
      )}
    </BottomSheet>
  );
}
