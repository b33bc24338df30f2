import type { EntryType } from '../../entries/entry';
import { findCurrencyLabel, removeCurrencyLabel } from '../cells/currencyCell';
import { findFuelUnit, toKeywordText } from '../cells/keywords';
import { listTypeWords } from '../cells/typeWords';
import { isEntryType, type ColumnField } from '../importOptions';

/**
 * What a header says about its column. The values decide `price` (per unit or total), `distance`
 * (odometer or trip), `fuel` (quantity, total or name) and `value` (total or quantity). A
 * `derived` or `irrelevant` column is never proposed.
 */
export type HeaderKind =
  ColumnField | 'price' | 'distance' | 'fuel' | 'value' | 'derived' | 'irrelevant' | 'unknown';

/** English, Spanish and German. The first match wins. */
const HEADER_PATTERNS: [HeaderKind, RegExp][] = [
  ['day', /^(day|dia|tag)$/],
  ['month', /^(month|mes|monat)$/],
  ['year', /^(year|ano|jahr)$/],
  ['category', /^(cost|expense) (type|categ)|^type of (?!fuel)|^tipo de (gasto|coste)|kostenart/],
  ['date', /\b(date|timestamp|fecha|data|when|marca temporal|zeitstempel)\b|datum/],
  ['derived', /mpg|100|\bconsum(o|ption)\b|verbrauch|economy|efficiency|schnitt|[ck]umul|running/],
  ['derived', /\b(avg|average|medi[ao]|trip|start\w*|previous|dif\w*|driven|since|teil km)\b/],
  ['derived', /balance|saldo|recorrid|gefahren|km parcial|discount|descuento|rabatt|\bkm (x )?l/],
  ['derived', /(\b(per|por|pro|cost|coste|kosten)|[x€£]) ?1? ?(km|mile|milla)\b/],
  ['derived', /\b(next|due|allow\w+|budget|target|expected|projected|limit|remaining|days?)\b/],
  ['currency', /currency|moneda|divisa|wahrung/],
  ['missedPreviousFill', /missed|olvidad|omitid|vergessen/],
  ['partialFill', /partial|parcial|teil(be)?tank/],
  [
    'fullTank',
    /\b(full|filled (tank|up)|brimmed|lleno|completo|plein|tank status)\b|^filled$|voll/,
  ],
  ['odometer', /\bodo|cuentak|(km|kilometer) ?stand|tacho|\b(reading|lectura)\b/],
  ['distance', /\b(kms?|kilomet\w+|mi|miles|mileage|millas|millaje|meilen|distance|distancia)\b/],
  ['unitPrice', /\b(ppl|cpl|ppg|pence|unit (price|cost)|unitario|literpreis|einzelpreis|p l)\b/],
  ['amount', /\b(costs?|paid|spent|importe|costes?|costo|gastos?|pagado|monto|montant)\b/],
  ['amount', /total price|precio total|^(expense|payment)s?$|betrag|kosten|gesamtpreis/],
  ['fuel', /^(fuel( amount)?|gas|petrol|diesel|kraftstoff|benzin|sprit)$/],
  ['fuel', /^(combustible|carburante|gasolina|gasoil|cantidad)$/],
  ['price', /price|precio|preis|\b(pvp|prix|rate)\b/],
  ['quantity', /\b(l|lts?|ltrs?|lit(re|er|ro)s?|gals?|gall?on\w*|kwh|kg)\b/],
  ['quantity', /\b(quantit[ye]|qty|volumen?|cantidad)\b|menge|fuel (consumed|used|added)/],
  ['amount', /\b(total|sum|summe|gesamt)\b/],
  ['value', /\b(amount|value|valor)\b/],
  ['fuelName', /fuel type|of fuel|\bgrade\b|tipo de (combustible|carburante)|sorte|kraftstoffart/],
  ['unitName', /^(units?|unidad|einheit)$/],
  ['carName', /^(car|vehicle|coche|vehiculo|auto|fahrzeug)( (name|id|no|number))?$/],
  ['carName', /\bplate\b|matricula$|kennzeichen/],
  ['category', /^((entry|expense|service) )?(type|tipo|typ|art|kind)$|[ck]ategor/],
  ['description', /descrip|concepto|beschreibung|\b(item|details?|detalle|what|work|trabajo)\b/],
  ['description', /^(servic(e|io)|repair|reparacion|reparatur|arbeit)( \w+)?$/],
  ['note', /\b(notes?|notas?|memo)\b|[ck]omment|comentario|observaci|remark|notiz|bemerkung/],
  ['irrelevant', /station|brand|location|\b(place|city|town)\b|garage|shop|vendor|method|style/],
  ['irrelevant', /time|duration|weekday|lugar|estacion\b|gasolinera|hora|tankstelle|^ort$/],
];

export function classifyHeader(header: string): HeaderKind {
  const keywordText = toKeywordText(header.replace(/([a-z])(?!W[Hh])([A-Z])/g, '$1 $2'));
  const kind = HEADER_PATTERNS.find(([, pattern]) => pattern.test(keywordText))?.[0] ?? 'unknown';
  const hasCurrency = findCurrencyLabel(header) !== undefined;
  const isMoney = kind === 'amount' || kind === 'price' || (hasCurrency && kind === 'quantity');
  if (isMoney && findFuelUnit(keywordText)) return 'unitPrice';
  return hasCurrency && (kind === 'unknown' || kind === 'fuel') ? 'amount' : kind;
}

/** Returns the type of a header that names only a cost: `Road tax`, but not `Tyre pressure`. */
export function findHeaderEntryType(header = ''): EntryType | undefined {
  // A bare `Payment` is a synonym for amount.
  if (/%|^payments?$/i.test(header)) return undefined;
  const types = listTypeWords(removeCurrencyLabel(header))
    .filter((typeWord) => typeWord?.word !== 'total')
    .map((typeWord) => typeWord?.type);
  return types.every(isEntryType) ? types[0] : undefined;
}
