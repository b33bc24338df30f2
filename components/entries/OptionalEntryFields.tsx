import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentPickerControls } from '@/hooks/documents/useAttachmentPicker';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { FormTextField } from '../common/forms/FormTextField';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';
import { TogglePill } from '../common/TogglePill';
import { ReceiptPill } from '../documents/ReceiptPill';
import { ReceiptRow } from '../documents/ReceiptRow';
import { RepetitionFields } from './RepetitionFields';

interface OptionalEntryFieldsProps {
  form: EntryForm;
  receiptPicker: AttachmentPickerControls;
  isFill: boolean;
  /** The series that created the entry being edited. */
  seriesId: string | null;
}

/** Rarely used fields, each behind a pill until it has a value. */
export function OptionalEntryFields({
  form,
  receiptPicker,
  isFill,
  seriesId,
}: OptionalEntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missedPreviousFill = useFormField(form, 'missedPreviousFill');
  const receiptPath = useFormField(form, 'receiptPath');
  const frequency = useFormField(form, 'frequency');
  const [hasInitialNote] = useState(() => form.getValues('note') !== '');
  const [isNoteShown, setIsNoteShown] = useState(hasInitialNote);
  const canStartSeries = !isFill && seriesId === null;
  return (
    <>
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
        <ReceiptRow path={receiptPath.value} onRemove={() => receiptPath.onChange('')} />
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
        {isFill ? <TogglePill label={t('entries.missedFill')} {...missedPreviousFill} /> : null}
        {canStartSeries && frequency.value === 'never' ? (
          <Pill
            icon="repeat"
            label={t('series.repeat')}
            onPress={() => frequency.onChange('monthly')}
          />
        ) : null}
        {seriesId ? (
          <Pill
            icon="repeat"
            label={t('series.title')}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('CostSeriesEditor', { seriesId })}
          />
        ) : null}
      </PillRow>
      {canStartSeries ? <RepetitionFields form={form} /> : null}
    </>
  );
}
