import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, SendButton, TitledSection } from '../../../shared/components';
import { useFileExport } from '../../../shared/hooks';
import type { DateRange } from '../../../shared/utils/dates';

/** A year's invoices can be hundreds of megabytes, which outlasts the usual request timeout. */
const ARCHIVE_TIMEOUT_MS = 5 * 60 * 1000;

interface Props {
  range: DateRange;
  canExport: boolean;
}

export function ArchiveSection({ range, canExport }: Props): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  return (
    <TitledSection icon="file-document-multiple-outline" title={t('accounting.archive.title')}>
      <Column gap="md" padding="md">
        <AppText variant="caption" color="textSecondary">
          {t('accounting.archive.description')}
        </AppText>
        <SendButton
          variant="secondary"
          icon="folder-zip-outline"
          label={t('accounting.archive.export')}
          disabled={!canExport}
          isLoading={isExporting}
          onPress={() =>
            exportFile({
              path: '/accounting/archive',
              params: { ...range },
              fileName: t('accounting.archive.fileName', { ...range }),
              timeout: ARCHIVE_TIMEOUT_MS,
            })
          }
        />
      </Column>
    </TitledSection>
  );
}
