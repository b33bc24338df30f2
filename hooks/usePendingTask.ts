import { useState } from 'react';
import { yieldToUi } from '@/operations/progress';

interface PendingTask {
  isPending: boolean;
  /** Renders the pending state first, because `task` can block JavaScript. */
  runTask: <Result>(task: () => Result | Promise<Result>) => Promise<Result>;
}

export function usePendingTask(): PendingTask {
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    async runTask(task) {
      setIsPending(true);
      try {
        await yieldToUi();
        return await task();
      } finally {
        setIsPending(false);
      }
    },
  };
}
