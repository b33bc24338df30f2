import Papa from 'papaparse';
import {
  getCustomJobName,
  isPresetKey,
  MAX_JOB_NAME_LENGTH,
  toJobKey,
  type JobKey,
  type JobPresetKey,
} from '../schedules/serviceJob';
import { truncateText } from '../truncateText';
import type { CsvLanguage } from './csvExportFormat';

/** Part of the file format, so they must not change with the interface strings. */
const CSV_PRESET_NAMES: Record<JobPresetKey, Record<CsvLanguage, string>> = {
  general: { en: 'General service', es: 'Revisión general' },
  oil: { en: 'Oil change', es: 'Cambio de aceite' },
  tyres: { en: 'Tyre rotation', es: 'Rotación de neumáticos' },
  brakeFluid: { en: 'Brake fluid', es: 'Líquido de frenos' },
  airFilter: { en: 'Air filter', es: 'Filtro de aire' },
  cabinFilter: { en: 'Cabin filter', es: 'Filtro de habitáculo' },
  fuelFilter: { en: 'Fuel filter', es: 'Filtro de combustible' },
  gasFilter: { en: 'LPG filter', es: 'Filtro de GLP' },
  coolant: { en: 'Coolant', es: 'Refrigerante' },
  timingBelt: { en: 'Timing belt', es: 'Correa de distribución' },
};

/** The cell is itself a CSV row, so that a name may contain the delimiter. */
const NAME_DELIMITER = ', ';

export function formatJobsCell(jobKeys: JobKey[], language: CsvLanguage): string {
  if (jobKeys.length === 0) return '';
  const names = jobKeys.map((key) =>
    isPresetKey(key) ? CSV_PRESET_NAMES[key][language] : getCustomJobName(key),
  );
  return Papa.unparse([names], { delimiter: NAME_DELIMITER });
}

export function parseJobsCell(cell: string): JobKey[] {
  const jobKeys = Papa.parse<string[]>(cell, { delimiter: NAME_DELIMITER })
    .data.flat()
    .map((name) => truncateText(name.trim(), MAX_JOB_NAME_LENGTH))
    .filter((name) => name !== '')
    .map((name) => toJobKey(name, (key) => Object.values(CSV_PRESET_NAMES[key])));
  return [...new Set(jobKeys)];
}
