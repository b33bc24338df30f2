import * as en from './en';
import * as es from './es';
import { createI18n, getLanguage } from './i18n';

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
