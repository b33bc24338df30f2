import type { DistanceUnit } from '@/domain/units';

const MIN_ROUNDED_ESTIMATE_CENTS = 1_000;

// Hermes constructs formatters slowly, so each combination of options is created once.
const formatCache = new Map<string, Intl.NumberFormat>();

function formatRounded(
  locale: string,
  value: number,
  options: Intl.NumberFormatOptions & { maximumFractionDigits: number },
): string {
  const cacheKey = JSON.stringify([locale, options]);
  const format = formatCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatCache.set(cacheKey, format);
  // Hermes on iOS rounds ties to even. Adding 0 turns -0 into 0.
  const scale = 10 ** options.maximumFractionDigits;
  return format.format(Math.round(value * scale) / scale + 0);
}

const hasMinorUnitByCurrency = new Map<string, boolean>();

/** False for a currency that is written without decimals, such as the yen. */
export function hasMinorUnit(currency: string): boolean {
  const result =
    hasMinorUnitByCurrency.get(currency) ??
    /\d\.\d/.test(new Intl.NumberFormat('en', { style: 'currency', currency }).format(1));
  hasMinorUnitByCurrency.set(currency, result);
  return result;
}

/** A fraction that was typed or imported is shown even in a currency without a minor unit. */
function countAmountDecimals(amountCents: number, currency: string): number {
  return hasMinorUnit(currency) || amountCents % 100 !== 0 ? 2 : 0;
}

/** Joins with a no-break space. Hermes on iOS would convert the value under `style: 'unit'`. */
export function appendUnit(formattedValue: string, unitLabel: string): string {
  return `${formattedValue}\u00A0${unitLabel}`;
}

export interface NumberFormatters {
  /** `minDecimals` defaults to `maxDecimals`, which defaults to 0. */
  formatNumber: (value: number, maxDecimals?: number, minDecimals?: number) => string;
  formatDistance: (distance: number, unit: DistanceUnit) => string;
  /** `€53.06`, or `¥5,000`. */
  formatMoney: (amountCents: number, currency: string) => string;
  /** No decimals: `€960`. */
  formatRoundedMoney: (amountCents: number, currency: string) => string;
  /** No decimals, except for an amount so small that rounding would misstate it. */
  formatEstimate: (amountCents: number, currency: string) => string;
  /**
   * Formats currency units, not cents, such as a price per litre. A currency without a minor unit
   * gets two decimals fewer.
   */
  formatPrice: (
    price: number,
    currency: string,
    maxDecimals: number,
    minDecimals?: number,
  ) => string;
  /** Ungrouped ASCII digits for a text input; empty for null. `minDecimals` defaults to 0. */
  formatInputNumber: (
    value: number | null | undefined,
    maxDecimals?: number,
    minDecimals?: number,
  ) => string;
  formatInputAmount: (amountCents: number | null | undefined, currency?: string) => string;
  groupSeparator: string;
  /** Groups the thousands of a whole number being typed. Returns any other text unchanged. */
  regroupInputDigits: (text: string) => string;
}

export function createNumberFormatters(locale: string): NumberFormatters {
  const formatNumber: NumberFormatters['formatNumber'] = (
    value,
    maxDecimals = 0,
    minDecimals = maxDecimals,
  ) =>
    formatRounded(locale, value, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    });

  const formatCurrency: NumberFormatters['formatPrice'] = (
    price,
    currency,
    maxDecimals,
    minDecimals = maxDecimals,
  ) =>
    formatRounded(locale, price, {
      style: 'currency',
      currency,
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    });

  const formatPrice: NumberFormatters['formatPrice'] = (
    price,
    currency,
    maxDecimals,
    minDecimals = maxDecimals,
  ) => {
    if (hasMinorUnit(currency)) return formatCurrency(price, currency, maxDecimals, minDecimals);
    return formatCurrency(price, currency, Math.max(maxDecimals - 2, 0), 0);
  };

  const [decimalSeparator, groupSeparator] = formatNumber(0.5, 1).includes(',')
    ? [',', '.']
    : ['.', ','];

  function regroupInputDigits(text: string): string {
    const digits = text.replaceAll(groupSeparator, '');
    return /^\d+$/.test(digits) ? digits.replace(/\B(?=(\d{3})+$)/g, groupSeparator) : text;
  }

  const formatInputNumber: NumberFormatters['formatInputNumber'] = (
    value,
    maxDecimals = 0,
    minDecimals = 0,
  ) => {
    if (value === null || value === undefined) return '';
    const options = {
      useGrouping: false,
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    };
    return formatRounded('en', value, options).replace('.', decimalSeparator);
  };

  return {
    formatNumber,
    formatPrice,
    formatInputNumber,
    groupSeparator,
    regroupInputDigits,
    formatDistance: (distance, unit) => appendUnit(formatNumber(distance), unit),
    formatMoney: (amountCents, currency) =>
      formatCurrency(amountCents / 100, currency, countAmountDecimals(amountCents, currency)),
    formatRoundedMoney: (amountCents, currency) => formatPrice(amountCents / 100, currency, 0),
    formatEstimate: (amountCents, currency) =>
      formatPrice(amountCents / 100, currency, amountCents < MIN_ROUNDED_ESTIMATE_CENTS ? 2 : 0),
    formatInputAmount(amountCents, currency) {
      const decimalCount = currency ? countAmountDecimals(amountCents ?? 0, currency) : 2;
      return formatInputNumber(amountCents && amountCents / 100, decimalCount, decimalCount);
    },
  };
}
