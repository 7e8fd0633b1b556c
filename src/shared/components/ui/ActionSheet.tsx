import { useRef, type ComponentProps, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { ActionRow } from './ListItem';

export type SheetAction = ComponentProps<typeof ActionRow>;

interface Props {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Falsy entries are left out. */
  actions: (SheetAction | false | null | undefined)[];
  onClose(): void;
}

/** A menu that closes before it runs the chosen action, so that action may open another modal. */
export function ActionSheet({ actions, ...sheet }: Props): ReactElement {
  const pendingAction = useRef<SheetAction | null>(null);

  function runPendingAction(): void {
    pendingAction.current?.onPress();
    pendingAction.current = null;
  }

  function chooseAction(action: SheetAction): void {
    pendingAction.current = action;
    sheet.onClose();
    // iOS cannot present a modal until this one is dismissed.
    if (Platform.OS !== 'ios') {
      runPendingAction();
    }
  }

  return (
    <BottomSheet {...sheet} onDismiss={runPendingAction}>
      <Card>
        {actions.map(
          action =>
            action && (
              <ActionRow key={action.label} {...action} onPress={() => chooseAction(action)} />
            ),
        )}
      </Card>
    </BottomSheet>
  );
}
