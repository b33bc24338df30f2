import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { Car } from '@/domain/cars/car';
import {
  DOCUMENT_KINDS,
  findCurrentDocument,
  suggestExpiryDate,
  type CarDocument,
} from '@/domain/documents/document';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { listCarOptions } from '../../cars/carOptions';
import { FormTextField } from '../../common/forms/FormTextField';
import { PillSelector } from '../../common/PillSelector';
import { RowGroup } from '../../common/rows/RowGroup';
import { SectionTitle } from '../../common/SectionTitle';
import { SelectRow } from '../../common/rows/SelectRow';
import { ExpiryRow } from './ExpiryRow';
import { ReplacementNotice } from './ReplacementNotice';

interface DocumentFieldsProps {
  form: DocumentForm;
  cars: Car[];
  /** Every stored document except the one being edited. */
  otherDocuments: CarDocument[];
}

export function DocumentFields({ form, cars, otherDocuments }: DocumentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const kindField = useFormField(form, 'kind');
  const carField = useFormField(form, 'carId');
  const { value: expiresAt, onChange: setExpiresAt } = useFormField(form, 'expiresAt');
  const currentDocument = findCurrentDocument(
    { carId: carField.value, kind: kindField.value },
    otherDocuments,
  );
  const currentExpiresAt = currentDocument?.expiresAt ?? null;

  return (
    <>
      <SectionTitle title={t('documentEditor.kind')} />
      <PillSelector
        label={t('documentEditor.kind')}
        options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`documentKinds.${value}`) }))}
        {...kindField}
      />
      <RowGroup>
        <SelectRow
          icon="car-sport"
          title={t('common.car')}
          options={listCarOptions(cars)}
          {...carField}
        />
        <ExpiryRow
          value={expiresAt}
          suggestedDate={suggestExpiryDate(currentExpiresAt, today)}
          onChange={setExpiresAt}
        />
      </RowGroup>
      <FormTextField form={form} name="note" label={t('common.note')} multiline />
      {currentExpiresAt ? (
        <ReplacementNotice
          kind={kindField.value}
          expiresAt={expiresAt}
          currentExpiresAt={currentExpiresAt}
        />
      ) : null}
    </>
  );
}
