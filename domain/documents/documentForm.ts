import type { ParseKeys } from 'i18next';
import { array, mixed, object, string, type InferType } from 'yup';
import type { Attachment } from './attachment';
import { DOCUMENT_KINDS } from './document';
import type { DocumentWithFiles } from './documentList';
import { createOptionalField, validateNote } from '../formFields';

export const documentFormSchema = object({
  carId: string().required(),
  kind: string().oneOf(DOCUMENT_KINDS).required(),
  expiresAt: string().defined(),
  note: createOptionalField(validateNote),
  files: array(mixed<Attachment>().required())
    .required()
    .when('expiresAt', {
      is: '',
      then: (files) => files.min(1, 'documentEditor.contentRequired' satisfies ParseKeys),
    }),
});

export type DocumentFormValues = InferType<typeof documentFormSchema>;

/** The fields that the Document Editor writes. */
export type DocumentDraft = Pick<
  DocumentWithFiles,
  'carId' | 'kind' | 'expiresAt' | 'note' | 'files'
>;

export function parseDocumentForm(values: DocumentFormValues): DocumentDraft {
  return { ...values, expiresAt: values.expiresAt || null, note: values.note || null };
}
