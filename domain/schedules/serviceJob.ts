import type { CalendarDate } from '../calendarDate';
import { normalizeSearchText } from '../searchText';

export const JOB_PRESET_KEYS = [
  'general',
  'oil',
  'tyres',
  'brakeFluid',
  'airFilter',
  'cabinFilter',
  'fuelFilter',
  'gasFilter',
  'coolant',
  'timingBelt',
] as const;
export type JobPresetKey = (typeof JOB_PRESET_KEYS)[number];

export const MAX_JOB_NAME_LENGTH = 40;

const CUSTOM_KEY_PREFIX = 'custom:';

/**
 * A preset, or the driver's own name after a prefix. An entry lists its jobs by key and not by ID,
 * so it keeps them when a job is removed, or when the entry is moved or exported.
 */
export type JobKey = JobPresetKey | `${typeof CUSTOM_KEY_PREFIX}${string}`;

/** At least one of `intervalMonths` and `intervalDistance` is set. */
export interface ServiceJob {
  id: string;
  carId: string;
  /** Unique within the car. */
  jobKey: JobKey;
  intervalMonths: number | null;
  intervalDistance: number | null;
  /** When the job was last done, as the driver gave it; null when unknown. */
  baselineDate: CalendarDate | null;
  baselineOdometer: number | null;
}

export function isPresetKey(value: unknown): value is JobPresetKey {
  return JOB_PRESET_KEYS.includes(value as JobPresetKey);
}

export function isJobKey(value: unknown): value is JobKey {
  return isPresetKey(value) || (typeof value === 'string' && value.startsWith(CUSTOM_KEY_PREFIX));
}

/** Returns the driver's own name for a job, or null for a preset. */
export function getCustomJobName(jobKey: JobKey): string | null {
  return isPresetKey(jobKey) ? null : jobKey.slice(CUSTOM_KEY_PREFIX.length);
}

/** Returns the preset that has `name`, ignoring case and diacritics, or else a custom key. */
export function toJobKey(name: string, listPresetNames: (key: JobPresetKey) => string[]): JobKey {
  const presetKey = JOB_PRESET_KEYS.find((key) =>
    listPresetNames(key).map(normalizeSearchText).includes(normalizeSearchText(name)),
  );
  return presetKey ?? `${CUSTOM_KEY_PREFIX}${name.trim()}`;
}
