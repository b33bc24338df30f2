import { formatAddress, formatBrand } from './stationText';

it.each([
  ['REPSOL', 'Repsol'],
  ['BP LA GAVIA', 'BP La Gavia'],
  ['Q8', 'Q8'],
  ['ÁREA  DE SERVICIO JUAN XXIII', 'Área de Servicio Juan XXIII'],
  ['E.S. EL ROBLE, S.L.', 'E.S. El Roble, S.L.'],
])('formats the brand %s as %s', (brand, expectedName) => {
  expect(formatBrand(brand)).toBe(expectedName);
});

it.each(['(SIN RÓTULO)', 'SIN ROTULO', 'Nº 10.935', '7345', ''])(
  'treats "%s" as no brand',
  (brand) => {
    expect(formatBrand(brand)).toBeNull();
  },
);

it.each([
  ['AVENIDA DE LA CONSTITUCION, 262', 'Avenida de la Constitucion, 262'],
  ['CARRETERA M-300 KM. 8,1', 'Carretera M-300 km. 8,1'],
  ['AUTOPISTA AP-6 KM 42', 'Autopista AP-6 km 42'],
  ['CALLE CALLE MAYOR, S/N,', 'Calle Mayor, S/N'],
])('formats the address %s as %s', (address, expectedAddress) => {
  expect(formatAddress(address)).toBe(expectedAddress);
});
