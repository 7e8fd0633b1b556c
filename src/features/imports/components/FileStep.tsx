import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '../../../services/api';
import {
  Banner,
  Button,
  FormFooter,
  ScrollContent,
  SendButton,
  Skeleton,
} from '../../../shared/components';
import { describeFailure } from '../../../shared/forms';
import type { ImportFlow } from '../hooks/useImportFlow';
import type { ImportUpload } from '../importApi';
import { DownloadButton } from './DownloadButton';
import { ExplainedAction } from './ExplainedAction';
import { FileCard } from './FileCard';
import { HelpSection } from './HelpSection';

interface Props {
  flow: ImportFlow;
  upload: ImportUpload;
  /** Absent while the file is being checked. */
  failure?: ApiFailure;
}

export function FileStep({ flow, upload, failure }: Props): ReactElement {
  const { t } = useTranslation();
  const asksEncoding = failure?.code === 'invalid_encoding' && !upload.charset;
  const isRefused = failure?.kind === 'refused' && !asksEncoding;

  function renderPrimaryButton(): ReactElement {
    if (asksEncoding) {
      return (
        <SendButton
          label={t('imports.encoding.confirm')}
          onPress={() => flow.checkFile({ ...upload, charset: 'windows-1252' })}
          stretch
        />
      );
    }
    if (isRefused) {
      return <SendButton label={t('imports.chooseOtherFile')} onPress={flow.pickFile} stretch />;
    }
    return (
      <SendButton
        label={t(failure ? 'common.retry' : 'imports.checking')}
        isLoading={!failure}
        onPress={() => flow.checkFile(upload)}
        stretch
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <FileCard name={upload.file.name} onChange={flow.pickFile} />
        {!failure && <Skeleton />}
        {asksEncoding && (
          <ExplainedAction
            icon="help-circle-outline"
            title={t('imports.encoding.title')}
            text={t('imports.encoding.message')}
          />
        )}
        {failure && !asksEncoding && <FileFailureBanner failure={failure} />}
        {isRefused && (
          <>
            <DownloadButton workbook="template" path="/imports/template" />
            <HelpSection file={upload.file} />
          </>
        )}
      </ScrollContent>
      <FormFooter>
        <Button variant="secondary" label={t('common.back')} onPress={flow.restart} />
        {renderPrimaryButton()}
      </FormFooter>
    </>
  );
}

function FileFailureBanner({ failure }: { failure: ApiFailure }): ReactElement {
  const { t } = useTranslation();
  const text =
    failure.code === 'missing_columns'
      ? t('imports.missingColumns', {
          count: failure.fields.length,
          columns: failure.fields
            .map(({ field }) => t(`imports.columns.${field}`, { defaultValue: field }))
            .join(', '),
        })
      : describeFailure(failure);
  return <Banner tone="danger" icon="alert-circle-outline" text={text} />;
}
