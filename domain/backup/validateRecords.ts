import { MAX_BACKUP_RECORD_COUNT, type BackupRecords, type RecordListName } from './backup';
import { BackupError } from './backupError';
import { isObject, type FieldValidators } from './fieldValidators';
import { RECORD_RULES } from './recordRules';

const LIST_NAMES = Object.keys(RECORD_RULES) as RecordListName[];

/** In any record, a field of this name holds the `id` of a record in the given list. */
const REFERENCE_FIELDS = {
  carId: 'cars',
  seriesId: 'costSeries',
  entryId: 'entries',
  documentId: 'documents',
  replacedById: 'documents',
} as const;

/** `location` is the JSON path of `value`, empty for the root. Unknown fields are ignored. */
export function validateFields<Row>(
  value: unknown,
  fields: FieldValidators<Row>,
  location: string,
): Row {
  if (!isObject(value)) throw new BackupError('invalidRecord', location);
  for (const field in fields) {
    if (!fields[field](value[field]))
      throw new BackupError('invalidRecord', location ? `${location}.${field}` : field);
  }
  return value as Row;
}

function assertUniqueKey<Row>(
  listName: string,
  rows: Row[],
  keyFields: (keyof Row & string)[],
): void {
  const keys = new Set<string>();
  rows.forEach((row, index) => {
    const key = JSON.stringify(keyFields.map((field) => row[field]));
    if (keys.has(key))
      throw new BackupError('invalidRecord', `${listName}[${index}].${keyFields.at(-1)}`);
    keys.add(key);
  });
}

function validateList<Name extends RecordListName>(listName: Name, values: unknown[]): void {
  const { fields, uniqueKeys, constraints } = RECORD_RULES[listName];
  const rows = values.map((value, index) => {
    const location = `${listName}[${index}]`;
    const row = validateFields<BackupRecords[Name][number]>(value, fields, location);
    for (const field in constraints) {
      if (!constraints[field as keyof typeof row]?.(row))
        throw new BackupError('invalidRecord', `${location}.${field}`);
    }
    return row;
  });
  for (const keyFields of uniqueKeys) assertUniqueKey(listName, rows, keyFields);
}

function assertReferencesExist(records: BackupRecords): void {
  for (const [field, targetListName] of Object.entries(REFERENCE_FIELDS)) {
    const targetIds = new Set<unknown>(records[targetListName].map(({ id }) => id));
    for (const listName of LIST_NAMES.filter((name) => field in RECORD_RULES[name].fields)) {
      const index = records[listName].findIndex(
        (row: unknown) => isObject(row) && row[field] !== null && !targetIds.has(row[field]),
      );
      if (index !== -1) throw new BackupError('invalidRecord', `${listName}[${index}].${field}`);
    }
  }
}

/** Checks the count, fields, unique keys and references of a backup's `records`. Throws `BackupError`. */
export function validateRecords(value: unknown): BackupRecords {
  if (!isObject(value)) throw new BackupError('invalidRecord', 'records');
  let recordCount = 0;
  for (const listName of LIST_NAMES) {
    const list = value[listName];
    if (!Array.isArray(list)) throw new BackupError('invalidRecord', listName);
    recordCount += list.length;
    if (recordCount > MAX_BACKUP_RECORD_COUNT) throw new BackupError('tooManyRecords');
    validateList(listName, list);
  }
  const records = value as unknown as BackupRecords;
  assertReferencesExist(records);
  return records;
}
