import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BottomSheet, ConfirmDialog, SendButton } from '../../../shared/components';
import { describeFailure, type SubmitState } from '../../../shared/forms';

interface Props {
  title: string;
  subtitle?: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  form: SubmitState;
  /** Asks before closing. */
  hasTypedText?: boolean;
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
  hasTypedText,
  children,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      {form.failure && (
        <Banner tone="danger" icon="alert-circle-outline" text={describeFailure(form.failure)} />
      )}
      <SendButton
        variant={submitVariant}
        label={submitLabel}
        isLoading={form.isSaving}
        onPress={form.submit}
      />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
