import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components';

interface Props {
  isVisible: boolean;
  onDiscard(): void;
  onKeep(): void;
}

export function DiscardDialog({ isVisible, onDiscard, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
