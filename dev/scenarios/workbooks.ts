import escapeHtml from 'escape-html';
import JSZip from 'jszip';
import { countDaysBetween } from '@/domain/calendarDate';

const SPREADSHEET_EPOCH = '1899-12-30';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type CellValue = string | number | Date | { amount: number };

/** Style 1 has the built-in date format, and style 2 has `amountFormat`. */
function formatStyles(amountFormat: string): string {
  const formats = `<numFmts><numFmt numFmtId="164" formatCode="${escapeHtml(amountFormat)}"/></numFmts>`;
  const styles = '<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs>';
  return `<styleSheet>${formats}${styles}</styleSheet>`;
}

function formatCell(value: CellValue, reference: string): string {
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${escapeHtml(value)}</t></is></c>`;
  if ('amount' in value)
    return `<c r="${reference}" s="2"><f>${value.amount}</f><v>${value.amount}</v></c>`;
  const dayNumber = countDaysBetween(SPREADSHEET_EPOCH, value.toISOString().slice(0, 10));
  return `<c r="${reference}" s="1"><v>${dayNumber}</v></c>`;
}

function formatRow(values: CellValue[], rowIndex: number): string {
  const cells = values.map((value, index) =>
    formatCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/**
 * Returns a minimal .xlsx file. A sheet has at most 26 columns, and a date is UTC midnight.
 * An `{ amount }` is a formula with the number format `amountFormat`.
 */
export function createWorkbook(
  rowsBySheetName: Record<string, CellValue[][]>,
  amountFormat = '0.00',
): Promise<Uint8Array> {
  const archive = new JSZip().file('xl/styles.xml', formatStyles(amountFormat));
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
