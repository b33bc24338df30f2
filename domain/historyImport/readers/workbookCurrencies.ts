import { findCurrencyLabel } from '../cells/currencyCell';

const NUMBER_FORMAT_TAG = /<(?:\w+:)?numFmt\s[^<>]*>/g;
const CELL_STYLES_TAG = /<\/?(?:\w+:)?cellXfs\b/;
const STYLE_TAG = /<(?:\w+:)?xf\b[^<>]*>/g;
/** A cell's start tag, its formula if it has one, and its value up to the end tag. */
const VALUE_CELL =
  /(<(?:\w+:)?c\s[^<>]*>)\s*(?:<\/?(?:\w+:)?f\b[^<>]*>[^<]*){0,2}<(?:\w+:)?v>[^<]+/g;
/** Quotes, the `[$` of `[$£-809]`, padding such as `_€`, which is not shown, and placeholders. */
const FORMAT_SYNTAX = /&quot;|\[\$|[_*].|[\\"#?;@]/g;
const CHARACTER_REFERENCE = /&#(x[\da-f]{1,4}|\d{1,5});/gi;

function readAttribute(tag: string, name: string): string | undefined {
  return tag.split(` ${name}="`)[1]?.split('"')[0];
}

function findFormatCurrency(formatCode = ''): string | undefined {
  const text = formatCode.replace(CHARACTER_REFERENCE, (_reference, code: string) =>
    String.fromCodePoint(Number(`0${code}`)),
  );
  return findCurrencyLabel(text.replace(FORMAT_SYNTAX, ' '));
}

/** Returns the currency symbol or code that each cell style shows, by style index. */
export function listStyleCurrencies(stylesXml: string): (string | undefined)[] {
  const labelsByFormatId = new Map(
    stylesXml
      .match(NUMBER_FORMAT_TAG)
      ?.map((tag) => [
        readAttribute(tag, 'numFmtId'),
        findFormatCurrency(readAttribute(tag, 'formatCode')),
      ]),
  );
  const styleTags = stylesXml.split(CELL_STYLES_TAG)[1]?.match(STYLE_TAG) ?? [];
  return styleTags.map((tag) => labelsByFormatId.get(readAttribute(tag, 'numFmtId')));
}

/**
 * Appends to each number the currency that its style shows, so that `60` becomes `60 £`.
 * read-excel-file reports no formats, but passes this text to its `parseNumber` option.
 */
export function appendCurrencies(
  sheetXml: string,
  styleCurrencies: (string | undefined)[],
): string {
  return sheetXml.replace(VALUE_CELL, (cell, startTag: string) => {
    const label = styleCurrencies[Number(readAttribute(startTag, 's'))];
    const isNumber = (readAttribute(startTag, 't') ?? 'n') === 'n';
    return label && isNumber ? `${cell} ${label}` : cell;
  });
}
