import { sumCostsByYear } from './yearlyCost';

const november = {
  startDate: '2026-11-10',
  endDate: '2026-11-30',
  totalCents: 5_000,
  centsByType: { fill: 5_000 },
};
const december = {
  startDate: '2026-12-01',
  endDate: '2026-12-31',
  totalCents: 4_300,
  centsByType: { fill: 4_000, toll: 300 },
};
const january = { startDate: '2027-01-01', endDate: '2027-01-08', totalCents: 0, centsByType: {} };

it('sums the months of one year by type', () => {
  expect(sumCostsByYear([november, december])).toEqual([
    {
      startDate: '2026-11-10',
      endDate: '2026-12-31',
      totalCents: 9_300,
      centsByType: { fill: 9_000, toll: 300 },
    },
  ]);
});

it('starts a new period in January', () => {
  expect(sumCostsByYear([december, january])).toEqual([december, january]);
});
