import {
  findKnownPrice,
  isPriceConsistent,
  type PriceSources,
  type PriceValues,
} from './fillPricing';

const VALUES: PriceValues = {
  unitPrice: '',
  fuel: 'diesel',
  chargingLocation: null,
  currency: 'EUR',
  date: '2027-01-08',
};
const SOURCES: PriceSources = {
  station: { name: 'Galp', grade: 'lpg', prices: { lpg: 0.949, diesel: 1.509, petrol98: 1.7 } },
  preferredGrade: 'petrol98',
  rememberedPrices: [
    { fuel: 'electric', chargingLocation: 'home', currency: 'EUR', unitPrice: 0.12 },
  ],
  today: '2027-01-08',
};

describe('findKnownPrice', () => {
  it.each<[string, Partial<PriceValues>, number | undefined]>([
    ["the station's diesel for a diesel fill while LPG is browsed", {}, 1.509],
    ['the preferred grade for a petrol fill', { fuel: 'petrol' }, 1.7],
    ["a typed price before the station's", { unitPrice: '1,45' }, 1.45],
    ['nothing in another currency', { currency: 'GBP' }, undefined],
    ['nothing on another date', { date: '2027-01-02' }, undefined],
    ['the last home price', { fuel: 'electric', chargingLocation: 'home' }, 0.12],
    ['nothing at another location', { fuel: 'electric', chargingLocation: 'public' }, undefined],
  ])('returns %s', (_name, changes, expected) => {
    expect(findKnownPrice({ ...VALUES, ...changes }, 'L', SOURCES)?.unitPrice).toBe(expected);
  });

  it('converts a price per gallon to one per litre', () => {
    const price = findKnownPrice({ ...VALUES, unitPrice: '3.785' }, 'gal', SOURCES);

    expect(price?.unitPrice).toBeCloseTo(1, 3);
  });
});

it.each([
  [5_000, 36, true],
  [5_000, 36.1, false],
  [0, 36, false],
])('finds %i cents for %f L consistent with €1.389: %s', (amountCents, quantity, expected) => {
  expect(isPriceConsistent({ amountCents, quantity }, 1.389, 'L')).toBe(expected);
});
