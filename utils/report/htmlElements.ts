import escapeHtml from 'escape-html';

/** All text enters the report through this function, which escapes it. Empty text gives no element. */
export function renderText(tagName: string, text: string | null, className?: string): string {
  if (!text) return '';
  const classAttribute = className ? ` class="${className}"` : '';
  return `<${tagName}${classAttribute}>${escapeHtml(text)}</${tagName}>`;
}

export function renderImage(uri: string, description: string): string {
  return `<img src="${uri}" alt="${escapeHtml(description)}">`;
}

/**
 * No block is split between pages, and the title stays with the first. Blocks are `div` elements
 * because WebKit ignores `break-inside` on table rows and `break-after` on headings.
 */
export function renderSection(title: string, blocksHtml: string[]): string {
  const blocks = blocksHtml.map(
    (html, index) =>
      `<div class="block">${index === 0 ? renderText('h2', title) : ''}${html}</div>`,
  );
  return blocks.length > 0 ? `<section>${blocks.join('\n')}</section>` : '';
}

/** Returns rows of `columnCount` equal cells. */
export function renderGridRows(cellsHtml: string[], columnCount: 2 | 3): string[] {
  return Array.from({ length: Math.ceil(cellsHtml.length / columnCount) }, (_, rowIndex) => {
    const rowCells = cellsHtml.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return `<div class="grid columns-${columnCount}">${rowCells.join('')}</div>`;
  });
}

export function renderFigures(figures: [label: string, value: string][]): string {
  const cells = figures.map(
    ([label, value]) =>
      `<div>${renderText('p', label, 'overline')}${renderText('p', value, 'figure')}</div>`,
  );
  return `<div class="figures">${cells.join('')}</div>`;
}

export function renderTile(title: string, detail: string): string {
  return `<div class="tile">${renderText('h3', title)}${renderText('p', detail, 'muted')}</div>`;
}

export function renderPhoto(uri: string, caption: string): string {
  const frame = `<div class="frame">${renderImage(uri, caption)}</div>`;
  return `<figure>${frame}${renderText('figcaption', caption)}</figure>`;
}
