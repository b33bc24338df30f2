import {
  findNearestPoint,
  getPointCoordinates,
  listLabelledIndexes,
  type PlotLayout,
} from './plotGeometry';

const LAYOUT: PlotLayout = { width: 114, height: 114, periodCount: 10, ticks: [0, 50, 100] };

it('maps a point to canvas coordinates inside the inset', () => {
  expect(getPointCoordinates({ position: 2.5, value: 75 }, LAYOUT)).toEqual({ x: 32, y: 32 });
});

it('selects a short bar from a touch level with the top of its tall neighbour', () => {
  const shortBar = { position: 0.5, value: 1 };
  const tallBar = { position: 1.5, value: 100 };

  expect(findNearestPoint([tallBar, shortBar], { x: 12, y: 7 }, LAYOUT)).toBe(shortBar);
});

it('selects the nearer line where two have a point on one date', () => {
  const lowerPoint = { position: 0.5, value: 20, dotColor: 'green' };
  const upperPoint = { position: 0.5, value: 80, dotColor: 'violet' };

  expect(findNearestPoint([lowerPoint, upperPoint], { x: 12, y: 30 }, LAYOUT)).toBe(upperPoint);
});

it.each([
  { periodCount: 3, stride: 1, indexes: [0, 1, 2] },
  { periodCount: 25, stride: 7, indexes: [5, 12, 19] },
])(
  'labels $indexes of $periodCount periods with a stride of $stride',
  ({ periodCount, stride, indexes }) => {
    expect(listLabelledIndexes(periodCount, stride)).toEqual(indexes);
  },
);
