import { listCountryOptions } from './countries';

it.each([
  ['en', 'Spain'],
  ['es', 'España'],
] as const)('names ES in %s as %s', (language, expectedLabel) => {
  expect(listCountryOptions(language)).toContainEqual({ value: 'ES', label: expectedLabel });
});

it('sorts an accented initial with its base letter', () => {
  const labels = listCountryOptions('en').map(({ label }) => label);

  expect(labels.slice(0, 3)).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
});

it.each(['EU', 'ZZ', 'IC', '150', 'GB-alt-short'])('omits the territory %s', (code) => {
  expect(listCountryOptions('en').map(({ value }) => value)).not.toContain(code);
});
