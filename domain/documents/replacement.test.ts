import { createDocument } from '@/tests/support/documents';
import type { CarDocument } from './document';
import { canReplaceDocument, findPossibleSuccessor, listSimilarDocuments } from './replacement';

it.each<[boolean, Partial<CarDocument>]>([
  [true, {}],
  [true, { carId: null }],
  [true, { kind: 'other' }],
  [false, { carId: 'van' }],
  [false, { kind: 'inspection' }],
])("canReplaceDocument is %s for a car's insurance and a successor with %j", (expected, fields) => {
  expect(canReplaceDocument(createDocument(fields), createDocument())).toBe(expected);
});

it.each([
  ['parking permit', 1],
  ['Warranty', 0],
])(
  'finds "%s" similar to "Parking permit", both of kind "other", %i times',
  (title, expectedCount) => {
    const permit = createDocument({ kind: 'other', title: 'Parking permit' });

    expect(listSimilarDocuments({ ...permit, title }, [permit])).toHaveLength(expectedCount);
  },
);

it('does not offer a later policy with another title as the successor', () => {
  const gapCover = createDocument({ title: 'GAP cover', expiresAt: '2029-01-08' });

  expect(findPossibleSuccessor(createDocument(), [gapCover])).toBeNull();
});
