import { createDocument } from '@/tests/support/documents';
import { createLeaseProfile } from '@/tests/support/profiles';
import type { Car } from '../cars/car';
import { buildDocumentList, type DocumentWithFiles } from './documentList';

const CAR = createLeaseProfile({ odometer: 0 }).car;
const ARCHIVED_CAR = { ...CAR, id: 'archived', archived: true };

function describeItems(cars: Car[], documents: DocumentWithFiles[]): string[] {
  return buildDocumentList(cars, documents, '2027-01-08').map((item) =>
    item.type === 'document'
      ? `${item.status} ${item.document.expiresAt}`
      : `${item.type} ${item.car.id}`,
  );
}

describe('buildDocumentList', () => {
  it('orders documents by urgency, then the replaced ones newest first', () => {
    const documents = [
      createDocument({ expiresAt: '2025-05-14' }),
      createDocument({ expiresAt: '2026-05-14' }),
      createDocument({ kind: 'registration', expiresAt: null }),
      createDocument({ kind: 'other', expiresAt: '2027-09-01' }),
      createDocument({ expiresAt: '2027-05-14' }),
      createDocument({ kind: 'inspection', expiresAt: '2027-01-26' }),
      createDocument({ kind: 'other', expiresAt: '2027-01-07' }),
    ];

    expect(describeItems([CAR], documents)).toEqual([
      'carHeading car',
      'expired 2027-01-07',
      'expiring 2027-01-26',
      'valid 2027-05-14',
      'valid 2027-09-01',
      'noExpiry null',
      'replaced 2026-05-14',
      'replaced 2025-05-14',
    ]);
  });

  it('prompts for the first document of an active car only', () => {
    expect(describeItems([ARCHIVED_CAR, CAR], [])).toEqual(['carHeading car', 'addPrompt car']);
  });

  it('lists the documents of an archived car last', () => {
    const documents = [createDocument({ carId: 'archived' })];

    expect(describeItems([ARCHIVED_CAR, CAR], documents).slice(-2)).toEqual([
      'carHeading archived',
      'valid 2027-05-14',
    ]);
  });
});
