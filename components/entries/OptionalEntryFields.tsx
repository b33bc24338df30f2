import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Car } from '@/domain/cars/car';
import type { AttachmentPickerControls } from '@/hooks/documents/useAttachmentPicker';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import type { FillFields } from '@/hooks/entries/useFillFields';
import { useFormField } from '@/hooks/forms/useFormField';
import { FormTextField } from '../common/forms/FormTextField';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';
import { TogglePill } from '../common/TogglePill';
import { ReceiptPill } from '../documents/ReceiptPill';
import { ReceiptRow } from '../documents/ReceiptRow';
import { NoAmountPill } from './NoAmountPill';
import { RepetitionFields } from './RepetitionFields';
import { UnitPriceField } from './UnitPriceField';

interface OptionalEntryFieldsProps {
  form: EntryForm;
  fillFields: FillFields;
  car: Car;
  receiptPicker: AttachmentPickerControls;
  isFill: boolean;
  /** The series that created the entry being edited. */
  seriesId: string | null;
}

/** Rarely used fields, each collapsed to a pill until it has a value. */
export function OptionalEntryFields({
  form,
  fillFields,
  car,
  receiptPicker,
  isFill,
  seriesId,
}: OptionalEntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missedPreviousFill = useFormField(form, 'missedPreviousFill');
  const date = useFormField(form, 'date').value;
  const receiptPath = useFormField(form, 'receiptPath');
  const frequency = useFormField(form, 'frequency');
  const [hasInitialNote] = useState(() => form.getValues('note') !== '');
  const [isNoteShown, setIsNoteShown] = useState(hasInitialNote);
  const [isPriceShown, setIsPriceShown] = useState(false);
  const [type, amountKind, fuel] = useWatch({
    control: form.control,
    name: ['type', 'amountKind', 'fuel'],
  });
  const isPaid = amountKind === 'paid';
  const canHavePrice = isFill && isPaid;
  const canStartSeries = !isFill && isPaid && seriesId === null && !car.archived;
  const usualFrequency = type === 'insurance' || type === 'tax' ? 'yearly' : 'monthly';
  // The series editor can change or delete this entry, so it replaces the entry's editor.
  const openSeriesEditor = (): void =>
    navigation.dispatch(StackActions.replace('CostSeriesEditor', { seriesId }));
  return (
    <>
      {canHavePrice && isPriceShown ? <UnitPriceField form={form} fillFields={fillFields} /> : null}
      {isNoteShown ? (
        <FormTextField
          multiline
          form={form}
          name="note"
          label={t('common.note')}
          autoFocus={!hasInitialNote}
        />
      ) : null}
      {receiptPath.value ? (
        <ReceiptRow
          path={receiptPath.value}
          carName={car.name}
          date={date}
          onRemove={() => receiptPath.onChange('')}
        />
      ) : null}
      <PillRow>
        {receiptPath.value ? null : <ReceiptPill picker={receiptPicker} />}
        {isNoteShown ? null : (
          <Pill
            icon="create-outline"
            label={t('common.note')}
            onPress={() => setIsNoteShown(true)}
          />
        )}
        {isFill ? (
          <TogglePill
            label={t(fuel === 'electric' ? 'entries.missedCharge' : 'entries.missedFill')}
            {...missedPreviousFill}
          />
        ) : null}
        {canHavePrice && !isPriceShown ? (
          <Pill
            icon="pricetag-outline"
            label={t('entries.price')}
            onPress={() => setIsPriceShown(true)}
          />
        ) : null}
        {canStartSeries && frequency.value === 'never' ? (
          <Pill
            icon="repeat"
            label={t('series.repeat')}
            onPress={() => frequency.onChange(usualFrequency)}
          />
        ) : null}
        {seriesId ? (
          <Pill
            icon="repeat"
            label={t('series.title')}
            trailingIcon="chevron-forward"
            onPress={openSeriesEditor}
          />
        ) : null}
        <NoAmountPill value={amountKind} onChange={fillFields.changeAmountKind} />
      </PillRow>
      {canStartSeries ? <RepetitionFields form={form} /> : null}
    </>
  );
}
