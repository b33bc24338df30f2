import { createI18n } from '@/locales/i18n';
import { getOwnershipLabel } from './ownershipLabel';

it.each([
  ['financed', true, 'GB', 'PCP'],
  ['financed', false, 'GB', 'Financed'],
  ['leased', true, 'GB', 'Leased'],
  ['financed', true, 'US', 'Financed'],
] as const)(
  'labels a %s car with isCapped %s in %s as "%s"',
  (ownership, isCapped, countryCode, expected) => {
    expect(getOwnershipLabel({ ownership }, isCapped, createI18n('en', countryCode).t)).toBe(
      expected,
    );
  },
);
