import type { EntryType } from '../../entries/entry';
import type { SkipReason } from '../parsedHistory';
import { createKeywordFinder, toKeywordText, type KeywordTable } from './keywords';

const OIL = /(?<!gas |fuel |diesel )\boils?\b|aceite|\b(motor|getriebe)?oe?l(wechsel)?\b/;
const SERVICE_FLUID =
  /coolant|anti ?freeze|anticongelante|refrigerante|kuhl(mittel|wasser)|frostschutz|(brake|steering|transmission) fluid|liquido (de )?frenos|bremsflussigkeit/;
const CONSUMABLE_FLUID =
  /ad ?blue|\b(def|urea|arla)\b|screen ?wash|(washer|wiper) fluid|(limpia|lava) ?parabrisas|wischwasser|scheiben(reiniger|klar)|\badd?itiv[eo]?s?\b/;

/** Products other than fuel that are sold by the litre. */
const FLUID_KEYWORDS: KeywordTable<EntryType> = [
  ['other', CONSUMABLE_FLUID],
  ['service', SERVICE_FLUID],
  ['service', OIL],
];

const ENTRY_TYPE_KEYWORDS: KeywordTable<EntryType> = [
  ['other', /^(others?|misc\w*|otros?|(gastos )?varios|sonstiges?)( costs?| gastos| kosten)?$/],
  ['other', /wash|lavado|wasch/],
  ['other', /(^|speeding |parking |traffic )fines?$|\bmultas?\b/],
  ['other', CONSUMABLE_FLUID],
  // These phrases contain a keyword of another type.
  ['fill', /service station|estacion de servicio/],
  ['service', /fuel (pump|injector)|parking brake/],
  ['insurance', /insurance|seguro|versicherung|haftpflicht|kasko/],
  ['tax', /\b(tax(es)?|ivtm|ipva)\b|registration|impuesto|matriculacion|steuern?\b|zulassung/],
  ['toll', /\b(tolls?|maut)\b|peaje|pedagio|vignette/],
  ['parking', /\bpark(ing|en|haus|geb)|aparcamiento|estacionam|parquimetro|garaje/],
  ['payment', /payment|financ|finanzierung|\b(lease|leasing|loan|cuotas?|renting|prestamo)\b/],
  ['service', /servi[cs]|maint|manten|wartung|repair|repara|taller|werkstatt|revision|inspe[ck]/],
  ['service', /\b(mot|itv|tuv|hu)\b|untersuchung/],
  ['service', /\b(t[iy]res?|brakes?|ruedas?)\b|filt(er|ro)|neumatico|freno|reifen|brems/],
  ['service', SERVICE_FLUID],
  ['service', OIL],
  ['fill', /fuel|\b(fill|gas\b)|petrol|diesel|gaso|repost|combustible|carburante/],
  ['fill', /tank(en|ung)|benzin|kraftstoff|\bsprit(kosten)?\b/],
  ['fill', /\b(charging|electricity|(re)?cargas?|electricidad|laden|strom)\b/],
];

const EXCLUDED_CATEGORY_KEYWORDS: KeywordTable<SkipReason> = [
  [
    'purchase',
    /^(bought|((car|vehicle) )?purchase( price)?|compra( del? (coche|vehiculo))?|kauf(preis)?)$/,
  ],
  ['income', /^(income|sold|sale|refund|ingresos?|venta|reembolso|einnahmen?|verkauf|erstattung)$/],
];

/** Words that accompany the name of a cost, as in `New tyres`, `Cambio de aceite` or `Oil 5W30`. */
const QUALIFIERS = new RegExp(
  `\\b(${[
    'new|annual|monthly|car|vehicle|road|engine|front|rear|change|and|costs?|paid|fees?|charges|bottle|top up',
    'nuev[ao]s?|anual|coche|circulacion|cambio|del?|y|gastos?|costes?|importe|pago|liquido|garrafa',
    'neue[rs]?|auto|kfz|motor|und|kosten',
    '\\d\\w*|l',
  ].join('|')})\\b`,
  'g',
);

/** Words of a reminder or an observation, as in `Check oil` or `Tyres low`. */
const REMARK =
  /^(check|mirar|revisar|comprobar|vigilar)|\b(low|due|soon|needs?|next|(oil|t[iy]res?|brakes|coolant|ad ?blue|aceite|ruedas|frenos|ol|reifen) ok|checked|level|pressures?|light|warning|aviso|testigo|baj[ao]s?|faltan?|toca|pendiente|proxim[ao]|nivel|presion|\w*prufen|kontrollieren|fallig|niedrig)\b/;

/** Marks a remark in `Filled up after service`, but not in `Parking after work` or `MOT ok`. */
const AMBIGUOUS_REMARK = /\b(ok|after|before|antes|despues|tras|nach|vor)\b/;

export const findEntryType = createKeywordFinder(ENTRY_TYPE_KEYWORDS);
export const findCategorySkipReason = createKeywordFinder(EXCLUDED_CATEGORY_KEYWORDS);
/** Matches a fluid anywhere in the text, as in `Diesel + AdBlue`. */
export const findMentionedFluidType = createKeywordFinder(FLUID_KEYWORDS);

/** Classifies a row that is known not to be a fill. */
export function findCostType(category: string | undefined): EntryType {
  const type = findEntryType(category);
  return type === undefined || type === 'fill' ? 'other' : type;
}

function listSignificantWords(text: string): string[] {
  return toKeywordText(text).replace(QUALIFIERS, '').split(' ').filter(Boolean);
}

/** Matches only the name of a fluid: `AdBlue 10 L`, but not `Gulf Oil` or `Diesel + AdBlue`. */
export function findFluidType(text = ''): EntryType | undefined {
  const name = listSignificantWords(text).join(' ');
  return FLUID_KEYWORDS.find(([, pattern]) => pattern.exec(name)?.[0] === name)?.[0];
}

export function mentionsOil(text: string): boolean {
  return OIL.test(toKeywordText(text));
}

/** True for `Road tax` and `Tolls and parking`, but not for `Service interval`. */
export function isCostName(text: string): boolean {
  return listSignificantWords(text).every((word) => findEntryType(word));
}

function findFirstWordType(text: string): EntryType | undefined {
  return findEntryType(listSignificantWords(text)[0]);
}

/** True for `New tyres at Halfords`, but not for `Shell by the toll`. */
export function startsWithCostName(text = ''): boolean {
  return findFirstWordType(text) !== undefined;
}

export function isRemark(text = ''): boolean {
  const keywordText = toKeywordText(text);
  if (REMARK.test(keywordText)) return true;
  const startsWithOtherCost = (findFirstWordType(text) ?? 'fill') !== 'fill';
  return AMBIGUOUS_REMARK.test(keywordText) && !startsWithOtherCost;
}
