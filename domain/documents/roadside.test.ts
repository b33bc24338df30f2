import { createDocument } from '@/tests/support/documents';
import type { CarDocument } from './document';
import { findAssistance, findRoadsideDocuments, type Policy } from './roadside';

const TODAY = '2027-01-08';

function findDocuments(documentsById: Record<string, Partial<CarDocument>>) {
  const documents = Object.entries(documentsById).map(([id, fields]) =>
    createDocument({ id, ...fields }),
  );
  return findRoadsideDocuments('car', documents, TODAY);
}

function listPolicyIds(documentsById: Record<string, Partial<CarDocument>>): string[] {
  return findDocuments(documentsById).policies.map(({ id }) => id);
}

it('orders policies by earliest unexpired, then undated, then expired', () => {
  expect(
    listPolicyIds({
      expired: { expiresAt: '2027-01-07' },
      undated: { expiresAt: null },
      gap: { expiresAt: '2029-01-08' },
      motor: { expiresAt: TODAY },
    }),
  ).toEqual(['motor', 'gap', 'undated', 'expired']);
});

it('opens on a renewed policy until it expires', () => {
  expect(
    listPolicyIds({
      renewal: { expiresAt: '2028-01-08' },
      old: { expiresAt: TODAY, replacedById: 'renewal' },
    }),
  ).toEqual(['old', 'renewal']);
});

it.each([
  ['renewed and expired', { expiresAt: '2027-01-07', replacedById: 'renewal' }],
  ['renewed and undated', { expiresAt: null, replacedById: 'renewal' }],
  ['retired', { isRetired: true }],
  ['for another car', { carId: 'van' }],
])('omits a policy that is %s', (_description, policy) => {
  expect(listPolicyIds({ policy })).toEqual([]);
});

it("lists the driver's breakdown cover after the insurance", () => {
  expect(
    listPolicyIds({ club: { carId: null, kind: 'breakdown', expiresAt: TODAY }, motor: {} }),
  ).toEqual(['motor', 'club']);
});

it('shows a new licence as soon as it replaces the old one', () => {
  const { licence } = findDocuments({
    old: { carId: null, kind: 'licence', replacedById: 'renewal' },
    renewal: { carId: null, kind: 'licence', expiresAt: '2037-05-14' },
  });

  expect(licence?.id).toBe('renewal');
});

describe('findAssistance', () => {
  const createPolicy = (fields: Partial<CarDocument>): Policy => ({
    ...createDocument(fields),
    kind: 'insurance',
  });

  it.each([
    ['900 111', TODAY, '900111'],
    [null, TODAY, '900222'],
    [null, '2027-01-07', undefined],
  ])(
    'with the selected number %s and another policy until %s, dials %s',
    (assistancePhone, expiresAt, expectedDigits) => {
      const otherPolicy = createPolicy({ assistancePhone: '900 222', expiresAt });

      const assistance = findAssistance(createPolicy({ assistancePhone }), [otherPolicy], TODAY);

      expect(assistance?.phoneNumber.digits).toBe(expectedDigits);
    },
  );
});
