import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFooter, ScrollContent, SendButton } from '../../../shared/components';
import type { ImportFlow } from '../hooks/useImportFlow';
import { DownloadButton } from './DownloadButton';
import { ExplainedAction } from './ExplainedAction';
import { HelpSection } from './HelpSection';
import { PastImports } from './PastImports';

export function TemplateStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <ExplainedAction
          icon="table-large"
          title={t('imports.template.title')}
          text={t('imports.template.message')}
        >
          <DownloadButton workbook="template" path="/imports/template" />
        </ExplainedAction>
        <HelpSection />
        <ExplainedAction
          icon="tray-arrow-up"
          title={t('imports.export.title')}
          text={t('imports.export.message')}
        >
          <DownloadButton workbook="export" path="/imports/export" />
        </ExplainedAction>
        <PastImports />
      </ScrollContent>
      <FormFooter>
        <SendButton label={t('imports.chooseFile')} onPress={flow.pickFile} stretch />
      </FormFooter>
    </>
  );
}
