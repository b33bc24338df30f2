/** A timer can take a whole frame on a phone, so yielding after every small file would be slow. */
const YIELD_INTERVAL_MS = 40;

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Reports a value from 0 to 1 and lets the UI run. Rejects once the signal is aborted. */
export type ReportProgress = (progress: number) => Promise<void>;

/** Uses a timer, because React Native runs promises and `setImmediate` as microtasks. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createProgressReporter({ signal, onProgress }: ProgressOptions): ReportProgress {
  let lastYieldTime = -Infinity;
  return async (progress) => {
    onProgress?.(progress);
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await yieldToUi();
      lastYieldTime = performance.now();
    }
    if (signal?.aborted) throw new Error(`Operation aborted at progress: ${progress}`);
  };
}

/** Maps the progress of one phase onto the range from `start` to `end` of the whole operation. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (progress) => reportProgress(start + progress * (end - start));
}
