import type { ReactElement } from 'react';
import type { Assignment } from '../../../services/api';
import { Avatar, ChoiceRow, Column, ListItem, StatusBadge } from '../../../shared/components';
import { formatMinutes, getFirstName, joinDetails } from '../../../shared/utils/text';
import { isFinished } from '../assignmentStatus';
import { FailedChannelsText } from './FailedChannelsText';
import { FailedMessageLine } from './FailedMessageLine';

interface Props {
  assignment: Assignment;
  /** Makes the row a checkbox, which is disabled for finished work. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function AssignmentRow({
  assignment,
  isSelected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const details = joinDetails(
    assignment.objectLabel,
    getFirstName(assignment.employeeName),
    formatMinutes(assignment.minutes),
    assignment.skipReason,
  );
  const status = <StatusBadge status={assignment.status} />;
  return isSelected === undefined ? (
    <>
      <ListItem
        leading={<Avatar name={assignment.employeeName} />}
        title={assignment.relationName}
        subtitle={details}
        trailing={status}
        onPress={onPress}
        onLongPress={onLongPress}
      />
      {assignment.failedChannels?.length ? <FailedMessageLine assignment={assignment} /> : null}
    </>
  ) : (
    <ChoiceRow
      role="checkbox"
      label={assignment.relationName}
      hint={details}
      trailing={
        <Column gap="xs" align="flex-end">
          {status}
          <FailedChannelsText assignment={assignment} />
        </Column>
      }
      isChecked={isSelected}
      disabled={isFinished(assignment)}
      onPress={onPress}
    />
  );
}
