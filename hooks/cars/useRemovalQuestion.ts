import { useTranslation } from 'react-i18next';
import type { SaveQuestion } from '@/context/DialogProvider';
import type { CarDraft, CarProfile } from '@/domain/cars/car';
import { restoreSuspendedContract } from '@/domain/cars/carChanges';
import { listDroppedValues, type DroppedValue } from '@/domain/cars/droppedValues';
import { RATE_DECIMAL_COUNT } from '@/domain/contracts/termRatesForm';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import { listContradictedOutcomes } from '@/domain/outcomes/outcomeRules';
import { useSettings } from '../settings/useSettings';
import { useFormatters } from '../useFormatters';

type CreateRemovalQuestion = (
  draft: CarDraft,
  profile: CarProfile,
  outcomes: CarOutcome[],
) => SaveQuestion<'remove'> | null;

/** The returned function names each value and outcome that saving `draft` deletes. */
export function useRemovalQuestion(): CreateRemovalQuestion {
  const { t } = useTranslation();
  const settings = useSettings();
  const { formatCalendarDate, formatDistance, formatMoney, formatPrice } = useFormatters();

  function formatValue({ name, value }: DroppedValue, { car, term, finance }: CarProfile): string {
    const { currency } = term ?? finance ?? settings;
    switch (name) {
      case 'startDate':
      case 'endDate':
      case 'purchaseDate':
      case 'paidOffAt':
        return formatCalendarDate(value, 'dayMonthYear');
      case 'capDistance':
      case 'purchaseOdometer':
      case 'startOdometer':
      case 'toleranceDistance':
        return formatDistance(value, car.unit);
      case 'excessRate':
      case 'refundRate':
        return t(`plan.rate.${car.unit}`, {
          price: formatPrice(value, currency, RATE_DECIMAL_COUNT, 2),
        });
      case 'purchasePriceCents':
        return formatMoney(value, car.purchaseCurrency ?? currency);
      case 'depositCents':
      case 'finalPaymentCents':
      case 'paymentCents':
        return formatMoney(value, currency);
    }
  }

  return (draft, profile, outcomes) => {
    const lines = listDroppedValues(draft, profile).map(
      (dropped) =>
        `${t(`carEditor.droppedValues.${dropped.name}`)}: ${formatValue(dropped, profile)}`,
    );
    const { ownership, term, finance } = restoreSuspendedContract(draft, profile);
    const editedProfile = { car: { ...profile.car, ownership }, term, finance };
    for (const { kind, date } of listContradictedOutcomes(outcomes, editedProfile))
      lines.push(`${t(`termEnd.outcomes.${kind}`)}: ${formatCalendarDate(date, 'dayMonthYear')}`);
    if (lines.length === 0) return null;
    return {
      icon: 'document-text',
      title: t('carEditor.removalTitle'),
      message: `${lines.join('\n')}\n\n${t('carEditor.removalKeepsHistory')}`,
      actions: [{ value: 'remove', label: t('carEditor.removalConfirm'), isDestructive: true }],
      cancelLabel: t('common.keepEditing'),
    };
  };
}
