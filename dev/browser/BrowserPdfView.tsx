import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { PdfViewProps } from '@/services/nativeViews';

export function BrowserPdfView({ uri, onError }: PdfViewProps): ReactNode {
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const reportError = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'locked' : 'damaged'),
  );

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdfPages')
      .then(({ renderPdfPages }) => renderPdfPages(uri))
      .then((urls) => isCurrent && setPageUrls(urls))
      .catch((error: Error) => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div
      role="document"
      aria-label="PDF"
      tabIndex={0}
      style={{ flex: '1 1 0', minHeight: 0, overflowY: 'auto' }}
    >
      {pageUrls.map((url, index) => (
        <img
          key={index}
          src={url}
          alt={`PDF page ${index + 1}`}
          style={{ width: '100%', marginBottom: 10 }}
        />
      ))}
    </div>
  );
}
