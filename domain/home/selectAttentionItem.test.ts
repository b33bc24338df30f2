import { createAttentionInput } from '@/tests/support/attentionInput';
import { createDocument } from '@/tests/support/documents';
import {
  assignCarId,
  createFinancedProfile,
  createLeaseProfile,
  createOwnedProfile,
} from '@/tests/support/profiles';
import { getAttentionItemKey, type AttentionInput, type AttentionItem } from './attentionItem';
import { selectAttentionItem } from './selectAttentionItem';

const TODAY = '2027-01-08';

function selectItem(overrides: Partial<AttentionInput>, today = TODAY): AttentionItem | null {
  return selectAttentionItem(createAttentionInput(overrides), today);
}

function selectLeaseRule(options: Parameters<typeof createLeaseProfile>[0]): string | undefined {
  return selectItem({ profiles: [createLeaseProfile(options)] })?.rule;
}

describe('documents', () => {
  it.each([
    ['yesterday', 'documentExpired', '2027-01-07'],
    ['today', 'documentExpiring', '2027-01-08'],
    ['in 30 days', 'documentExpiring', '2027-02-07'],
    ['in 31 days', undefined, '2027-02-08'],
    ['never', undefined, null],
  ])('a document that expires %s raises %s', (_description, expectedRule, expiresAt) => {
    expect(selectItem({ documents: [createDocument({ expiresAt })] })?.rule).toBe(expectedRule);
  });

  it.each([{ replacedById: 'successor' }, { isRetired: true }])(
    'ignores an expired document with %j',
    (state) => {
      const documents = [createDocument({ expiresAt: '2027-01-07', ...state })];

      expect(selectItem({ documents })).toBeNull();
    },
  );

  it('raises an expired document although one of its kind expires later', () => {
    const documents = [
      createDocument({ expiresAt: '2027-01-07' }),
      createDocument({ expiresAt: '2028-01-07' }),
    ];

    expect(selectItem({ documents })?.rule).toBe('documentExpired');
  });

  it("raises the driver's own document with an empty garage", () => {
    const documents = [createDocument({ carId: null, expiresAt: '2027-01-07' })];

    expect(selectItem({ profiles: [], documents })?.rule).toBe('documentExpired');
  });
});

describe('terms', () => {
  it('raises an overrun when the projection exceeds the cap', () => {
    expect(selectLeaseRule({ odometer: 10_001 })).toBe('overrun');
  });

  it('raises nothing when the projection equals the cap', () => {
    expect(selectLeaseRule({ odometer: 10_000 })).toBeUndefined();
  });

  it('rounds a projection of 30,000.44 before comparing it with the cap', () => {
    expect(selectLeaseRule({ odometer: 9_370, readingDate: '2026-12-16' })).toBeUndefined();
  });

  it('keeps an overrun while no newer reading is entered', () => {
    expect(selectLeaseRule({ odometer: 6_000, readingDate: '2026-07-08' })).toBe('overrun');
  });

  it.each([
    ['in 61 days', undefined, '2027-03-10'],
    ['in 60 days', 'termEnding', '2027-03-09'],
    ['today', 'termEnding', '2027-01-08'],
    ['yesterday', 'termEnded', '2027-01-07'],
    ['six months ago', 'termEnded', '2026-07-08'],
  ])('a term with its end %s raises %s', (_description, expectedRule, endDate) => {
    expect(selectLeaseRule({ odometer: 100, endDate })).toBe(expectedRule);
  });

  it.each([
    [44, undefined, '2026-11-25'],
    [45, 'staleOdometer', '2026-11-24'],
  ])('a reading %i days old raises %s', (_dayCount, expectedRule, readingDate) => {
    expect(selectLeaseRule({ odometer: 100, readingDate })).toBe(expectedRule);
  });

  it('ignores an old reading on a car without a cap', () => {
    expect(
      selectLeaseRule({ odometer: 100, readingDate: '2026-02-01', capDistance: null }),
    ).toBeUndefined();
  });

  it('raises nothing before the term starts', () => {
    const dates = { startDate: '2027-01-15', endDate: '2027-02-15', readingDate: '2026-06-01' };

    expect(selectLeaseRule({ odometer: 100, ...dates })).toBeUndefined();
  });
});

describe('finance', () => {
  it.each([
    ['2027-01-07', 'financeEnded'],
    ['2027-01-08', undefined],
    [null, undefined],
  ])('an end date of %s raises %s', (endDate, expectedRule) => {
    expect(selectItem({ profiles: [createFinancedProfile(endDate)] })?.rule).toBe(expectedRule);
  });

  it('raises nothing once the car is paid off', () => {
    const { car } = createOwnedProfile({ paidOffAt: '2027-01-01', wasFinanced: true });

    expect(selectItem({ profiles: [{ ...createFinancedProfile('2027-01-07'), car }] })).toBeNull();
  });
});

describe('priority', () => {
  const documents = [
    createDocument({ expiresAt: '2027-01-07', carId: 'rank1' }),
    createDocument({ expiresAt: '2027-02-01', carId: 'rank2' }),
  ];
  const profilesByRank = [
    createOwnedProfile(),
    createOwnedProfile(),
    createLeaseProfile({ odometer: 14_000 }),
    createLeaseProfile({ odometer: 100, endDate: '2027-01-20' }),
    createLeaseProfile({ odometer: 100, readingDate: '2026-10-01' }),
    createFinancedProfile('2026-01-01'),
  ].map((profile, index) => assignCarId(profile, `rank${index + 1}`));

  it.each([
    [1, 'documentExpired'],
    [2, 'documentExpiring'],
    [3, 'overrun'],
    [4, 'termEnding'],
    [5, 'staleOdometer'],
  ])('rank %i, %s, precedes every lower rank', (rank, expectedRule) => {
    const profiles = profilesByRank.slice(rank - 1).reverse();

    expect(selectItem({ profiles, documents })?.rule).toBe(expectedRule);
  });

  it('selects the earliest date within a rank', () => {
    const inspection = createDocument({ expiresAt: '2027-01-10', kind: 'inspection' });

    expect(
      selectItem({ documents: [createDocument({ expiresAt: '2027-01-20' }), inspection] })?.date,
    ).toBe('2027-01-10');
  });

  it('selects the largest overrun as a share of the cap, not in distance', () => {
    const profiles = [
      assignCarId(createLeaseProfile({ odometer: 33_000, capDistance: 90_000 }), 'tenPercent'),
      assignCarId(createLeaseProfile({ odometer: 12_000 }), 'twentyPercent'),
    ];

    expect(selectItem({ profiles })?.car?.id).toBe('twentyPercent');
  });

  it('raises nothing for archived cars', () => {
    const profiles = profilesByRank.map((profile) => ({
      ...profile,
      car: { ...profile.car, archived: true },
    }));

    expect(selectItem({ profiles, documents })).toBeNull();
  });
});

describe('snooze', () => {
  function snoozeTopItem(input: Partial<AttentionInput>): Partial<AttentionInput> {
    const item = selectItem(input);
    if (!item) throw new Error('input raises no attention item');
    const dismissal = { itemKey: getAttentionItemKey(item), carId: 'car', until: '2027-01-15' };
    return { ...input, dismissals: [dismissal] };
  }

  it('hides the item through the seventh day', () => {
    const input = snoozeTopItem({ documents: [createDocument({ expiresAt: '2027-02-01' })] });

    expect(selectItem(input, '2027-01-14')).toBeNull();
  });

  it('shows the item again after seven days', () => {
    const input = snoozeTopItem({ documents: [createDocument({ expiresAt: '2027-02-01' })] });

    expect(selectItem(input, '2027-01-15')?.rule).toBe('documentExpiring');
  });

  it('does not hide an exceeded cap after a projected overrun', () => {
    const input = snoozeTopItem({ profiles: [createLeaseProfile({ odometer: 29_900 })] });
    const profiles = [createLeaseProfile({ odometer: 30_100 })];

    expect(selectItem({ ...input, profiles })?.rule).toBe('overrun');
  });

  it('selects the next item', () => {
    const profiles = [createLeaseProfile({ odometer: 14_000, readingDate: '2026-11-01' })];

    expect(selectItem(snoozeTopItem({ profiles }))?.rule).toBe('staleOdometer');
  });

  it('does not hide the expiry of a snoozed document', () => {
    const input = snoozeTopItem({ documents: [createDocument({ expiresAt: '2027-01-09' })] });

    expect(selectItem(input, '2027-01-10')?.rule).toBe('documentExpired');
  });

  it('does not hide the same record with another due date', () => {
    const { dismissals = [] } = snoozeTopItem({ profiles: [createFinancedProfile('2027-01-01')] });
    const profiles = [createFinancedProfile('2027-01-05')];

    expect(selectItem({ profiles, dismissals })?.rule).toBe('financeEnded');
  });

  it('selects neither an overrun nor a stale odometer after an ended term is snoozed', () => {
    const dates = { endDate: '2026-12-01', readingDate: '2026-10-01' };
    const profiles = [createLeaseProfile({ odometer: 40_000, ...dates })];

    expect(selectItem(snoozeTopItem({ profiles }))).toBeNull();
  });
});
