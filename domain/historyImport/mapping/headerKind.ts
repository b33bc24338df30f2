import type { EntryType } from '../../entries/entry';
import { findCurrencyLabel, removeCurrencyLabel } from '../cells/currencyCell';
import { findEntryType } from '../cells/costKeywords';
import { findFuelUnit, toKeywordText } from '../cells/keywords';
import type { ColumnField } from '../importOptions';

/**
 * What a header says about its column. The values decide `price` (per unit or total), `distance`
 * (odometer or trip), `fuel` (quantity, total or name) and `value` (total or quantity). A
 * `derived` column is never proposed.
 */
export type HeaderKind =
  ColumnField | 'price' | 'distance' | 'fuel' | 'value' | 'derived' | 'unknown';

/** English, Spanish and German. The first match wins. */
const HEADER_PATTERNS: [HeaderKind, RegExp][] = [
  ['date', /\b(date|timestamp|fecha|dia|day|data|when|marca temporal|zeitstempel)\b|datum/],
  [
    'derived',
    /mpg|100|\bconsum(o|ption)\b|verbrauch|economy|efficiency|\b(avg|average|medi[ao])\b|schnitt/,
  ],
  [
    'derived',
    /cumul|kumul|running|balance|saldo|\b(trip|start|dif\w*|driven|since|recorrid\w+|gefahren\w*|teil km|km parcial\w*)\b/,
  ],
  [
    'derived',
    /(\b(per|por|pro|cost|coste|kosten)|[x€£]) ?1? ?(km|mile|milla)\b|\bkm (x )?l|discount|descuento|rabatt/,
  ],
  ['currency', /currency|moneda|divisa|wahrung/],
  ['missedPreviousFill', /missed|olvidad|omitid|vergessen/],
  ['partialFill', /partial|parcial|teil(be)?tank/],
  ['fullTank', /\b(full|filled (tank|up)|brimmed|lleno|completo)\b|^filled$|\bvoll/],
  ['odometer', /\bodo|cuentak|(km|kilometer) ?stand|tacho|\b(reading|lectura)\b/],
  ['distance', /\b(kms?|kilomet\w+|mi|miles|mileage|millas|millaje|meilen|distance|distancia)\b/],
  ['unitPrice', /\b(ppl|cpl|ppg|pence|unit (price|cost)|unitario|literpreis|einzelpreis|p l)\b/],
  [
    'amount',
    /\b(costs?|paid|spent|importe|costes?|costo|gastos?|pagado|monto|total price|precio total)\b|betrag|kosten|gesamtpreis/,
  ],
  [
    'fuel',
    /^(fuel( amount)?|gas|petrol|diesel|combustible|carburante|gasolina|gasoil|cantidad|kraftstoff|benzin|sprit)$/,
  ],
  ['price', /price|precio|preis|\b(pvp|rate)\b/],
  [
    'quantity',
    /\b(l|lts?|ltrs?|lit(re|er|ro)s?|gals?|gall?on\w*|kwh|kg|quantity|qty|volumen?|cantidad)\b|menge|fuel (consumed|used|added)/,
  ],
  ['amount', /\b(total|sum|summe|gesamt)\b/],
  ['value', /\b(amount|value|valor)\b/],
  ['fuelName', /fuel (type|grade)|\bgrade\b|tipo de (combustible|carburante)|sorte|kraftstoffart/],
  ['fuelName', /^(unit|unidad|einheit)$/],
  ['carName', /^(car|vehicle|coche|vehiculo|auto|fahrzeug)( name)?$|matricula|kennzeichen/],
  ['category', /^((entry|expense|service) )?(type|tipo|typ|art|kind)$|[ck]ategor/],
  ['description', /descrip|concepto|beschreibung|\b(item|details?|detalle|what|work|trabajo)\b/],
  ['description', /^(servic(e|io)|repair|reparacion|reparatur|arbeit)( \w+)?$/],
  [
    'note',
    /\b(notes?|notas?|memo)\b|comment|comentario|observaci|remark|notiz|bemerkung|kommentar/,
  ],
];

const CATEGORY_HEADER = /^(cost type|type of \w+|tipo de (gasto|coste)|kostenart)$/;
/** `Total incl. tax` and `Cost before tax` name no entry type. */
const INCLUSIVE_AMOUNT_HEADER =
  /\b(incl?|with)\b|\b(inkl|ex[ck]l?|without|before|after|pre|con|sin|mit|ohne)\b.*(tax|impuesto|steuer)/i;
/** Except in `Car payment`, the word is a synonym for amount. */
const PAYMENT_WORD = /(?<!car )payments?/i;

export function classifyHeader(header: string): HeaderKind {
  const keywordText = toKeywordText(header.replace(/([a-z]{2})([A-Z])/g, '$1 $2'));
  if (CATEGORY_HEADER.test(keywordText)) return 'category';
  const kind = HEADER_PATTERNS.find(([, pattern]) => pattern.test(keywordText))?.[0] ?? 'unknown';
  const hasCurrency = findCurrencyLabel(header) !== undefined;
  const isMoney = kind === 'amount' || kind === 'price' || (hasCurrency && kind === 'quantity');
  if (isMoney && findFuelUnit(keywordText)) return 'unitPrice';
  return hasCurrency && (kind === 'unknown' || kind === 'fuel') ? 'amount' : kind;
}

/** Returns the type that a header such as `Tolls` gives to its whole column. */
export function findColumnEntryType(header = ''): EntryType | undefined {
  if (INCLUSIVE_AMOUNT_HEADER.test(header)) return undefined;
  return findEntryType(removeCurrencyLabel(header).replace(PAYMENT_WORD, ''));
}
