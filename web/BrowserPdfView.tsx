import type { CSSProperties, ReactElement } from 'react';
import type { PdfViewProps } from '../src/services/device';
import { useIsWideLayout } from '../src/shared/hooks';

const frameStyle: CSSProperties = { flex: 1, border: 0 };

/** The browser's own viewer. Its toolbar, shown where there is room, prints and downloads. */
export function BrowserPdfView({ file, label }: PdfViewProps): ReactElement {
  const toolbar = useIsWideLayout() ? 1 : 0;
  return (
    <iframe
      key={file.uri}
      title={label}
      src={`${file.uri}#toolbar=${toolbar}&navpanes=0&view=FitH`}
      style={frameStyle}
    />
  );
}
