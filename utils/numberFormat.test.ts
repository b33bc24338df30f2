import { toDisplayQuantity, toStoredQuantity } from '@/domain/units';
import { createNumberFormatters } from './numberFormat';

const english = createNumberFormatters('en-GB');
const spanish = createNumberFormatters('es-ES');

describe('formatNumber', () => {
  it.each([
    ['en-GB', '22,000.5'],
    ['es-ES', '22.000,5'],
  ])('uses the separators of %s', (locale, expected) => {
    expect(createNumberFormatters(locale).formatNumber(22_000.5, 1)).toBe(expected);
  });

  it('pads to maxDecimals by default', () => {
    expect(english.formatNumber(6, 1)).toBe('6.0');
  });

  it('omits the sign of a negative value that rounds to zero', () => {
    expect(english.formatNumber(-0.2)).toBe('0');
  });
});

describe('formatDistance', () => {
  it('appends the unit after a no-break space', () => {
    expect(english.formatDistance(22_000, 'km')).toBe('22,000\u00A0km');
  });
});

describe('money', () => {
  it.each([
    ['en-GB', 'EUR', '€45.50'],
    ['en-GB', 'GBP', '£45.50'],
    ['en-US', 'USD', '$45.50'],
    ['es-ES', 'EUR', '45,50\u00A0€'],
  ])('formats 4550 cents in %s and %s as %s', (locale, currency, expected) => {
    expect(createNumberFormatters(locale).formatMoney(4_550, currency)).toBe(expected);
  });

  it.each([
    [500_000, '¥5,000'],
    [500_050, '¥5,000.50'],
  ])('formats %i cents of yen as %s', (amountCents, expected) => {
    expect(createNumberFormatters('en-US').formatMoney(amountCents, 'JPY')).toBe(expected);
  });

  it('gives a unit price in yen at most one decimal', () => {
    expect(createNumberFormatters('en-US').formatPrice(172.413, 'JPY', 3)).toBe('¥172.4');
  });

  it('rounds to whole currency units', () => {
    expect(english.formatRoundedMoney(95_950, 'EUR')).toBe('€960');
  });

  it.each([
    [40, '€0.40'],
    [96_040, '€960'],
  ])('formats an estimate of %i cents as %s', (amountCents, expected) => {
    expect(english.formatEstimate(amountCents, 'EUR')).toBe(expected);
  });

  it('formats a unit price with three decimals', () => {
    expect(english.formatPrice(1.389, 'EUR', 3)).toBe('€1.389');
  });
});

describe('input text', () => {
  it('has the decimal separator of the locale and no grouping', () => {
    expect(spanish.formatInputAmount(1_234_550)).toBe('12345,50');
  });

  it('has ASCII digits in a locale with other digits', () => {
    expect(createNumberFormatters('ar-EG').formatInputNumber(20_000)).toBe('20000');
  });

  it('is empty for null', () => {
    expect(english.formatInputAmount(null)).toBe('');
  });

  it('is "0" for zero', () => {
    expect(english.formatInputNumber(0)).toBe('0');
  });

  it('shows 11.308 gal unchanged after it was stored in litres', () => {
    const litres = toStoredQuantity(11.308, 'gal');

    expect(english.formatInputNumber(toDisplayQuantity(litres, 'gal'), 3)).toBe('11.308');
  });
});

describe('regroupInputDigits', () => {
  it.each([
    ['en-GB', '8,0123', '80,123'],
    ['en-GB', '1234567', '1,234,567'],
    ['en-GB', '8,01', '801'],
    ['es-ES', '20000', '20.000'],
  ])('in %s regroups "%s" as "%s"', (locale, text, expected) => {
    expect(createNumberFormatters(locale).regroupInputDigits(text)).toBe(expected);
  });

  it.each(['', '12.5', 'abc'])('returns "%s" unchanged', (text) => {
    expect(english.regroupInputDigits(text)).toBe(text);
  });
});
