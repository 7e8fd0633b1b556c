import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../../services/api';
import { ActionRow, Card, ListItem, StatusBadge } from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks';
import { formatDate, formatTime, getCompanyDate } from '../../../../shared/utils/dates';
import { capitalizeText, joinDetails } from '../../../../shared/utils/text';
import { isUnfinished } from '../../assignmentStatus';
import { NoteRow } from './NoteRow';

interface Props {
  assignment: Assignment;
  onReschedule(): void;
}

export function StatusCard({ assignment, onReschedule }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { date, originalDate, doneAt, skipReason, completionNote, onSitePaymentMethod } =
    assignment;
  const isOverdue = isUnfinished(assignment) && date < today;

  function describeHistory(): string | undefined {
    if (doneAt) {
      return t('assignments.doneAt', {
        date: formatDate(getCompanyDate(doneAt), 'dayMonthShort'),
        time: formatTime(doneAt),
      });
    }
    return date === originalDate
      ? undefined
      : t('assignments.movedFrom', { date: formatDate(originalDate, 'weekdayDayMonthShort') });
  }

  return (
    <Card>
      <ListItem
        title={capitalizeText(formatDate(date, 'full'))}
        subtitle={joinDetails(
          describeHistory(),
          onSitePaymentMethod && t(`worklist.paid.${onSitePaymentMethod}`),
        )}
        trailing={<StatusBadge status={isOverdue ? 'overdue' : assignment.status} />}
      />
      {skipReason ? (
        <NoteRow icon="cancel" label={t('assignments.skipReason')} text={skipReason} />
      ) : null}
      {completionNote ? (
        <NoteRow
          icon="comment-text-outline"
          label={t('assignments.completionNote')}
          text={completionNote}
        />
      ) : null}
      {isUnfinished(assignment) && (
        <ActionRow
          icon="calendar-arrow-right"
          label={t('assignments.reschedule')}
          onPress={onReschedule}
        />
      )}
    </Card>
  );
}
