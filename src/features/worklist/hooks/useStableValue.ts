import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useLayoutEffect, useRef } from 'react';

/** Returns value, in which each part that equals that of the previous render keeps its identity. */
export function useStableValue<Value>(value: Value): Value {
  const previousRef = useRef(value);
  const stableValue = copyWithStructuralSharing(previousRef.current, value);
  useLayoutEffect(() => {
    previousRef.current = stableValue;
  });
  return stableValue;
}
