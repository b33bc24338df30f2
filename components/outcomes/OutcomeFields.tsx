import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { isDisposal } from '@/domain/outcomes/outcome';
import { getMinOutcomeDate, type OutcomeBase } from '@/domain/outcomes/outcomeRules';
import type { OutcomeForm } from '@/hooks/outcomes/useOutcomeForm';
import { FormDateField } from '../common/forms/FormDateField';
import { FormTextField } from '../common/forms/FormTextField';
import { FormCurrencySelect } from '../common/forms/FormCurrencySelect';
import { NoticeBanner } from '../common/NoticeBanner';
import { ConflictingRowLink } from '../odometer/ConflictingRowLink';
import { ExtensionFields } from './ExtensionFields';
import { ReturnFields } from './ReturnFields';

interface OutcomeFieldsProps {
  form: OutcomeForm;
  base: OutcomeBase;
  onAddPhotos: () => void;
}

export function OutcomeFields({ form, base, onAddPhotos }: OutcomeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { car, term } = base.profile;
  const termProfile = term && { ...base.profile, term };
  return (
    <>
      <FormDateField
        form={form}
        name="date"
        label={t(`termEnd.dates.${kind}`)}
        minDate={getMinOutcomeDate(base, today)}
        maxDate={today}
      />
      {isDisposal(kind) ? (
        <>
          <FormTextField
            form={form}
            name="odometer"
            nextField={kind === 'sold' ? 'salePrice' : undefined}
            label={t('termEnd.finalReading')}
            isWholeNumber
            suffix={car.unit}
          />
          <ConflictingRowLink form={form} name="odometer" />
        </>
      ) : null}
      {kind === 'returned' && termProfile ? (
        <ReturnFields form={form} profile={termProfile} onAddPhotos={onAddPhotos} />
      ) : null}
      {kind === 'extended' && termProfile ? (
        <ExtensionFields form={form} profile={termProfile} />
      ) : null}
      {kind === 'bought' ? (
        <FormTextField
          form={form}
          name="buyOutPrice"
          label={t('termEnd.buyOutPrice')}
          inputMode="decimal"
          suffix={term?.currency}
        />
      ) : null}
      {kind === 'sold' ? (
        <FormTextField
          form={form}
          name="salePrice"
          label={t('termEnd.salePrice')}
          inputMode="decimal"
          accessory={<FormCurrencySelect form={form} name="saleCurrency" />}
        />
      ) : null}
      {kind === 'extended' ? null : (
        <NoticeBanner
          icon={isDisposal(kind) ? 'archive' : 'key'}
          message={t(`termEnd.hints.${kind}`)}
        />
      )}
    </>
  );
}
