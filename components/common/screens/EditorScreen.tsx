import type { PropsWithChildren, ReactNode } from 'react';
import { ActionButton } from '../ActionButton';
import { FormScreen } from './FormScreen';
import { ScreenHeader } from './ScreenHeader';

interface EditorScreenProps extends PropsWithChildren {
  form: { formState: { isReady: boolean } };
  title: string;
  /** Icon buttons in the header. */
  actions?: ReactNode;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: () => void;
}

/** A form with a close button above it and its save button below. */
export function EditorScreen({
  form,
  title,
  actions,
  submitLabel,
  isBusy,
  onSubmit,
  children,
}: EditorScreenProps): ReactNode {
  // `useForm` renders its component again before the first frame, so the first render is skipped.
  if (!form.formState.isReady) return null;
  return (
    <FormScreen
      header={<ScreenHeader title={title} backKind="close" actions={actions} />}
      footer={<ActionButton label={submitLabel} isBusy={isBusy} onPress={onSubmit} />}
    >
      {children}
    </FormScreen>
  );
}
