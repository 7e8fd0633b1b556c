import { useState } from 'react';
import { useGetOccupancyQuery, type Assignment, type RescheduleInput } from '../../../services/api';
import type { QueryResult } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import type { IsoDate } from '../../../shared/utils/dates';
import {
  getSuggestionRange,
  getTargetKey,
  suggestTargets,
  type RescheduleTarget,
} from '../rescheduleTargets';

interface RescheduleForm {
  /** The query that the suggested targets depend on. */
  query: QueryResult;
  /** The request for each target. Empty until query has loaded. */
  options: RescheduleInput[];
  selectedOption: RescheduleInput | undefined;
  /** Undefined keeps each assignment's employee. */
  employeeId: string | undefined;
  firstSuggestedDate: IsoDate;
  selectTarget(target: RescheduleTarget): void;
  selectEmployee(employeeId: string | undefined): void;
}

export function useRescheduleForm(assignments: Assignment[]): RescheduleForm {
  const today = useToday();
  const [employeeId, selectEmployee] = useState<string>();
  const [chosenDate, setChosenDate] = useState<IsoDate>();
  const [selectedKey, setSelectedKey] = useState<string>();
  const range = getSuggestionRange(assignments, today);
  const query = useGetOccupancyQuery({ ...range, perEmployee: true });

  const employeeIds = new Set(assignments.map(assignment => employeeId ?? assignment.employeeId));
  const targets: RescheduleTarget[] = query.currentData
    ? [...(employeeId ? [{}] : []), ...suggestTargets(query.currentData.days, employeeIds, today)]
    : [];
  if (chosenDate && !targets.some(target => getTargetKey(target) === chosenDate)) {
    targets.push({ date: chosenDate });
  }
  const assignmentIds = assignments.map(assignment => assignment.id);
  const options = targets.map(target => ({ ...target, assignmentIds, employeeId }));

  return {
    query,
    options,
    selectedOption: options.find(option => getTargetKey(option) === selectedKey) ?? options[0],
    employeeId,
    firstSuggestedDate: range.from,
    selectTarget({ date, spread }) {
      setSelectedKey(getTargetKey({ date, spread }));
      // A chosen date stays on offer when another employee changes the suggestions.
      if (date && !spread) {
        setChosenDate(date);
      }
    },
    selectEmployee,
  };
}
