import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Assignment } from '../../../services/api';
import { AssignmentRow } from '../../assignments';
import { GridAssignmentCard } from './GridAssignmentCard';

interface Props {
  assignment: Assignment;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isInGrid?: boolean;
  onToggle(assignment: Assignment): void;
}

/** A press opens the assignment, or toggles it in selection mode; a long press starts that mode. */
function SelectableAssignmentView({
  assignment,
  isSelected,
  isInGrid,
  onToggle,
}: Props): ReactElement {
  const navigation = useNavigation();
  const Presentation = isInGrid ? GridAssignmentCard : AssignmentRow;
  const toggleSelection = () => onToggle(assignment);
  const openDetail = () => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id });
  return (
    <Presentation
      assignment={assignment}
      isSelected={isSelected}
      onPress={isSelected === undefined ? openDetail : toggleSelection}
      onLongPress={toggleSelection}
    />
  );
}

export const SelectableAssignment = memo(SelectableAssignmentView);
