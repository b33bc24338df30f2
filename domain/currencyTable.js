// @preval
// Babel evaluates this file, so the bundle holds the result and not the three CLDR files.
const { supplemental } = require('cldr-core/supplemental/currencyData.json');
const english = require('cldr-numbers-full/main/en/currencies.json').main.en.numbers.currencies;
const spanish = require('cldr-numbers-full/main/es/currencies.json').main.es.numbers.currencies;

const tenderCodes = Object.values(supplemental.currencyData.region)
  .flat()
  .flatMap((periods) => Object.entries(periods))
  .filter(([, period]) => !period._to && period._tender !== 'false')
  .map(([code]) => code);

function pickField(currencies, codes, fieldName) {
  return Object.fromEntries(codes.map((code) => [code, currencies[code]?.[fieldName] ?? code]));
}

const codes = Object.keys(english);
const narrowSymbolCodes = codes.filter((code) => english[code]['symbol-alt-narrow']);

module.exports = {
  CURRENCY_SYMBOLS: pickField(english, codes, 'symbol'),
  NARROW_CURRENCY_SYMBOLS: pickField(english, narrowSymbolCodes, 'symbol-alt-narrow'),
  CURRENCY_NAMES: {
    en: pickField(english, tenderCodes, 'displayName'),
    es: pickField(spanish, tenderCodes, 'displayName'),
  },
};
