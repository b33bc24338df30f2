import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isCurrencyKind, type Question } from '@/domain/historyImport/questions';
import { useCurrencyOptions } from '@/hooks/forms/useCurrencyOptions';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { SelectOption } from '@/utils/selectOption';
import { AppText } from '../common/AppText';
import { InlineIcon } from '../common/InlineIcon';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { listAnswerOptions } from './answerOptions';
import type { AnswerHandler } from './importSteps';

/** Scaled by the text size, so that the pill wraps before a sample value is truncated. */
const MIN_TEXT_WIDTH = 110;

interface QuestionRowProps {
  question: Question;
  title: string;
  /** Each is a line under the title. */
  details: string[];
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
  const { fontScale } = useLayoutMetrics();
  const { kind, answer, hint, isAnsweredByUser } = question;
  const options = [...listAnswerOptions(kind, t), ...currencyOptions];
  const selectedOption = options.find(({ value }) => value === answer);
  const answerLabel = selectedOption?.label ?? answer ?? t('common.choose');
  const hintText = hint && !isAnsweredByUser ? t(`historyImport.hints.${hint}`) : undefined;
  const lines = details.filter(Boolean);
  const borderClasses = answer === null ? 'border-2 border-accent' : 'border border-borderStrong';
  const answerColor = kind === 'column' && answer === 'excluded' ? 'onSurfaceVariant' : 'onSurface';
  return (
    <OptionPicker
      title={title}
      options={options}
      value={answer ?? ''}
      onSelect={(value) => onAnswer(question, value)}
    >
      {(openSheet) => (
        <Pressable
          role="button"
          aria-label={[title, answerLabel, ...lines, hintText].filter(Boolean).join(', ')}
          className="min-h-[60px] justify-center gap-1.5 py-3 active:opacity-60"
          onPress={openSheet}
        >
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
            <View className="flex-1" style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
              <AppText variant="rowTitle">{title}</AppText>
              {lines.map((line) => (
                <AppText
                  key={line}
                  variant="caption"
                  color="onSurfaceVariant"
                  numberOfLines={kind === 'type' ? 2 : 1}
                >
                  {line}
                </AppText>
              ))}
            </View>
            <View
              className={`min-h-9 shrink flex-row items-center gap-1.5 rounded-button px-3 py-1 ${borderClasses}`}
            >
              {selectedOption?.icon ? (
                <InlineIcon
                  name={selectedOption.icon}
                  size={16}
                  color={selectedOption.tint ?? 'gold'}
                />
              ) : null}
              <AppText variant="label" color={answerColor} className="shrink">
                {answerLabel}
              </AppText>
              <InlineIcon name="chevron-down" size={14} color={answerColor} />
            </View>
          </View>
          {hintText ? (
            <View className="flex-row items-center gap-1">
              <InlineIcon name="help-circle" size={15} color="warning" />
              <AppText variant="caption" color="warning" className="flex-1">
                {hintText}
              </AppText>
            </View>
          ) : null}
        </Pressable>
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
