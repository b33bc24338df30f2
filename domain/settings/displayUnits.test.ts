import { getEconomyUnit, getQuantityDisplayUnit } from './displayUnits';
import { createDefaultSettings, type Settings } from './settings';

function createSettings(regionCode: string, overrides: Partial<Settings> = {}): Settings {
  const locale = { languageTag: 'en', regionCode, currencyCode: null };
  return { ...createDefaultSettings(locale), ...overrides };
}

describe('getQuantityDisplayUnit', () => {
  it.each([
    ['US', 'gal'],
    ['GB', 'L'],
    ['ES', 'L'],
  ])('shows fuel in country %s in %s', (countryCode, expectedUnit) => {
    expect(getQuantityDisplayUnit(createSettings(countryCode), 'L')).toBe(expectedUnit);
  });

  it('prefers the chosen volume unit to that of the country', () => {
    expect(getQuantityDisplayUnit(createSettings('US', { volumeUnit: 'L' }), 'L')).toBe('L');
  });

  it('never shows energy in a volume unit', () => {
    expect(getQuantityDisplayUnit(createSettings('US', { volumeUnit: 'gal' }), 'kWh')).toBe('kWh');
  });
});

describe('getEconomyUnit', () => {
  it.each([
    ['ES', 'km', 'L', 'litresPer100Km'],
    ['GB', 'km', 'L', 'litresPer100Km'],
    ['GB', 'mi', 'L', 'mpgUk'],
    ['US', 'mi', 'L', 'mpgUs'],
    ['ES', 'km', 'kWh', 'kwhPer100Km'],
    ['GB', 'mi', 'kWh', 'milesPerKwh'],
  ] as const)('in %s with %s and %s is %s', (countryCode, distanceUnit, quantityUnit, expected) => {
    expect(getEconomyUnit(createSettings(countryCode), distanceUnit, quantityUnit)).toBe(expected);
  });

  it('uses US mpg outside the US when fills are typed in US gallons', () => {
    expect(getEconomyUnit(createSettings('PR', { volumeUnit: 'gal' }), 'mi', 'L')).toBe('mpgUs');
  });

  it.each([
    ['L', 'mpgUk'],
    ['kWh', 'milesPerKwh'],
  ] as const)('prefers the unit chosen for %s', (quantityUnit, expected) => {
    const settings = createSettings('ES', {
      fuelEconomyUnit: 'mpgUk',
      electricEconomyUnit: 'milesPerKwh',
    });

    expect(getEconomyUnit(settings, 'km', quantityUnit)).toBe(expected);
  });
});
