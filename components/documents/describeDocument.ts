import type { TFunction } from 'i18next';
import type { Attachment } from '@/domain/documents/attachment';
import type { CarDocument } from '@/domain/documents/document';
import { joinDetails } from '@/utils/text';

const MAX_TITLE_LENGTH = 40;

/** A document of kind `other` is titled by the first line of its note. */
export function getDocumentTitle({ kind, note }: CarDocument, t: TFunction): string {
  const firstLine = note?.split('\n')[0];
  if (kind !== 'other' || !firstLine) return t(`documentKinds.${kind}`);
  const characters = Array.from(firstLine);
  if (characters.length <= MAX_TITLE_LENGTH) return firstLine;
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`;
}

export function describeFiles(files: Attachment[], t: TFunction): string {
  const pdfCount = files.filter(({ mime }) => mime === 'application/pdf').length;
  const photoCount = files.length - pdfCount;
  return joinDetails(
    photoCount > 0 && t('documents.photoCount', { count: photoCount }),
    pdfCount > 0 && t('documents.pdfCount', { count: pdfCount }),
  );
}
