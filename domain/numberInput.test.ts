import { parseAmountCents, parseDecimalNumber, parseWholeNumber } from './numberInput';

describe('parseWholeNumber', () => {
  it.each(['20000', '20.000', '20,000', '20 000', '20\u202F000', "20'000", ' 20000 '])(
    'parses "%s" as 20000',
    (text) => {
      expect(parseWholeNumber(text)).toBe(20_000);
    },
  );

  it('parses several groups', () => {
    expect(parseWholeNumber('1.234.567')).toBe(1_234_567);
  });

  it.each(['', 'abc', '-5', '20.5', '20,00', '2000,000', '1e5', '20 km'])(
    'rejects "%s"',
    (text) => {
      expect(parseWholeNumber(text)).toBeNull();
    },
  );
});

describe('parseDecimalNumber', () => {
  it.each(['11.308', '11,308'])('parses "%s" when three decimals are allowed', (text) => {
    expect(parseDecimalNumber(text, 3)).toBe(11.308);
  });

  it('rejects more decimals than maxDecimalCount', () => {
    expect(parseDecimalNumber('11.3085', 3)).toBeNull();
  });
});

describe('parseAmountCents', () => {
  it.each([
    ['45,50', 4_550],
    ['45.50', 4_550],
    ['19.99', 1_999],
    ['45,5', 4_550],
    ['45', 4_500],
    ['45.', 4_500],
    [',5', 50],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
  ])('parses "%s" as %i', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it.each(['', '.', '-5', '-0.50', 'abc', '45.505', '1.2.3', '1e3'])('rejects "%s"', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });
});
