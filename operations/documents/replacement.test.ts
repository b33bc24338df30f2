import { requireDocument, selectDocuments } from '@/database/documents';
import { selectDocumentFormSource } from '@/database/views/documentFormSource';
import { selectGlance } from '@/database/views/glance';
import { seedDocument } from '@/dev/scenarios/seedDocument';
import { DOCUMENT_KINDS, getDocumentStatus } from '@/domain/documents/document';
import { createTestCar } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';
import { reactivateDocument, replaceDocument, retireDocument } from './changeDocumentState';
import { deleteDocument } from './deleteDocument';
import { saveDocument } from './saveDocument';

let context: TestContext;
let carId: string;
let policyId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context);
  policyId = await seedDocument(context, carId, {
    title: 'Motor policy',
    provider: 'Aviva',
    expiresAt: '2027-07-31',
  });
});

function readStatus(documentId: string): string {
  return getDocumentStatus(requireDocument(context.database, documentId), '2027-01-08');
}

it('warns about a policy although later GAP cover is stored', async () => {
  await seedDocument(context, carId, { title: 'GAP cover', expiresAt: '2029-01-08' });

  expect(selectGlance(context.database, '2027-07-30').attentionItem).toMatchObject({
    rule: 'documentExpiring',
    document: { id: policyId },
  });
});

it('starts a replacement with the old details and a date one year later', () => {
  const { draft } = selectDocumentFormSource(
    context.database,
    { predecessorId: policyId },
    '2027-07-20',
  );

  expect(draft).toMatchObject({
    title: 'Motor policy',
    provider: 'Aviva',
    expiresAt: '2028-07-31',
  });
});

it.each(DOCUMENT_KINDS)(
  'clears an expired %s from Home with an undated replacement',
  async (kind) => {
    const predecessorId = await seedDocument(context, carId, { kind, expiresAt: '2027-01-07' });

    await seedDocument(context, carId, { kind, predecessorId });

    expect(selectGlance(context.database, '2027-01-08').attentionItem).toBeNull();
  },
);

it('refuses a replacement for another car and stores nothing', async () => {
  const vanId = createTestCar(context, { name: 'Van' });

  await expect(seedDocument(context, vanId, { predecessorId: policyId })).rejects.toThrow(
    'cannot replace',
  );

  expect(selectDocuments(context.database)).toHaveLength(1);
});

it('retires a document without a successor', () => {
  retireDocument(context, policyId);

  expect(readStatus(policyId)).toBe('retired');
});

describe('a replaced document', () => {
  let successorId: string;

  beforeEach(async () => {
    successorId = await seedDocument(context, carId, { predecessorId: policyId });
  });

  it('is in force again when reactivated', () => {
    reactivateDocument(context, policyId);

    expect(readStatus(policyId)).toBe('valid');
  });

  it('is in force again when its successor is deleted', async () => {
    await deleteDocument(context, successorId);

    expect(readStatus(policyId)).toBe('valid');
  });

  it('passes to the latest document when the one between them is deleted', async () => {
    const latestId = await seedDocument(context, carId, { predecessorId: successorId });

    await deleteDocument(context, successorId);

    expect(requireDocument(context.database, policyId).replacedById).toBe(latestId);
  });

  it('is in force again when its successor moves to another car', async () => {
    const successor = requireDocument(context.database, successorId);

    await saveDocument(context, { ...successor, carId: createTestCar(context) }, successorId);

    expect(readStatus(policyId)).toBe('valid');
  });

  it('stays replaced when it is edited', async () => {
    await saveDocument(
      context,
      { carId, kind: 'insurance', expiresAt: '2027-07-31', note: 'Old', files: [] },
      policyId,
    );

    expect(readStatus(policyId)).toBe('replaced');
  });

  it('cannot replace its own successor', () => {
    expect(() => replaceDocument(context, successorId, policyId)).toThrow('cannot replace');
  });

  it("is deleted with its car, unlike the driver's licence", async () => {
    await seedDocument(context, null, { kind: 'licence' });

    await deleteCar(context, carId);

    expect(selectDocuments(context.database)).toMatchObject([{ kind: 'licence' }]);
  });
});
