import { capitalizeFirstLetter } from '../text';

/** A road number such as `AP-6` is one word. */
const WORD_PATTERN = /[A-Z]{1,3}-\d+|[\dA-Za-zÀ-ÿ·]+/g;
/** A word with a digit (`Q8`), a word without vowels (`BP`) or a Roman numeral (`XXIII`). */
const UPPER_CASE_WORD_PATTERN = /\d|^[B-DF-HJ-NP-TV-XZ]+$|^X{0,3}(IX|IV|V?I{0,3})$/;
/** Estación de servicio, margen izquierdo and company types. */
const ABBREVIATIONS = ['ES', 'EE', 'MI', 'SA', 'SAU', 'SLU'];
const LOWER_CASE_WORDS_PATTERN = / (De( La| Las| Los)?|Del|A|Y|Km\.?)(?= )/gi;
const UNBRANDED_PATTERN = /^(\(?SIN R[OÓ]TULO\)?|NINGUNO|NADA|(N[º°O])?[\d\s.,-]*)$/i;

function capitalizeWord(word: string): string {
  if (UPPER_CASE_WORD_PATTERN.test(word) || ABBREVIATIONS.includes(word)) return word;
  return capitalizeFirstLetter(word.toLowerCase());
}

/** Converts the Ministry's capitals to Spanish title case, and collapses repeated spaces. */
function toTitleCase(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(WORD_PATTERN, capitalizeWord)
    .replace(LOWER_CASE_WORDS_PATTERN, (words) => words.toLowerCase());
}

/** Returns null when `brand` is empty, a placeholder or only a registration number. */
export function formatBrand(brand: string): string | null {
  return UNBRANDED_PATTERN.test(brand) ? null : toTitleCase(brand);
}

/** Removes a repeated street type, as in `AVENIDA AVENIDA DE MORATALAZ`, and a trailing comma. */
export function formatAddress(address: string): string {
  return toTitleCase(address.replace(/^(\S+) \1 /, '$1 ').replace(/,$/, ''));
}
