import { StorageFullError } from '@/services/fileStore';
import { isStorageFullError } from './errors';

const SQLITE_FULL_ERROR = new Error('Error code 13: database or disk is full');

it.each([
  ['a file store error', true, new StorageFullError('attachments/id.jpg')],
  ['SQLITE_FULL', true, SQLITE_FULL_ERROR],
  ['a wrapped SQLITE_FULL', true, new Error('Failed query', { cause: SQLITE_FULL_ERROR })],
  ['SQLITE_IOERR', false, new Error('disk I/O error')],
])('for %s returns %s', (_description, expectedResult, error) => {
  expect(isStorageFullError(error)).toBe(expectedResult);
});
