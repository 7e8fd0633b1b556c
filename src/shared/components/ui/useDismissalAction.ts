import { useRef } from 'react';
import { Platform } from 'react-native';

interface DismissalAction {
  /** Call it together with hiding the modal. */
  runAfterDismissal(action: () => void): void;
  /** The modal's onDismiss prop. */
  onDismiss(): void;
}

/**
 * Defers an action until a modal has disappeared. Before that, iOS can neither present another
 * modal nor dismiss the one underneath. The other platforms run the action at once.
 */
export function useDismissalAction(): DismissalAction {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    runAfterDismissal(action) {
      if (Platform.OS === 'ios') {
        pendingAction.current = action;
      } else {
        action();
      }
    },
    onDismiss() {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}
