import { ROW_TYPES, type RowType } from '../importOptions';
import { toKeywordText } from './keywords';

type WordTable = Partial<Record<RowType, string>>;

/** Words that name a type wherever they stand. They are singular, as `toKeywordText` writes them. */
const TYPE_WORDS: WordTable = {
  fill: `fuel, fill, fillup, filled up, refuel, refuelling, refueling, petrol, gas, gasoline, diesel,
    unleaded, lpg, autogas, e5, e10, e85, charging, recharge, supercharger, electricity,
    service station, self service, total energies, repostaje, gasolina, gasolinera, gasoleo, gasoil,
    glp, combustible, carburante, recarga, electricidad, estacion de servicio, area de servicio,
    tanken, tankung, tankstelle, benzin, kraftstoff, sprit, spritkosten, strom, carburant, essence`,
  service: `service, servicing, maintenance, repair, work done, part, labour, labor, mot, inspection,
    recall, oil, filter, tyre, tire, brake, battery, wiper, clutch, exhaust, alignment, coolant,
    antifreeze, spark plug, timing belt, fuel filter, fuel pump, fuel injector, fuel cap, gas cap,
    parking brake, servicio, mantenimiento, reparacion, taller, revision, itv, aceite, filtro, rueda,
    neumatico, freno, bateria, embrague, anticongelante, refrigerante, wartung, reparatur, werkstatt,
    inspektion, tuv, hu, hauptuntersuchung, ol, olwechsel, motorol, reifen, winterreifen,
    sommerreifen, reifenwechsel, bremse, bremsen, entretien`,
  insurance: 'insurance, seguro, versicherung, haftpflicht, kasko, assurance',
  tax: `tax, ved, registration, impuesto, ivtm, ipva, matriculacion, steuer, steuern, zulassung`,
  toll: `toll, congestion charge, dart charge, ulez, peaje, pedagio, maut, vignette, peage`,
  parking: `parking, car park, aparcamiento, estacionamiento, parquimetro, parken, parkhaus,
    parkgebuhr, parkgebuhren`,
  payment: `lease, leasing, loan, finance, financing, car payment, monthly payment, cuota, renting,
    prestamo, financiacion, finanzierung`,
  other: `wash, carwash, cleaning, accessory, accessories, adblue, ad blue, screenwash, washer fluid,
    additive, fuel additive, parking fine, speeding, lavado, multa, accesorio, aditivo, wasche,
    autowasche, waschanlage, zubehor`,
  excluded: `total, subtotal, income, refund, reimbursement, suma, ingreso, reembolso, summe, gesamt,
    einnahme, einnahmen, erstattung`,
};

/** Words that name a type only on their own: `Purchase`, but not `Purchase of wipers`. */
const STANDALONE_WORDS: WordTable = {
  fill: 'charge, carga, laden',
  payment: 'payment',
  other: 'other, misc, miscellaneous, fine, otro, varios, sonstige',
  reading: 'odometer, reading, odometer reading, mileage, lectura, kilometraje, kilometerstand',
  purchase: 'purchase, bought, compra, kauf, kaufpreis',
  excluded: 'sum, sale, sold, venta, verkauf',
};

/** Words that may accompany a type's name, as in `New tyres` or `Cambio de aceite`. */
const FILLER_WORDS = new Set(
  `new annual monthly car vehicle road engine front rear change and of type cost costs price amount
  paid fee fees charges nuevo nueva nuevos nuevas anual coche vehiculo circulacion cambio de del y
  tipo gasto gastos coste costes importe pago neu neue auto kfz motor und kosten`.split(/\s+/),
);

const PHRASE_LENGTHS = [3, 2, 1];
const MAX_TEXT_LENGTH = 200;

interface TypeWord {
  word: string;
  type: RowType;
}

function indexWords(table: WordTable): Map<string, TypeWord> {
  const index = new Map<string, TypeWord>();
  for (const type of ROW_TYPES) {
    for (const word of table[type]?.split(/,\s+/) ?? []) {
      for (const pluralSuffix of ['', 's', 'es']) index.set(word + pluralSuffix, { word, type });
    }
  }
  return index;
}

const TYPE_WORD_INDEX = indexWords(TYPE_WORDS);
const STANDALONE_WORD_INDEX = indexWords(STANDALONE_WORDS);

function isSignificant(word: string): boolean {
  return /^\D/.test(word) && !FILLER_WORDS.has(word);
}

/** Lists the significant words of `text` in order, with undefined for each that names no type. */
export function listTypeWords(text: string): (TypeWord | undefined)[] {
  const words = toKeywordText(text.slice(0, MAX_TEXT_LENGTH)).split(' ');
  const standaloneWord = STANDALONE_WORD_INDEX.get(words.filter(isSignificant).join(' '));
  if (standaloneWord) return [standaloneWord];

  const typeWords: (TypeWord | undefined)[] = [];
  while (words.length > 0) {
    const phrases = PHRASE_LENGTHS.map((length) => words.slice(0, length).join(' '));
    const typeWord = phrases.map((phrase) => TYPE_WORD_INDEX.get(phrase)).find(Boolean);
    const [firstWord = ''] = words.splice(0, typeWord?.word.split(' ').length ?? 1);
    if (typeWord || isSignificant(firstWord)) typeWords.push(typeWord);
  }
  return typeWords;
}

/** The first type word decides: `Petrol + car wash` is a fill. */
export function findTypeWord(text: string): TypeWord | undefined {
  return listTypeWords(text).find(Boolean);
}
