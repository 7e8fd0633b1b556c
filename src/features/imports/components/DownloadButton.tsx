import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../i18n';
import { useLazyDownloadFileQuery } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { Button } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';

interface Props {
  workbook: 'template' | 'export' | 'rejectedRows';
  path: string;
}

/** Downloads a workbook and offers it to other apps. */
export function DownloadButton({ workbook, path }: Props): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const runAction = useAction();
  const [downloadFile, { isFetching }] = useLazyDownloadFileQuery();

  async function shareWorkbook(): Promise<void> {
    const fileName = `${t(`imports.fileNames.${workbook}`)}.xlsx`;
    await files.shareFile(
      await downloadFile({ path, fileName, params: { language: getLanguage() } }).unwrap(),
    );
  }

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t(`imports.download.${workbook}`)}
      isLoading={isFetching}
      onPress={() => runAction(shareWorkbook)}
    />
  );
}
