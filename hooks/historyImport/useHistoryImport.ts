import { useEffect, useRef, useState } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { MAX_HISTORY_FILE_BYTES } from '@/domain/historyImport/historyFileError';
import type { NewCar } from '@/domain/historyImport/newCarForm';
import { importHistory } from '@/operations/historyImport/importHistory';
import {
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from '@/operations/historyImport/previewImport';
import { readPickedFile } from '@/operations/historyImport/readPickedFile';
import { createProgressReporter, yieldToUi } from '@/operations/progress';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';

interface ImportSource {
  fileName: string;
  bytes: Uint8Array;
  choices: ImportChoices;
}

export interface ImportDraft extends ImportSource, ImportPreview {}

type ImportStep =
  | { kind: 'start' }
  | { kind: 'mapping' | 'preview'; draft: ImportDraft }
  | { kind: 'result'; draft: ImportDraft; newCars: NewCar[]; carIds: string[] }
  | { kind: 'failure'; fileName: string; error: unknown };

export interface ReadProgress {
  fileName: string;
  /** From 0 to 1. */
  progress: number;
}

interface HistoryImport {
  step: ImportStep;
  /** Set while the file is being read, for the first time or with changed choices. */
  readProgress: ReadProgress | null;
  pickFile: () => void;
  cancelRead: () => void;
  editColumns: (draft: ImportDraft) => void;
  /** Reads the file again with `changes` merged into the draft's choices, then shows the preview. */
  changeChoices: (draft: ImportDraft, changes: ImportChoices) => void;
  /** Rejects when the write fails, and leaves the preview as it is. */
  saveImport: (draft: ImportDraft, newCars: NewCar[]) => Promise<void>;
}

function mergeChoices(choices: ImportChoices, changes: ImportChoices): ImportChoices {
  return {
    overrides: { ...choices.overrides, ...changes.overrides },
    targetCarIds: new Map([...(choices.targetCarIds ?? []), ...(changes.targetCarIds ?? [])]),
  };
}

export function useHistoryImport(): HistoryImport {
  const context = useAppContext();
  const { runAction } = useFeedback();
  const writeHistory = useOperation(importHistory);
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const [readProgress, setReadProgress] = useState<ReadProgress | null>(null);
  const readControllerRef = useRef<AbortController>(null);

  useEffect(() => () => readControllerRef.current?.abort(), []);

  function cancelRead(): void {
    readControllerRef.current?.abort();
    setReadProgress(null);
  }

  /** Supersedes any read in progress. */
  async function readSource(source: ImportSource): Promise<void> {
    const { fileName, bytes, choices } = source;
    readControllerRef.current?.abort();
    readControllerRef.current = new AbortController();
    const { signal } = readControllerRef.current;
    const reportProgress = createProgressReporter({
      signal,
      onProgress(progress) {
        if (!signal.aborted) setReadProgress({ fileName, progress });
      },
    });
    try {
      await reportProgress(0);
      const preview = await previewImport(context, bytes, choices, reportProgress);
      const needsMapping = preview.history.format === 'spreadsheet' && !choices.overrides?.columns;
      setStep({ kind: needsMapping ? 'mapping' : 'preview', draft: { ...source, ...preview } });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) setReadProgress(null);
    }
  }

  async function pickAndReadFile(): Promise<void> {
    const [file] = await context.attachmentPicker.pickDataFile(MAX_HISTORY_FILE_BYTES);
    if (!file) return;
    try {
      const bytes = await readPickedFile(context, file);
      setStep({ kind: 'start' });
      await readSource({ fileName: file.name, bytes, choices: {} });
    } catch (error) {
      context.haptics.playError();
      setStep({ kind: 'failure', fileName: file.name, error });
    }
  }

  return {
    step,
    readProgress,
    cancelRead,
    pickFile: () => runAction(pickAndReadFile),
    editColumns: (draft) => setStep({ kind: 'mapping', draft }),
    changeChoices: (draft, changes) =>
      runAction(() => readSource({ ...draft, choices: mergeChoices(draft.choices, changes) })),
    async saveImport(draft, newCars) {
      await yieldToUi();
      const carIds = await writeHistory({ newCars, existingCars: draft.plan.existingCars });
      context.haptics.playSuccess();
      setStep({ kind: 'result', draft, newCars, carIds });
    },
  };
}
