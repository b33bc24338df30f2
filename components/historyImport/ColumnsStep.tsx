import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountText } from '@/hooks/historyImport/useCountText';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { abbreviateCell, abbreviateSamples } from './abbreviateCell';
import type { QuestionStepProps } from './importSteps';
import { QuestionRow } from './QuestionRow';
import { StepFrame } from './StepFrame';
import { StepHeading } from './StepHeading';

interface ColumnsStepProps extends QuestionStepProps {
  fileName: string;
}

export function ColumnsStep({
  fileName,
  questions,
  isBusy,
  onAnswer,
  onContinue,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const describeCount = useCountText();
  const sheets = questions.filter(({ kind }) => kind === 'sheet');
  const columns = questions.filter(({ kind }) => kind === 'column');
  const isDateMissing = questions.some(({ kind }) => kind === 'missingDate');
  const sheetNames = [...new Set(columns.map(({ source }) => source))];
  const subject = sheets.length > 0 ? 'sheetsStep' : 'columnsStep';
  const title = t(`historyImport.${subject}.title`);
  const footer = (
    <>
      {isDateMissing ? (
        <NoticeBanner tone="warning" icon="calendar" message={t('historyImport.missingDate')} />
      ) : null}
      <ActionButton
        label={t('historyImport.continue')}
        isBusy={isBusy}
        isDisabled={isDateMissing}
        onPress={onContinue}
      />
    </>
  );
  return (
    <StepFrame announcement={title} footer={footer}>
      <StepHeading
        step="columns"
        title={title}
        message={t(`historyImport.${subject}.message`, { file: abbreviateCell(fileName) })}
      />
      {sheets.length > 0 ? (
        <RowGroup>
          {sheets.map((sheet) => (
            <QuestionRow
              key={sheet.key}
              question={sheet}
              title={abbreviateCell(sheet.subject)}
              details={[describeCount('rows', sheet.rowCount)]}
              onAnswer={onAnswer}
            />
          ))}
        </RowGroup>
      ) : null}
      {sheetNames.map((sheetName) => (
        <Fragment key={sheetName ?? ''}>
          {sheetName ? (
            <SectionTitle
              title={
                sheetNames.length > 1
                  ? t('historyImport.sheetColumns', { sheet: abbreviateCell(sheetName) })
                  : t('historyImport.columns')
              }
            />
          ) : null}
          <RowGroup>
            {columns
              .filter(({ source }) => source === sheetName)
              .map((column, index) => (
                <QuestionRow
                  key={column.key}
                  question={column}
                  title={
                    abbreviateCell(column.subject) ||
                    t('historyImport.columnNumber', { number: index + 1 })
                  }
                  details={[abbreviateSamples(column.samples)]}
                  onAnswer={onAnswer}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
    </StepFrame>
  );
}
