import { useState, type ReactElement, type ReactNode } from 'react';
import { BottomSheet, SendButton } from '../components';
import { DiscardDialog } from './DiscardDialog';
import { FailureBanner } from './FailureBanner';
import type { SubmitState } from './useApiForm';

interface Props {
  title: string;
  subtitle?: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  form: SubmitState;
  /** Asks before closing. Defaults to whether the form has unsaved changes. */
  confirmsDiscard?: boolean;
  children: ReactNode;
  onClose(): void;
}

/** A short form in a sheet. Render it only while it is open. */
export function FormSheet({
  title,
  subtitle,
  submitLabel,
  submitVariant,
  form,
  confirmsDiscard = form.hasUnsavedChanges,
  children,
  onClose,
}: Props): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      onClose={confirmsDiscard ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      <FailureBanner error={form.failure} />
      <SendButton
        variant={submitVariant}
        label={submitLabel}
        isLoading={form.isSaving}
        onPress={form.submit}
      />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
