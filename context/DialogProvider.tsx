import {
  createContext,
  use,
  useCallback,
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

/**
 * Shows the rendered dialog. Resolves to the result that it passes to `onClose`, or to null when
 * another dialog replaces it.
 */
type PresentDialog = <Result>(
  renderDialog: (onClose: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

const DialogContext = createContext<PresentDialog | null>(null);
const IsDialogOpenContext = createContext(false);

/** Renders one dialog at a time, as an overlay above `children` and their sheets. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const resolvePreviousRef = useRef<(result: null) => void>(null);

  const presentDialog = useCallback<PresentDialog>((renderDialog) => {
    Keyboard.dismiss();
    resolvePreviousRef.current?.(null);
    return new Promise((resolve) => {
      resolvePreviousRef.current = resolve;
      setDialog(
        renderDialog((result) => {
          setDialog(null);
          resolve(result);
        }),
      );
    });
  }, []);

  return (
    <DialogContext value={presentDialog}>
      <View className="flex-1" collapsable={false} aria-hidden={dialog !== null}>
        <IsDialogOpenContext value={dialog !== null}>{children}</IsDialogOpenContext>
      </View>
      {dialog}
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
  return useCallback<ShowDialog>(
    (content) => presentDialog((onClose) => <ConfirmationDialog {...content} onClose={onClose} />),
    [presentDialog],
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
  const showDialog = useDialog();

  return async (questionsByName: SaveQuestions): Promise<AnswersByName | null> => {
    const questions: NamedQuestion[] = Object.entries(questionsByName).flatMap(
      ([name, question]) => (question ? [{ ...question, name }] : []),
    );
    const [firstQuestion] = questions;
    if (!firstQuestion) return {};
    if (questions.length > 1) {
      return presentDialog((onClose) => (
        <QuestionListDialog questions={questions} onClose={onClose} />
      ));
    }
    const answer = await showDialog(firstQuestion);
    return answer === null ? null : { [firstQuestion.name]: answer };
  };
}
