import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizePlan } from '@/domain/historyImport/importSummary';
import { getNewCarKey, type NewCar } from '@/domain/historyImport/newCarForm';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { useNewCarForm } from '@/hooks/historyImport/useNewCarForm';
import type { ImportChoices } from '@/operations/historyImport/previewImport';
import { ActionButton } from '../common/ActionButton';
import { SectionTitle } from '../common/SectionTitle';
import { AssumedOptionRows } from './AssumedOptionRows';
import { FirstEntries } from './FirstEntries';
import { RowIssueSections } from './RowIssueSections';
import { SavingStep } from './SavingStep';
import { StepFrame } from './StepFrame';
import { SummaryCard } from './SummaryCard';
import { TargetCarFields } from './TargetCarFields';
import { useCountText } from '@/hooks/historyImport/useCountText';

interface PreviewStepProps {
  draft: ImportDraft;
  isReading: boolean;
  onChangeChoices: (changes: ImportChoices) => void;
  onEditColumns: () => void;
  onPickFile: () => void;
  onSave: (newCars: NewCar[]) => Promise<void>;
}

export function PreviewStep({
  draft,
  isReading,
  onChangeChoices,
  onEditColumns,
  onPickFile,
  onSave,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const describeCount = useCountText();
  const { history, plan } = draft;
  const summary = useMemo(() => summarizePlan(plan), [plan]);
  const { form, isSaving, submitNewCars } = useNewCarForm(draft, onSave);

  if (isSaving) return <SavingStep fileName={draft.fileName} entryCount={plan.entryCount} />;

  const footer = summary ? (
    <ActionButton
      label={describeCount('importEntries', plan.entryCount)}
      isBusy={isReading}
      onPress={submitNewCars}
    />
  ) : (
    <ActionButton
      label={t('historyImport.pickOtherFile')}
      icon="folder-open"
      isBusy={isReading}
      onPress={onPickFile}
    />
  );
  return (
    <StepFrame
      announcement={t(summary ? 'historyImport.ready' : 'historyImport.nothingToAdd')}
      footer={footer}
    >
      <SummaryCard draft={draft} summary={summary} />
      {history.cars.length > 0 ? (
        <SectionTitle title={t('historyImport.carSection', { count: history.cars.length })} />
      ) : null}
      {history.cars.map((car) => (
        <TargetCarFields
          key={car.name}
          form={form}
          carKey={getNewCarKey(history.cars, car)}
          car={car}
          targetCarId={plan.targetCarIds.get(car.name) ?? null}
          onChangeTarget={(carId) =>
            onChangeChoices({ targetCarIds: new Map([[car.name, carId]]) })
          }
        />
      ))}
      <AssumedOptionRows
        options={history.assumedOptions}
        onChange={(overrides) => onChangeChoices({ overrides })}
        onEditColumns={onEditColumns}
      />
      {summary ? <FirstEntries entries={summary.firstEntries} /> : null}
      <RowIssueSections draft={draft} />
    </StepFrame>
  );
}
