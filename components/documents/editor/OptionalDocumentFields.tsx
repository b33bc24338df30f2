import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isPolicyKind, POLICY_FIELDS, type PolicyField } from '@/domain/documents/document';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { FormTextField } from '../../common/forms/FormTextField';
import { Pill } from '../../common/Pill';
import { PillRow } from '../../common/PillRow';

interface OptionalDocumentFieldsProps {
  form: DocumentForm;
  /** Shown and focused from the start. */
  initialField?: PolicyField;
}

/** The title and the policy details are each collapsed to a pill until they have a value. */
export function OptionalDocumentFields({
  form,
  initialField,
}: OptionalDocumentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const [initialValues] = useState(() => form.getValues());
  const [isTitleRequested, setIsTitleRequested] = useState(false);
  const [requestedField, setRequestedField] = useState(initialField);
  const isTitleShown =
    isTitleRequested ||
    initialValues.title !== '' ||
    kind === 'other' ||
    form.getValues('title') !== '';
  const isPolicyExpanded =
    requestedField !== undefined || POLICY_FIELDS.some((field) => initialValues[field] !== '');
  const hasPolicyPill = isPolicyKind(kind) && !isPolicyExpanded;

  return (
    <>
      {isTitleShown ? (
        <FormTextField
          form={form}
          name="title"
          label={t('documentEditor.title')}
          autoFocus={isTitleRequested}
        />
      ) : null}
      {isPolicyKind(kind) && isPolicyExpanded ? (
        <>
          <FormTextField
            form={form}
            name="provider"
            nextField="policyNumber"
            label={t(`documents.provider.${kind}`)}
            autoFocus={requestedField === 'provider'}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            form={form}
            name="policyNumber"
            nextField="assistancePhone"
            label={t('documents.policyNumber')}
            autoFocus={requestedField === 'policyNumber'}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            form={form}
            name="assistancePhone"
            label={t('documents.assistancePhone')}
            autoFocus={requestedField === 'assistancePhone'}
            inputMode="tel"
          />
        </>
      ) : null}
      {hasPolicyPill || !isTitleShown ? (
        <PillRow>
          {isTitleShown ? null : (
            <Pill
              icon="pricetag-outline"
              label={t('documentEditor.title')}
              onPress={() => setIsTitleRequested(true)}
            />
          )}
          {hasPolicyPill ? (
            <Pill
              icon="call-outline"
              label={t('documentEditor.policyDetails')}
              onPress={() => setRequestedField('provider')}
            />
          ) : null}
        </PillRow>
      ) : null}
      <FormTextField form={form} name="note" label={t('common.note')} multiline />
    </>
  );
}
