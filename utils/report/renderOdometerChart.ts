import escapeHtml from 'escape-html';
import { compareDates, countDaysBetween, getYear, type CalendarDate } from '@/domain/calendarDate';
import { calculateAmountTicks } from '../insights/valueTicks';
import { joinDetails } from '../text';
import { renderSection } from './htmlElements';
import type { ReportContext } from './reportContext';

const CANVAS = { width: 700, height: 150 };
const PLOT = { left: 62, right: 684, top: 10, bottom: 126 };
const MAX_YEAR_LABEL_COUNT = 10;
/** More markers than this would cover each other at their full size. */
const MAX_LARGE_MARKER_COUNT = 50;
/** Keeps the ticks whole numbers. */
const MIN_AXIS_DISTANCE = 20;

function renderLabel(
  text: string,
  x: number,
  y: number,
  anchor: 'start' | 'middle' | 'end',
): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

/** Lists evenly spaced years that start after `startDate` and by `endDate`. */
function listLabelYears(startDate: CalendarDate, endDate: CalendarDate): number[] {
  const yearCount = getYear(endDate) - getYear(startDate);
  const step = Math.ceil(yearCount / MAX_YEAR_LABEL_COUNT);
  const years = Array.from({ length: yearCount }, (_, index) => getYear(startDate) + index + 1);
  return years.filter((year) => year % step === 0);
}

/** Draws the odometer over time with a marker for each service. It needs points of two days. */
export function renderOdometerChart({
  report,
  t,
  formatDate,
  formatNumber,
}: ReportContext): string {
  const servicePoints = report.services.flatMap(({ date, odometer }) =>
    odometer === null ? [] : { date, odometer },
  );
  const points = [...report.points, ...servicePoints].sort(
    (first, second) => compareDates(first.date, second.date) || first.odometer - second.odometer,
  );
  const startDate = points[0]?.date;
  const endDate = points.at(-1)?.date;
  if (!startDate || !endDate || startDate === endDate) return '';

  const dayCount = countDaysBetween(startDate, endDate);
  const maxOdometer = points.reduce((max, { odometer }) => Math.max(max, odometer), 0);
  const ticks = calculateAmountTicks([maxOdometer, MIN_AXIS_DISTANCE]);
  const getX = (date: CalendarDate): number =>
    PLOT.left + ((PLOT.right - PLOT.left) * countDaysBetween(startDate, date)) / dayCount;
  const getY = (odometer: number): number =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * odometer) / ticks[2];

  const gridLines = ticks.map((tick) => {
    const y = getY(tick);
    const label = renderLabel(formatNumber(tick), PLOT.left - 9, y + 4, 'end');
    return `${label}<line x1="${PLOT.left}" x2="${CANVAS.width}" y1="${y}" y2="${y}"/>`;
  });
  const labelY = CANVAS.height - 5;
  const years = listLabelYears(startDate, endDate);
  const dateLabels =
    years.length > 1
      ? years.map((year) => renderLabel(String(year), getX(`${year}-01-01`), labelY, 'middle'))
      : [
          renderLabel(formatDate(startDate), PLOT.left, labelY, 'start'),
          renderLabel(formatDate(endDate), PLOT.right, labelY, 'end'),
        ];
  const linePoints = points.map(({ date, odometer }) => `${getX(date)},${getY(odometer)}`);
  const isDense = servicePoints.length > MAX_LARGE_MARKER_COUNT;
  const markers = servicePoints.map(
    ({ date, odometer }) =>
      `<circle cx="${getX(date)}" cy="${getY(odometer)}" r="${isDense ? 2.5 : 4.5}"/>`,
  );
  const line = `<polyline points="${linePoints.join(' ')}"/>`;
  const layers = isDense ? [...markers, line] : [line, ...markers];
  return renderSection(joinDetails(t('odometer.label'), report.profile.car.unit), [
    `<svg class="chart ${isDense ? 'dense' : ''}" viewBox="0 0 ${CANVAS.width} ${CANVAS.height}">
      ${[...gridLines, ...dateLabels, ...layers].join('')}
    </svg>`,
  ]);
}
