import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TermRateFields } from '@/components/allowance/TermRateFields';
import { EditorScreen } from '@/components/common/screens/EditorScreen';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import type { TermProfile } from '@/domain/cars/car';
import { useTermProfile } from '@/hooks/allowance/useTerm';
import { useTermRatesForm } from '@/hooks/allowance/useTermRatesForm';
import type { StackScreenProps } from '../navigation/routes';

function TermRatesEditor(profile: TermProfile): ReactNode {
  const { t } = useTranslation();
  const { form, submitRates } = useTermRatesForm(profile);
  const { car, term, finance } = profile;
  const hasPayment = Boolean(finance?.monthlyPayment ?? term.monthlyFeeCents);
  return (
    <EditorScreen
      form={form}
      title={t('plan.excessRate')}
      submitLabel={t('plan.saveRates')}
      onSubmit={submitRates}
    >
      <FormProvider {...form}>
        <TermRateFields unit={car.unit} hasCurrencyControl={!hasPayment} />
      </FormProvider>
      <NoticeBanner message={t('plan.ratesHint')} />
    </EditorScreen>
  );
}

export function TermRatesScreen({ route }: StackScreenProps<'TermRates'>): ReactNode {
  const { t } = useTranslation();
  const query = useTermProfile(route.params.carId);
  if (!query.isSuccess)
    return <PendingScreen title={t('plan.excessRate')} query={query} skeleton="form" />;
  return <TermRatesEditor {...query.data} />;
}
