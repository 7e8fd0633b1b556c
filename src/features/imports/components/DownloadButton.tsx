import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../i18n';
import { Button } from '../../../shared/components';
import { useFileExport } from '../../../shared/hooks';

interface Props {
  workbook: 'template' | 'export' | 'rejectedRows';
  path: string;
}

/** Downloads a workbook and offers it to other apps. */
export function DownloadButton({ workbook, path }: Props): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  const fileName = `${t(`imports.fileNames.${workbook}`)}.xlsx`;

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t(`imports.download.${workbook}`)}
      isLoading={isExporting}
      onPress={() => exportFile({ path, fileName, params: { language: getLanguage() } })}
    />
  );
}
