import { useState } from 'react';
import type { Assignment } from '../../../services/api';

interface RouteDraft {
  /** One assignment per object of the employee, in the edited order. */
  stops: Assignment[];
  /** The object ids of each employee's route that was edited. */
  editedRoutes: string[][];
  moveStop(fromIndex: number, toIndex: number): void;
}

/** Holds the unsaved order of one day's routes, per employee. */
export function useRouteDraft(assignments: Assignment[], employeeId: string): RouteDraft {
  const [objectIdsByEmployee, setObjectIdsByEmployee] = useState<Record<string, string[]>>({});
  const stopsByObjectId = new Map(
    assignments.filter(item => item.employeeId === employeeId).map(item => [item.objectId, item]),
  );
  // Work that was added during the edit comes last, and removed work drops out.
  const objectIds = new Set([
    ...(objectIdsByEmployee[employeeId] ?? []),
    ...stopsByObjectId.keys(),
  ]);
  const stops = [...objectIds].flatMap(objectId => stopsByObjectId.get(objectId) ?? []);

  return {
    stops,
    editedRoutes: Object.values(objectIdsByEmployee),
    moveStop(fromIndex, toIndex) {
      const route = stops.map(stop => stop.objectId);
      route.splice(toIndex, 0, ...route.splice(fromIndex, 1));
      setObjectIdsByEmployee({ ...objectIdsByEmployee, [employeeId]: route });
    },
  };
}
