import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListImportsQuery } from '../../../services/api';
import { useDevice, type PickedFile } from '../../../services/device';
import { Banner, ConfirmDialog, SendButton } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useSendImportToSupportMutation } from '../importApi';
import { ExplainedAction } from './ExplainedAction';

/** Sends file, or else one that the user picks, to the provider. Hidden without a support address. */
export function HelpSection({ file }: { file?: PickedFile }): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useDevice();
  const runAction = useAction();
  const isAvailable = useListImportsQuery({}).currentData?.isHelpAvailable;
  const [sendToSupport, { isLoading, isSuccess }] = useSendImportToSupportMutation();
  const [fileToSend, setFileToSend] = useState<PickedFile | null>(null);
  if (!isAvailable) {
    return null;
  }
  return (
    <ExplainedAction
      icon="lifebuoy"
      title={t('imports.help.title')}
      text={t('imports.help.message')}
    >
      {isSuccess ? (
        <Banner tone="success" icon="check" text={t('imports.help.sent')} />
      ) : (
        <SendButton
          variant="secondary"
          icon="email-fast-outline"
          keepsLabel
          label={t('imports.help.send')}
          isLoading={isLoading}
          onPress={() =>
            runAction(async () => setFileToSend(file ?? (await files.pickFile('spreadsheet'))))
          }
        />
      )}
      {fileToSend && (
        <ConfirmDialog
          isVisible
          title={t('imports.help.confirmTitle', { name: fileToSend.name })}
          message={t('imports.help.confirmMessage')}
          confirmLabel={t('imports.help.confirm')}
          confirmVariant="primary"
          requiresConnection
          onCancel={() => setFileToSend(null)}
          onConfirm={() => {
            setFileToSend(null);
            runAction(() => sendToSupport(fileToSend).unwrap());
          }}
        />
      )}
    </ExplainedAction>
  );
}
