import { parseDateCell } from './dateCell';

it.each([
  '2024-03-05',
  '2024/3/5',
  '20240305',
  '2024-03-05 23:59',
  '2024-03-05T23:59:00.000Z',
  '2024-03-05T00:10:00+01:00',
  '05/03/2024',
  '5/3/24 9:15 PM',
  '05.03.2024',
  '5-Mar-24',
  '5th March 2024',
  'March 5, 2024',
  'Tue, Mar 5, 2024',
  'martes, 5 de marzo de 2024',
  '5. März 2024',
  '45356',
])('reads "%s" as 5 March 2024', (text) => {
  expect(parseDateCell(text, 'dayFirst')).toBe('2024-03-05');
});

it('reads 05/03/2024 as 3 May when the month comes first', () => {
  expect(parseDateCell('05/03/2024', 'monthFirst')).toBe('2024-05-03');
});

it('reads the year 98 as 1998', () => {
  expect(parseDateCell('05/03/98', 'dayFirst')).toBe('1998-03-05');
});

it.each(['2023-02-29', '31/04/2024', '0202-03-05', 'March 2024', '5 Foo 2024', 'Total'])(
  'rejects "%s"',
  (text) => {
    expect(parseDateCell(text, 'dayFirst')).toBeNull();
  },
);
