import type { ImportedEntry, ParsedHistory } from '@/domain/historyImport/parsedHistory';
import { parseHistoryFile } from '@/domain/historyImport/parseHistoryFile';
import {
  answerQuestion,
  type ImportAnswers,
  type Question,
  type QuestionKind,
} from '@/domain/historyImport/questions';
import { readSourceFile } from '@/domain/historyImport/sourceFile';
import type { AppContext } from '@/operations/appContext';
import { importHistory, type ImportResult } from '@/operations/historyImport/importHistory';
import {
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from '@/operations/historyImport/previewImport';
import { encodeText } from './backupData';

export function encodeLines(lines: string[]): Uint8Array {
  return encodeText(lines.join('\n'));
}

export function parseLines(lines: string[], overrides?: ImportAnswers): Promise<ParsedHistory> {
  return parseHistoryFile(encodeLines(lines), overrides, { today: '2027-01-08' });
}

export async function parseEntries(
  lines: string[],
  overrides?: ImportAnswers,
): Promise<ImportedEntry[]> {
  const { cars } = await parseLines(lines, overrides);
  return cars.flatMap(({ entries }) => entries);
}

/** Returns the answer to each question of `kind` by its subject; null where it is unresolved. */
export async function listProposals(
  lines: string[],
  kind: QuestionKind,
): Promise<Record<string, string | null>> {
  const questions = (await parseLines(lines)).questions.filter(
    (question) => question.kind === kind,
  );
  return Object.fromEntries(questions.map(({ subject, answer }) => [subject, answer]));
}

/** Answers as the user does, by the header, sheet name or value that a question shows. */
export function answerBySubject(
  questions: Question[],
  answersBySubject: Record<string, string>,
): ImportAnswers {
  const answers: ImportAnswers = {};
  for (const [subject, answer] of Object.entries(answersBySubject)) {
    const question = questions.find((candidate) => candidate.subject === subject);
    if (!question) throw new Error(`No question with subject: ${subject}`);
    Object.assign(answers, answerQuestion(questions, question, answer));
  }
  return answers;
}

export async function parseWithAnswers(
  lines: string[],
  answersBySubject: Record<string, string>,
): Promise<ParsedHistory> {
  return parseLines(lines, answerBySubject((await parseLines(lines)).questions, answersBySubject));
}

export async function previewBytes(
  context: AppContext,
  bytes: Uint8Array,
  choices?: ImportChoices,
): Promise<ImportPreview> {
  return previewImport(context, await readSourceFile(bytes), choices);
}

/** Imports with the preselected values, except for `choices`. Rejects while a question is unresolved. */
export async function importBytes(
  context: AppContext,
  bytes: Uint8Array,
  choices?: ImportChoices,
): Promise<ImportResult> {
  const preview = await previewBytes(context, bytes, choices);
  return importHistory(context, {
    ...preview,
    fileName: 'history.csv',
    newCars: preview.plan.newCars,
  });
}
