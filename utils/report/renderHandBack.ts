import type { Term } from '@/domain/cars/car';
import { calculateSettlement, isWithinTolerance } from '@/domain/contracts/settlement';
import type { HandBack } from '@/domain/report/carReport';
import { joinDetails } from '../text';
import {
  renderFigures,
  renderGridRows,
  renderPhoto,
  renderSection,
  renderText,
} from './htmlElements';
import type { ReportContext } from './reportContext';

type Fact = [label: string, value: string];

function listSettlementFacts(context: ReportContext, term: Term, drivenDistance: number): Fact[] {
  const { report, t, formatDistance, formatMoney } = context;
  const { unit } = report.profile.car;
  const { capDistance, currency } = term;
  if (capDistance === null) return [[t('report.allowance'), t('cars.noLimit')]];
  const settlement = calculateSettlement({ ...term, capDistance }, drivenDistance);
  const { excessDistance, chargeCents, refundCents } = settlement;

  function describeSettlement(): string {
    if (chargeCents) return t('report.toPay', { amount: formatMoney(chargeCents, currency) });
    if (refundCents) return t('report.toRefund', { amount: formatMoney(refundCents, currency) });
    return t(isWithinTolerance(term, excessDistance) ? 'report.nothingToPay' : 'report.noRate');
  }

  return [
    [t('report.allowance'), formatDistance(capDistance, unit)],
    [
      t(excessDistance > 0 ? 'report.overAllowance' : 'report.underAllowance'),
      formatDistance(Math.abs(excessDistance), unit),
    ],
    [t('report.settlement'), describeSettlement()],
  ];
}

export function renderHandBack(context: ReportContext, handBack: HandBack): string {
  const { report, photoUris, t, formatDate, formatDistance, formatNumber } = context;
  const { date, term, finalPoint, conditionFiles } = handBack;
  const { unit } = report.profile.car;
  const drivenDistance = finalPoint.odometer - term.startOdometer;
  const start = formatDate(term.startDate);
  const termText = term.endDate
    ? t('report.termDates', { start, end: formatDate(term.endDate) })
    : t('report.monthlyTerm', { start });
  const facts: Fact[] = [
    [t('report.term'), termText],
    [t('report.returnDate'), formatDate(date)],
    ...listSettlementFacts(context, term, drivenDistance),
  ];
  const unprintedCount = conditionFiles.filter(({ path }) => !photoUris.has(path)).length;
  if (unprintedCount > 0) facts.push([t('report.conditionOmitted'), formatNumber(unprintedCount)]);

  const figures = renderFigures([
    [t('report.firstReading', { date: start }), formatDistance(term.startOdometer, unit)],
    [
      t('report.finalReading', { date: formatDate(finalPoint.date) }),
      formatDistance(finalPoint.odometer, unit),
    ],
    [t('report.driven'), formatDistance(drivenDistance, unit)],
  ]);
  const rows = facts.map(
    ([label, value]) =>
      `<div class="row">${renderText('p', label, 'description')}${renderText('p', value, 'value')}</div>`,
  );
  return figures + renderSection(t('report.contract'), rows);
}

export function renderConditionPhotos(context: ReportContext, handBack: HandBack): string {
  const { photoUris, t, formatDate } = context;
  const photos = handBack.conditionFiles
    .flatMap(({ path }) => photoUris.get(path) ?? [])
    .map((uri, index) =>
      renderPhoto(
        uri,
        joinDetails(t('report.photo', { number: index + 1 }), formatDate(handBack.date)),
      ),
    );
  const section = renderSection(t('report.condition'), renderGridRows(photos, 2));
  return section && `<div class="appendix">${section}</div>`;
}
