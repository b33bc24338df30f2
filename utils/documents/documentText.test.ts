import { createI18n } from '@/locales/i18n';
import { createDocument } from '@/tests/support/documents';
import { describeDocumentCounts, formatDocumentSubject } from './documentText';

const { t } = createI18n('en');

it.each([
  [{ kind: 'insurance' }, 'Golf', 'Golf insurance'],
  [{ kind: 'other', title: 'Road tax' }, 'Golf', 'Road tax for Golf'],
  [{ kind: 'licence' }, null, 'Your driving licence'],
  [{ kind: 'other', title: 'Blue Badge' }, null, 'Blue Badge'],
] as const)('names %j of the car %s as "%s"', (document, carName, expectedSubject) => {
  expect(formatDocumentSubject(document, carName, t)).toBe(expectedSubject);
});

it.each([
  [{ expiresAt: null }, '2 stored, all valid'],
  [{ expiresAt: '2026-05-14' }, '2 stored, 1 expired, 1 valid'],
  [{ expiresAt: '2026-05-14', replacedById: 'successor' }, '2 stored, 1 valid, 1 replaced'],
  [{ isRetired: true }, '2 stored, 1 valid, 1 not needed'],
])('counts a valid document and %j as "%s"', (overrides, expectedText) => {
  const documents = [createDocument(), createDocument(overrides)];

  expect(describeDocumentCounts(documents, '2027-01-08', t)).toBe(expectedText);
});
