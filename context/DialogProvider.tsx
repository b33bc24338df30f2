import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import {
  ConfirmationDialog,
  type DialogContent,
} from '@/components/common/overlays/ConfirmationDialog';
import { useRequiredContext } from '@/hooks/useRequiredContext';

/** Resolves to the `value` of the pressed action, or to null when the dialog is cancelled. */
type ShowDialog = <Value extends string>(content: DialogContent<Value>) => Promise<Value | null>;

const DialogContext = createContext<ShowDialog | null>(null);

/** The dialog is an overlay, because iOS cannot present a modal while a sheet is closing. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);

  const showDialog = useCallback<ShowDialog>((content) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setDialog(
        <ConfirmationDialog
          {...content}
          onClose={(value) => {
            setDialog(null);
            resolve(value);
          }}
        />,
      );
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View className="flex-1" collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </View>
      {dialog}
    </DialogContext>
  );
}

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
