import * as en from './en';
import * as es from './es';
import { createI18n, getLanguage } from './i18n';
import { ENGLISH_TERMS } from './regions/overlay';

type Translation = [key: string, text: string];

function listTranslations(resource: object, keyPrefix = ''): Translation[] {
  return Object.entries(resource).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value] satisfies Translation]
      : listTranslations(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(translations: Translation[]): string[] {
  return translations.map(([key]) => key).sort();
}

function listPlaceholders(translations: Translation[]): Set<string> {
  return new Set(
    translations.flatMap(([key, text]) =>
      (text.match(/{{.+?}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
    ),
  );
}

const english = listTranslations(en);
const spanish = listTranslations(es);

it('has the same keys in English and Spanish', () => {
  expect(listKeys(spanish)).toEqual(listKeys(english));
});

it('has the same placeholders in English and Spanish', () => {
  expect(listPlaceholders(spanish)).toEqual(listPlaceholders(english));
});

it('never says that the snapshot is "backed up"', () => {
  const translations = english.filter(([key]) => key.startsWith('snapshot.'));

  expect(translations.filter(([, text]) => /backed up/i.test(text))).toEqual([]);
});

describe.each([
  ['English', english],
  ['Spanish', spanish],
])('%s', (_language, translations) => {
  it('has no empty text', () => {
    expect(translations.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has no exclamation mark', () => {
    expect(translations.filter(([, text]) => /[!¡]/.test(text))).toEqual([]);
  });

  it('has a plural form for every singular form', () => {
    const keys = listKeys(translations);
    const singularKeys = keys.filter((key) => key.endsWith('_one'));

    expect(singularKeys.filter((key) => !keys.includes(key.replace(/_one$/, '_other')))).toEqual(
      [],
    );
  });
});

describe('i18n', () => {
  it.each([
    ['es-ES', 'es'],
    ['es-419', 'es'],
    ['en-US', 'en'],
    ['et-EE', 'en'],
  ])('maps language tag %s to %s', (languageTag, expectedLanguage) => {
    expect(getLanguage(languageTag)).toBe(expectedLanguage);
  });

  it.each(["Mum & Dad's <van>", '{{car}}', '$t(common.back)', '$& $1'])(
    'interpolates the car name "%s" literally',
    (carName) => {
      expect(createI18n('en').t('carEditor.saved', { car: carName })).toBe(`${carName} saved`);
    },
  );
});

describe('regional English', () => {
  const BRITISH_WORDS =
    /\b(petrol|tyres?|licences?|saloon|estate|bonnet|windscreen|motorway|car park|MOT|NCT|PCP|road tax|breakdown cover|deposit|handbook|keeper|tick(ed)?|handed back|hand-back|finance end(s|ed)?)\b/i;
  const NON_US_SPELLINGS =
    /litre|metre|colour|favour|centre|(recogn|organ|custom)is|\bgrey|(cancel|label|travel)l(ed|ing)/i;

  function translate(key: string, countryCode: string, languageTag = 'en'): string {
    return createI18n(languageTag, countryCode).t(key, { defaultValue: '' });
  }

  function listMatchingTexts(countryCode: string, pattern: RegExp): Translation[] {
    const { t } = createI18n('en', countryCode);
    return english
      .map(([key]): Translation => [key, t(key, { defaultValue: '' }).replace(/{{.+?}}/g, '')])
      .filter(([, text]) => pattern.test(text));
  }

  it.each(['US', 'CA'])('has no British word in %s', (countryCode) => {
    expect(listMatchingTexts(countryCode, BRITISH_WORDS)).toEqual([]);
  });

  it('has only US spellings in the US', () => {
    expect(listMatchingTexts('US', NON_US_SPELLINGS)).toEqual([]);
  });

  it.each(['GB', 'IE'])('never says "inspection" in %s', (countryCode) => {
    expect(listMatchingTexts(countryCode, /inspection/i)).toEqual([]);
  });

  it('nests exactly the terms that are defined', () => {
    const nestedTerms = english.flatMap(([, text]) => text.match(/(?<=\$t\(terms:)\w+/g) ?? []);

    expect(new Set(nestedTerms)).toEqual(new Set(Object.keys(ENGLISH_TERMS)));
  });

  it.each([
    ['cars.fuelType.petrol', 'US', 'Gas'],
    ['cars.fuelType.petrol', 'AU', 'Petrol'],
    ['entries.pricePer.L', 'US', 'Price per liter'],
    ['entries.pricePer.L', 'CA', 'Price per litre'],
    ['documentKinds.inspection', 'GB', 'MOT'],
    ['home.events.inspection', 'IE', 'NCT'],
    ['home.events.inspection', 'ES', 'inspection'],
  ])('translates %s in %s as "%s"', (key, countryCode, expectedText) => {
    expect(translate(key, countryCode)).toBe(expectedText);
  });

  it('leaves Spanish as it is in the US', () => {
    expect(translate('cars.fuelType.petrol', 'US', 'es-US')).toBe('Gasolina');
  });
});
