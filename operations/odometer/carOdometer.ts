import { requireCarProfile } from '@/database/cars';
import { selectLatestPoint, selectOtherDayNeighbours } from '@/database/odometerPoints';
import type { CarDraft, CarProfile } from '@/domain/cars/car';
import { getLatestPoint, type OdometerPoint } from '@/domain/odometer/odometer';
import {
  getTermStartPoint,
  isBelowTermStart,
  isJumpFromTermStart,
  OdometerConflictError,
  type OdometerAnswer,
  type ReadingCheck,
} from '@/domain/odometer/odometerCheck';
import { convertDistance } from '@/domain/units';
import { getToday, type AppContext } from '../appContext';
import { checkReading, saveReading, type ReadingDraft } from './saveReading';

/** A raised odometer is today's reading, and a lowered one corrects the latest reading. */
function createReadingDraft(
  context: AppContext,
  { car }: CarProfile,
  odometer: number,
): ReadingDraft {
  const today = getToday(context);
  const point = { carId: car.id, date: today, odometer };
  const latestPoint = selectLatestPoint(context.database, { carId: car.id, today });
  if (!latestPoint || odometer >= latestPoint.odometer) return point;
  if (latestPoint.source === 'reading') return { ...latestPoint, odometer };
  const comparison = { unit: car.unit, point, otherPoint: latestPoint };
  throw new OdometerConflictError('lowerThanEarlier', comparison);
}

/** Lists the points that the term of `draft` must fit. An unchanged start is not checked again. */
function listTermPoints(
  context: AppContext,
  storedProfile: CarProfile | null,
  { odometer, term, unit }: CarDraft,
): OdometerPoint[] {
  const today = getToday(context);
  const typedPoint = { date: today, odometer };
  if (!storedProfile) return [typedPoint];
  const { car, term: storedTerm } = storedProfile;
  const keepsStart =
    term?.startDate === storedTerm?.startDate && term?.startOdometer === storedTerm?.startOdometer;
  if (!term || keepsStart || unit !== car.unit) return [];
  if (odometer !== car.odometer) return [typedPoint];
  const scope = { carId: car.id, today };
  const { nextPoint } = selectOtherDayNeighbours(context.database, scope, term.startDate);
  const latestPoint = getLatestPoint(car);
  return nextPoint ? [latestPoint, nextPoint] : [latestPoint];
}

function checkTermStart(points: OdometerPoint[], { term, unit }: CarDraft): ReadingCheck | null {
  if (!term) return null;
  const point = points.find(
    (candidate) => isJumpFromTermStart(term, candidate) || isBelowTermStart(term, candidate),
  );
  if (!point) return null;
  const otherPoint = getTermStartPoint(term);
  return { unit, point, anomaly: { kind: 'jump', unit, point, otherPoint }, replacedPoints: [] };
}

function checkEditedOdometer(
  context: AppContext,
  storedProfile: CarProfile,
  draft: CarDraft,
): ReadingCheck | null {
  const { car } = storedProfile;
  if (draft.odometer === car.odometer) return null;

  // Whether a new unit converts or relabels is asked in the same dialog, so assume the closer value.
  const convertedOdometer = Math.round(convertDistance(draft.odometer, draft.unit, car.unit));
  const isConverted =
    Math.abs(convertedOdometer - car.odometer) < Math.abs(draft.odometer - car.odometer);
  const { odometer, unit } = isConverted ? { ...car, odometer: convertedOdometer } : draft;
  // The stored term is about to be replaced, and the form compares the odometer with the new one.
  const profile = { ...storedProfile, car: { ...car, unit }, term: null };
  const readingDraft = createReadingDraft(context, profile, odometer);
  const check = checkReading(context, profile, readingDraft);
  const correctedPoints = readingDraft.id ? [{ ...readingDraft, odometer: car.odometer }] : [];
  return { ...check, replacedPoints: [...correctedPoints, ...check.replacedPoints] };
}

/**
 * Returns what to ask about the odometer and the term start of `draft`, or null. `storedProfile` is
 * null for a new car. Throws `OdometerConflictError`.
 */
export function checkCarOdometer(
  context: AppContext,
  storedProfile: CarProfile | null,
  draft: CarDraft,
): ReadingCheck | null {
  const editCheck = storedProfile && checkEditedOdometer(context, storedProfile, draft);
  const termCheck = checkTermStart(listTermPoints(context, storedProfile, draft), draft);
  if (!editCheck || !termCheck) return editCheck ?? termCheck;
  return { ...editCheck, anomaly: editCheck.anomaly ?? termCheck.anomaly };
}

/** Saves the odometer that was typed in the car editor. Throws `OdometerConflictError`. */
export function saveCarOdometer(
  context: AppContext,
  carId: string,
  odometer: number,
  answer: OdometerAnswer | undefined,
): void {
  const profile = requireCarProfile(context.database, carId);
  if (odometer === profile.car.odometer) return;
  const draft = createReadingDraft(context, profile, odometer);
  const latestPoint = selectLatestPoint(context.database, { carId, today: getToday(context) });
  // A raised value also corrects the latest reading: today's unasked, an earlier one on request.
  const isCorrection = latestPoint?.date === draft.date ? !answer : answer === 'discardOther';
  if (isCorrection && latestPoint?.source === 'reading') {
    saveReading(context, { ...latestPoint, odometer });
  } else {
    saveReading(context, draft, answer);
  }
}
