import {
  createContext,
  Fragment,
  use,
  useCallback,
  useId,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import {
  ConfirmationDialog,
  type DialogContent,
} from '@/components/common/overlays/ConfirmationDialog';
import {
  QuestionListDialog,
  type AnswersByName,
  type NamedQuestion,
} from '@/components/common/overlays/QuestionListDialog';
import { useRequiredContext } from '@/hooks/useRequiredContext';

type RenderDialog<Result> = (onClose: (result: Result | null) => void) => ReactNode;

/**
 * Queues the rendered dialog, and resolves to the result that it passes to `onClose`. It cancels only
 * an earlier dialog with the same `callerId`, so that a repeated press asks once.
 */
type PresentDialog = <Result>(
  callerId: string,
  renderDialog: RenderDialog<Result>,
) => Promise<Result | null>;

interface QueuedDialog {
  callerId: string;
  element: ReactNode;
}

const DialogContext = createContext<PresentDialog | null>(null);
const IsDialogOpenContext = createContext(false);

/** Renders the oldest queued dialog, as an overlay above `children` and their sheets. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const cancelCallbacksRef = useRef(new Map<string, () => void>());

  const presentDialog = useCallback(
    <Result,>(callerId: string, renderDialog: RenderDialog<Result>) => {
      Keyboard.dismiss();
      cancelCallbacksRef.current.get(callerId)?.();
      return new Promise<Result | null>((resolve) => {
        function closeDialog(result: Result | null): void {
          cancelCallbacksRef.current.delete(callerId);
          setQueue((dialogs) => dialogs.filter((dialog) => dialog.callerId !== callerId));
          resolve(result);
        }
        cancelCallbacksRef.current.set(callerId, () => closeDialog(null));
        setQueue((dialogs) => [...dialogs, { callerId, element: renderDialog(closeDialog) }]);
      });
    },
    [],
  );

  const openDialog = queue.at(0);
  const isDialogOpen = openDialog !== undefined;
  return (
    <DialogContext value={presentDialog}>
      <View className="flex-1" collapsable={false} aria-hidden={isDialogOpen}>
        <IsDialogOpenContext value={isDialogOpen}>{children}</IsDialogOpenContext>
      </View>
      <Fragment key={openDialog?.callerId}>{openDialog?.element}</Fragment>
    </DialogContext>
  );
}

export function useIsDialogOpen(): boolean {
  return use(IsDialogOpenContext);
}

/** Resolves to the `value` of the pressed action, or to null when the dialog is cancelled. */
type ShowDialog = <Value extends string>(content: DialogContent<Value>) => Promise<Value | null>;

export function useDialog(): ShowDialog {
  const presentDialog = useRequiredContext(DialogContext, 'DialogProvider');
  const callerId = useId();
  return useCallback<ShowDialog>(
    (content) =>
      presentDialog(callerId, (onClose) => <ConfirmationDialog {...content} onClose={onClose} />),
    [callerId, presentDialog],
  );
}

/** One concern about a save. A single action confirms it, and several offer a choice. */
export type SaveQuestion<Value extends string> = DialogContent<Value>;

type SaveQuestions = Record<string, SaveQuestion<string> | null>;

type SaveAnswers<Questions extends SaveQuestions> = {
  [Name in keyof Questions]?: NonNullable<Questions[Name]>['actions'][number]['value'];
};

/**
 * Asks the non-null `questions` in one dialog, and shows none when all are null. Resolves to the
 * chosen action values under the same keys, or to null when the user cancels.
 */
type AskSaveQuestions = <Questions extends SaveQuestions>(
  questions: Questions,
) => Promise<SaveAnswers<Questions> | null>;

export function useSaveQuestions(): AskSaveQuestions {
  const presentDialog = useRequiredContext(DialogContext, 'DialogProvider');
  const callerId = useId();
  const showDialog = useDialog();

  return async (questionsByName: SaveQuestions): Promise<AnswersByName | null> => {
    const questions: NamedQuestion[] = Object.entries(questionsByName).flatMap(
      ([name, question]) => (question ? [{ ...question, name }] : []),
    );
    const [firstQuestion] = questions;
    if (!firstQuestion) return {};
    if (questions.length > 1) {
      return presentDialog(callerId, (onClose) => (
        <QuestionListDialog questions={questions} onClose={onClose} />
      ));
    }
    const answer = await showDialog(firstQuestion);
    return answer === null ? null : { [firstQuestion.name]: answer };
  };
}
