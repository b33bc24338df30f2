import { selectSettings } from '@/database/settings';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import type { DecimalSeparator, ImportDefaults } from '@/domain/historyImport/importOptions';
import { createNumberFormatters } from '@/utils/numberFormat';
import type { AppContext } from '../appContext';

export function getDecimalSeparator(languageTag: string): DecimalSeparator {
  return createNumberFormatters(languageTag).formatInputNumber(0.5, 1).includes(',') ? ',' : '.';
}

export function getImportDefaults({ database, locale }: AppContext): ImportDefaults {
  const settings = selectSettings(database);
  return {
    dateOrder: settings.countryCode === 'US' ? 'monthFirst' : 'dayFirst',
    decimalSeparator: getDecimalSeparator(locale.languageTag),
    distanceUnit: settings.unit,
    fuelUnit: getQuantityDisplayUnit(settings, 'L') === 'gal' ? 'usGal' : 'L',
    gallonUnit: settings.countryCode === 'GB' ? 'ukGal' : 'usGal',
    currency: settings.currency,
  };
}
