import { toReceiptAttachment } from '@/domain/documents/attachment';
import type { Entry } from '@/domain/entries/entry';
import { getPrintedNote } from '@/domain/report/carReport';
import { formatJobTitle } from '../schedules/jobNames';
import { joinDetails } from '../text';
import { renderGridRows, renderPhoto, renderSection, renderText } from './htmlElements';
import type { ReportContext } from './reportContext';

interface PrintedReceipt {
  service: Entry;
  label: string;
  uri: string;
}

/** Numbers the receipts of the appendix, from the earliest. */
function listPrintedReceipts({ report, photoUris, t }: ReportContext): PrintedReceipt[] {
  return report.services
    .flatMap((service) => {
      const uri = service.receiptPath && photoUris.get(service.receiptPath);
      return uri ? { service, uri } : [];
    })
    .reverse()
    .map((receipt, index) => ({ ...receipt, label: t('report.receipt', { number: index + 1 }) }));
}

function describePrice(
  { t, formatMoney }: ReportContext,
  { amountCents, currency }: Entry,
): string {
  if (amountCents === null) return '–';
  return amountCents === 0 ? t('report.noCharge') : formatMoney(amountCents, currency);
}

export function renderServices(context: ReportContext): string {
  const { report, options, t, formatDate, formatDistance } = context;
  const printedReceipts = listPrintedReceipts(context);
  const hasReceiptColumn = report.services.some(({ receiptPath }) => receiptPath !== null);

  function describeReceipt({ id, receiptPath }: Entry): string | null {
    if (receiptPath === null) return null;
    if (toReceiptAttachment(receiptPath).mime === 'application/pdf')
      return t('report.invoiceOnFile');
    const printedReceipt = printedReceipts.find(({ service }) => service.id === id);
    return printedReceipt?.label ?? t('report.receiptOnFile');
  }

  function renderRow(service: Entry): string {
    const { date, odometer, jobKeys } = service;
    const reading = odometer === null ? '–' : formatDistance(odometer, report.profile.car.unit);
    const jobTitle = formatJobTitle(jobKeys, t);
    // Joining the lines keeps a row shorter than a page.
    const note = joinDetails(...(getPrintedNote(service, options) ?? '').split('\n'));
    return `<div class="row">
      ${renderText('p', formatDate(date), 'date')}
      ${renderText('p', reading, 'reading')}
      <div class="description">
        ${renderText('h3', jobTitle || note || t('entryTypes.service'))}
        ${renderText('p', jobTitle ? note : null, 'muted')}
      </div>
      ${options.includesPrices ? renderText('p', describePrice(context, service), 'price') : ''}
      ${hasReceiptColumn ? `<div class="receipt">${renderText('p', describeReceipt(service))}</div>` : ''}
    </div>`;
  }

  const rows = report.services.map(renderRow);
  const emptyRow = renderText('p', t('report.noServices'), 'tile muted');
  return renderSection(t('report.workDone'), rows.length > 0 ? rows : [emptyRow]);
}

export function renderReceipts(context: ReportContext): string {
  const photos = listPrintedReceipts(context).map(({ service, label, uri }) =>
    renderPhoto(uri, joinDetails(label, context.formatDate(service.date))),
  );
  const section = renderSection(context.t('report.receipts'), renderGridRows(photos, 2));
  return section && `<div class="appendix receipts">${section}</div>`;
}
