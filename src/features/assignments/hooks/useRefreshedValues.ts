import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReset } from 'react-hook-form';

/** When updatedAt changes, copies values into the fields that the user has not changed. */
export function useRefreshedValues<Values extends FieldValues>(
  reset: UseFormReset<Values>,
  values: Values,
  updatedAt: string,
): void {
  const appliedUpdatedAt = useRef(updatedAt);
  const applyValues = useEffectEvent(() => reset(values, { keepDirtyValues: true }));
  useEffect(() => {
    if (appliedUpdatedAt.current !== updatedAt) {
      appliedUpdatedAt.current = updatedAt;
      applyValues();
    }
  }, [updatedAt]);
}
