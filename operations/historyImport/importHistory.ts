import { appendEntries } from '@/database/appendEntries';
import { insertCarImport } from '@/database/carImports';
import { requireCarProfile, updateCar } from '@/database/cars';
import { upsertImportAnswers } from '@/database/importAnswers';
import { insertReadings, selectInitialReading, upsertReading } from '@/database/odometerReadings';
import { runTransaction } from '@/database/transaction';
import type { Car } from '@/domain/cars/car';
import {
  createImportedEntry,
  listFilledFields,
  type CarImport,
} from '@/domain/historyImport/carImport';
import type { NewCar } from '@/domain/historyImport/newCarForm';
import { listPoints } from '@/domain/historyImport/odometerOrder';
import { countRecords, type CarRecords } from '@/domain/historyImport/parsedHistory';
import { getToday, type AppContext } from '../appContext';
import { addCar } from '../cars/addCar';
import { generateShortId } from '../generateShortId';
import { rebuildOdometerState } from '../odometer/odometerState';
import type { ImportPreview } from './previewImport';

/** IDs of equal length ascend, so that each is appended to the primary key index. */
const ENTRY_INDEX_DIGIT_COUNT = 6;

interface ImportRequest extends ImportPreview {
  fileName: string;
  /** The plan's new cars, with the details that the user typed. */
  newCars: NewCar[];
}

export interface ImportResult {
  importId: string;
  cars: { car: Car; isNew: boolean; entryCount: number; readingCount: number }[];
}

/**
 * The initial reading is the earliest imported point, on its date. Dated today, it would imply a
 * distance of 0 since the last entry.
 */
function addImportedCar(context: AppContext, newCar: NewCar): string {
  const { name, make, model, year, vin, fuelType, unit } = newCar;
  const [earliestPoint] = listPoints(newCar);
  const carId = addCar(context, {
    name,
    make,
    model,
    year,
    vin,
    fuelType,
    unit,
    plate: null,
    ownership: 'owned',
    odometer: earliestPoint?.odometer ?? newCar.odometer ?? 0,
    term: null,
    finance: null,
  });
  const initialReading = selectInitialReading(context.database, carId);
  if (initialReading && earliestPoint)
    upsertReading(context.database, { ...initialReading, date: earliestPoint.date });
  return carId;
}

function addRecords(
  context: AppContext,
  car: Car,
  { entries, readings, purchase }: CarRecords,
): Pick<CarImport, 'entryIdPrefix' | 'readingIds' | 'purchasePriceCents'> {
  const { database, generateId } = context;
  const initialReading = selectInitialReading(database, car.id);
  const entryIdPrefix = generateShortId(context);
  const newEntries = entries.map((entry, index) => {
    const id = `${entryIdPrefix}:${String(index).padStart(ENTRY_INDEX_DIGIT_COUNT, '0')}`;
    return createImportedEntry(id, car, entry);
  });
  const newReadings = readings
    .filter(
      ({ date, odometer }) => date !== initialReading?.date || odometer !== initialReading.odometer,
    )
    .map(({ date, odometer }) => ({
      id: generateId(),
      carId: car.id,
      date,
      odometer,
      isInitial: false,
      isIgnored: false,
    }));
  appendEntries(database, newEntries);
  insertReadings(database, newReadings);
  if (purchase) {
    updateCar(database, car.id, {
      purchasePriceCents: purchase.amountCents,
      purchaseCurrency: purchase.currency,
      purchaseDate: purchase.date,
      purchaseOdometer: purchase.odometer,
    });
  }
  rebuildOdometerState(context, car.id);
  return {
    entryIdPrefix,
    readingIds: newReadings.map(({ id }) => id),
    purchasePriceCents: purchase?.amountCents ?? null,
  };
}

/** Adds the cars and their records, with the answers and what Undo needs, in one transaction. */
export function importHistory(
  context: AppContext,
  { fileName, file, answers, history, plan, newCars }: ImportRequest,
): ImportResult {
  const [unresolvedQuestion] = history.unresolvedQuestions;
  if (unresolvedQuestion) throw new Error(`Unresolved import question: ${unresolvedQuestion.key}`);
  const { database } = context;
  const importId = context.generateId();

  function importCar(
    carId: string,
    records: CarRecords,
    isNew: boolean,
  ): ImportResult['cars'][number] {
    const additions = addRecords(context, requireCarProfile(database, carId).car, records);
    const { car } = requireCarProfile(database, carId);
    const counts = { entryCount: records.entries.length, readingCount: records.readings.length };
    insertCarImport(database, {
      ...additions,
      ...counts,
      importId,
      carId,
      fileName,
      date: getToday(context),
      createdCarFields: isNew ? listFilledFields(car) : null,
    });
    return { ...counts, car, isNew };
  }

  return runTransaction(database, () => {
    if (Object.keys(answers).length > 0)
      upsertImportAnswers(database, { headerKey: file.headerKey, answers });
    const cars = [
      ...plan.existingCars
        .filter(countRecords)
        .map((records) => importCar(records.car.id, records, false)),
      ...newCars.map((newCar) => importCar(addImportedCar(context, newCar), newCar, true)),
    ];
    return { importId, cars };
  });
}
