import type { CSSProperties, ReactElement } from 'react';
import type { PdfViewProps } from '../../src/services/device';

const frameStyle: CSSProperties = { flex: 1, border: 0 };

export function BrowserPdfView({ file, label }: PdfViewProps): ReactElement {
  return (
    <iframe
      key={file.uri}
      title={label}
      src={`${file.uri}#toolbar=0&view=FitH`}
      style={frameStyle}
    />
  );
}
