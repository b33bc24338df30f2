import { selectImportAnswers } from '@/database/importAnswers';
import { selectStoredCarHistories } from '@/database/views/storedCarHistories';
import type { Car } from '@/domain/cars/car';
import type { ImportDefaults } from '@/domain/historyImport/importOptions';
import { planImport, type ImportPlan, type ImportTargets } from '@/domain/historyImport/importPlan';
import type { ParsedHistory } from '@/domain/historyImport/parsedHistory';
import { parseHistoryFile } from '@/domain/historyImport/parseHistoryFile';
import type { ImportAnswers } from '@/domain/historyImport/questions';
import type { SourceFile } from '@/domain/historyImport/sourceFile';
import { getToday, type AppContext } from '../appContext';
import type { ReportProgress } from '../progress';
import { getImportDefaults } from './importDefaults';

/** What the user has changed from the preselected values. */
export interface ImportChoices {
  answers?: ImportAnswers;
  targets?: ImportTargets;
}

export interface ImportPreview {
  file: SourceFile;
  /** The answers remembered for the file's header, overridden by the user's new ones. */
  answers: ImportAnswers;
  hasNewAnswers: boolean;
  history: ParsedHistory;
  plan: ImportPlan;
}

function getCarDefaults(defaults: ImportDefaults, { unit, fuelType }: Car): ImportDefaults {
  return {
    ...defaults,
    distanceUnit: unit,
    fuelUnit: fuelType === 'electric' ? 'kWh' : defaults.fuelUnit,
  };
}

/** Interprets the file and plans its import, without writing. Rejects with `HistoryFileError`. */
export async function previewImport(
  context: AppContext,
  file: SourceFile,
  choices: ImportChoices = {},
  reportProgress?: ReportProgress,
): Promise<ImportPreview> {
  const today = getToday(context);
  const storedCars = selectStoredCarHistories(context.database, today);
  const answers = { ...selectImportAnswers(context.database, file.headerKey), ...choices.answers };
  const hasNewAnswers = Object.keys(choices.answers ?? {}).length > 0;

  async function createPreview(defaults: ImportDefaults): Promise<ImportPreview> {
    const history = await parseHistoryFile(file, answers, { defaults, today, reportProgress });
    const plan = planImport(history, storedCars, choices.targets);
    return { file, answers, hasNewAnswers, history, plan };
  }

  const userDefaults = getImportDefaults(context);
  const preview = await createPreview(userDefaults);
  const { history, plan } = preview;
  const [likelyCar] = [...plan.existingCars.map(({ car }) => car), ...plan.mismatchedCars.values()];
  if (!likelyCar || history.cars.length > 1) return preview;

  // A file that states no units is likelier to use those of its car than the user's defaults.
  const carDefaults = getCarDefaults(userDefaults, likelyCar);
  const hasOtherUnit = history.questions.some(
    ({ kind, proposal }) =>
      (kind === 'distanceUnit' || kind === 'fuelUnit') && proposal !== carDefaults[kind],
  );
  const carPreview = hasOtherUnit ? await createPreview(carDefaults) : preview;
  return carPreview.plan.existingCars.length > 0 ? carPreview : preview;
}
