import type { Question, QuestionKind } from '@/domain/historyImport/questions';

export const STEP_NAMES = ['columns', 'values', 'preview'] as const;
export type StepName = (typeof STEP_NAMES)[number];

/** Questions about one value of a column, and about the whole file, in the order shown. */
export const VALUE_KINDS = ['type', 'fillLevel', 'fuel', 'car', 'unknownCurrency'] as const;
export const OPTION_KINDS = [
  'dateOrder',
  'decimalSeparator',
  'costSign',
  'currency',
  'distanceUnit',
  'fuelUnit',
] as const;

const KINDS_BY_STEP: Record<StepName, readonly QuestionKind[]> = {
  columns: ['sheet', 'column', 'missingDate'],
  values: VALUE_KINDS,
  preview: OPTION_KINDS,
};

export type AnswerHandler = (question: Question, answer: string) => void;

export interface QuestionStepProps {
  questions: Question[];
  isBusy: boolean;
  onAnswer: AnswerHandler;
  onContinue: () => void;
}

export function filterQuestions(questions: Question[], step: StepName): Question[] {
  return questions.filter(({ kind }) => KINDS_BY_STEP[step].includes(kind));
}
