import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CarDocument } from '@/domain/documents/document';
import { canReplaceDocument } from '@/domain/documents/replacement';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { useFormatters } from '@/hooks/useFormatters';
import { describeDocument } from '@/utils/documents/documentText';
import { NoticeBanner } from '../../common/NoticeBanner';

interface ReplacementNoticeProps {
  form: DocumentForm;
  predecessor: CarDocument;
}

export function ReplacementNotice({ form, predecessor }: ReplacementNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [carId, kind] = useWatch({ control: form.control, name: ['carId', 'kind'] });
  const document = describeDocument(predecessor, t, useFormatters());
  if (canReplaceDocument({ carId, kind }, predecessor))
    return (
      <NoticeBanner
        tone="success"
        icon="swap-horizontal"
        message={t('documentEditor.replaces', { document })}
      />
    );
  return <NoticeBanner tone="warning" message={t('documentEditor.cannotReplace', { document })} />;
}
