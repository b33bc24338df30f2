import { requireCarProfile, requireTermProfile } from '@/database/cars';
import { selectReadingsUntil } from '@/database/odometerReadings';
import { insertOutcome, selectOutcomes } from '@/database/outcomes';
import { runTransaction } from '@/database/transaction';
import { requireLatestOutcome, type OutcomeDetail } from '@/database/views/outcomeDetails';
import { MAX_DATE } from '@/domain/limits';
import type { OdometerPoint, OdometerReading } from '@/domain/odometer/odometer';
import type { OdometerAnswer } from '@/domain/odometer/odometerCheck';
import type { PreviousState } from '@/domain/outcomes/outcome';
import type { OutcomeDraft } from '@/domain/outcomes/outcomeForm';
import { getMinOutcomeDate, listOutcomeKinds } from '@/domain/outcomes/outcomeRules';
import { getToday, type AppContext } from '../appContext';
import { commitAttachments } from '../documents/commitAttachments';
import { checkReading, saveReading } from '../odometer/saveReading';
import { applyOutcome, revertOutcome } from './outcomeEffects';
import { listOutcomePaths, writePhotos, writeSettlement } from './returnRecords';

interface OutcomeSaveOptions {
  /** The ID of the car's latest outcome, when the draft corrects it. */
  correctedId?: string;
  /** Resolves the anomaly that `previewOutcome` reports. */
  odometerAnswer?: OdometerAnswer;
}

function assertOutcomeIsPossible(
  context: AppContext,
  carId: string,
  { kind, date }: OutcomeDraft,
): void {
  const { database } = context;
  const today = getToday(context);
  const base = {
    profile: requireCarProfile(database, carId),
    outcomes: selectOutcomes(database, carId),
  };
  if (!listOutcomeKinds(base).includes(kind))
    throw new Error(`Outcome kind ${kind} does not apply to carId: ${carId}`);
  const minDate = getMinOutcomeDate(base, today);
  if (date < minDate || date > today)
    throw new Error(`Outcome date ${date} is outside the range ${minDate} to ${today}`);
}

function saveFinalReading(
  context: AppContext,
  carId: string,
  { date, odometer }: OdometerPoint,
  answer?: OdometerAnswer,
): { id: string } & Pick<PreviousState, 'readings' | 'entryOdometer'> {
  const id = context.generateId();
  const selectReadings = (): OdometerReading[] =>
    selectReadingsUntil(context.database, carId, MAX_DATE);
  const previousReadings = selectReadings();
  const draft = { id, carId, date, odometer };
  const { anomaly } = checkReading(context, requireCarProfile(context.database, carId), draft);
  const discardedPoint = answer === 'discardOther' ? anomaly?.otherPoint : null;
  saveReading(context, draft, answer);
  const remainingIds = new Set(selectReadings().map((reading) => reading.id));
  return {
    id,
    readings: previousReadings.filter((reading) => !remainingIds.has(reading.id)),
    entryOdometer:
      discardedPoint?.source === 'entry'
        ? {
            entryId: discardedPoint.id,
            date: discardedPoint.date,
            odometer: discardedPoint.odometer,
          }
        : null,
  };
}

/** `storedOutcome` must be reverted first. Its ID, settlement and photos are reused. */
export function writeOutcome(
  context: AppContext,
  carId: string,
  draft: OutcomeDraft,
  storedOutcome: OutcomeDetail | null,
  odometerAnswer?: OdometerAnswer,
): void {
  const { database } = context;
  assertOutcomeIsPossible(context, carId, draft);
  const reading =
    'odometer' in draft ? saveFinalReading(context, carId, draft, odometerAnswer) : null;
  const previousState = applyOutcome(context, carId, draft);
  const { currency } = draft.kind === 'sold' ? draft : requireTermProfile(database, carId).term;
  const fields = { carId, kind: draft.kind, date: draft.date, currency };
  const returnDraft = draft.kind === 'returned' ? draft : null;
  insertOutcome(database, {
    ...fields,
    id: storedOutcome?.id ?? context.generateId(),
    priceCents: 'priceCents' in draft ? draft.priceCents : (returnDraft?.refundCents ?? null),
    finalReadingId: reading?.id ?? null,
    settlementEntryId: writeSettlement(context, fields, returnDraft?.settlement, storedOutcome),
    photoDocumentId: writePhotos(context, fields, returnDraft?.photos, storedOutcome),
    previousState: {
      ...previousState,
      readings: reading?.readings ?? [],
      entryOdometer: reading?.entryOdometer ?? null,
    },
  });
}

function mapPhotoPaths(draft: OutcomeDraft, getPath: (path: string) => string): OutcomeDraft {
  if (draft.kind !== 'returned' || !draft.photos) return draft;
  const files = draft.photos.files.map((file) => ({ ...file, path: getPath(file.path) }));
  return { ...draft, photos: { ...draft.photos, files } };
}

/**
 * Records what happened to the car. A correction first reverts the stored outcome, so that it leaves
 * the same data as the right values would have. Rejects with `OdometerConflictError`.
 */
export async function saveOutcome(
  context: AppContext,
  carId: string,
  draft: OutcomeDraft,
  { correctedId, odometerAnswer }: OutcomeSaveOptions = {},
): Promise<void> {
  const { database } = context;
  const storedOutcome = correctedId ? requireLatestOutcome(database, carId, correctedId) : null;
  const returnDraft = draft.kind === 'returned' ? draft : null;
  const keptEntry = returnDraft?.settlement ? storedOutcome?.settlementEntry : null;
  const change = {
    paths: listOutcomePaths({
      photos: returnDraft?.photos?.files ?? [],
      settlementEntry: keptEntry ?? null,
    }),
    previousPaths: storedOutcome ? listOutcomePaths(storedOutcome) : [],
  };
  await commitAttachments(context, change, (getStoredPath) =>
    runTransaction(database, () => {
      if (storedOutcome) revertOutcome(context, storedOutcome);
      writeOutcome(
        context,
        carId,
        mapPhotoPaths(draft, getStoredPath),
        storedOutcome,
        odometerAnswer,
      );
    }),
  );
}
