import { createDefaultSettings, getFuelProvinceId, type Settings } from './settings';

function createSettings(regionCode: string | null, currencyCode: string | null = null): Settings {
  return createDefaultSettings({ languageTag: 'en', regionCode, currencyCode });
}

describe('createDefaultSettings', () => {
  it('takes the country and currency from the locale', () => {
    expect(createSettings('MX', 'MXN')).toMatchObject({ countryCode: 'MX', currency: 'MXN' });
  });

  it.each([
    ['IC', 'ES'],
    ['EA', 'ES'],
    ['419', null],
  ])('maps region %s to country %s', (regionCode, expectedCountryCode) => {
    expect(createSettings(regionCode).countryCode).toBe(expectedCountryCode);
  });

  it('uses euros when the locale has no currency', () => {
    expect(createSettings(null).currency).toBe('EUR');
  });

  it.each([
    ['US', 'mi'],
    ['GB', 'mi'],
    ['ES', 'km'],
    ['CA', 'km'],
    [null, 'km'],
  ])('measures distance in region %s in %s', (regionCode, expectedUnit) => {
    expect(createSettings(regionCode).unit).toBe(expectedUnit);
  });

  it('disables location', () => {
    expect(createSettings('ES').useLocation).toBe(false);
  });
});

describe('getFuelProvinceId', () => {
  it('is null on a fresh install in Spain', () => {
    expect(getFuelProvinceId(createSettings('ES'))).toBeNull();
  });

  it('returns the province chosen in Spain', () => {
    expect(getFuelProvinceId({ ...createSettings('ES'), provinceId: '28' })).toBe('28');
  });

  it('ignores a stored province outside Spain', () => {
    expect(getFuelProvinceId({ ...createSettings('PT'), provinceId: '28' })).toBeNull();
  });
});
