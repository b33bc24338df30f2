import { createDocument } from '@/tests/support/documents';
import { createLeaseProfile } from '@/tests/support/profiles';
import type { Car } from '../cars/car';
import { buildDocumentList, type DocumentWithFiles } from './documentList';

const CAR = createLeaseProfile({ odometer: 0 }).car;
const ARCHIVED_CAR = { ...CAR, id: 'archived', archived: true };

function describeItems(cars: Car[], documents: DocumentWithFiles[], isExpanded = false): string[] {
  return buildDocumentList(cars, documents, '2027-01-08', isExpanded).map((item) => {
    if (item.type === 'document') return `${item.status} ${item.document.expiresAt}`;
    if (item.type === 'archiveToggle') return `archiveToggle ${item.documentCount}`;
    return `${item.type} ${item.car?.id ?? 'driver'}`;
  });
}

it('orders the documents of a car by urgency', () => {
  const documents = [null, '2027-09-01', '2027-01-26', '2027-01-07'].map((expiresAt) =>
    createDocument({ expiresAt }),
  );

  expect(describeItems([CAR], documents)).toEqual([
    'heading car',
    'expired 2027-01-07',
    'expiring 2027-01-26',
    'valid 2027-09-01',
    'noExpiry null',
  ]);
});

it("lists the driver's documents first", () => {
  const documents = [createDocument(), createDocument({ carId: null, expiresAt: '2030-01-01' })];

  expect(describeItems([CAR], documents).slice(0, 2)).toEqual([
    'heading driver',
    'valid 2030-01-01',
  ]);
});

it('prompts for the first document of an active car only', () => {
  expect(describeItems([ARCHIVED_CAR, CAR], [])).toEqual(['heading car', 'addPrompt car']);
});

describe('with a replaced document, a retired one and one of an archived car', () => {
  const cars = [ARCHIVED_CAR, CAR];
  const documents = [
    createDocument({ expiresAt: '2025-05-14', replacedById: 'successor' }),
    createDocument({ expiresAt: '2026-05-14', isRetired: true }),
    createDocument({ expiresAt: '2024-05-14', carId: 'archived' }),
  ];

  it('collapses them at the end', () => {
    expect(describeItems(cars, documents)).toEqual([
      'heading car',
      'addPrompt car',
      'archiveToggle 3',
    ]);
  });

  it('expands them by owner, latest expiry first', () => {
    expect(describeItems(cars, documents, true).slice(3)).toEqual([
      'heading car',
      'retired 2026-05-14',
      'replaced 2025-05-14',
      'heading archived',
      'expired 2024-05-14',
    ]);
  });
});
