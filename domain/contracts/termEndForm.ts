import type { ParseKeys } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';
import type { CalendarDate } from '../calendarDate';
import type { Term } from '../cars/car';
import { parseWholeNumber } from '../numberInput';
import { createRequiredField, validatePositiveDistance } from '../formFields';
import { odometerField } from '../odometer/odometerForm';

export const TERM_OUTCOME_KINDS = ['returned', 'extended', 'bought'] as const;

export type TermOutcome =
  | { kind: 'returned'; odometer: number }
  | { kind: 'extended'; endDate: CalendarDate; capDistance: number | null }
  | { kind: 'bought' };

export interface TermEndValues {
  kind: TermOutcome['kind'];
  odometer: string;
  endDate: string;
  cap: string;
}

export function createTermEndSchema(term: Term): ObjectSchema<TermEndValues> {
  const validateEndDate = (date: string): ParseKeys | null =>
    date > (term.endDate ?? term.startDate) ? null : 'termEnd.endNotLater';
  const capField =
    term.capDistance === null
      ? string().defined()
      : createRequiredField(validatePositiveDistance, 'carEditor.capRequired');
  return object({
    kind: string().oneOf(TERM_OUTCOME_KINDS).required(),
    odometer: string()
      .defined()
      .when('kind', { is: 'returned', then: () => odometerField }),
    endDate: string()
      .defined()
      .when('kind', {
        is: 'extended',
        then: () => createRequiredField(validateEndDate, 'validation.dateRequired'),
      }),
    cap: string()
      .defined()
      .when('kind', { is: 'extended', then: () => capField }),
  });
}

export function parseTermOutcome({ kind, odometer, endDate, cap }: TermEndValues): TermOutcome {
  if (kind === 'returned') return { kind, odometer: parseWholeNumber(odometer) ?? 0 };
  if (kind === 'extended') return { kind, endDate, capDistance: parseWholeNumber(cap) };
  return { kind };
}
