import { useState, type ReactElement } from 'react';
import { useDevice, type LocalFile } from '../../../services/device';
import { QueryPlaceholder, type QueryResult } from './QueryView';
import { ScrollContent } from './Screen';

interface Props {
  /** The result of useDownloadFileQuery. */
  query: QueryResult<LocalFile>;
  label: string;
}

/** Fills the remaining height with a downloaded PDF, or with its loading or error state. */
export function PdfPreview({ query, label }: Props): ReactElement {
  const { PdfView } = useDevice();
  const [renderError, setRenderError] = useState<unknown>();
  if (query.currentData && !renderError) {
    return <PdfView file={query.currentData} label={label} onError={setRenderError} />;
  }

  function reloadFile(): void {
    setRenderError(undefined);
    query.refetch();
  }

  return (
    <ScrollContent>
      <QueryPlaceholder
        query={{ ...query, error: renderError ?? query.error, refetch: reloadFile }}
      />
    </ScrollContent>
  );
}
