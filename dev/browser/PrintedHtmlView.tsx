import type { ReactNode, SyntheticEvent } from 'react';

/** A4, in CSS pixels. */
const PAGE_WIDTH = 794;
const PAGE_MARGIN = 48;

function fitPageToFrame({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>): void {
  const style = `zoom: ${frame.clientWidth / PAGE_WIDTH}; padding: ${PAGE_MARGIN}px; background: white`;
  frame.contentDocument?.body.setAttribute('style', style);
}

/** Shows the fake printer's HTML as one continuous page. */
export function PrintedHtmlView({ html }: { html: string }): ReactNode {
  return (
    <iframe
      title="PDF"
      srcDoc={html}
      style={{ flex: '1 1 0', minHeight: 0, border: 0 }}
      onLoad={fitPageToFrame}
    />
  );
}
