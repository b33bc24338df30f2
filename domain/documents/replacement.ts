import { normalizeSearchText } from '../searchText';
import { compareExpiries, isDocumentActive, type CarDocument } from './document';

type DocumentIdentity = Pick<CarDocument, 'carId' | 'kind'> & { title?: string | null };

/**
 * A successor has the owner and kind of its predecessor. It may also have been refiled: under the
 * driver, or to or from the kind `other`.
 */
export function canReplaceDocument(
  successor: DocumentIdentity,
  predecessor: DocumentIdentity,
): boolean {
  const hasValidOwner = successor.carId === predecessor.carId || successor.carId === null;
  const hasValidKind =
    successor.kind === predecessor.kind ||
    successor.kind === 'other' ||
    predecessor.kind === 'other';
  return hasValidOwner && hasValidKind;
}

function haveSameTitle(first: DocumentIdentity, second: DocumentIdentity): boolean {
  return normalizeSearchText(first.title ?? '') === normalizeSearchText(second.title ?? '');
}

/** Documents of the kind `other` are unrelated unless they have the same title. */
function areDocumentsAlike(first: DocumentIdentity, second: DocumentIdentity): boolean {
  if (first.carId !== second.carId || first.kind !== second.kind) return false;
  return first.kind !== 'other' || haveSameTitle(first, second);
}

/** Returns the active documents of the same owner and kind, earliest expiry first. */
export function listSimilarDocuments(
  document: DocumentIdentity,
  otherDocuments: CarDocument[],
): CarDocument[] {
  return otherDocuments
    .filter((other) => isDocumentActive(other) && areDocumentsAlike(document, other))
    .sort(compareExpiries);
}

/** Returns the similar document of the same title that expires next, which may be the renewal. */
export function findPossibleSuccessor(
  document: CarDocument,
  documents: CarDocument[],
): CarDocument | null {
  const { expiresAt } = document;
  if (expiresAt === null) return null;
  const successor = listSimilarDocuments(document, documents).find(
    (other) =>
      haveSameTitle(document, other) && other.expiresAt !== null && other.expiresAt > expiresAt,
  );
  return successor ?? null;
}
