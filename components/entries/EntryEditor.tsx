import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import { ENTRY_TYPES, getDisplayType, getEntryKind } from '@/domain/entries/entry';
import type { EntryPrefill } from '@/hooks/entries/entryFormValues';
import { useAttachmentPicker } from '@/hooks/documents/useAttachmentPicker';
import { useEntryForm } from '@/hooks/entries/useEntryForm';
import { useFormField } from '@/hooks/forms/useFormField';
import type { PickedFile } from '@/services/attachmentPicker';
import { EditorScreen } from '../common/screens/EditorScreen';
import { IconButton } from '../common/IconButton';
import { PillSelector } from '../common/PillSelector';
import { ConflictingRowLink } from '../odometer/ConflictingRowLink';
import { JobCheckboxes } from '../schedules/JobCheckboxes';
import { AmountCard } from './AmountCard';
import { EntryDetailRows } from './EntryDetailRows';
import { FillPreview } from './FillPreview';
import { MeasurementFields } from './MeasurementFields';
import { OptionalEntryFields } from './OptionalEntryFields';

const TEXT_KEYS = {
  fill: { add: 'entries.logFill', edit: 'entries.editFill', save: 'entries.saveFill' },
  charge: { add: 'entries.logCharge', edit: 'entries.editCharge', save: 'entries.saveCharge' },
  cost: { add: 'entries.logCost', edit: 'entries.editCost', save: 'entries.saveCost' },
} as const;

interface EntryEditorProps {
  source: EntryFormSource;
  prefill: EntryPrefill;
  /** A staged file to attach as the receipt. */
  initialFiles?: PickedFile[];
}

export function EntryEditor({ source, prefill, initialFiles }: EntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, car, fillFields, submitEntry, requestDeletion } = useEntryForm(source, prefill);
  const receiptPicker = useAttachmentPicker({
    usage: 'receipt',
    initialFiles,
    onAttach: ({ path }) => form.setValue('receiptPath', path, { shouldDirty: true }),
  });
  const type = useFormField(form, 'type');
  const { entry } = source;
  const isFill = type.value === 'fill';
  const fuel = useWatch({ control: form.control, name: 'fuel' });
  const textKeys = TEXT_KEYS[getEntryKind({ type: type.value, fuel })];
  const typeOptions = ENTRY_TYPES.map((value) => {
    const displayType = getDisplayType({ type: value, fuel });
    return {
      value,
      label: t(`entryTypes.${displayType}`),
      icon: ENTRY_TYPE_ICONS[displayType].icon,
    };
  });
  const deleteButton = requestDeletion ? (
    <IconButton icon="trash-outline" label={t('entries.delete')} onPress={requestDeletion} />
  ) : null;
  return (
    <EditorScreen
      form={form}
      title={t(entry ? textKeys.edit : textKeys.add)}
      actions={deleteButton}
      submitLabel={t(textKeys.save)}
      isBusy={receiptPicker.isPicking}
      onSubmit={submitEntry}
    >
      <PillSelector layout="scroll" label={t('entries.type')} options={typeOptions} {...type} />
      <AmountCard form={form} fillFields={fillFields} autoFocus={!entry}>
        {isFill ? (
          <FillPreview form={form} fillFields={fillFields} car={car} source={source} />
        ) : null}
      </AmountCard>
      {type.value === 'service' ? (
        <JobCheckboxes form={form} source={source} carId={car.id} />
      ) : null}
      <MeasurementFields
        form={form}
        fillFields={fillFields}
        car={car}
        isFill={isFill}
        isNewEntry={!entry}
      />
      <ConflictingRowLink form={form} name="odometer" />
      <EntryDetailRows form={form} fillFields={fillFields} source={source} />
      <OptionalEntryFields
        form={form}
        fillFields={fillFields}
        car={car}
        receiptPicker={receiptPicker}
        isFill={isFill}
        seriesId={entry?.seriesId ?? null}
      />
    </EditorScreen>
  );
}
