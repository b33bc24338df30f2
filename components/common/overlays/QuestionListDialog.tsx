import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { InlineIcon } from '../InlineIcon';
import type { DialogContent } from './ConfirmationDialog';
import { DialogFrame } from './DialogFrame';

export interface NamedQuestion extends DialogContent<string> {
  name: string;
}

/** The `value` of the chosen action, by question name. */
export type AnswersByName = Partial<Record<string, string>>;

interface AnswerOptionsProps {
  question: NamedQuestion;
  answer: string | undefined;
  onSelect: (value: string) => void;
}

function AnswerOptions({ question, answer, onSelect }: AnswerOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={question.title} className="mt-1 gap-2">
      {question.actions.map(({ value, label, detail }) => {
        const isSelected = value === answer;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            accessibilityHint={detail}
            aria-checked={isSelected}
            className={`min-h-12 flex-row items-center gap-2.5 rounded-field border px-3 py-2 active:opacity-80 ${isSelected ? 'border-accent' : 'border-gradientLine'}`}
            onPress={() => onSelect(value)}
          >
            <InlineIcon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isSelected ? 'accent' : 'onGradientVariant'}
            />
            <View className="shrink">
              <AppText variant="rowTitle" color="onGradient">
                {label}
              </AppText>
              {detail ? (
                <AppText variant="caption" color="onGradientVariant">
                  {detail}
                </AppText>
              ) : null}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

/** A question with one action offers no choice, so saving confirms it. */
function createInitialAnswers(questions: NamedQuestion[]): AnswersByName {
  const confirmations = questions.filter(({ actions }) => actions.length === 1);
  return Object.fromEntries(confirmations.map(({ name, actions }) => [name, actions[0]?.value]));
}

interface QuestionListDialogProps {
  questions: NamedQuestion[];
  onClose: (answers: AnswersByName | null) => void;
}

/** Asks several questions about one save. */
export function QuestionListDialog({ questions, onClose }: QuestionListDialogProps): ReactNode {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState(() => createInitialAnswers(questions));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDestructive = questions.some(({ name, actions }) =>
    actions.some((action) => action.isDestructive && action.value === answers[name]),
  );

  function submitAnswers(): void {
    setIsSubmitted(true);
    if (questions.every(({ name }) => answers[name])) onClose(answers);
  }

  return (
    <DialogFrame
      icon="help"
      title={t('common.beforeSaving')}
      isDestructive={isDestructive}
      onCancel={() => onClose(null)}
    >
      {questions.map((question) => (
        <View key={question.name} className="gap-1.5 border-t border-gradientLine pb-1.5 pt-4">
          <View className="flex-row items-center gap-2">
            <InlineIcon name={question.icon} size={18} color="accent" />
            <AppText role="heading" variant="rowTitle" color="onGradient" className="shrink">
              {question.title}
            </AppText>
          </View>
          {question.message ? (
            <AppText color="onGradientVariant">{question.message}</AppText>
          ) : null}
          {question.actions.length > 1 ? (
            <AnswerOptions
              question={question}
              answer={answers[question.name]}
              onSelect={(value) => setAnswers({ ...answers, [question.name]: value })}
            />
          ) : null}
          {isSubmitted && !answers[question.name] ? (
            <AppText role="alert" variant="label" color="onGradientDanger">
              {t('common.chooseAnswer')}
            </AppText>
          ) : null}
        </View>
      ))}
      <ActionButton
        label={t('common.confirmAndSave')}
        variant={isDestructive ? 'destructive' : 'accent'}
        onPress={submitAnswers}
      />
      <ActionButton label={t('common.keepEditing')} variant="slate" onPress={() => onClose(null)} />
    </DialogFrame>
  );
}
