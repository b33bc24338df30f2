import { isDeepStrictEqual } from 'node:util';
import { launchApp } from '@/operations/launchApp';
import { readStoredState, type StoredState } from './storedState';
import { createTestContext, type TestContext } from './testContext';

/** `error` fails one step. `processDeath` also fails every later step, so no cleanup runs. */
export const FAILURE_MODES = ['error', 'processDeath'] as const;
type FailureMode = (typeof FAILURE_MODES)[number];

/** Stores the old state in an empty `context` and returns the operation under test. */
type PrepareOperation = (context: TestContext) => Promise<() => unknown>;

interface FailureOutcome {
  /** The file store method or SQL statement that failed. */
  step: string;
  isRejected: boolean;
  /** The rows and files after the next launch. */
  state: 'old' | 'new' | 'partial';
}

const SYNC_FILE_METHODS = ['getSize', 'getAvailableBytes', 'listFiles'] as const;
const ASYNC_FILE_METHODS = [
  'readBytes',
  'writeBytes',
  'openWriter',
  'copyFile',
  'moveFile',
  'deleteFile',
] as const;

/** Calls `onStep` before each file store call and SQL statement. */
function interceptSteps(
  { fileStore, sqlJsDatabase }: TestContext,
  onStep: (step: string) => void,
): void {
  function wrapMethod<Target>(target: Target, name: keyof Target & string) {
    const method = target[name] as (...args: unknown[]) => unknown;
    return (...args: unknown[]): unknown => {
      onStep(`${name}(${String(args[0])})`);
      return method.apply(target, args);
    };
  }

  for (const name of ['prepare', 'run'] as const) {
    Object.assign(sqlJsDatabase, { [name]: wrapMethod(sqlJsDatabase, name) });
  }
  for (const name of SYNC_FILE_METHODS) {
    Object.assign(fileStore, { [name]: wrapMethod(fileStore, name) });
  }
  for (const name of ASYNC_FILE_METHODS) {
    const callMethod = wrapMethod(fileStore, name);
    Object.assign(fileStore, { [name]: async (...args: unknown[]) => callMethod(...args) });
  }
}

/** IDs are sequential, so that separate runs store identical rows and paths. */
async function createDeterministicContext(): Promise<TestContext> {
  let idCount = 0;
  return { ...(await createTestContext()), generateId: () => `id-${(idCount += 1)}` };
}

async function readStateAfterRelaunch(context: TestContext): Promise<StoredState> {
  // A restart discards an unfinished transaction. The savepoint opens one when there is none.
  context.sqlJsDatabase.run('savepoint relaunch; rollback');
  await launchApp(context);
  return readStoredState(context);
}

async function runOperation(
  prepareOperation: PrepareOperation,
  shouldFail: (stepIndex: number) => boolean,
): Promise<{ steps: string[]; error: unknown; state: StoredState; context: TestContext }> {
  const context = await createDeterministicContext();
  const operation = await prepareOperation(context);
  const steps: string[] = [];
  let isRunning = true;
  interceptSteps(context, (step) => {
    if (!isRunning) return;
    steps.push(step);
    if (shouldFail(steps.length - 1)) throw new Error(`Injected failure at step: ${step}`);
  });
  let error: unknown = null;
  try {
    await operation();
  } catch (operationError) {
    error = operationError;
  }
  isRunning = false;
  return { steps, error, context, state: await readStateAfterRelaunch(context) };
}

function createFailureCheck(
  mode: FailureMode,
  failureIndex: number,
): (stepIndex: number) => boolean {
  return (stepIndex) => (mode === 'error' ? stepIndex === failureIndex : stepIndex >= failureIndex);
}

/** Fails each step as `injectFailures` does, and returns the context of each run after a relaunch. */
export async function listContextsAfterFailures(
  mode: FailureMode,
  prepareOperation: PrepareOperation,
): Promise<TestContext[]> {
  const { steps } = await runOperation(prepareOperation, () => false);
  const contexts: TestContext[] = [];
  for (const failureIndex of steps.keys()) {
    const run = await runOperation(prepareOperation, createFailureCheck(mode, failureIndex));
    contexts.push(run.context);
  }
  return contexts;
}

/** Runs the operation once per file store call and SQL statement, with a failure at that step. */
export async function injectFailures(
  mode: FailureMode,
  prepareOperation: PrepareOperation,
): Promise<FailureOutcome[]> {
  const oldContext = await createDeterministicContext();
  await prepareOperation(oldContext);
  const oldState = await readStateAfterRelaunch(oldContext);

  const successfulRun = await runOperation(prepareOperation, () => false);
  if (successfulRun.error !== null) {
    throw new Error('The operation rejects without a failure', { cause: successfulRun.error });
  }
  if (isDeepStrictEqual(oldState, successfulRun.state)) {
    throw new Error('The operation does not change the stored state');
  }

  function classifyState(state: StoredState): FailureOutcome['state'] {
    if (isDeepStrictEqual(state, oldState)) return 'old';
    return isDeepStrictEqual(state, successfulRun.state) ? 'new' : 'partial';
  }

  const outcomes: FailureOutcome[] = [];
  for (const [failureIndex, step] of successfulRun.steps.entries()) {
    const { error, state } = await runOperation(
      prepareOperation,
      createFailureCheck(mode, failureIndex),
    );
    outcomes.push({ step, isRejected: error !== null, state: classifyState(state) });
  }
  return outcomes;
}
