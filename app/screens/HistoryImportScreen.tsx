import type { ReactNode } from 'react';
import { FailureStep } from '@/components/historyImport/FailureStep';
import { MappingStep } from '@/components/historyImport/MappingStep';
import { PreviewStep } from '@/components/historyImport/PreviewStep';
import { ReadingStep } from '@/components/historyImport/ReadingStep';
import { ResultStep } from '@/components/historyImport/ResultStep';
import { StartStep } from '@/components/historyImport/StartStep';
import { useHistoryImport } from '@/hooks/historyImport/useHistoryImport';

export function HistoryImportScreen(): ReactNode {
  const { step, readProgress, pickFile, cancelRead, editColumns, changeChoices, saveImport } =
    useHistoryImport();

  switch (step.kind) {
    case 'start':
      if (readProgress) return <ReadingStep {...readProgress} onCancel={cancelRead} />;
      return <StartStep onPickFile={pickFile} />;
    case 'mapping':
      return (
        <MappingStep
          draft={step.draft}
          isReading={readProgress !== null}
          onConfirm={(columns) => changeChoices(step.draft, { overrides: { columns } })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          // The form's fields belong to one list of cars.
          key={JSON.stringify(step.draft.history.cars.map(({ name }) => name))}
          draft={step.draft}
          isReading={readProgress !== null}
          onChangeChoices={(changes) => changeChoices(step.draft, changes)}
          onEditColumns={() => editColumns(step.draft)}
          onPickFile={pickFile}
          onSave={(newCars) => saveImport(step.draft, newCars)}
        />
      );
    case 'result':
      return (
        <ResultStep
          draft={step.draft}
          newCars={step.newCars}
          carIds={step.carIds}
          onPickFile={pickFile}
        />
      );
    case 'failure':
      return <FailureStep fileName={step.fileName} error={step.error} onPickFile={pickFile} />;
  }
}
