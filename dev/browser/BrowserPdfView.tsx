import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { PdfViewProps } from '@/services/nativeViews';
import { PrintedHtmlView } from './PrintedHtmlView';
import { readPrintedHtml } from './readPrintedHtml';

interface PdfContent {
  /** Set for a file of the fake printer, which has no pages. */
  html: string | null;
  pageUrls: string[];
}

async function loadContent(uri: string): Promise<PdfContent> {
  const html = await readPrintedHtml(uri);
  if (html !== null) return { html, pageUrls: [] };
  const { renderPdfPages } = await import('./renderPdfPages');
  return { html, pageUrls: await renderPdfPages(uri) };
}

export function BrowserPdfView({ uri, onError }: PdfViewProps): ReactNode {
  const [{ html, pageUrls }, setContent] = useState<PdfContent>({ html: null, pageUrls: [] });
  const reportError = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'locked' : 'damaged'),
  );

  useEffect(() => {
    let isCurrent = true;
    loadContent(uri)
      .then((content) => isCurrent && setContent(content))
      .catch((error: Error) => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  if (html !== null) return <PrintedHtmlView html={html} />;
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
