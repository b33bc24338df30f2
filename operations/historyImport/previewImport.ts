import { selectStoredCarHistories } from '@/database/storedCarHistories';
import {
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  type ImportOptions,
} from '@/domain/historyImport/importOptions';
import { planImport, type ImportPlan, type TargetCarIds } from '@/domain/historyImport/importPlan';
import type { ParsedHistory } from '@/domain/historyImport/parsedHistory';
import { parseHistoryFile } from '@/domain/historyImport/parseHistoryFile';
import { getToday, type AppContext } from '../appContext';
import type { ReportProgress } from '../progress';
import { getImportDefaults } from './importDefaults';

/** What the user has changed from the preselected values. */
export interface ImportChoices {
  overrides?: Partial<ImportOptions>;
  targetCarIds?: TargetCarIds;
}

export interface ImportPreview {
  history: ParsedHistory;
  plan: ImportPlan;
}

/** Lists the other values of the open options that change an entry's date or amount. */
function listAlternativeOptions({ assumedOptions }: ParsedHistory): Partial<ImportOptions>[] {
  const { dateOrder, decimalSeparator } = assumedOptions;
  const dateOrders = DATE_ORDERS.filter((order) => dateOrder && order !== dateOrder);
  const separators = DECIMAL_SEPARATORS.filter(
    (separator) => decimalSeparator && separator !== decimalSeparator,
  );
  return [
    ...dateOrders.map((order) => ({ dateOrder: order })),
    ...separators.map((separator) => ({ decimalSeparator: separator })),
  ];
}

/** A file that states no units is likelier to use those of its target car than the defaults. */
function findTargetCarUnits({ history, plan }: ImportPreview): Partial<ImportOptions> | null {
  const car = history.cars.length === 1 ? plan.existingCars[0]?.car : undefined;
  if (!car) return null;
  const { distanceUnit, fuelUnit } = history.assumedOptions;
  const units = {
    distanceUnit: distanceUnit && car.unit,
    fuelUnit: fuelUnit && car.fuelType === 'electric' ? 'kWh' : fuelUnit,
  };
  return units.distanceUnit === distanceUnit && units.fuelUnit === fuelUnit ? null : units;
}

/** Reads the file and plans its import, without writing. Rejects with `HistoryFileError`. */
export async function previewImport(
  context: AppContext,
  bytes: Uint8Array,
  { overrides, targetCarIds }: ImportChoices = {},
  reportProgress?: ReportProgress,
): Promise<ImportPreview> {
  const storedCars = selectStoredCarHistories(context.database);
  const environment = {
    defaults: getImportDefaults(context),
    today: getToday(context),
    reportProgress,
  };

  async function createPreview(preselection: Partial<ImportOptions> = {}): Promise<ImportPreview> {
    const history = await parseHistoryFile(bytes, { ...preselection, ...overrides }, environment);
    return { history, plan: planImport(history, storedCars, targetCarIds) };
  }

  const preview = await createPreview();
  if (storedCars.length === 0 || preview.plan.entryCount === 0) return preview;
  // An earlier import of this file may have answered an open option differently.
  for (const options of listAlternativeOptions(preview.history)) {
    const alternative = await createPreview(options);
    if (
      alternative.plan.entryCount === 0 &&
      alternative.plan.duplicateCount >= preview.plan.entryCount
    )
      return alternative;
  }
  const carUnits = findTargetCarUnits(preview);
  return carUnits ? createPreview(carUnits) : preview;
}
