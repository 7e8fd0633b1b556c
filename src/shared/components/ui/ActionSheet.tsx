import type { ComponentProps, ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { ActionRow } from './ListItem';
import { useDismissalAction } from './useDismissalAction';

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
  const { runAfterDismissal, onDismiss } = useDismissalAction();

  function chooseAction(action: SheetAction): void {
    sheet.onClose();
    runAfterDismissal(action.onPress);
  }

  return (
    <BottomSheet {...sheet} onDismiss={onDismiss}>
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
