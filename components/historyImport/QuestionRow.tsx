import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCurrencyKind, type Question } from '@/domain/historyImport/questions';
import { useCurrencyOptions } from '@/hooks/forms/useCurrencyOptions';
import type { SelectOption } from '@/utils/selectOption';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { ListRow } from '../common/rows/ListRow';
import { listAnswerOptions } from './answerOptions';
import type { AnswerHandler } from './importSteps';

interface QuestionRowProps {
  question: Question;
  title: string;
  /** Each is a line under the title. */
  details: (string | undefined)[];
  onAnswer: AnswerHandler;
}

interface AnswerRowProps extends QuestionRowProps {
  currencyOptions?: SelectOption<string>[];
}

function AnswerRow({
  question,
  title,
  details,
  currencyOptions = [],
  onAnswer,
}: AnswerRowProps): ReactNode {
  const { t } = useTranslation();
  const { kind, answer, hint, isAnsweredByUser } = question;
  const options = [...listAnswerOptions(kind, t), ...currencyOptions];
  const selectedOption = options.find(({ value }) => value === answer);
  const answerLabel = selectedOption?.label ?? answer ?? t('common.choose');
  const hintText = hint && !isAnsweredByUser ? t(`historyImport.hints.${hint}`) : undefined;
  const lines = [...details, hintText].filter(Boolean);
  const borderClasses = answer === null ? 'border-2 border-accent' : 'border border-border';
  const pill = (
    <View
      className={`min-h-9 shrink flex-row items-center gap-1.5 rounded-button px-3.5 py-1 ${borderClasses}`}
    >
      {selectedOption?.icon ? (
        <Icon name={selectedOption.icon} size={16} color={selectedOption.tint ?? 'gold'} />
      ) : null}
      <AppText variant="label" className="shrink">
        {answerLabel}
      </AppText>
      <Icon name="chevron-down" size={14} />
    </View>
  );
  return (
    <OptionPicker
      title={title}
      options={options}
      value={answer ?? ''}
      onSelect={(value) => onAnswer(question, value)}
    >
      {(openSheet) => (
        <ListRow
          aria-label={[title, answerLabel, ...lines].join(', ')}
          title={title}
          subtitle={lines.join('\n')}
          trailing={pill}
          onPress={openSheet}
        />
      )}
    </OptionPicker>
  );
}

function CurrencyRow(props: QuestionRowProps): ReactNode {
  return <AnswerRow {...props} currencyOptions={useCurrencyOptions()} />;
}

/** A question with its answer in a pill, which has a gold ring until there is one. */
export function QuestionRow(props: QuestionRowProps): ReactNode {
  return isCurrencyKind(props.question.kind) ? (
    <CurrencyRow {...props} />
  ) : (
    <AnswerRow {...props} />
  );
}
