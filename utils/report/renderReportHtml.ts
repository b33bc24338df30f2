import { getAcquisitionDate } from '@/domain/cars/acquisitionDate';
import { getCarAppearance } from '@/domain/cars/carPicture';
import type { JobForecast } from '@/domain/schedules/jobForecast';
import { createI18n, getLanguage } from '@/locales/i18n';
import { renderCarSvg } from '../cars/renderCarSvg';
import { createDateFormatters } from '../dateFormat';
import { createNumberFormatters } from '../numberFormat';
import { formatJobDistance, joinJobLimits } from '../schedules/jobLimits';
import { formatJobTitle } from '../schedules/jobNames';
import { capitalizeFirstLetter, joinDetails, preventLineBreaks } from '../text';
import {
  renderFigures,
  renderGridRows,
  renderImage,
  renderSection,
  renderText,
  renderTile,
} from './htmlElements';
import { renderConditionPhotos, renderHandBack } from './renderHandBack';
import { renderOdometerChart } from './renderOdometerChart';
import { renderReceipts, renderServices } from './renderServices';
import { renderStyles } from './renderStyles';
import type { ReportContext, ReportInput } from './reportContext';
import { getReportTitles } from './reportTitles';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const MAX_LARGE_TITLE_LENGTH = 40;

function renderHeader({ report, photoUris, t }: ReportContext): string {
  const { car } = report.profile;
  const { carTitle, kindTitle } = getReportTitles(report, t);
  const photoUri = car.photoPath && photoUris.get(car.photoPath);
  const details = joinDetails(
    car.vin && t('roadside.vin', { vin: car.vin }),
    t(`cars.fuelType.${car.fuelType}`),
  );
  return `<header>
    <div>
      ${renderText('p', kindTitle, 'overline')}
      ${renderText('h1', carTitle, carTitle.length > MAX_LARGE_TITLE_LENGTH ? 'long' : '')}
      <div class="identifiers">${renderText('p', car.plate, 'plate')}${renderText('p', details)}</div>
    </div>
    ${photoUri ? renderImage(photoUri, carTitle) : renderCarSvg(getCarAppearance(car), 'car')}
  </header>`;
}

function renderSummary(context: ReportContext): string {
  const { report, t, formatCalendarDate, formatDate, formatDistance, formatNumber } = context;
  const { profile, services, points } = report;
  const { car } = profile;
  const acquisitionDate = getAcquisitionDate(profile);
  const startDate = acquisitionDate ?? points[0]?.date ?? car.createdAt;
  const receiptCount = services.filter(({ receiptPath }) => receiptPath !== null).length;
  return renderFigures([
    [
      t('report.odometerOn', { date: formatDate(car.odometerUpdatedAt) }),
      formatDistance(car.odometer, car.unit),
    ],
    [
      t(acquisitionDate ? 'report.keptSince' : 'report.readingsSince'),
      formatCalendarDate(startDate, 'shortMonthYear'),
    ],
    [t('report.services'), formatNumber(services.length)],
    [t('report.receipts'), formatNumber(receiptCount)],
  ]);
}

function describeForecast(context: ReportContext, forecast: JobForecast): string {
  const { report, t, formatCalendarDate } = context;
  const { dueDate, dueOdometer, isDueOdometerEstimated, status, isEstimated } = forecast;
  const { unit } = report.profile.car;
  const limits = joinJobLimits(
    dueOdometer === null
      ? null
      : formatJobDistance(dueOdometer, unit, isDueOdometerEstimated, t, context),
    dueDate && preventLineBreaks(formatCalendarDate(dueDate, 'shortMonthYear')),
    t,
  );
  const isOverdue = status === 'overdue' && !isEstimated;
  return joinDetails(capitalizeFirstLetter(limits), isOverdue && t('service.chips.overdue'));
}

function renderUpcomingWork(context: ReportContext): string {
  const { report, t, formatDate } = context;
  const { forecasts, inspectionDate, today } = report;
  const tiles = forecasts
    .filter(({ limit }) => limit !== 'unknown')
    .map((forecast) =>
      renderTile(formatJobTitle([forecast.job.jobKey], t), describeForecast(context, forecast)),
    );
  if (inspectionDate) {
    const textKey = inspectionDate < today ? 'viewer.wasValidUntil' : 'viewer.validUntil';
    const detail = t(textKey, { date: formatDate(inspectionDate) });
    tiles.push(renderTile(t('documentKinds.inspection'), detail));
  }
  return renderSection(t('report.comingUp'), renderGridRows(tiles, 3));
}

function createReportContext(input: ReportInput): ReportContext {
  const { languageTag, countryCode, report } = input;
  const dateFormatters = createDateFormatters(languageTag, report.today);
  return {
    ...input,
    ...createNumberFormatters(languageTag),
    ...dateFormatters,
    t: createI18n(languageTag, countryCode).t,
    formatDate: (date) => dateFormatters.formatCalendarDate(date, 'dayMonthYear'),
  };
}

/** Returns a self-contained HTML document that loads no resource. */
export function renderReportHtml(input: ReportInput): string {
  const context = createReportContext(input);
  const { report, layout, languageTag, t, formatDate } = context;
  const { handBack, today } = report;
  const { carTitle, kindTitle } = getReportTitles(report, t);
  return `<!doctype html>
<html lang="${getLanguage(languageTag)}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    ${renderText('title', joinDetails(carTitle, kindTitle))}
    ${renderStyles(layout)}
  </head>
  <body>
    ${renderHeader(context)}
    ${handBack ? renderHandBack(context, handBack) : renderSummary(context)}
    ${renderOdometerChart(context)}
    ${renderServices(context)}
    ${handBack ? '' : renderUpcomingWork(context)}
    ${renderText('footer', t('report.disclaimer', { date: formatDate(today) }))}
    ${handBack ? renderConditionPhotos(context, handBack) : ''}
    ${renderReceipts(context)}
  </body>
</html>`;
}
