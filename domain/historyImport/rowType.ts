import { hasNonZeroDigit } from './cells/numberCell';
import { listTypeWords, type TypeWord } from './cells/typeWords';
import type { RowType } from './importOptions';
import { MAX_VALUE_COUNT, SAMPLE_COUNT, type Question, type Questionnaire } from './questions';
import type { SourceRow } from './sourceRow';

/** The first of these cells that has text says what the row is. */
const TEXT_FIELDS = ['category', 'description', 'note'] as const;

interface RowText {
  field: (typeof TEXT_FIELDS)[number];
  text: string;
  typeWord: TypeWord | undefined;
  startsWithTypeWord: boolean;
}

/** Returns the row's type, or the question that decides it. */
export type TypeResolver = (row: SourceRow) => RowType | Question<'type'>;

function readRowText(row: SourceRow): RowText | null {
  const field = TEXT_FIELDS.find((name) => row[name]);
  if (!field) return null;
  const text = row[field] ?? '';
  // In a list of services, `Fuel gauge` names a part.
  const canBeFill = (row.defaultType ?? 'fill') === 'fill';
  const typeWords = listTypeWords(text).filter((word) => canBeFill || word?.type !== 'fill');
  return {
    field,
    text,
    typeWord: typeWords.find(Boolean),
    startsWithTypeWord: Boolean(typeWords[0]),
  };
}

/** A quantity without a unit may count other things, such as tyres. */
function hasFuelQuantity({ quantity, fuelUnit }: SourceRow): boolean {
  return fuelUnit !== undefined && hasNonZeroDigit(quantity);
}

function askAboutEmptyText(row: SourceRow, questionnaire: Questionnaire): Question<'type'> {
  const isFuelLog = (row.quantity ?? row.unitPrice) !== undefined && row.category === undefined;
  const proposal = row.defaultType ?? (isFuelLog ? 'fill' : null);
  return questionnaire.askQuestion('type', `empty:${proposal}`, () => ({ proposal }));
}

/**
 * A value is one group of rows, and free text is grouped by its type word. Rows whose word
 * disagrees with their other evidence form a group of their own, which has no proposal.
 */
function askAboutText(
  row: SourceRow,
  { field, text, typeWord, startsWithTypeWord }: RowText,
  isValue: boolean,
  questionnaire: Questionnaire,
): Question<'type'> {
  const source = row.headers?.[field];
  const defaultType = row.defaultType ?? null;
  const subject = isValue ? text : typeWord?.word;
  if (subject === undefined) {
    const draft = { isRemainder: true, source, proposal: defaultType };
    return questionnaire.askQuestion('type', `remainder:${defaultType}`, () => draft);
  }

  const id = `${isValue ? 'value' : 'word'}:${subject.toLowerCase()}`;
  const proposal = typeWord?.type ?? (hasFuelQuantity(row) ? 'fill' : defaultType);
  const isMention = field === 'note' && !startsWithTypeWord;
  if (proposal === 'fill' || !(isMention || hasFuelQuantity(row)))
    return questionnaire.askQuestion('type', id, () => ({ subject, source, proposal }));
  const hint = isMention ? 'mention' : 'hasQuantity';
  return questionnaire.askQuestion('type', `${hint}:${id}`, () => ({
    subject,
    source,
    hint,
    proposal: null,
  }));
}

export function createTypeResolver(rows: SourceRow[], questionnaire: Questionnaire): TypeResolver {
  const hasFewCategories = new Set(rows.map(({ category }) => category)).size <= MAX_VALUE_COUNT;
  return (row) => {
    if (row.type) return row.type;
    const hasQuantity = hasNonZeroDigit(row.quantity) || hasNonZeroDigit(row.unitPrice);
    const isFillByQuantity = hasFuelQuantity(row) || (hasQuantity && !row.defaultType);
    // The note of a fill is a remark, and never changes its type.
    if (isFillByQuantity && !row.category && !row.description) return 'fill';

    const rowText = readRowText(row);
    const isDescribed = Boolean(row.category || row.description || rowText?.typeWord);
    if (!isDescribed && !hasQuantity && !hasNonZeroDigit(row.amount)) return 'reading';
    if (!rowText) return askAboutEmptyText(row, questionnaire);

    const isValue = rowText.field === 'category' && hasFewCategories;
    if (!isValue && !rowText.typeWord && hasFuelQuantity(row)) return 'fill';
    const question = askAboutText(row, rowText, isValue, questionnaire);
    const { samples } = question;
    if (!isValue && samples.length < SAMPLE_COUNT && !samples.includes(rowText.text))
      samples.push(rowText.text);
    return question;
  };
}
