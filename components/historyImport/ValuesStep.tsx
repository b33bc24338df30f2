import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/domain/historyImport/questions';
import { useCountText } from '@/hooks/historyImport/useCountText';
import { useFormatters } from '@/hooks/useFormatters';
import { capitalizeFirstLetter, joinDetails } from '@/utils/text';
import { ActionButton } from '../common/ActionButton';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { abbreviateCell, abbreviateSamples } from './abbreviateCell';
import { VALUE_KINDS, type QuestionStepProps } from './importSteps';
import { QuestionRow } from './QuestionRow';
import { StepFrame } from './StepFrame';
import { StepHeading } from './StepHeading';

/** Orders unknown values, entries, purchases, then excluded rows. An answer does not move its row. */
function getSortRank({ proposal }: Question): number {
  if (proposal === null) return 0;
  if (proposal === 'purchase') return 2;
  return proposal === 'excluded' ? 3 : 1;
}

export function ValuesStep({
  questions,
  isBusy,
  onAnswer,
  onContinue,
}: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const describeCount = useCountText();
  const { formatEstimate } = useFormatters();
  const sortedQuestions = [...questions].sort(
    (first, second) => getSortRank(first) - getSortRank(second) || second.rowCount - first.rowCount,
  );
  const sections = VALUE_KINDS.map((kind) => ({
    kind,
    values: sortedQuestions.filter((question) => question.kind === kind),
  })).filter(({ values }) => values.length > 0);
  const [column, ...otherColumns] = new Set(questions.flatMap(({ source }) => source ?? []));
  const title = t('historyImport.valuesStep.title');
  const message =
    column && otherColumns.length === 0
      ? t('historyImport.valuesStep.columnMessage', { column: abbreviateCell(column) })
      : t('historyImport.valuesStep.fileMessage');

  function getValueTitle({ kind, subject, isRemainder }: Question): string {
    if (isRemainder) return t('historyImport.valuesStep.remainder');
    if (subject) return capitalizeFirstLetter(abbreviateCell(subject));
    return t(
      kind === 'type' ? 'historyImport.valuesStep.noText' : 'historyImport.valuesStep.empty',
    );
  }

  function listValueDetails({ subject, rowCount, totals, samples }: Question): string[] {
    const amounts = Object.entries(totals).map(([currency, cents]) =>
      formatEstimate(cents, currency),
    );
    const otherTexts = samples.filter((text) => text.toLowerCase() !== subject.toLowerCase());
    return [
      joinDetails(describeCount('rows', rowCount), ...amounts),
      abbreviateSamples(otherTexts),
    ];
  }

  return (
    <StepFrame
      announcement={title}
      footer={
        <ActionButton label={t('historyImport.preview')} isBusy={isBusy} onPress={onContinue} />
      }
    >
      <StepHeading step="values" title={title} message={message} />
      {sections.map(({ kind, values }) => (
        <Fragment key={kind}>
          {sections.length > 1 ? (
            <SectionTitle title={t(`historyImport.valuesStep.sections.${kind}`)} />
          ) : null}
          <RowGroup>
            {values.map((question) => (
              <QuestionRow
                key={question.key}
                question={question}
                title={getValueTitle(question)}
                details={listValueDetails(question)}
                onAnswer={onAnswer}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </StepFrame>
  );
}
