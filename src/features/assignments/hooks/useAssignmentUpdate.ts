import {
  useUpdateAssignmentMutation,
  type Assignment,
  type AssignmentPatch,
} from '../../../services/api';

/** Returns a function that patches the assignment and rejects on failure, and whether it is running. */
export function useAssignmentUpdate(
  assignmentId: string,
): [(patch: AssignmentPatch) => Promise<Assignment>, boolean] {
  const [updateAssignment, { isLoading }] = useUpdateAssignmentMutation();
  return [
    assignmentPatch => updateAssignment({ assignmentId, assignmentPatch }).unwrap(),
    isLoading,
  ];
}
