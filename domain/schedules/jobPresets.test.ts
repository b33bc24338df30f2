import { getSuggestedInterval, listAvailablePresets } from './jobPresets';

it('offers an electric car no engine job', () => {
  expect(listAvailablePresets({ fuelType: 'electric' }, [])).toEqual([
    'general',
    'tyres',
    'brakeFluid',
    'cabinFilter',
    'coolant',
  ]);
});

it('omits a preset that the car already has', () => {
  expect(listAvailablePresets({ fuelType: 'diesel' }, ['oil'])).not.toContain('oil');
});

it('suggests a round distance in miles', () => {
  expect(getSuggestedInterval('tyres', 'mi')).toEqual({
    intervalMonths: null,
    intervalDistance: 6_000,
  });
});
