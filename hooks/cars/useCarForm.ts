import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveQuestions, type SaveQuestion } from '@/context/DialogProvider';
import type { CarDraft } from '@/domain/cars/car';
import { convertUnchangedDistances, listRemovedContracts } from '@/domain/cars/carChanges';
import { carFormSchema, type CarFormValues } from '@/domain/cars/carFormSchema';
import { parseCarForm, parseFirstPaymentDate } from '@/domain/cars/parseCarForm';
import { convertDistance, type DistanceUnit } from '@/domain/units';
import { saveCar } from '@/operations/cars/saveCar';
import { createCarFormValues, type CarFormSource } from './carFormValues';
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
  const askQuestions = useSaveQuestions();
  const formatters = useFormatters();
  const settings = useSettings();
  const { showSuccess } = useFeedback();
  const runSaveCar = useOperation(saveCar);
  const { form, submitForm, closeEditor } = useEditorForm(
    carFormSchema,
    createCarFormValues(source, settings, formatters),
  );
  const { createCarQuestions } = useOdometerQuestions();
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

  function createRemovalQuestion(draft: CarDraft): SaveQuestion<'remove'> | null {
    const removedKinds = source.profile ? listRemovedContracts(draft, source.profile) : [];
    if (removedKinds.length === 0) return null;
    const sentences = removedKinds.map((kind) => t(`carEditor.removalMessages.${kind}`));
    return {
      icon: 'document-text',
      title: t('carEditor.removalTitle'),
      message: [...sentences, t('carEditor.removalKeepsHistory')].join(' '),
      actions: [{ value: 'remove', label: t('carEditor.removalConfirm'), isDestructive: true }],
      cancelLabel: t('common.keepEditing'),
    };
  }

  /** The schema compares the typed values, but converting may change only one of them. */
  function isStartAboveConvertedOdometer(draft: CarDraft): boolean {
    if (!source.profile) return false;
    const { odometer, term } = convertUnchangedDistances(draft, source.profile);
    return term !== null && term.startOdometer > odometer;
  }

  async function saveValues(values: CarFormValues): Promise<void> {
    const draft = parseCarForm(values);
    const answers = await askQuestions({
      unitChange: createUnitQuestion(values.unit),
      ...createCarQuestions(source.profile, draft),
      removal: createRemovalQuestion(draft),
    });
    if (!answers) return;
    const convertsDistances = answers.unitChange === 'convert';
    if (convertsDistances && isStartAboveConvertedOdometer(draft)) {
      const error = { message: 'carEditor.startAboveConverted' };
      return form.setError('startOdometer', error, { shouldFocus: true });
    }
    const carId = await runSaveCar({
      carId: storedCar?.id,
      draft,
      firstPaymentDate: parseFirstPaymentDate(values),
      convertsDistances,
      odometerAnswer: answers.odometer,
    });
    showSuccess(t('carEditor.saved', { car: values.name }));
    if (storedCar) closeEditor();
    else closeEditor(() => navigation.dispatch(StackActions.replace('CarDetail', { carId })));
  }

  return {
    form,
    submitCarForm: () => submitForm((values) => saveValues(values).catch(showConflict)),
  };
}
