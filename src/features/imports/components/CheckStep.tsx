import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure, ImportJob } from '../../../services/api';
import {
  Banner,
  Button,
  ChoiceRow,
  FormFooter,
  ScrollContent,
  SendButton,
  TitledSection,
} from '../../../shared/components';
import { describeFailure } from '../../../shared/forms';
import type { ImportFlow } from '../hooks/useImportFlow';
import type { ImportUpload } from '../importApi';
import { ContentsSummary } from './ContentsSummary';
import { CountTiles } from './CountTiles';
import { FileCard } from './FileCard';
import { HelpSection } from './HelpSection';
import { ReadyRows } from './ReadyRows';
import { RejectedRows } from './RejectedRows';

interface Props {
  flow: ImportFlow;
  upload: ImportUpload;
  job: ImportJob;
  /** Of the confirmation. */
  failure?: ApiFailure;
}

export function CheckStep({ flow, upload, job, failure }: Props): ReactElement {
  const { t } = useTranslation();
  // No answer is preselected: a wrong one would shift every price by the VAT rate.
  const [pricesIncludeVat, setPricesIncludeVat] = useState<boolean>();
  const [hasTriedConfirming, setHasTriedConfirming] = useState(false);
  const { contents } = job;
  const lacksVatChoice = contents?.dependsOnVatChoice === true && pricesIncludeVat === undefined;
  const errorText =
    hasTriedConfirming && lacksVatChoice
      ? t('imports.vat.required')
      : failure && describeFailure(failure);

  function confirmImport(): void {
    setHasTriedConfirming(true);
    if (!lacksVatChoice) {
      flow.confirmImport(pricesIncludeVat ?? false);
    }
  }

  return (
    <>
      <ScrollContent>
        <FileCard
          name={job.fileName}
          subtitle={t('imports.rowCount', { count: job.rows })}
          onChange={flow.isConfirming ? undefined : flow.pickFile}
        />
        <CountTiles job={job} />
        {contents?.dependsOnVatChoice && (
          <TitledSection icon="currency-eur" title={t('imports.vat.question')}>
            {[true, false].map(answer => (
              <ChoiceRow
                key={String(answer)}
                role="radio"
                label={t(answer ? 'imports.vat.included' : 'imports.vat.excluded')}
                isChecked={pricesIncludeVat === answer}
                onPress={() => setPricesIncludeVat(answer)}
              />
            ))}
          </TitledSection>
        )}
        {contents && <ContentsSummary contents={contents} />}
        <RejectedRows job={job} />
        {contents && job.created > 0 && (
          <ReadyRows rows={contents.sampleRows} totalCount={job.created} />
        )}
        {job.rejected > 0 && <HelpSection file={upload.file} />}
      </ScrollContent>
      <FormFooter
        summary={errorText && <Banner tone="danger" icon="alert-circle-outline" text={errorText} />}
      >
        <Button
          variant="secondary"
          label={t('common.back')}
          disabled={flow.isConfirming}
          onPress={flow.restart}
        />
        {job.created > 0 ? (
          <SendButton
            label={t('imports.confirm', { count: job.created })}
            isLoading={flow.isConfirming}
            onPress={confirmImport}
            stretch
          />
        ) : (
          <SendButton label={t('imports.chooseOtherFile')} onPress={flow.pickFile} stretch />
        )}
      </FormFooter>
    </>
  );
}
