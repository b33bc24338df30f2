import { FILL_FUELS } from '../entries/entry';
import { DISTANCE_UNITS } from '../units';
import { COLUMN_ROLES, DATE_ORDERS, FUEL_UNITS, isColumnField, ROW_TYPES } from './importOptions';

export const SAMPLE_COUNT = 3;
/** Further cell values of a kind share one question. */
const MAX_VALUE_COUNT = 100;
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
  decimalSeparator: ['.', ','],
  costSign: ['positive', 'negative'],
  currency: [] as string[],
  distanceUnit: DISTANCE_UNITS,
  fuelUnit: FUEL_UNITS,
} as const;

export type QuestionKind = keyof typeof ANSWER_OPTIONS;
export type Answer<Kind extends QuestionKind> = (typeof ANSWER_OPTIONS)[Kind][number];

/** The user's answers by `Question.key`. One that fits no question of the file is ignored. */
export type ImportAnswers = Record<string, string>;

/** One decision about how to read the file. */
export interface Question<Kind extends QuestionKind = QuestionKind> {
  /** `kind`, followed by `:` and the draft's `id` unless the question concerns the whole file. */
  key: string;
  kind: Kind;
  /** The sheet name, header, cell value or word in question; empty for an empty cell. */
  subject: string;
  /** True when the question covers all values that have no question of their own. */
  isRemainder?: boolean;
  /** The header of a value's column, or the name of a column's sheet. */
  source?: string;
  /** Why the user should review the column or value. */
  hint?: 'flag' | 'repeatedWords' | 'secondDate' | 'unknownNumber' | 'hasQuantity' | 'mention';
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

export type QuestionDraft<Kind extends QuestionKind> = Partial<Question<Kind> & { id: string }>;

export function isCurrencyKind(kind: QuestionKind): boolean {
  return kind === 'currency' || kind === 'unknownCurrency';
}

/** Collects the questions that arise while a file is read, each once. */
export class Questionnaire {
  readonly questionsByKey = new Map<string, Question>();
  private readonly valueKeys = new Set<string>();
  private readonly answers: ImportAnswers;

  constructor(answers: ImportAnswers) {
    this.answers = answers;
  }

  /** Only the first `draft` with its `id` takes effect. */
  askQuestion<Kind extends QuestionKind>(kind: Kind, draft: QuestionDraft<Kind>): Question<Kind> {
    const key = draft.id === undefined ? kind : `${kind}:${draft.id}`;
    if (!this.questionsByKey.has(key)) {
      const { id: _id, proposal = null, samples = [], ...details } = draft;
      const options: readonly string[] = ANSWER_OPTIONS[kind];
      const text = this.answers[key] ?? '';
      const isValid = options.includes(text) || (isCurrencyKind(kind) && /^[A-Z]{3}$/.test(text));
      const outcome = { proposal, answer: isValid ? text : proposal, isAnsweredByUser: isValid };
      const statistics = { samples: samples.slice(0, SAMPLE_COUNT), rowCount: 0, totals: {} };
      this.questionsByKey.set(key, {
        key,
        kind,
        subject: '',
        ...statistics,
        ...details,
        ...outcome,
      });
    }
    return this.questionsByKey.get(key) as Question<Kind>;
  }

  /** Asks about a convention of the whole file that has a safe default. */
  askOption<Kind extends QuestionKind>(kind: Kind, proposal: Answer<Kind>): Answer<Kind> {
    return this.askQuestion(kind, { proposal }).answer ?? proposal;
  }

  /** Counts one row for the cell value `subject` in the column `source`, and returns its meaning. */
  askValue<Kind extends QuestionKind>(
    kind: Kind,
    subject: string,
    source?: string,
    proposal?: Answer<Kind>,
  ): Answer<Kind> | null {
    const id = `value:${subject.toLowerCase().normalize()}`;
    if (this.valueKeys.size < MAX_VALUE_COUNT) this.valueKeys.add(kind + id);
    const isListed = this.valueKeys.has(kind + id);
    const draft = isListed ? { id, subject, source, proposal } : { isRemainder: true, source };
    const question = this.askQuestion(kind, draft);
    question.rowCount += 1;
    return question.answer;
  }
}

/** Returns the answers to set. Giving a field to a column takes it from the table's other column. */
export function answerQuestion(all: Question[], question: Question, answer: string): ImportAnswers {
  const siblings = all.filter(
    ({ kind, source }) => kind === 'column' && source === question.source,
  );
  const displaced = isColumnField(answer) && siblings.find((other) => other.answer === answer);
  return { ...(displaced && { [displaced.key]: 'excluded' }), [question.key]: answer };
}
