import { and, desc, eq, lte } from 'drizzle-orm';
import { getReturnAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '@/domain/calendarDate';
import type { Car, CarProfile } from '@/domain/cars/car';
import { isDocumentActive } from '@/domain/documents/document';
import type { Entry } from '@/domain/entries/entry';
import { getLatestPoint, type OdometerPoint } from '@/domain/odometer/odometer';
import { findDisposal } from '@/domain/outcomes/outcome';
import type { CarReport, HandBack } from '@/domain/report/carReport';
import { selectBoundaryPoints } from '../boundaryPoints';
import { requireCarProfile } from '../cars';
import type { Database } from '../connection';
import { selectDocuments } from '../documents';
import { entryColumns } from '../entries';
import { selectEarliestPoint } from '../odometerPoints';
import { entries } from '../schema';
import { selectOutcomeDetails } from './outcomeDetails';
import { selectServiceSchedule } from './serviceSchedule';

const CHART_INTERVAL_COUNT = 48;

function selectServices(database: Database, carId: string, today: CalendarDate): Entry[] {
  return database
    .select(entryColumns)
    .from(entries)
    .where(and(eq(entries.carId, carId), eq(entries.type, 'service'), lte(entries.date, today)))
    .orderBy(desc(entries.date), desc(entries.odometer))
    .all();
}

function selectChartPoints(database: Database, car: Car, today: CalendarDate): OdometerPoint[] {
  const scope = { carId: car.id, today };
  const startDate = selectEarliestPoint(database, scope)?.date ?? car.odometerUpdatedAt;
  const dayCount = countDaysBetween(startDate, car.odometerUpdatedAt) + 1;
  const boundaryDates = Array.from({ length: CHART_INTERVAL_COUNT + 1 }, (_, index) =>
    addCalendarDays(startDate, Math.round((dayCount * index) / CHART_INTERVAL_COUNT)),
  );
  return selectBoundaryPoints(database, scope, boundaryDates);
}

function selectInspectionDate(database: Database, carId: string): CalendarDate | null {
  const expiryDates = selectDocuments(database, carId)
    .filter((document) => document.kind === 'inspection' && isDocumentActive(document))
    .flatMap(({ expiresAt }) => expiresAt ?? []);
  return expiryDates.sort().at(-1) ?? null;
}

function selectHandBack(database: Database, profile: CarProfile): HandBack | null {
  const { car, term } = profile;
  const outcome = findDisposal(selectOutcomeDetails(database, car.id));
  if (!term || outcome?.kind !== 'returned') return null;
  return {
    date: outcome.date,
    term: {
      ...term,
      capDistance: getReturnAllowanceStatus(profile, outcome.date)?.term.capDistance ?? null,
    },
    finalPoint: outcome.finalReading ?? getLatestPoint(car),
    conditionFiles: outcome.photos,
  };
}

export function selectCarReport(database: Database, carId: string, today: CalendarDate): CarReport {
  const profile = requireCarProfile(database, carId);
  return {
    profile,
    today,
    services: selectServices(database, carId, today),
    points: selectChartPoints(database, profile.car, today),
    forecasts: selectServiceSchedule(database, profile.car, today).forecasts,
    inspectionDate: selectInspectionDate(database, carId),
    handBack: selectHandBack(database, profile),
  };
}
