import { useEffect, useRef, useState } from 'react';
import { useAppServices } from '@/context/AppContextProvider';
import { toBackupFailure, type BackupFailure } from '@/operations/backup/backupFailure';
import type { ProgressOptions } from '@/operations/progress';

export type BackupTaskName = 'exporting' | 'checking' | 'restoring';

type BackupTaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; taskName: BackupTaskName }
  | { status: 'failed'; failure: BackupFailure }
  | Result;

type RunTask<Result> = (options: ProgressOptions) => Promise<BackupTaskState<Result>>;

export interface BackupTask<Result> {
  state: BackupTaskState<Result>;
  /** The running task's progress, from 0 to 1. */
  progress: number;
  /** `runTask` resolves to the next state. Ignored while another task is running. */
  startTask: (taskName: BackupTaskName, runTask: RunTask<Result>) => void;
  /** Returns to `idle` once the task has stopped. */
  cancelTask: () => void;
}

/** Runs one long operation at a time, and cancels it when the screen closes. */
export function useBackupTask<Result>(): BackupTask<Result> {
  const { haptics } = useAppServices();
  const [state, setState] = useState<BackupTaskState<Result>>({ status: 'idle' });
  // Whole percents limit a task to about a hundred renders.
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function trackTask(taskName: BackupTaskName, runTask: RunTask<Result>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number): void => setPercent(Math.round(progress * 100));
    setPercent(0);
    setState({ status: 'running', taskName });
    try {
      setState(await runTask({ signal, onProgress }));
    } catch (error) {
      if (signal.aborted) return setState({ status: 'idle' });
      haptics.playError();
      setState({ status: 'failed', failure: toBackupFailure(error) });
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    state,
    progress: percent / 100,
    startTask: (taskName, runTask) => void trackTask(taskName, runTask),
    cancelTask: () => controllerRef.current?.abort(),
  };
}
