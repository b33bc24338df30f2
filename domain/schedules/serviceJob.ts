import type { CalendarDate } from '../calendarDate';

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
