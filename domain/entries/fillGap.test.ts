import { findFillGap } from './fillGap';

function createFill(odometer: number | null, quantity: number | null = 40) {
  return { odometer, quantity, missedPreviousFill: false };
}

const EARLIER_FILLS = [createFill(10_000)];

it('reports 15,000 km on 40 L after a single fill', () => {
  expect(findFillGap(createFill(25_000), EARLIER_FILLS, 'km')).toBe(15_000);
});

it('reports a gap before a fill without a quantity', () => {
  expect(findFillGap(createFill(12_001, null), EARLIER_FILLS, 'km')).toBe(2_001);
});

it('converts miles before comparing', () => {
  expect(findFillGap(createFill(11_300), EARLIER_FILLS, 'mi')).toBe(1_300);
});

it.each([
  ['exactly 2,000 km', createFill(12_000)],
  ["a month's 500 kWh over 3,000 km", createFill(13_000, 500)],
  ['a fill without an odometer', createFill(null)],
  ['a fill that follows a missed one', { ...createFill(25_000), missedPreviousFill: true }],
])('accepts %s', (_name, draft) => {
  expect(findFillGap(draft, EARLIER_FILLS, 'km')).toBeNull();
});

it('accepts the first fill', () => {
  expect(findFillGap(createFill(25_000), [], 'km')).toBeNull();
});

it('accepts a gap after one that was saved unmarked', () => {
  const earlierFills = [...EARLIER_FILLS, createFill(14_000)];

  expect(findFillGap(createFill(18_000), earlierFills, 'km')).toBeNull();
});

it('reports a gap after one that was marked as missed', () => {
  const earlierFills = [...EARLIER_FILLS, { ...createFill(14_000), missedPreviousFill: true }];

  expect(findFillGap(createFill(18_000), earlierFills, 'km')).toBe(4_000);
});
