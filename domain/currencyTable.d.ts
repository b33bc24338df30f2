/** By ISO 4217 code, withdrawn currencies included. A currency without a symbol has its code. */
export const CURRENCY_SYMBOLS: Record<string, string>;
/** Several currencies may share one of these, such as `$`. */
export const NARROW_CURRENCY_SYMBOLS: Record<string, string>;
/** Only the currencies that are legal tender in some region. */
export const CURRENCY_NAMES: Record<'en' | 'es', Record<string, string>>;
