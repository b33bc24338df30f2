import { createDocument } from '@/tests/support/documents';
import { getDocumentStatus, suggestExpiryDate } from './document';

const TODAY = '2027-01-08';

describe('getDocumentStatus', () => {
  it.each([
    ['2027-01-07', 'expired'],
    ['2027-01-08', 'expiring'],
    ['2027-02-07', 'expiring'],
    ['2027-02-08', 'valid'],
    [null, 'noExpiry'],
  ])('maps expiresAt %s to "%s" on 2027-01-08', (expiresAt, expectedStatus) => {
    expect(getDocumentStatus(createDocument({ expiresAt }), TODAY)).toBe(expectedStatus);
  });

  it.each([
    ['replaced', { replacedById: 'successor' }],
    ['retired', { isRetired: true }],
  ])('returns "%s" for %j without an expiry', (expectedStatus, state) => {
    expect(getDocumentStatus(createDocument({ expiresAt: null, ...state }), TODAY)).toBe(
      expectedStatus,
    );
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
