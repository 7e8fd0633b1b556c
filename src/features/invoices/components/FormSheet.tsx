import { useState, type ReactElement, type ReactNode } from 'react';
import { BottomSheet, SendButton } from '../../../shared/components';
import { DiscardDialog, type SubmitState } from '../../../shared/forms';
import { FailureBanner } from './FailureBanner';

interface Props {
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: SubmitState;
  children: ReactNode;
  onClose(): void;
}

/** A short form in a sheet, which asks before discarding changes. Render it only while it is open. */
export function FormSheet({
  title,
  subtitle,
  submitLabel,
  form,
  children,
  onClose,
}: Props): ReactElement {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      onClose={() => (form.hasUnsavedChanges ? setIsConfirmingClose(true) : onClose())}
    >
      {children}
      <FailureBanner error={form.failure} />
      <SendButton label={submitLabel} isLoading={form.isSaving} onPress={form.submit} />
      <DiscardDialog
        isVisible={isConfirmingClose}
        onDiscard={onClose}
        onKeep={() => setIsConfirmingClose(false)}
      />
    </BottomSheet>
  );
}
