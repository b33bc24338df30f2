import type { TFunction } from 'i18next';
import { getCustomJobName, isPresetKey, type JobKey } from '@/domain/schedules/serviceJob';
import { capitalizeFirstLetter } from '../text';

/** For use inside a sentence: `oil change, air filter`. The driver's own names stay as typed. */
export function formatJobNames(jobKeys: JobKey[], t: TFunction): string {
  return jobKeys
    .map((key) => (isPresetKey(key) ? t(`service.presets.${key}`) : getCustomJobName(key)))
    .join(', ');
}

/** For use on its own: `Oil change, air filter`. Empty without jobs. */
export function formatJobTitle(jobKeys: JobKey[], t: TFunction): string {
  return capitalizeFirstLetter(formatJobNames(jobKeys, t));
}
