import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryFileError } from '@/domain/historyImport/historyFileError';
import { getRootErrorMessage } from '@/utils/errorMessage';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { NoticeBanner } from '../common/NoticeBanner';
import { StepFrame } from './StepFrame';

interface FailureStepProps {
  fileName: string;
  error: unknown;
  onPickFile: () => void;
}

export function FailureStep({ fileName, error, onPickFile }: FailureStepProps): ReactNode {
  const { t } = useTranslation();
  const fileError = error instanceof HistoryFileError ? error : undefined;
  const code = fileError?.code ?? 'unexpected';
  const title = t(`historyImport.failures.${code}.title`);
  const message = t(`historyImport.failures.${code}.message`, {
    line: fileError?.line,
    cause: getRootErrorMessage(error),
  });
  return (
    <StepFrame
      announcement={title}
      footer={
        <ActionButton
          label={t('historyImport.pickOtherFile')}
          icon="folder-open"
          onPress={onPickFile}
        />
      }
    >
      <EmptyState icon={code === 'workbook' ? 'grid' : 'warning'} title={title} message={message}>
        <NoticeBanner icon="document-text" message={fileName} />
        <NoticeBanner tone="success" icon="shield-checkmark" message={t('errors.readMessage')} />
      </EmptyState>
    </StepFrame>
  );
}
