import type { CalendarDate } from '../calendarDate';
import type { CarDraft, CarProfile } from './car';
import { restoreSuspendedContract } from './carChanges';

/** Distances and rates are in the stored unit, and money is in the stored currency. */
export type DroppedValue =
  | { name: 'startDate' | 'endDate' | 'paidOffAt' | 'purchaseDate'; value: CalendarDate }
  | {
      name: (typeof CAP_FIELDS | typeof OPTIONAL_CAR_FIELDS)[number] | 'paymentCents';
      value: number;
    };

const CAP_FIELDS = [
  'capDistance',
  'startOdometer',
  'excessRate',
  'refundRate',
  'toleranceDistance',
] as const;

const OPTIONAL_CAR_FIELDS = [
  'depositCents',
  'finalPaymentCents',
  'purchasePriceCents',
  'purchaseOdometer',
] as const;

type Contract = Pick<CarDraft, 'term' | 'finance'>;

function getEndDate({ term, finance }: Contract): CalendarDate | null {
  return term?.endDate ?? finance?.endDate ?? null;
}

/**
 * Lists the stored values that saving `draft` deletes because the editor no longer shows their
 * fields. A value that the user cleared or retyped in its own field is not listed.
 */
export function listDroppedValues(draft: CarDraft, profile: CarProfile): DroppedValue[] {
  const { car, term, finance } = profile;
  const contract = restoreSuspendedContract(draft, profile);
  const droppedValues: DroppedValue[] = [];
  if (term && !contract.term) droppedValues.push({ name: 'startDate', value: term.startDate });

  const endDate = getEndDate(profile);
  const hidesEndField = term ? !contract.term?.endDate : !contract.finance;
  if (endDate && hidesEndField && endDate !== getEndDate(contract))
    droppedValues.push({ name: 'endDate', value: endDate });

  if (term?.capDistance && !contract.term?.capDistance) {
    for (const name of CAP_FIELDS) {
      const value = term[name];
      if (value !== null) droppedValues.push({ name, value });
    }
  }

  const paymentCents = finance?.monthlyPayment ?? term?.monthlyFeeCents;
  if (paymentCents && !contract.term && !contract.finance)
    droppedValues.push({ name: 'paymentCents', value: paymentCents });
  if (draft.ownership === car.ownership) return droppedValues;

  if (car.paidOffAt) droppedValues.push({ name: 'paidOffAt', value: car.paidOffAt });
  for (const name of OPTIONAL_CAR_FIELDS) {
    const value = car[name];
    if (value !== null && !(name in draft)) droppedValues.push({ name, value });
  }
  if (car.purchaseDate && !('purchaseDate' in draft))
    droppedValues.push({ name: 'purchaseDate', value: car.purchaseDate });
  return droppedValues;
}
