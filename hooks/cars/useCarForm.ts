import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveQuestions, type SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import type { CarDraft } from '@/domain/cars/car';
import { resolveCarEdit } from '@/domain/cars/carChanges';
import { createCarEditorSchema, type CarFormValues } from '@/domain/cars/carFormSchema';
import { parseCarForm, parseFirstPaymentDate } from '@/domain/cars/parseCarForm';
import { convertDistance, type DistanceUnit } from '@/domain/units';
import { saveCarWithPicture } from '@/operations/cars/saveCarWithPicture';
import { createCarFormValues, type CarFormSource } from './carFormValues';
import { usePaymentQuestion } from './usePaymentQuestion';
import { useRemovalQuestion } from './useRemovalQuestion';
import { applyRateAnswers, useRateQuestions } from '../allowance/useRateQuestions';
import { useAmountQuestion } from '../forms/useAmountQuestion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOdometerConflict } from '../odometer/useOdometerConflict';
import { useOdometerQuestions } from '../odometer/useOdometerQuestions';
import { useOperation } from '../useOperation';
import { useSettings } from '../settings/useSettings';

export type CarForm = UseFormReturn<CarFormValues>;

export function useCarForm(source: CarFormSource): { form: CarForm; submitCarForm: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createAmountQuestion = useAmountQuestion();
  const askQuestions = useSaveQuestions();
  const formatters = useFormatters();
  const settings = useSettings();
  const { showSuccess } = useFeedback();
  const runSaveCar = useOperation(saveCarWithPicture);
  const { form, submitForm, closeEditor } = useEditorForm(
    createCarEditorSchema(useToday(), source.profile?.car.unit ?? null),
    createCarFormValues(source, settings, formatters),
  );
  const { createCarQuestions } = useOdometerQuestions();
  const createRateQuestions = useRateQuestions();
  const createRemovalQuestion = useRemovalQuestion();
  const createPaymentQuestion = usePaymentQuestion();
  const showConflict = useOdometerConflict(form);
  const storedCar = source.profile?.car;

  function createUnitQuestion(unit: DistanceUnit): SaveQuestion<'convert' | 'relabel'> | null {
    if (!storedCar || storedCar.unit === unit) return null;
    return {
      icon: 'swap-horizontal',
      title: t('carEditor.unitChangeTitle'),
      message: t('carEditor.unitChangeMessage', {
        stored: formatters.formatDistance(storedCar.odometer, storedCar.unit),
        converted: formatters.formatDistance(
          convertDistance(storedCar.odometer, storedCar.unit, unit),
          unit,
        ),
        relabelled: formatters.formatDistance(storedCar.odometer, unit),
      }),
      actions: [
        { value: 'convert', label: t('carEditor.convert') },
        { value: 'relabel', label: t('carEditor.relabel') },
      ],
    };
  }

  /** The schema cannot compare the two values while their unit is changing. */
  function isStartAboveOdometer(draft: CarDraft, convertsDistances: boolean): boolean {
    if (!source.profile || !draft.term) return false;
    const { odometer, term } = resolveCarEdit(draft, source.profile, convertsDistances);
    return term !== null && term.startOdometer > odometer;
  }

  async function saveValues(values: CarFormValues): Promise<void> {
    const draft = parseCarForm(values);
    const request = {
      carId: storedCar?.id,
      draft,
      firstPaymentDate: parseFirstPaymentDate(values),
    };
    const paymentCents = draft.finance?.monthlyPayment ?? draft.term?.monthlyFeeCents;
    const answers = await askQuestions({
      amount: paymentCents ? createAmountQuestion(values.monthlyPayment, values.currency) : null,
      unitChange: createUnitQuestion(values.unit),
      ...createCarQuestions(source.profile, draft),
      ...createRateQuestions(draft.term, source.profile?.term ?? null, draft.unit),
      payments: createPaymentQuestion(request),
      removal: source.profile && createRemovalQuestion(draft, source.profile, source.outcomes),
    });
    if (!answers) return;
    const convertsDistances = answers.unitChange === 'convert';
    if (isStartAboveOdometer(draft, convertsDistances)) {
      const error = {
        message: convertsDistances
          ? 'carEditor.startAboveConverted'
          : 'carEditor.startAboveOdometer',
      };
      return form.setError('startOdometer', error, { shouldFocus: true });
    }
    const answeredRequest = {
      ...request,
      draft: { ...draft, term: draft.term && applyRateAnswers(draft.term, answers) },
      paymentAnswer: answers.payments,
      convertsDistances,
      odometerAnswer: answers.odometer,
    };
    const carId = await runSaveCar(answeredRequest, values);
    showSuccess(t('carEditor.saved', { car: values.name }));
    if (storedCar) closeEditor();
    else closeEditor(() => navigation.dispatch(StackActions.replace('CarDetail', { carId })));
  }

  return {
    form,
    submitCarForm: () => submitForm((values) => saveValues(values).catch(showConflict)),
  };
}
