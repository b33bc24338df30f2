import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogProvider';
import type { CarDraft } from '@/domain/cars/car';
import { convertUnchangedDistances, listRemovedContracts } from '@/domain/cars/carChanges';
import { carFormSchema, type CarFormValues } from '@/domain/cars/carFormSchema';
import { parseCarForm, parseFirstPaymentDate } from '@/domain/cars/parseCarForm';
import { OdometerConflictError } from '@/domain/odometer/odometer';
import { convertDistance, type DistanceUnit } from '@/domain/units';
import { saveCar } from '@/operations/cars/saveCar';
import { createCarFormValues, type CarFormSource } from './carFormValues';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOdometerCheck } from '../odometer/useOdometerCheck';
import { useOperation } from '../useOperation';
import { useSettings } from '../settings/useSettings';

export type CarForm = UseFormReturn<CarFormValues>;

export function useCarForm(source: CarFormSource): { form: CarForm; submitCarForm: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const formatters = useFormatters();
  const settings = useSettings();
  const { showSuccess } = useFeedback();
  const runSaveCar = useOperation(saveCar);
  const { form, submitForm, closeEditor } = useEditorForm(
    carFormSchema,
    createCarFormValues(source, settings, formatters),
  );
  const { showConflict } = useOdometerCheck(form);
  const storedCar = source.profile?.car;

  /** Resolves to null when the user cancels. */
  async function chooseUnitChange(
    unit: DistanceUnit,
  ): Promise<'convert' | 'relabel' | 'unchanged' | null> {
    if (!storedCar || storedCar.unit === unit) return 'unchanged';
    return showDialog({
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
    });
  }

  async function confirmContractRemoval(draft: CarDraft): Promise<boolean> {
    const removedKinds = source.profile ? listRemovedContracts(draft, source.profile) : [];
    if (removedKinds.length === 0) return true;
    const sentences = removedKinds.map((kind) => t(`carEditor.removalMessages.${kind}`));
    const choice = await showDialog({
      icon: 'document-text',
      title: t('carEditor.removalTitle'),
      message: [...sentences, t('carEditor.removalKeepsHistory')].join(' '),
      actions: [{ value: 'remove', label: t('carEditor.removalConfirm'), isDestructive: true }],
      cancelLabel: t('common.keepEditing'),
    });
    return choice === 'remove';
  }

  /** The schema compares the typed values, but converting may change only one of them. */
  function isStartAboveConvertedOdometer(draft: CarDraft): boolean {
    if (!source.profile) return false;
    const { odometer, term } = convertUnchangedDistances(draft, source.profile);
    return term !== null && term.startOdometer > odometer;
  }

  async function saveValues(values: CarFormValues): Promise<void> {
    const unitChange = await chooseUnitChange(values.unit);
    if (unitChange === null) return;
    const draft = parseCarForm(values);
    if (unitChange === 'convert' && isStartAboveConvertedOdometer(draft)) {
      const error = { message: 'carEditor.startAboveConverted' };
      return form.setError('startOdometer', error, { shouldFocus: true });
    }
    if (!(await confirmContractRemoval(draft))) return;
    try {
      const carId = await runSaveCar({
        carId: storedCar?.id,
        draft,
        firstPaymentDate: parseFirstPaymentDate(values),
        convertsDistances: unitChange === 'convert',
      });
      showSuccess(t('carEditor.saved', { car: values.name }));
      if (storedCar) closeEditor();
      else closeEditor(() => navigation.dispatch(StackActions.replace('CarDetail', { carId })));
    } catch (error) {
      if (!(error instanceof OdometerConflictError)) throw error;
      showConflict(error.conflict, values.unit);
    }
  }

  return { form, submitCarForm: () => submitForm(saveValues) };
}
