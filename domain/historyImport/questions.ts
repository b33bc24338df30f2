import { FILL_FUELS } from '../entries/entry';
import { DISTANCE_UNITS } from '../units';
import {
  COLUMN_ROLES,
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  FUEL_UNITS,
  isColumnField,
  ROW_TYPES,
} from './importOptions';

export const SAMPLE_COUNT = 3;

/** All sheets and car names that are answered `sharedCar` form one car. */
const CAR_GROUPINGS = ['sharedCar', 'ownCar', 'excluded'] as const;

/** The answers to each kind of question. The two currency kinds also take any ISO 4217 code. */
export const ANSWER_OPTIONS = {
  sheet: CAR_GROUPINGS,
  column: COLUMN_ROLES,
  /** Exists, unresolved, for as long as no column holds the date. */
  missingDate: [],
  type: ROW_TYPES,
  fillLevel: ['full', 'partial'],
  fuel: [...FILL_FUELS, 'carFuel', 'notFuel'],
  car: CAR_GROUPINGS,
  unknownCurrency: ['excluded'] as string[],
  dateOrder: DATE_ORDERS,
  decimalSeparator: DECIMAL_SEPARATORS,
  costSign: ['positive', 'negative'],
  currency: [] as string[],
  distanceUnit: DISTANCE_UNITS,
  fuelUnit: FUEL_UNITS,
} as const;

export type QuestionKind = keyof typeof ANSWER_OPTIONS;
export type Answer<Kind extends QuestionKind> = (typeof ANSWER_OPTIONS)[Kind][number];

/** The user's answers by `Question.key`. One that fits no question of the file is ignored. */
export type ImportAnswers = Record<string, string>;

/** Why a column or a value deserves a look. */
export type QuestionHint =
  'flag' | 'repeatedWords' | 'secondDate' | 'unknownNumber' | 'hasQuantity' | 'mention';

/** One decision about how to read the file. */
export interface Question<Kind extends QuestionKind = QuestionKind> {
  /** `kind`, followed by `:` and an ID unless the question concerns the whole file. */
  key: string;
  kind: Kind;
  /** The sheet name, header, cell value or word in question; empty for an empty cell. */
  subject: string;
  /** True when the question covers all values that have no question of their own. */
  isRemainder?: boolean;
  /** The header of a value's column, or the name of a column's sheet. */
  source?: string;
  hint?: QuestionHint;
  samples: string[];
  rowCount: number;
  /** The sum of the rows' amounts, in cents by currency. */
  totals: Record<string, number>;
  /** Null when there is no safe default. */
  proposal: Answer<Kind> | null;
  /** The user's answer, else `proposal`. */
  answer: Answer<Kind> | null;
  isAnsweredByUser: boolean;
}

interface QuestionDraft<Kind extends QuestionKind> extends Partial<
  Pick<Question, 'subject' | 'isRemainder' | 'source' | 'hint' | 'samples' | 'rowCount'>
> {
  proposal: Answer<Kind> | null;
}

export function isCurrencyKind(kind: QuestionKind): kind is 'currency' | 'unknownCurrency' {
  return kind === 'currency' || kind === 'unknownCurrency';
}

function isValidAnswer(kind: QuestionKind, answer = ''): boolean {
  const options: readonly string[] = ANSWER_OPTIONS[kind];
  return options.includes(answer) || (isCurrencyKind(kind) && /^[A-Z]{3}$/.test(answer));
}

/** A column with more distinct values than this is free text, and is not listed value by value. */
export const MAX_VALUE_COUNT = 60;

/** Collects the questions that arise while a file is read, each once. */
export class Questionnaire {
  private readonly answers: ImportAnswers;
  private readonly questionsByKey = new Map<string, Question>();
  private readonly valueIdsByKind = new Map<QuestionKind, Set<string>>();

  constructor(answers: ImportAnswers) {
    this.answers = answers;
  }

  /** Returns the question with this `kind` and `id`. `createDraft` runs only the first time. */
  askQuestion<Kind extends QuestionKind>(
    kind: Kind,
    id: string,
    createDraft: () => QuestionDraft<Kind>,
  ): Question<Kind> {
    const key = id ? `${kind}:${id}` : kind;
    if (!this.questionsByKey.has(key)) {
      const draft = createDraft();
      const isAnsweredByUser = isValidAnswer(kind, this.answers[key]);
      const answer = isAnsweredByUser ? (this.answers[key] ?? null) : draft.proposal;
      const defaults = { subject: '', samples: [], rowCount: 0, totals: {} };
      this.questionsByKey.set(key, { ...defaults, ...draft, key, kind, answer, isAnsweredByUser });
    }
    return this.questionsByKey.get(key) as Question<Kind>;
  }

  /** Counts one row for the cell `text` of the column `source`, and returns what it means. */
  askAboutValue<Kind extends QuestionKind>(
    kind: Kind,
    text: string,
    source: string | undefined,
    proposeAnswer: (text: string) => Answer<Kind> | undefined,
  ): Answer<Kind> | null {
    const id = text.toLowerCase();
    const valueIds = this.valueIdsByKind.get(kind) ?? new Set();
    if (valueIds.size < MAX_VALUE_COUNT) this.valueIdsByKind.set(kind, valueIds.add(id));
    const question = valueIds.has(id)
      ? this.askQuestion(kind, id, () => ({
          subject: text,
          source,
          proposal: proposeAnswer(text) ?? null,
        }))
      : this.askQuestion(kind, ':remainder', () => ({ isRemainder: true, source, proposal: null }));
    question.rowCount += 1;
    return question.answer;
  }

  listQuestions(): Question[] {
    return [...this.questionsByKey.values()];
  }
}

/** Returns the answers to set. Giving a field to a column takes it from the table's other column. */
export function answerQuestion(
  questions: Question[],
  { key, kind, source }: Question,
  answer: string,
): ImportAnswers {
  const displacedColumn =
    kind === 'column' && isColumnField(answer)
      ? questions.find(
          (other) => other.kind === kind && other.source === source && other.answer === answer,
        )
      : undefined;
  return { ...(displacedColumn && { [displacedColumn.key]: 'excluded' }), [key]: answer };
}
