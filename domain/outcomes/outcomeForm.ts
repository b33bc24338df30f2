import { array, mixed, object, string, type ObjectSchema, type StringSchema } from 'yup';
import type { CalendarDate } from '../calendarDate';
import type { Attachment } from '../documents/attachment';
import { createRequiredField, priceField, validatePositiveDistance } from '../formFields';
import { parseTypedAmountCents, parseWholeNumber } from '../numberInput';
import { odometerField } from '../odometer/odometerForm';
import { validateRecordDate } from '../recordDate';
import { OUTCOME_KINDS, type OutcomeKind } from './outcome';
import { getMinOutcomeDate, type OutcomeBase } from './outcomeRules';

export interface ReturnDraft {
  kind: 'returned';
  date: CalendarDate;
  odometer: number;
  /** Logged as a cost in the term's currency. */
  settlement?: { amountCents: number; note: string };
  /** What the lessor paid back, in the term's currency. */
  refundCents?: number | null;
  /** Stored as a document. */
  photos?: { files: Attachment[]; title: string };
}

export type OutcomeDraft =
  | ReturnDraft
  | { kind: 'extended'; date: CalendarDate; endDate: CalendarDate; capDistance: number | null }
  | { kind: 'bought'; date: CalendarDate; priceCents: number | null }
  | {
      kind: 'sold';
      date: CalendarDate;
      odometer: number;
      priceCents: number | null;
      currency: string;
    };

export interface OutcomeFormValues {
  kind: OutcomeKind;
  date: string;
  odometer: string;
  settlement: string;
  refund: string;
  photos: Attachment[];
  endDate: string;
  cap: string;
  buyOutPrice: string;
  salePrice: string;
  saleCurrency: string;
}

/** Applies `schema` only for `kinds`, so that a hidden field never blocks a save. */
function restrictToKinds(kinds: OutcomeKind[], schema: StringSchema<string>): StringSchema<string> {
  return string()
    .defined()
    .when('kind', { is: (kind: OutcomeKind) => kinds.includes(kind), then: () => schema });
}

export function createOutcomeSchema(
  base: OutcomeBase,
  today: CalendarDate,
): ObjectSchema<OutcomeFormValues> {
  const { term } = base.profile;
  const minDate = getMinOutcomeDate(base, today);
  const endDateField = createRequiredField(
    (date) => (term?.endDate && date > term.endDate ? null : 'termEnd.endNotLater'),
    'validation.dateRequired',
  );
  const capField = createRequiredField(validatePositiveDistance, 'carEditor.capRequired');
  return object({
    kind: string().oneOf(OUTCOME_KINDS).required(),
    date: createRequiredField(
      (date) => validateRecordDate(date, today) ?? (date < minDate ? 'termEnd.dateTooEarly' : null),
      'validation.dateRequired',
    ),
    odometer: restrictToKinds(['returned', 'sold'], odometerField),
    settlement: restrictToKinds(['returned'], priceField),
    refund: restrictToKinds(['returned'], priceField),
    photos: array(mixed<Attachment>().required()).required(),
    endDate: restrictToKinds(['extended'], endDateField),
    cap: restrictToKinds(term?.capDistance ? ['extended'] : [], capField),
    buyOutPrice: restrictToKinds(['bought'], priceField),
    salePrice: restrictToKinds(['sold'], priceField),
    saleCurrency: string().required(),
  });
}

/** `texts` are stored with the settlement and the photos, in the user's language. */
export function parseOutcomeForm(
  values: OutcomeFormValues,
  texts: { settlementNote: string; photoTitle: string },
): OutcomeDraft {
  const { kind, date } = values;
  const odometer = parseWholeNumber(values.odometer) ?? 0;
  switch (kind) {
    case 'returned': {
      const amountCents = parseTypedAmountCents(values.settlement);
      return {
        kind,
        date,
        odometer,
        settlement: amountCents ? { amountCents, note: texts.settlementNote } : undefined,
        refundCents: parseTypedAmountCents(values.refund) || null,
        photos: { files: values.photos, title: texts.photoTitle },
      };
    }
    case 'extended':
      return { kind, date, endDate: values.endDate, capDistance: parseWholeNumber(values.cap) };
    case 'bought':
      return { kind, date, priceCents: parseTypedAmountCents(values.buyOutPrice) };
    case 'sold': {
      const priceCents = parseTypedAmountCents(values.salePrice);
      return { kind, date, odometer, priceCents, currency: values.saleCurrency };
    }
  }
}
