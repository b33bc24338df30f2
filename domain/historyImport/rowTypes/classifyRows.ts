import type { EntryType } from '../../entries/entry';
import { calculateMedian } from '../../median';
import { findEntryType, isRemark, startsWithCostName } from '../cells/costKeywords';
import { findFuelType } from '../cells/keywords';
import { hasNonZeroDigit, isBlankCell, parseNumberCell } from '../cells/numberCell';
import type { SourceRow } from '../sourceRow';

/** The range of a fill's amount, relative to the median one. */
const MIN_FILL_AMOUNT_RATIO = 0.25;
const MAX_FILL_AMOUNT_RATIO = 2;
const CLAUSE_SEPARATOR = /[,;.(+]| - /;

function hasFuelColumns({ quantity, unitPrice }: SourceRow): boolean {
  return quantity !== undefined || unitPrice !== undefined;
}

/** Returns the type that any cell except the note indicates. */
function findStatedType(row: SourceRow): EntryType | undefined {
  const categoryType = findEntryType(row.category);
  if (hasNonZeroDigit(row.quantity) || hasNonZeroDigit(row.unitPrice)) {
    // `Diesel + car wash` with litres is a fill.
    if (row.fuelUnit) return findFuelType(row.category) ? 'fill' : (categoryType ?? 'fill');
    // A quantity without a fuel unit may count other items, such as tyres.
    return categoryType ?? findEntryType(row.description) ?? 'fill';
  }
  if (categoryType) return categoryType;
  // Such a row is skipped, and is no evidence of a missed fill.
  if (isBlankCell(row.amount) && isBlankCell(row.odometer)) return 'other';
  return findEntryType(row.description);
}

function isUnlabelled({ type, category, description, note }: SourceRow): boolean {
  return !type && !category && !description && !note;
}

function isTypicalFillAmount({ amount }: SourceRow, medianFillAmount: number): boolean {
  const ratio = (parseNumberCell(amount) ?? 0) / medianFillAmount;
  return ratio >= MIN_FILL_AMOUNT_RATIO && ratio <= MAX_FILL_AMOUNT_RATIO;
}

/** A note either names the cost, as `Oil change` does, or comments on a fill, as `Check oil` does. */
function findNoteType(row: SourceRow, medianFillAmount: number | null): EntryType | undefined {
  const { note = '' } = row;
  const costClause = note.split(CLAUSE_SEPARATOR).find((clause) => findEntryType(clause));
  const type = findEntryType(costClause);
  if (!type || type === 'fill') return type;
  if (medianFillAmount === null)
    return isRemark(note) && !startsWithCostName(note) ? undefined : type;
  // With an empty quantity cell, only a remark counts as a comment.
  const isComment = isRemark(costClause) || (!hasFuelColumns(row) && !startsWithCostName(note));
  return isComment && isTypicalFillAmount(row, medianFillAmount) ? 'fill' : type;
}

function findDefaultType(row: SourceRow): EntryType | undefined {
  if (row.category) return 'other';
  return hasFuelColumns(row) && isUnlabelled(row) ? 'fill' : undefined;
}

/**
 * Sets each row's type, except where the user must decide. `columnType` is the type that the
 * header of the amount or the description names.
 */
export function classifyRows(rows: SourceRow[], columnType: EntryType | undefined): SourceRow[] {
  const statedRows = rows.map((row) => ({ type: findStatedType(row) ?? columnType, ...row }));
  const fillAmounts = statedRows
    .filter((row) => (row.type ?? findEntryType(row.note)) === 'fill' || isUnlabelled(row))
    .flatMap(({ amount }) => parseNumberCell(amount) ?? []);
  const medianFillAmount = calculateMedian(fillAmounts);
  return statedRows.map((row) =>
    row.type ? row : { ...row, type: findNoteType(row, medianFillAmount) ?? findDefaultType(row) },
  );
}
