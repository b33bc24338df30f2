import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AmountKind } from '@/domain/entries/entryForm';
import type { FormField } from '@/hooks/forms/useFormField';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { Pill } from '../common/Pill';
import { TogglePill } from '../common/TogglePill';

const KINDS = [
  { value: 'free', icon: 'gift' },
  { value: 'unknown', icon: 'help-circle' },
] as const;

/** Selects `free` or `unknown`. A second press restores `paid`. */
export function NoAmountPill({ value, onChange }: FormField<AmountKind>): ReactNode {
  const { t } = useTranslation();
  const label = t('entries.noAmount');
  const options = KINDS.map((kind) => ({
    ...kind,
    label: t(`entries.amountKind.${kind.value}`),
    description: t(`entries.amountKindDetail.${kind.value}`),
  }));
  return (
    <OptionPicker title={label} options={options} onSelect={onChange}>
      {(openSheet) =>
        value === 'paid' ? (
          <Pill label={label} onPress={openSheet} />
        ) : (
          <TogglePill value label={label} onChange={() => onChange('paid')} />
        )
      }
    </OptionPicker>
  );
}
