import { calculateSettlement } from './settlement';

const term = { capDistance: 30_000, excessRate: 0.08, refundRate: 0.035, toleranceDistance: null };

it('charges 96000 cents for 12,000 km of excess at 0.08', () => {
  expect(calculateSettlement(term, 42_000).chargeCents).toBe(96_000);
});

it('rounds a four-decimal rate to cents', () => {
  expect(calculateSettlement({ ...term, excessRate: 0.0725 }, 30_333).chargeCents).toBe(2_414);
});

it('charges nothing inside the tolerance', () => {
  expect(calculateSettlement({ ...term, toleranceDistance: 2_500 }, 32_500).chargeCents).toBe(0);
});

it('charges only the distance beyond the tolerance', () => {
  expect(calculateSettlement({ ...term, toleranceDistance: 2_500 }, 33_500).chargeCents).toBe(
    8_000,
  );
});

it('refunds unused distance', () => {
  expect(calculateSettlement(term, 24_000)).toEqual({
    excessDistance: -6_000,
    chargeCents: 0,
    refundCents: 21_000,
  });
});

it('returns no charge without an excess rate', () => {
  expect(calculateSettlement({ ...term, excessRate: null }, 42_000).chargeCents).toBeNull();
});
