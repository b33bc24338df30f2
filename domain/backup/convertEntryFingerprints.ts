import { isObject } from './fieldValidators';

/**
 * A version 2 backup without `originalEntries` identifies the entries of each import by
 * `entryFingerprints`, a list of `[id, ...]` tuples. Converts such `records` in place.
 */
export function convertEntryFingerprints(records: unknown): void {
  if (!isObject(records) || records.originalEntries || !Array.isArray(records.carImports)) return;
  records.originalEntries = [];
  for (const carImport of records.carImports.filter(isObject)) {
    if (!Array.isArray(carImport.entryFingerprints)) continue;
    const [firstEntryId = ''] = carImport.entryFingerprints.flat() as unknown[];
    carImport.entryIdPrefix = String(firstEntryId).split(':')[0];
  }
}
