import {
  MAKE_PATTERNS,
  MAKES_BY_CODE,
  MAKES_WITH_MODEL_YEAR,
  TESLA_MODELS,
  VW_GROUP_MODELS,
} from './vinTables';

/** One character per year from 1980. The sequence repeats every 30 years. */
const YEAR_CHARACTERS = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;

/** A field is null when the VIN does not determine it. */
export interface DecodedVin {
  make: string | null;
  model: string | null;
  year: number | null;
}

export function normalizeVin(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Ignores the check digit, which most European VINs fail. */
export function isVin(text: string): boolean {
  return /^[A-HJ-NPR-Z0-9]{17}$/.test(normalizeVin(text));
}

/** Lists the years up to `maxYear` that `character` can encode, earliest first. */
function listEncodedYears(character: string, maxYear: number): number[] {
  const index = YEAR_CHARACTERS.indexOf(character);
  if (index < 0) return [];
  const years: number[] = [];
  for (let year = FIRST_YEAR + index; year <= maxYear; year += YEAR_CHARACTERS.length) {
    years.push(year);
  }
  return years;
}

function decodeYear(vin: string, make: string | null, maxYear: number): number | undefined {
  const isNorthAmerican = /^([1-5]|7[F-Z])/.test(vin);
  if (isNorthAmerican) {
    const cycleIndex = /\d/.test(vin.charAt(6)) ? 0 : 1;
    return listEncodedYears(vin.charAt(9), maxYear)[cycleIndex];
  }
  const isFordOfEurope = vin.startsWith('WF0');
  if (isFordOfEurope) return listEncodedYears(vin.charAt(10), maxYear).at(-1);
  if (make && MAKES_WITH_MODEL_YEAR.has(make)) {
    return listEncodedYears(vin.charAt(9), maxYear).at(-1);
  }
  return undefined;
}

function decodeModel(vin: string, make: string | null): string | undefined {
  if (make === 'Tesla') return TESLA_MODELS[vin.charAt(3)];
  return make ? VW_GROUP_MODELS[make]?.[vin.slice(6, 8)] : undefined;
}

/** Decodes against bundled tables. A model year may be at most one year after `currentYear`. */
export function decodeVin(
  text: string,
  currentYear: number,
  countryCode?: string | null,
): DecodedVin {
  if (!isVin(text)) return { make: null, model: null, year: null };
  const vin = normalizeVin(text);
  const patternMake = MAKE_PATTERNS.find(([pattern]) => pattern.test(vin))?.[1];
  const make = patternMake ?? MAKES_BY_CODE.get(vin.slice(0, 3)) ?? null;
  return {
    // Vauxhall, the UK brand, has Opel's codes.
    make: make === 'Opel' && countryCode === 'GB' ? 'Vauxhall' : make,
    model: decodeModel(vin, make) ?? null,
    year: decodeYear(vin, make, currentYear + 1) ?? null,
  };
}
