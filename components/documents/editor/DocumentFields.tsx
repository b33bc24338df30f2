import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { DocumentFormSource } from '@/database/views/documentFormSource';
import { DOCUMENT_KINDS, suggestExpiryDate, type DocumentKind } from '@/domain/documents/document';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { listCarOptions } from '../../cars/carOptions';
import { PillSelector } from '../../common/PillSelector';
import { RowGroup } from '../../common/rows/RowGroup';
import { SectionTitle } from '../../common/SectionTitle';
import { SelectRow } from '../../common/rows/SelectRow';
import { ExpiryRow } from './ExpiryRow';

interface DocumentFieldsProps {
  form: DocumentForm;
  source: DocumentFormSource;
}

export function DocumentFields({ form, source }: DocumentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { cars, defaultCarId, predecessor, storedDocument } = source;
  const kind = useFormField(form, 'kind');
  const owner = useFormField(form, 'carId');
  const expiry = useFormField(form, 'expiresAt');
  const [isOwnerChosen, setIsOwnerChosen] = useState(
    storedDocument !== null || predecessor !== null,
  );

  function selectKind(nextKind: DocumentKind): void {
    kind.onChange(nextKind);
    if (!isOwnerChosen) owner.onChange(nextKind === 'licence' ? null : defaultCarId);
  }

  function selectOwner(carId: string | null): void {
    owner.onChange(carId);
    setIsOwnerChosen(true);
  }

  return (
    <>
      <SectionTitle title={t('documentEditor.kind')} />
      <PillSelector
        label={t('documentEditor.kind')}
        options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`documentKinds.${value}`) }))}
        value={kind.value}
        onChange={selectKind}
      />
      <RowGroup>
        <SelectRow
          icon={owner.value === null ? 'person' : 'car-sport'}
          title={t('documentEditor.owner')}
          options={[{ value: null, label: t('documents.me') }, ...listCarOptions(cars)]}
          value={owner.value}
          onChange={selectOwner}
        />
        <ExpiryRow
          {...expiry}
          suggestedDate={suggestExpiryDate(predecessor?.expiresAt ?? null, today)}
        />
      </RowGroup>
    </>
  );
}
