import type { Car } from '@/domain/cars/car';
import { joinDetails } from '@/utils/text';

/** Returns "SEAT León · 2026", or an empty string when make, model and year are all unset. */
export function describeCarModel({ make, model, year }: Car): string {
  return joinDetails([make, model].filter(Boolean).join(' '), year);
}
