import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportJob } from '../../../services/api';
import { formatDate, getCompanyDate } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { ContentsSummary } from './ContentsSummary';
import { CountTiles } from './CountTiles';
import { DownloadButton } from './DownloadButton';
import { FileCard } from './FileCard';
import { RejectedRows } from './RejectedRows';

export function ImportResult({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(getCompanyDate(job.createdAt), 'dayMonthYear');
  return (
    <>
      <FileCard
        name={job.fileName}
        subtitle={joinDetails(t('imports.rowCount', { count: job.rows }), date)}
      />
      <CountTiles job={job} />
      {job.contents && <ContentsSummary contents={job.contents} />}
      {job.rejected > 0 && (
        <DownloadButton workbook="rejectedRows" path={`/imports/${job.id}/rejected-rows`} />
      )}
      <RejectedRows job={job} />
    </>
  );
}
