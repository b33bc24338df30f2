import { useState, type ReactNode } from 'react';
import type { ParsedHistory } from '@/domain/historyImport/parsedHistory';
import type { Question } from '@/domain/historyImport/questions';
import type { DraftActions, ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { useNewCarForm } from '@/hooks/historyImport/useNewCarForm';
import { ColumnsStep } from './ColumnsStep';
import { filterQuestions, STEP_NAMES, type StepName } from './importSteps';
import { PreviewStep } from './PreviewStep';
import { SavingStep } from './SavingStep';
import { ValuesStep } from './ValuesStep';

interface DraftStepsProps {
  draft: ImportDraft;
  isBusy: boolean;
  actions: DraftActions;
}

/** Lists the steps that have one of `questions`, and the preview. */
function listSteps(questions: Question[]): StepName[] {
  return STEP_NAMES.filter(
    (name) => name === 'preview' || filterQuestions(questions, name).length > 0,
  );
}

/** Another app's export stops only where it needs an answer. */
function findFirstStep({ format, questions, unresolvedQuestions }: ParsedHistory): StepName {
  return listSteps(format === 'spreadsheet' ? questions : unresolvedQuestions)[0] ?? 'preview';
}

/** The steps from a file that has been read to its import. Back pops `visitedSteps`. */
export function DraftSteps({ draft, isBusy, actions }: DraftStepsProps): ReactNode {
  const { questions } = draft.history;
  const [visitedSteps, setVisitedSteps] = useState(() => [findFirstStep(draft.history)]);
  const step = visitedSteps.at(-1) ?? 'preview';
  const { form, isSaving, submitNewCars } = useNewCarForm(
    draft,
    (newCars) => actions.saveImport(draft, newCars),
    visitedSteps.length > 1 ? () => setVisitedSteps(visitedSteps.slice(0, -1)) : undefined,
  );

  function showStep(name: StepName): void {
    const index = visitedSteps.indexOf(name);
    setVisitedSteps(index < 0 ? [...visitedSteps, name] : visitedSteps.slice(0, index + 1));
  }

  const onAnswer = (question: Question, answer: string): void =>
    actions.changeAnswer(draft, question, answer);
  const stepProps = { questions: filterQuestions(questions, step), isBusy, onAnswer };

  if (isSaving) return <SavingStep fileName={draft.fileName} entryCount={draft.plan.recordCount} />;
  switch (step) {
    case 'columns': {
      const nextStep = listSteps(questions).includes('values') ? 'values' : 'preview';
      return (
        <ColumnsStep
          {...stepProps}
          fileName={draft.fileName}
          onContinue={() => showStep(nextStep)}
        />
      );
    }
    case 'values':
      return <ValuesStep {...stepProps} onContinue={() => showStep('preview')} />;
    case 'preview':
      return (
        <PreviewStep
          draft={draft}
          form={form}
          isBusy={isBusy}
          onAnswer={onAnswer}
          onChangeTarget={(carName, carId) => actions.changeTarget(draft, carName, carId)}
          onShowStep={(name) => setVisitedSteps([...visitedSteps, name])}
          onPickFile={actions.pickFile}
          onImport={submitNewCars}
        />
      );
  }
}
