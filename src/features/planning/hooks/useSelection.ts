import { useCallback, useState } from 'react';
import type { Assignment } from '../../../services/api';
import { useAndroidBack } from '../../../shared/hooks';
import { isFinished } from '../../assignments';

export interface Selection {
  /** The selected assignments by id, or null outside selection mode. */
  selected: ReadonlyMap<string, Assignment> | null;
  startSelection(): void;
  /** Enters selection mode if needed. Its identity is stable, so memoized rows can take it. */
  toggleAssignment(assignment: Assignment): void;
  clearSelection(): void;
}

export function useSelection(): Selection {
  const [selected, setSelected] = useState<Selection['selected']>(null);

  const toggleAssignment = useCallback((assignment: Assignment) => {
    setSelected(current => {
      const next = new Map(current);
      if (!next.delete(assignment.id) && !isFinished(assignment)) {
        next.set(assignment.id, assignment);
      }
      return next;
    });
  }, []);

  const clearSelection = useCallback(() => setSelected(null), []);
  useAndroidBack(selected !== null, clearSelection);

  return {
    selected,
    startSelection: () => setSelected(current => current ?? new Map()),
    toggleAssignment,
    clearSelection,
  };
}
