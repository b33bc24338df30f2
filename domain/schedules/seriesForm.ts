import { object, type ObjectSchema } from 'yup';
import type { CostSeries } from './costSeries';
import { parseAmountCents } from '../numberInput';
import { amountField, createOptionalField, validateNote } from '../formFields';

export interface SeriesFormValues {
  amount: string;
  endDate: string;
  note: string;
}

export type SeriesChanges = Pick<CostSeries, 'amountCents' | 'endDate' | 'note'>;

export function createSeriesFormSchema({ startDate }: CostSeries): ObjectSchema<SeriesFormValues> {
  return object({
    amount: amountField,
    endDate: createOptionalField((date) => (date > startDate ? null : 'series.endBeforeStart')),
    note: createOptionalField(validateNote),
  });
}

export function parseSeriesForm({ amount, endDate, note }: SeriesFormValues): SeriesChanges {
  return {
    amountCents: parseAmountCents(amount) ?? 0,
    endDate: endDate || null,
    note: note || null,
  };
}
