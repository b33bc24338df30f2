import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { getAllowanceStatus, type AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { CalendarDate } from '@/domain/calendarDate';
import {
  EMPTY_AMOUNTS,
  EMPTY_PURCHASE,
  type Car,
  type CarProfile,
  type Ownership,
  type Term,
} from '@/domain/cars/car';
import { EMPTY_PICTURE } from '@/domain/cars/carPicture';

interface LeaseOptions extends Partial<Term> {
  odometer: number;
  readingDate?: CalendarDate;
  ownership?: Ownership;
}

/** By default, 30,000 km over 36 months, with a reading after 12 months on 2027-01-08. */
export function createLeaseProfile({
  odometer,
  readingDate = '2027-01-08',
  ownership = 'leased',
  ...termOverrides
}: LeaseOptions): CarProfile {
  const { term, finance, ...carFields } = createCarDraft({ ownership, odometer });
  return {
    car: {
      ...EMPTY_PICTURE,
      ...carFields,
      id: 'car',
      ...EMPTY_AMOUNTS,
      ...EMPTY_PURCHASE,
      odometerUpdatedAt: readingDate,
      paidOffAt: null,
      wasFinanced: false,
      archived: false,
      createdAt: '2026-01-08',
    },
    term: { ...createTermDraft('2026-01-08', termOverrides), carId: 'car' },
    finance: null,
  };
}

export function createLeaseStatus(
  options: LeaseOptions,
  today = options.readingDate ?? '2027-01-08',
): AllowanceStatus {
  const status = getAllowanceStatus(createLeaseProfile(options), today);
  if (!status) throw new Error('options describe a car without a distance cap');
  return status;
}

export function createOwnedProfile(overrides: Partial<Car> = {}): CarProfile {
  const { car } = createLeaseProfile({ odometer: 0, ownership: 'owned' });
  return { car: { ...car, ...overrides }, term: null, finance: null };
}

export function createFinancedProfile(endDate: CalendarDate | null): CarProfile {
  return {
    ...createOwnedProfile({ ownership: 'financed', wasFinanced: true }),
    finance: { carId: 'car', endDate, monthlyPayment: null, currency: 'EUR' },
  };
}

export function assignCarId({ car, term, finance }: CarProfile, carId: string): CarProfile {
  return {
    car: { ...car, id: carId },
    term: term && { ...term, carId },
    finance: finance && { ...finance, carId },
  };
}
