import fc from 'fast-check';
import { parsePhoneNumber } from './phoneNumber';

it.each([
  ['900 123 456', '900123456'],
  ['(+34) 91.123.45.67', '+34911234567'],
  ['1 (800) 555-0100', '18005550100'],
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['089/222222', '089222222'],
  ['Tel:900123456', '900123456'],
  ['900 123 456 (24h)', '900123456'],
  ['24/7 900 123 456', '900123456'],
  ['900 123 456 / 910 000 000', '900123456'],
  ['900 123 456 ext. 12', '900123456'],
  ['900123456;x=1?body=2#3', '900123456'],
  ['*21*600123456#', '600123456'],
  ['９００\u00A0１２３', '900123'],
  ['0044 (0)20 7946 0000', '00442079460000'],
  ['0800 123 456 (8am-8pm)', '0800123456'],
  ['0800 123 456 9:00-17:00', '0800123456'],
  ['900 123 456 (365 días)', '900123456'],
  ['24 horas, 365 días: 900 123 456', '900123456'],
  ['0800 24 24 24 helpline', '0800242424'],
  ['112', '112'],
  ['1-800-AAA-HELP', undefined],
  ['see the policy', undefined],
  ['900123456 910000000', undefined],
])('dials %j as %s', (text, expectedDigits) => {
  expect(parsePhoneNumber(text)?.digits).toBe(expectedDigits);
});

it.each(['(800) 555-0100', '(+34) 900 123 456'])('keeps the parentheses of %s', (text) => {
  expect(parsePhoneNumber(text)?.text).toBe(text);
});

it('returns only digits after an optional plus sign, whatever surrounds the number', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (prefix, suffix) => {
      expect(parsePhoneNumber(`${prefix},900 123 456,${suffix}`)?.digits).toMatch(/^\+?\d{3,15}$/);
    }),
    { seed: 1 },
  );
});
