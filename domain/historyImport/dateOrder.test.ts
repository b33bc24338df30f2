import { detectDateOrder } from './dateOrder';

it('lets one day above 12 decide the whole column', () => {
  expect(detectDateOrder(['5/8/2020', '5/30/2020'], 'dayFirst')).toEqual({
    dateOrder: 'monthFirst',
    isAmbiguous: false,
  });
});

it('reports the default order as ambiguous when both orders fit', () => {
  expect(detectDateOrder(['01/02/2024', '01/03/2024'], 'monthFirst')).toEqual({
    dateOrder: 'monthFirst',
    isAmbiguous: true,
  });
});

it('prefers the order that keeps the rows chronological', () => {
  expect(detectDateOrder(['01/05/2024', '01/11/2024', '02/03/2024'], 'dayFirst').dateOrder).toBe(
    'monthFirst',
  );
});

it('reports a column that mixes both orders as ambiguous', () => {
  expect(detectDateOrder(['25/01/2024', '26/01/2024', '01/27/2024'], 'dayFirst').isAmbiguous).toBe(
    true,
  );
});

it('reads dotted dates day first in every locale', () => {
  expect(detectDateOrder(['01.02.2024'], 'monthFirst')).toEqual({
    dateOrder: 'dayFirst',
    isAmbiguous: false,
  });
});

it('reports dates that may start with a two-digit year as ambiguous', () => {
  expect(detectDateOrder(['24-03-10', '24-03-27', '24-04-02'], 'dayFirst')).toEqual({
    dateOrder: 'yearFirst',
    isAmbiguous: true,
  });
});

it('finds no ambiguity when day and month are equal', () => {
  expect(detectDateOrder(['03/03/2024'], 'dayFirst').isAmbiguous).toBe(false);
});
