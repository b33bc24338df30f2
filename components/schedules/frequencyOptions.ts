import type { TFunction } from 'i18next';
import { SERIES_FREQUENCIES, type CostSeries } from '@/domain/schedules/costSeries';
import type { SelectOption } from '@/utils/selectOption';

export function listFrequencyOptions(t: TFunction): SelectOption<CostSeries['frequency']>[] {
  return SERIES_FREQUENCIES.map((value) => ({ value, label: t(`series.frequency.${value}`) }));
}
