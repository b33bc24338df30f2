import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import { ENTRY_TYPES } from '@/domain/entries/entry';
import type { EntryPrefill } from '@/hooks/entries/entryFormValues';
import { useAttachmentPicker } from '@/hooks/documents/useAttachmentPicker';
import { useEntryForm } from '@/hooks/entries/useEntryForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { useStationQuantity } from '@/hooks/entries/useStationQuantity';
import { EditorScreen } from '../common/screens/EditorScreen';
import { IconButton } from '../common/IconButton';
import { PillSelector } from '../common/PillSelector';
import { ConflictingRowLink } from '../odometer/ConflictingRowLink';
import { AmountCard } from './AmountCard';
import { EntryDetailRows } from './EntryDetailRows';
import { FillPreview } from './FillPreview';
import { MeasurementFields } from './MeasurementFields';
import { OptionalEntryFields } from './OptionalEntryFields';

const FILL_TEXT_KEYS = {
  add: 'entries.logFill',
  edit: 'entries.editFill',
  save: 'entries.saveFill',
} as const;
const COST_TEXT_KEYS = {
  add: 'entries.logCost',
  edit: 'entries.editCost',
  save: 'entries.saveCost',
} as const;

interface EntryEditorProps {
  source: EntryFormSource;
  prefill: EntryPrefill;
}

export function EntryEditor({ source, prefill }: EntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, car, submitEntry, requestDeletion } = useEntryForm(source, prefill);
  useStationQuantity(form, prefill.station?.pricePerLitre);
  const receiptPicker = useAttachmentPicker({
    usage: 'receipt',
    recoveredPhotos: prefill.recoveredPhotos,
    onAttach: ({ path }) => form.setValue('receiptPath', path, { shouldDirty: true }),
  });
  const type = useFormField(form, 'type');
  const { entry } = source;
  const isFill = type.value === 'fill';
  const textKeys = isFill ? FILL_TEXT_KEYS : COST_TEXT_KEYS;
  const typeOptions = ENTRY_TYPES.map((value) => ({
    value,
    label: t(`entryTypes.${value}`),
    icon: ENTRY_TYPE_ICONS[value].icon,
  }));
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
      <AmountCard form={form} autoFocus={!entry}>
        {isFill ? <FillPreview form={form} car={car} entryId={entry?.id} /> : null}
      </AmountCard>
      <MeasurementFields form={form} car={car} isFill={isFill} isNewEntry={!entry} />
      <ConflictingRowLink form={form} name="odometer" />
      <EntryDetailRows form={form} source={source} />
      <OptionalEntryFields
        form={form}
        receiptPicker={receiptPicker}
        isFill={isFill}
        seriesId={entry?.seriesId ?? null}
      />
    </EditorScreen>
  );
}
