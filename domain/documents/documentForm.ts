import type { ParseKeys } from 'i18next';
import { array, mixed, object, string, type InferType, type StringSchema } from 'yup';
import { createOptionalField, validateNote, type TextValidator } from '../formFields';
import type { Attachment } from './attachment';
import {
  DOCUMENT_KINDS,
  isPolicyKind,
  MAX_DOCUMENT_TEXT_LENGTH,
  POLICY_FIELDS,
  type CarDocument,
  type DocumentKind,
  type PolicyField,
} from './document';
import type { DocumentWithFiles } from './documentList';
import { parsePhoneNumber } from './phoneNumber';

const validateShortText: TextValidator = (text) =>
  text.length > MAX_DOCUMENT_TEXT_LENGTH ? 'documentEditor.textTooLong' : null;
const validatePhoneNumber: TextValidator = (text) =>
  validateShortText(text) ?? (parsePhoneNumber(text) ? null : 'documentEditor.phoneInvalid');

/** Validates only for a kind that shows the field, so that a hidden field never blocks a save. */
function createPolicyField(validateText: TextValidator): StringSchema<string> {
  return string()
    .defined()
    .when('kind', ([kind], schema) =>
      isPolicyKind(kind as DocumentKind) ? createOptionalField(validateText) : schema,
    );
}

type DetailValues = Pick<CarDocument, 'kind' | 'expiresAt' | PolicyField>;

function hasDateOrPolicyDetail(values: DetailValues): boolean {
  if (values.expiresAt) return true;
  return isPolicyKind(values.kind) && POLICY_FIELDS.some((field) => values[field]);
}

export const documentFormSchema = object({
  carId: string().defined().nullable(),
  kind: string().oneOf(DOCUMENT_KINDS).required(),
  title: createOptionalField(validateShortText),
  expiresAt: string().defined(),
  provider: createPolicyField(validateShortText),
  policyNumber: createPolicyField(validateShortText),
  assistancePhone: createPolicyField(validatePhoneNumber),
  note: createOptionalField(validateNote),
  files: array(mixed<Attachment>().required())
    .required()
    .test(
      'has-content',
      'documentEditor.contentRequired' satisfies ParseKeys,
      (files, { parent }) => files.length > 0 || hasDateOrPolicyDetail(parent as DetailValues),
    ),
});

export type DocumentFormValues = InferType<typeof documentFormSchema>;

/** The fields that the Document Editor writes. */
export interface DocumentDraft
  extends
    Pick<DocumentWithFiles, 'carId' | 'kind' | 'expiresAt' | 'note' | 'files'>,
    Partial<Pick<CarDocument, 'title' | PolicyField>> {
  /** The document that this one replaces. */
  predecessorId?: string;
}

export function createDocumentFormValues(draft: DocumentDraft): DocumentFormValues {
  return {
    carId: draft.carId,
    kind: draft.kind,
    title: draft.title ?? '',
    expiresAt: draft.expiresAt ?? '',
    provider: draft.provider ?? '',
    policyNumber: draft.policyNumber ?? '',
    assistancePhone: draft.assistancePhone ?? '',
    note: draft.note ?? '',
    files: draft.files,
  };
}

export function parseDocumentForm(values: DocumentFormValues): DocumentDraft {
  const parsePolicyField = (field: PolicyField): string | null =>
    isPolicyKind(values.kind) ? values[field] || null : null;
  return {
    ...values,
    title: values.title || null,
    expiresAt: values.expiresAt || null,
    provider: parsePolicyField('provider'),
    policyNumber: parsePolicyField('policyNumber'),
    assistancePhone: parsePolicyField('assistancePhone'),
    note: values.note || null,
  };
}
