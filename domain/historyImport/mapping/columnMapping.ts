import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from '../importOptions';

export function getColumnField(columns: ColumnMapping, columnIndex: number): ColumnField | null {
  return COLUMN_FIELDS.find((field) => columns[field] === columnIndex) ?? null;
}

/** A column has one field and a field one column. A null `field` leaves the column out. */
export function assignColumnField(
  columns: ColumnMapping,
  columnIndex: number,
  field: ColumnField | null,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(columns).filter(([, index]) => index !== columnIndex),
  );
  return field ? { ...otherColumns, [field]: columnIndex } : otherColumns;
}

export function findMissingField(columns: ColumnMapping): 'date' | 'amount' | null {
  if (columns.date === undefined) return 'date';
  const canCalculateAmount = columns.quantity !== undefined && columns.unitPrice !== undefined;
  return columns.amount !== undefined || canCalculateAmount ? null : 'amount';
}
