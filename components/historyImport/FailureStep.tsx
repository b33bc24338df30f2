import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryFileError } from '@/domain/historyImport/historyFileError';
import { getRootErrorMessage } from '@/utils/errors';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';
import { ListRow } from '../common/rows/ListRow';
import { NoticeBanner } from '../common/NoticeBanner';
import { RowGroup } from '../common/rows/RowGroup';
import { StepFrame } from './StepFrame';

const SPREADSHEET_APPS = ['excel', 'googleSheets', 'numbers'] as const;

interface FailureStepProps {
  fileName: string;
  error: unknown;
  isPicking: boolean;
  onPickFile: () => void;
}

export function FailureStep({
  fileName,
  error,
  isPicking,
  onPickFile,
}: FailureStepProps): ReactNode {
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
          isBusy={isPicking}
          onPress={onPickFile}
        />
      }
    >
      {code === 'workbook' ? (
        <>
          <EmptyState icon="grid" title={title} message={message} />
          <RowGroup>
            {SPREADSHEET_APPS.map((app) => (
              <ListRow
                key={app}
                icon="grid"
                tint="green"
                title={t(`historyImport.csvSteps.${app}.name`)}
                subtitle={t(`historyImport.csvSteps.${app}.steps`)}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState icon="warning" title={title} message={message}>
          <NoticeBanner icon="document-text" message={fileName} />
          <NoticeBanner tone="success" icon="shield-checkmark" message={t('errors.readMessage')} />
        </EmptyState>
      )}
    </StepFrame>
  );
}
