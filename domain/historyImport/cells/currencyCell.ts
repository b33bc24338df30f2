import { CURRENCY_SYMBOLS, NARROW_CURRENCY_SYMBOLS } from '../../currencyTable';

const CODES_BY_SYMBOL = new Map(
  Object.entries(CURRENCY_SYMBOLS).map(([code, symbol]) => [symbol, code]),
);
const CODES_BY_NARROW_SYMBOL = new Map<string, string[]>();
for (const [code, symbol] of Object.entries(NARROW_CURRENCY_SYMBOLS))
  CODES_BY_NARROW_SYMBOL.set(symbol, [...(CODES_BY_NARROW_SYMBOL.get(symbol) ?? []), code]);
const SHARED_SYMBOLS = ['$', '¥'];

/** Returns the ISO 4217 code that `label` identifies: `eur`, `€` or `R$`, but not a bare `$`. */
export function parseCurrencyLabel(label: string): string | undefined {
  if (SHARED_SYMBOLS.includes(label)) return undefined;
  const code = /^euros?$/i.test(label) ? 'EUR' : label.toUpperCase();
  return code in CURRENCY_SYMBOLS ? code : CODES_BY_SYMBOL.get(label);
}

export function isCurrencyLabel(label: string): boolean {
  return CODES_BY_NARROW_SYMBOL.has(label) || parseCurrencyLabel(label) !== undefined;
}

/** Returns the currency symbol or code in a header such as `Cost (GBP)` or a cell such as `$5`. */
export function findCurrencyLabel(text = ''): string | undefined {
  if (/^[\d.,]*$/.test(text)) return undefined;
  // `L` and `all` are currencies too, but far more often litres and an English word.
  return text
    .split(/[\s\d.,()[\]/_-]+/)
    .find((word) => !/^(l|all)?$/i.test(word) && isCurrencyLabel(word));
}

/** `Tolls (£)` gives `Tolls`. */
export function removeCurrencyLabel(header: string): string {
  const label = findCurrencyLabel(header);
  const words = label ? header.replace(label, '') : header;
  return words.replace(/\(\)|\[\]/, '').trim();
}

/** Returns the likeliest currency for `label`, which may be a symbol that several share. */
export function inferCurrency(label: string, defaultCurrency: string): string | undefined {
  const codes = CODES_BY_NARROW_SYMBOL.get(label) ?? [];
  if (codes.includes(defaultCurrency)) return defaultCurrency;
  const onlyCode = codes.length === 1 ? codes[0] : undefined;
  return parseCurrencyLabel(label) ?? CODES_BY_SYMBOL.get(label) ?? onlyCode;
}
