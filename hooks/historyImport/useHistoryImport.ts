import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { HistoryFileError, MAX_HISTORY_FILE_BYTES } from '@/domain/historyImport/historyFileError';
import type { NewCar } from '@/domain/historyImport/newCarForm';
import { answerQuestion, type Question } from '@/domain/historyImport/questions';
import { readSourceFile } from '@/domain/historyImport/sourceFile';
import { importHistory, type ImportResult } from '@/operations/historyImport/importHistory';
import {
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from '@/operations/historyImport/previewImport';
import { readPickedFile } from '@/operations/historyImport/readPickedFile';
import { createProgressReporter, type ReportProgress } from '@/operations/progress';
import type { PickedFile } from '@/services/attachmentPicker';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';
import { useMismatchDialog } from './useMismatchDialog';

export interface ImportDraft extends ImportPreview {
  fileName: string;
}

type ImportState =
  | { kind: 'start' }
  | { kind: 'reading'; fileName: string }
  | { kind: 'draft'; draft: ImportDraft }
  | { kind: 'result'; draft: ImportDraft; result: ImportResult }
  | { kind: 'failure'; fileName: string; error: unknown };

/** Each change interprets the file again. */
export interface DraftActions {
  changeAnswer: (draft: ImportDraft, question: Question, answer: string) => void;
  /** Asks first when the readings of `carName` do not fit the car. A null `carId` is a new car. */
  changeTarget: (draft: ImportDraft, carName: string, carId: string | null) => void;
  /** Rejects when the write fails, and leaves the draft as it is. */
  saveImport: (draft: ImportDraft, newCars: NewCar[]) => Promise<void>;
  pickFile: () => void;
}

interface HistoryImport extends DraftActions {
  state: ImportState;
  /** From 0 to 1 while the file is being read or interpreted, and otherwise null. */
  progress: number | null;
  /** True while the picker is open or is copying the file. */
  isPicking: boolean;
  resetImport: () => void;
}

/** `pickedFile` is a staged file to read at once, instead of one from the picker. */
export function useHistoryImport(pickedFile?: PickedFile): HistoryImport {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction, showError } = useFeedback();
  const showMismatchDialog = useMismatchDialog();
  const writeHistory = useOperation(importHistory);
  const [state, setState] = useState<ImportState>(
    pickedFile ? { kind: 'reading', fileName: pickedFile.name } : { kind: 'start' },
  );
  const [progress, setProgress] = useState<number | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  // Includes the changes whose preview is still being calculated.
  const choicesRef = useRef<ImportChoices>({});

  /** Supersedes any task in progress, which then resolves to null. */
  async function runTask(
    task: (reportProgress: ReportProgress) => Promise<ImportPreview>,
  ): Promise<ImportPreview | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportProgress = createProgressReporter({
      signal,
      onProgress(value) {
        if (!signal.aborted) setProgress(value);
      },
    });
    try {
      await reportProgress(0);
      const preview = await task(reportProgress);
      return signal.aborted ? null : preview;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }

  async function openFile(file: PickedFile): Promise<void> {
    const fileName = file.name;
    choicesRef.current = {};
    setState({ kind: 'reading', fileName });
    try {
      const bytes = await readPickedFile(context, file);
      const preview = await runTask(async (reportProgress) =>
        previewImport(context, await readSourceFile(bytes), {}, reportProgress),
      );
      if (preview) setState({ kind: 'draft', draft: { ...preview, fileName } });
    } catch (error) {
      context.haptics.playError();
      setState({ kind: 'failure', fileName, error });
    }
  }

  async function pickAndOpenFile(): Promise<void> {
    setIsPicking(true);
    const [file] = await context.attachmentPicker
      .pickDataFile(MAX_HISTORY_FILE_BYTES)
      .finally(() => setIsPicking(false));
    if (file) await openFile(file);
  }

  /** Discards `changes` when they exceed a limit, or when `confirmPreview` resolves to false. */
  async function changeChoices(
    { file, fileName }: ImportDraft,
    changes: ImportChoices,
    confirmPreview?: (preview: ImportPreview) => Promise<boolean>,
  ): Promise<void> {
    const previousChoices = choicesRef.current;
    const choices = {
      answers: { ...previousChoices.answers, ...changes.answers },
      targets: new Map([...(previousChoices.targets ?? []), ...(changes.targets ?? [])]),
    };
    choicesRef.current = choices;
    try {
      const preview = await runTask((reportProgress) =>
        previewImport(context, file, choices, reportProgress),
      );
      if (!preview) return;
      if (confirmPreview && !(await confirmPreview(preview))) choicesRef.current = previousChoices;
      else setState({ kind: 'draft', draft: { ...preview, fileName } });
    } catch (error) {
      choicesRef.current = previousChoices;
      if (!(error instanceof HistoryFileError)) throw error;
      showError(t(`historyImport.failures.${error.code}.title`));
    }
  }

  async function changeTarget(
    draft: ImportDraft,
    carName: string,
    carId: string | null,
  ): Promise<void> {
    let trustsFileReadings = false;
    await changeChoices(draft, { targets: new Map([[carName, { carId }]]) }, async ({ plan }) => {
      const target = plan.existingCars.find(({ car }) => car.id === carId);
      if (!target?.mismatch) return true;
      const outcome = await showMismatchDialog(target.car, target.mismatch);
      trustsFileReadings = outcome === 'withReadings';
      return outcome === 'withoutReadings';
    });
    if (trustsFileReadings)
      await changeChoices(draft, { targets: new Map([[carName, { carId, trustsFileReadings }]]) });
  }

  const openPickedFile = useEffectEvent((file: PickedFile) => runAction(() => openFile(file)));
  useEffect(() => {
    if (pickedFile) openPickedFile(pickedFile);
  }, [pickedFile]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    state,
    progress,
    isPicking,
    pickFile: () => runAction(pickAndOpenFile),
    resetImport() {
      controllerRef.current?.abort();
      setProgress(null);
      setState({ kind: 'start' });
    },
    changeAnswer(draft, question, answer) {
      const answers = answerQuestion(draft.history.questions, question, answer);
      runAction(() => changeChoices(draft, { answers }));
    },
    changeTarget: (draft, carName, carId) => runAction(() => changeTarget(draft, carName, carId)),
    async saveImport(draft, newCars) {
      const result = await writeHistory({ ...draft, newCars });
      context.haptics.playSuccess();
      setState({ kind: 'result', draft, result });
    },
  };
}
