import { createDocument } from '@/tests/support/documents';
import {
  findCurrentDocument,
  getDocumentStatus,
  isDocumentReplaced,
  suggestExpiryDate,
  type CarDocument,
} from './document';

const TODAY = '2027-01-08';

describe('getDocumentStatus', () => {
  it.each([
    ['2027-01-07', 'expired'],
    ['2027-01-08', 'expiring'],
    ['2027-02-07', 'expiring'],
    ['2027-02-08', 'valid'],
    [null, 'noExpiry'],
  ])('maps expiresAt %s to "%s" on 2027-01-08', (expiresAt, expectedStatus) => {
    expect(getDocumentStatus(createDocument({ expiresAt }), [], TODAY)).toBe(expectedStatus);
  });

  it('returns "replaced" for an expired document that has a later one', () => {
    const document = createDocument({ expiresAt: '2026-05-14' });

    expect(getDocumentStatus(document, [createDocument()], TODAY)).toBe('replaced');
  });
});

describe('isDocumentReplaced', () => {
  it.each<[string, Partial<CarDocument>]>([
    ['of another car', { carId: 'van', expiresAt: '2028-05-14' }],
    ['of another kind', { kind: 'inspection', expiresAt: '2028-05-14' }],
    ['with the same expiry', { expiresAt: '2027-05-14' }],
    ['without an expiry', { expiresAt: null }],
  ])('ignores a document %s', (_description, overrides) => {
    expect(isDocumentReplaced(createDocument(), [createDocument(overrides)])).toBe(false);
  });

  it('never replaces a document of kind "other"', () => {
    const laterDocument = createDocument({ kind: 'other', expiresAt: '2028-05-14' });

    expect(isDocumentReplaced(createDocument({ kind: 'other' }), [laterDocument])).toBe(false);
  });
});

describe('findCurrentDocument', () => {
  it('returns the document with the latest expiry', () => {
    const documents = [null, '2026-05-14', '2028-05-14', '2027-05-14'].map((expiresAt) =>
      createDocument({ expiresAt }),
    );

    const currentDocument = findCurrentDocument({ carId: 'car', kind: 'insurance' }, documents);

    expect(currentDocument?.expiresAt).toBe('2028-05-14');
  });

  it('returns null for kind "other"', () => {
    const document = createDocument({ kind: 'other' });

    expect(findCurrentDocument(document, [document])).toBeNull();
  });
});

describe('suggestExpiryDate', () => {
  it.each([
    ['2027-01-26', '2028-01-26'],
    ['2026-12-01', '2027-12-01'],
    ['2024-03-01', '2028-01-08'],
    [null, '2028-01-08'],
  ])('maps currentExpiresAt %s to %s', (currentExpiresAt, expectedDate) => {
    expect(suggestExpiryDate(currentExpiresAt, TODAY)).toBe(expectedDate);
  });
});
