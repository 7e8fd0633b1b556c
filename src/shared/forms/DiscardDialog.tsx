import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, useDismissalAction } from '../components';

interface Props {
  isVisible: boolean;
  /** Runs after onClose, so it may close the sheet that contains this dialog. */
  onDiscard(): void;
  /** Runs for either answer. */
  onClose(): void;
}

export function DiscardDialog({ isVisible, onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { runAfterDismissal, onDismiss } = useDismissalAction();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        onClose();
        runAfterDismissal(onDiscard);
      }}
      onDismiss={onDismiss}
      onCancel={onClose}
    />
  );
}
