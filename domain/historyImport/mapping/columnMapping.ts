import { ENTRY_TYPES, type EntryType } from '../../entries/entry';
import { COLUMN_FIELDS, type ColumnMapping } from '../importOptions';

/** A column holds one field of each row, or the amounts of one entry type. */
export const COLUMN_ROLES = [...COLUMN_FIELDS, ...ENTRY_TYPES];
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export function isCostRole(role: ColumnRole | null): role is EntryType {
  return ENTRY_TYPES.some((type) => type === role);
}

export function getColumnRole(columns: ColumnMapping, columnIndex: number): ColumnRole | null {
  const field = COLUMN_FIELDS.find((candidate) => columns[candidate] === columnIndex);
  return field ?? columns.costTypes?.[columnIndex] ?? null;
}

/** A field has one column, and an entry type any number. A null `role` leaves the column out. */
export function assignColumnRole(
  columns: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMapping {
  const { [columnIndex]: _previousType, ...costTypes } = columns.costTypes ?? {};
  const otherColumns = Object.fromEntries(
    Object.entries(columns).filter(([, index]) => index !== columnIndex),
  );
  if (role === null) return { ...otherColumns, costTypes };
  return isCostRole(role)
    ? { ...otherColumns, costTypes: { ...costTypes, [columnIndex]: role } }
    : { ...otherColumns, costTypes, [role]: columnIndex };
}

export function findMissingField(columns: ColumnMapping): 'date' | 'amount' | null {
  if (columns.date === undefined) return 'date';
  const hasAmount = columns.amount !== undefined || Object.keys(columns.costTypes ?? {}).length > 0;
  const canCalculateAmount = columns.quantity !== undefined && columns.unitPrice !== undefined;
  return hasAmount || canCalculateAmount ? null : 'amount';
}
