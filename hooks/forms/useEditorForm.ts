import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, ObjectSchema } from 'yup';
import { useDialog } from '@/context/DialogProvider';
import { ExitAnimationContext } from '@/context/ExitAnimationContext';
import type { ValidationContext } from '@/domain/formFields';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface EditorFormOptions {
  /** On a screen with steps, going back calls this and keeps the form. */
  showPreviousStep?: () => void;
  /** True while the screen holds unsaved changes outside the form. */
  hasExternalChanges?: boolean;
}

interface EditorForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Validates, then runs `saveValues`. A repeated press is ignored; a rejection is reported. */
  submitForm: (saveValues: (values: Values) => Promise<void>) => void;
  /** Leaves without the discard question: back by default, or through `navigate`. */
  closeEditor: (navigate?: () => void) => void;
}

/** A form that is validated by `schema` and asks before unsaved changes are discarded. */
export function useEditorForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: Values,
  { showPreviousStep, hasExternalChanges = false }: EditorFormOptions = {},
): EditorForm<Values> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { showFailure, runAction } = useFeedback();
  const playExitAnimation = use(ExitAnimationContext);
  const isSubmittingRef = useRef(false);
  const isClosingRef = useRef(false);
  const { groupSeparator } = useFormatters();
  const form = useForm<Values>({
    context: { groupSeparator } satisfies ValidationContext,
    resolver: yupResolver(schema as AnyObjectSchema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  // An error can be resolved in another field, such as an end date by an earlier start date.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type, errors = {} }) {
          const invalidFields = Object.keys(errors) as FieldPath<Values>[];
          if (type === 'change' && invalidFields.length > 0) void form.trigger(invalidFields);
        },
      }),
    [form],
  );

  async function confirmDiscard(): Promise<boolean> {
    const choice = await showDialog({
      icon: 'create',
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      actions: [{ value: 'discard', label: t('common.discard'), isDestructive: true }],
      cancelLabel: t('common.keepEditing'),
    });
    return choice === 'discard';
  }

  const isDirty = form.formState.isDirty || hasExternalChanges;
  usePreventRemove(
    isDirty || playExitAnimation !== null || showPreviousStep !== undefined,
    ({ data }) =>
      runAction(async () => {
        // The discard question would be queued behind a save's question, and appear after the save.
        if (isSubmittingRef.current && !isClosingRef.current) return;
        if (showPreviousStep && BACK_ACTION_TYPES.includes(data.action.type))
          return showPreviousStep();
        if (isDirty && !isClosingRef.current && !(await confirmDiscard())) return;
        const leaveScreen = (): void => navigation.dispatch(data.action);
        if (playExitAnimation) playExitAnimation(leaveScreen);
        else leaveScreen();
      }),
  );

  return {
    form,
    submitForm(saveValues) {
      if (isSubmittingRef.current || isClosingRef.current) return;
      isSubmittingRef.current = true;
      void form
        .handleSubmit(saveValues)()
        .catch(showFailure)
        .finally(() => {
          isSubmittingRef.current = false;
        });
    },
    closeEditor(navigate = () => navigation.goBack()) {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      navigate();
    },
  };
}
