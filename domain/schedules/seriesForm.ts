import { number, object, string, type ObjectSchema } from 'yup';
import { SERIES_FREQUENCIES, type CostSeries } from './costSeries';
import { parseTypedAmountCents, parseWholeNumber } from '../numberInput';
import {
  groupedAmountField,
  createOptionalField,
  createRequiredField,
  validateNote,
  type TextValidator,
} from '../formFields';

const MAX_DAY_OF_MONTH = 31;

export interface SeriesFormValues {
  amount: string;
  frequency: CostSeries['frequency'];
  dayOfMonth: string;
  monthOfYear: number;
  endDate: string;
  note: string;
}

export type SeriesChanges = Partial<
  Pick<CostSeries, 'amountCents' | 'frequency' | 'dayOfMonth' | 'monthOfYear' | 'endDate' | 'note'>
>;

const validateDayOfMonth: TextValidator = (text) => {
  const day = parseWholeNumber(text);
  return day && day <= MAX_DAY_OF_MONTH ? null : 'series.dayInvalid';
};

export function createSeriesFormSchema({ startDate }: CostSeries): ObjectSchema<SeriesFormValues> {
  return object({
    amount: groupedAmountField,
    frequency: string().oneOf(SERIES_FREQUENCIES).required(),
    dayOfMonth: createRequiredField(validateDayOfMonth, 'series.dayInvalid'),
    monthOfYear: number().required(),
    endDate: createOptionalField((date) => (date > startDate ? null : 'series.endBeforeStart')),
    note: createOptionalField(validateNote),
  });
}

export function parseSeriesForm(values: SeriesFormValues): SeriesChanges {
  const { frequency } = values;
  return {
    amountCents: parseTypedAmountCents(values.amount) ?? 0,
    frequency,
    dayOfMonth: parseWholeNumber(values.dayOfMonth) ?? 1,
    monthOfYear: frequency === 'yearly' ? values.monthOfYear : null,
    endDate: values.endDate || null,
    note: values.note || null,
  };
}
