import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTE_SCOPES, type ReportOptions } from '@/domain/report/carReport';
import type { FormField } from '@/hooks/forms/useFormField';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { Pill } from '../common/Pill';
import { ScrollingPillRow } from '../common/ScrollingPillRow';
import { SectionTitle } from '../common/SectionTitle';
import { TogglePill } from '../common/TogglePill';

export function ReportOptionPills({ value, onChange }: FormField<ReportOptions>): ReactNode {
  const { t } = useTranslation();
  const noteOptions = NOTE_SCOPES.map((scope) => ({
    value: scope,
    label: t(`report.noteScopes.${scope}.label`),
    description: t(`report.noteScopes.${scope}.description`),
  }));
  return (
    <>
      <SectionTitle title={t('report.include')} />
      <ScrollingPillRow>
        <TogglePill
          label={t('report.prices')}
          value={value.includesPrices}
          onChange={(includesPrices) => onChange({ ...value, includesPrices })}
        />
        <TogglePill
          label={t('report.receipts')}
          value={value.includesReceipts}
          onChange={(includesReceipts) => onChange({ ...value, includesReceipts })}
        />
        <OptionPicker
          title={t('report.notes')}
          options={noteOptions}
          value={value.noteScope}
          onSelect={(noteScope) => onChange({ ...value, noteScope })}
        >
          {(openSheet) => (
            <Pill
              label={t(`report.noteScopes.${value.noteScope}.label`)}
              trailingIcon="chevron-down"
              isSelected={value.noteScope !== 'none'}
              onPress={openSheet}
            />
          )}
        </OptionPicker>
      </ScrollingPillRow>
    </>
  );
}
