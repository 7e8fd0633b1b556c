import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, SendButton } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';

interface Props {
  label: string;
  /** The name of the object or order. */
  name: string;
  /** States the consequence. */
  message: string;
  remove(): Promise<unknown>;
}

/** Removes an object or order after confirmation. */
export function RemoveButton({ label, name, message, remove }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SendButton
        variant="secondaryDanger"
        keepsLabel
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('relations.removal.deleteTitle', { name })}
        message={message}
        confirmLabel={t('common.delete')}
        requiresConnection
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          runAction(remove);
        }}
      />
    </>
  );
}
