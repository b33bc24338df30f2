import { detectDecimalSeparator, parseNumberCell } from './numberCell';

it.each([
  ['45.50', 45.5],
  ['45,50', 45.5],
  ['1,234.56', 1234.56],
  ['1.234,56', 1234.56],
  ['1\u202F234,56', 1234.56],
  ["1'234.56", 1234.56],
  ['1,23,456', 123456],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['$19.80', 19.8],
  ['45,50 €', 45.5],
  ['45,- €', 45],
  ['EUR 45.50', 45.5],
  ['40.2 L', 40.2],
  ['139.9p', 139.9],
  ['2.244E+01', 22.44],
  ['-12.50', -12.5],
  ['($12.50)', -12.5],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumberCell(text)).toBe(expected);
});

it.each(['about 20', '45k', '12.3.4', '1,2,3.5', '10+5', '#DIV/0!', '15%', '1e999'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumberCell(text)).toBeNull();
  },
);

it.each([
  ['.', 1.234],
  [',', 1234],
] as const)(
  'reads 1.234 in a column with the decimal separator "%s" as %d',
  (separator, expected) => {
    expect(parseNumberCell('1.234', separator)).toBe(expected);
  },
);

it('takes the decimal separator from the unambiguous numbers', () => {
  expect(detectDecimalSeparator(['1.234', '45,5', '60'])).toBe(',');
});

it('finds no decimal separator when the numbers disagree', () => {
  expect(detectDecimalSeparator(['45.5', '45,5'])).toBeUndefined();
});
