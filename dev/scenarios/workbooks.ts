import escapeHtml from 'escape-html';
import JSZip from 'jszip';
import { countDaysBetween } from '@/domain/calendarDate';

const SPREADSHEET_EPOCH = '1899-12-30';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
/** Style 1 has the built-in date format. */
const STYLES_XML =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';

type CellValue = string | number | Date;

function formatCell(value: CellValue, reference: string): string {
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${escapeHtml(value)}</t></is></c>`;
  const dayNumber = countDaysBetween(SPREADSHEET_EPOCH, value.toISOString().slice(0, 10));
  return `<c r="${reference}" s="1"><v>${dayNumber}</v></c>`;
}

function formatRow(values: CellValue[], rowIndex: number): string {
  const cells = values.map((value, index) =>
    formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Returns a minimal .xlsx file. A sheet has at most 26 columns, and a date is UTC midnight. */
export function createWorkbook(
  rowsBySheetName: Record<string, CellValue[][]>,
): Promise<Uint8Array> {
  const archive = new JSZip().file('xl/styles.xml', STYLES_XML);
  let sheets = '';
  let relationships = '';
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index}.xml`;
    archive.file(
      `xl/${path}`,
      `<worksheet><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`,
    );
    sheets += `<sheet name="${escapeHtml(name)}" sheetId="${index + 1}" r:id="id${index}"/>`;
    relationships += `<Relationship Id="id${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="${path}"/>`;
  });
  return archive
    .file(
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheets}</sheets></workbook>`,
    )
    .file('xl/_rels/workbook.xml.rels', `<Relationships>${relationships}</Relationships>`)
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
