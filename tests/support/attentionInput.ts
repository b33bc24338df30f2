import type { AttentionInput } from '@/domain/attention/attentionItem';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car, CarProfile } from '@/domain/car';
import type { CarDocument } from '@/domain/document';
import { createLeaseProfile } from './profiles';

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

/** By default, an insurance document of the car with ID `car`. */
export function createDocument(
  expiresAt: CalendarDate | null,
  overrides: Partial<CarDocument> = {},
): CarDocument {
  return {
    id: `document-${expiresAt}`,
    carId: 'car',
    kind: 'insurance',
    expiresAt,
    note: null,
    addedAt: '2026-01-08',
    ...overrides,
  };
}

/** By default, one owned car with ID `car` and no other records. */
export function createAttentionInput(overrides: Partial<AttentionInput>): AttentionInput {
  return {
    profiles: [createOwnedProfile()],
    documents: [],
    nextServices: [],
    dismissals: [],
    ...overrides,
  };
}
