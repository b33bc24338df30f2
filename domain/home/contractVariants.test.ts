import { createAttentionInput } from '@/tests/support/attentionInput';
import { createLeaseProfile } from '@/tests/support/profiles';
import { createTestSchedule } from '@/tests/support/serviceJobs';
import type { CarProfile } from '../cars/car';
import type { ServiceSchedule } from '../schedules/jobForecast';
import { selectAttentionItem } from './selectAttentionItem';

function selectRule(profile: CarProfile, today: string, serviceSchedules: ServiceSchedule[] = []) {
  const input = createAttentionInput({ profiles: [profile], serviceSchedules });
  return selectAttentionItem(input, today)?.rule;
}

describe('a subscription that renews monthly', () => {
  const subscription = {
    ownership: 'subscription',
    endDate: null,
    capDistance: 1_000,
    readingDate: '2026-03-20',
  } as const;

  it('raises no item while the remaining distance is not negative', () => {
    expect(
      selectRule(createLeaseProfile({ ...subscription, odometer: 3_000 }), '2026-03-20'),
    ).toBeUndefined();
  });

  it('raises an overrun when the remaining distance is negative', () => {
    expect(selectRule(createLeaseProfile({ ...subscription, odometer: 3_001 }), '2026-03-20')).toBe(
      'overrun',
    );
  });
});

describe('a lease without a distance limit', () => {
  const profile = createLeaseProfile({ odometer: 90_000, capDistance: null });

  it('raises the term-end item', () => {
    expect(selectRule(profile, '2028-12-01')).toBe('termEnding');
  });
});

describe('a financed car with a cap', () => {
  it('raises an overrun', () => {
    expect(
      selectRule(createLeaseProfile({ odometer: 14_000, ownership: 'financed' }), '2027-01-08'),
    ).toBe('overrun');
  });
});

describe('a due service', () => {
  const serviceSchedules = [
    createTestSchedule([{ intervalMonths: 12, baselineDate: '2026-01-10' }]),
  ];

  it('raises an item', () => {
    expect(
      selectRule(createLeaseProfile({ odometer: 8_000 }), '2027-01-08', serviceSchedules),
    ).toBe('serviceDue');
  });

  it('ranks below an ended finance', () => {
    const finance = { carId: 'car', endDate: '2027-01-01', monthlyPayment: null, currency: 'EUR' };
    const profile = { ...createLeaseProfile({ odometer: 8_000, ownership: 'financed' }), finance };
    expect(selectRule(profile, '2027-01-08', serviceSchedules)).toBe('financeEnded');
  });
});
