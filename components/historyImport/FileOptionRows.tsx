import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParsedHistory } from '@/domain/historyImport/parsedHistory';
import { useCountText } from '@/hooks/historyImport/useCountText';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { StatusChip } from '../common/StatusChip';
import { abbreviateSamples } from './abbreviateCell';
import { filterQuestions, OPTION_KINDS, type AnswerHandler, type StepName } from './importSteps';
import { QuestionRow } from './QuestionRow';

const EARLIER_STEPS = ['columns', 'values'] as const;

interface FileOptionRowsProps {
  history: ParsedHistory;
  onAnswer: AnswerHandler;
  onShowStep: (step: StepName) => void;
}

/** A row for each convention that the file does not state, and a way back to the earlier steps. */
export function FileOptionRows({
  history: { questions, unresolvedQuestions },
  onAnswer,
  onShowStep,
}: FileOptionRowsProps): ReactNode {
  const { t } = useTranslation();
  const describeCount = useCountText();
  if (questions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('historyImport.optionsSection')} />
      <RowGroup>
        {OPTION_KINDS.map((kind) => {
          const question = questions.find((candidate) => candidate.kind === kind);
          return question ? (
            <QuestionRow
              key={kind}
              question={question}
              title={t(`historyImport.options.${kind}`)}
              details={[abbreviateSamples(question.samples)]}
              onAnswer={onAnswer}
            />
          ) : null;
        })}
        {EARLIER_STEPS.filter((step) => filterQuestions(questions, step).length > 0).map((step) => {
          const openCount = filterQuestions(unresolvedQuestions, step).length;
          return (
            <ListRow
              key={step}
              title={t(`historyImport.${step}`)}
              value={openCount > 0 ? undefined : t('historyImport.change')}
              trailing={
                openCount > 0 ? (
                  <StatusChip tone="warning" label={describeCount('openQuestions', openCount)} />
                ) : undefined
              }
              onPress={() => onShowStep(step)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
