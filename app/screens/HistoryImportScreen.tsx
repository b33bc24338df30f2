import type { ReactNode } from 'react';
import { DraftSteps } from '@/components/historyImport/DraftSteps';
import { FailureStep } from '@/components/historyImport/FailureStep';
import { ReadingStep } from '@/components/historyImport/ReadingStep';
import { ResultStep } from '@/components/historyImport/ResultStep';
import { StartStep } from '@/components/historyImport/StartStep';
import { useHistoryImport } from '@/hooks/historyImport/useHistoryImport';
import type { StackScreenProps } from '../navigation/routes';

export function HistoryImportScreen({ route }: StackScreenProps<'HistoryImport'>): ReactNode {
  const { state, progress, isPicking, resetImport, ...actions } = useHistoryImport(
    route.params?.file,
  );
  const { pickFile } = actions;

  switch (state.kind) {
    case 'start':
      return <StartStep isPicking={isPicking} onPickFile={pickFile} />;
    case 'reading':
      return (
        <ReadingStep fileName={state.fileName} progress={progress ?? 0} onCancel={resetImport} />
      );
    case 'draft':
      return (
        <DraftSteps draft={state.draft} isBusy={isPicking || progress !== null} actions={actions} />
      );
    case 'result':
      return (
        <ResultStep
          draft={state.draft}
          result={state.result}
          onPickFile={pickFile}
          onUndone={resetImport}
        />
      );
    case 'failure':
      return (
        <FailureStep
          fileName={state.fileName}
          error={state.error}
          isPicking={isPicking}
          onPickFile={pickFile}
        />
      );
  }
}
