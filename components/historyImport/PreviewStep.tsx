import { useMemo, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { summarizePlan } from '@/domain/historyImport/importSummary';
import type { NewCarFormValues } from '@/domain/historyImport/newCarForm';
import { useCountText } from '@/hooks/historyImport/useCountText';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { ActionButton } from '../common/ActionButton';
import { SectionTitle } from '../common/SectionTitle';
import { FileOptionRows } from './FileOptionRows';
import { FirstRows } from './FirstRows';
import type { AnswerHandler, StepName } from './importSteps';
import { RowIssueSections } from './RowIssueSections';
import { StepFrame } from './StepFrame';
import { StepProgress } from './StepHeading';
import { SummaryCard } from './SummaryCard';
import { TargetCarFields } from './TargetCarFields';

interface PreviewStepProps {
  draft: ImportDraft;
  form: UseFormReturn<NewCarFormValues>;
  isBusy: boolean;
  onAnswer: AnswerHandler;
  onChangeTarget: (carName: string, carId: string | null) => void;
  onShowStep: (step: StepName) => void;
  onPickFile: () => void;
  onImport: () => void;
}

export function PreviewStep({
  draft,
  form,
  isBusy,
  onAnswer,
  onChangeTarget,
  onShowStep,
  onPickFile,
  onImport,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const describeCount = useCountText();
  const { history, plan } = draft;
  const summary = useMemo(() => summarizePlan(plan), [plan]);
  const openCount = history.unresolvedQuestions.length;

  function getStatusText(): string {
    if (openCount > 0) return describeCount('openQuestions', openCount);
    return t(summary ? 'historyImport.ready' : 'historyImport.nothingToAdd');
  }

  function getImportLabel(): string {
    if (summary?.entryCount) return describeCount('importEntries', summary.entryCount);
    return summary?.readingCount
      ? describeCount('importReadings', summary.readingCount)
      : t('historyImport.import');
  }

  const footer =
    summary || openCount > 0 ? (
      <ActionButton
        label={getImportLabel()}
        isBusy={isBusy}
        isDisabled={openCount > 0}
        onPress={onImport}
      />
    ) : (
      <ActionButton
        label={t('historyImport.pickOtherFile')}
        icon="folder-open"
        isBusy={isBusy}
        onPress={onPickFile}
      />
    );
  return (
    <StepFrame announcement={getStatusText()} footer={footer}>
      <StepProgress step="preview" />
      <SummaryCard overline={getStatusText()} draft={draft} summary={summary} />
      <FileOptionRows history={history} onAnswer={onAnswer} onShowStep={onShowStep} />
      {history.cars.length > 0 ? (
        <SectionTitle title={t('historyImport.carSection', { count: history.cars.length })} />
      ) : null}
      {history.cars.map((car) => (
        <TargetCarFields
          key={car.name}
          form={form}
          car={car}
          plan={plan}
          onChangeTarget={(carId) => onChangeTarget(car.name, carId)}
        />
      ))}
      {summary ? <FirstRows summary={summary} /> : null}
      <RowIssueSections draft={draft} />
    </StepFrame>
  );
}
