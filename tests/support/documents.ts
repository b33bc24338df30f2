import type { DocumentWithFiles } from '@/domain/documents/documentList';

/** An insurance of the car with ID `car`. It is not stored. */
export function createDocument(overrides: Partial<DocumentWithFiles> = {}): DocumentWithFiles {
  return {
    id: 'document',
    carId: 'car',
    kind: 'insurance',
    expiresAt: '2027-05-14',
    note: null,
    addedAt: '2026-01-08',
    title: null,
    provider: null,
    policyNumber: null,
    assistancePhone: null,
    replacedById: null,
    isRetired: false,
    files: [],
    ...overrides,
  };
}
