import { hasNonZeroDigit } from './cells/numberCell';
import { findTypeWord, listTypeWords } from './cells/typeWords';
import type { RowType } from './importOptions';
import { memoize } from './memoize';
import { SAMPLE_COUNT, type Question, type QuestionDraft, type Questionnaire } from './questions';
import type { SourceRow } from './sourceRow';

/** The first of these cells that has text says what the row is. */
const TEXT_FIELDS = ['category', 'description', 'note'] as const;
/** A category column with more distinct values is free text. */
const MAX_CATEGORY_COUNT = 60;

/** Returns the row's type, with the question that decides it. An unresolved type is `other`. */
export type TypeResolver = (row: SourceRow) => { type: RowType; question?: Question<'type'> };

/**
 * Returns the group of rows that `row` belongs to, or null for a plain fill. A category is a
 * group, and free text is grouped by its type word. Rows whose word disagrees with their other
 * evidence form a group of their own, which has no proposal.
 */
function findRowGroup(
  row: SourceRow,
  hasFewCategories: boolean,
  listWords: typeof listTypeWords,
): QuestionDraft<'type'> | null {
  const { defaultType } = row;
  const field = TEXT_FIELDS.find((name) => row[name]);
  if (!field) {
    const isFuelLog = (row.quantity ?? row.unitPrice) !== undefined && row.category === undefined;
    const proposal = defaultType ?? (isFuelLog ? 'fill' : null);
    return { id: `empty:${proposal}`, proposal };
  }
  const text = row[field] ?? '';
  // In a list of services, `Fuel gauge` names a part.
  const canBeFill = (defaultType ?? 'fill') === 'fill';
  const typeWords = listWords(text).filter((word) => canBeFill || word?.type !== 'fill');
  const typeWord = typeWords.find(Boolean);
  const isCategory = field === 'category' && hasFewCategories;
  const subject = isCategory ? text : typeWord?.word;
  const source = row.headers?.[field];
  const samples = isCategory ? [] : [text];
  // A quantity without a unit may count other things, such as tyres.
  const hasFuel = row.fuelUnit !== undefined && hasNonZeroDigit(row.quantity);
  if (!subject) {
    const id = `remainder:${defaultType}`;
    return hasFuel ? null : { id, source, samples, isRemainder: true, proposal: defaultType };
  }

  const id = `${field}:${subject.toLowerCase()}`;
  const proposal = typeWord?.type ?? (hasFuel ? 'fill' : defaultType);
  const isMention = field === 'note' && !typeWords[0];
  if (proposal === 'fill' || !(isMention || hasFuel))
    return { id, source, samples, subject, proposal };
  const hint = isMention ? 'mention' : 'hasQuantity';
  return { id: `${hint}:${id}`, source, samples, subject, hint };
}

export function createTypeResolver(rows: SourceRow[], questionnaire: Questionnaire): TypeResolver {
  const hasFewCategories = new Set(rows.map(({ category }) => category)).size <= MAX_CATEGORY_COUNT;
  const listWords = memoize(listTypeWords);
  return (row) => {
    if (row.type) return { type: row.type };
    if (!row.category && !row.description) {
      const hasQuantity = hasNonZeroDigit(row.quantity) || hasNonZeroDigit(row.unitPrice);
      // The note of a fill is a remark, and never changes its type.
      if (hasQuantity && (row.fuelUnit || !row.defaultType)) return { type: 'fill' };
      const isCost = hasQuantity || hasNonZeroDigit(row.amount) || findTypeWord(row.note ?? '');
      if (!isCost) return { type: 'reading' };
    }
    const group = findRowGroup(row, hasFewCategories, listWords);
    if (!group) return { type: 'fill' };
    const question = questionnaire.askQuestion('type', group);
    const [sample] = group.samples ?? [];
    if (sample && question.samples.length < SAMPLE_COUNT && !question.samples.includes(sample))
      question.samples.push(sample);
    question.rowCount += 1;
    return { type: question.answer ?? 'other', question };
  };
}
