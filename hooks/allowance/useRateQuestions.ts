import { useTranslation } from 'react-i18next';
import type { SaveQuestion } from '@/context/DialogProvider';
import type { TermDraft } from '@/domain/cars/car';
import { findMinorUnitRate } from '@/domain/contracts/minorUnitRate';
import {
  calculateExampleCost,
  RATE_DECIMAL_COUNT,
  RATE_EXAMPLE_DISTANCE,
} from '@/domain/contracts/termRatesForm';
import type { DistanceUnit } from '@/domain/units';
import { useFormatters } from '../useFormatters';

type RateName = 'excessRate' | 'refundRate';
type RateUnit = 'minor' | 'major';
type Rates = Pick<TermDraft, RateName | 'currency'>;

type CreateRateQuestions = (
  rates: Rates | null,
  storedRates: Rates | null,
  unit: DistanceUnit,
) => Record<RateName, SaveQuestion<RateUnit> | null>;

/** The returned function asks "9p or £9?" about each newly typed rate that is implausibly high. */
export function useRateQuestions(): CreateRateQuestions {
  const { t } = useTranslation();
  const { formatDistance, formatEstimate, formatNumber, formatPrice } = useFormatters();

  return (rates, storedRates, unit) => {
    function createQuestion(name: RateName): SaveQuestion<RateUnit> | null {
      const rate = rates?.[name];
      if (!rate) return null;
      const { currency } = rates;
      const minorRate = findMinorUnitRate(rate, currency);
      const isUnchanged = rate === storedRates?.[name] && currency === storedRates.currency;
      if (minorRate === null || isUnchanged) return null;

      const amount = formatNumber(rate, RATE_DECIMAL_COUNT, 0);
      const minor = t(currency === 'GBP' ? 'rates.pence' : 'rates.cents', { amount, count: rate });
      const major = formatPrice(rate, currency, RATE_DECIMAL_COUNT, Number.isInteger(rate) ? 0 : 2);
      const formatCost = (value: number): string =>
        formatEstimate(calculateExampleCost(value), currency);
      return {
        icon: 'cash',
        title: t('rates.question', { minor, major }),
        message: t(`rates.messages.${name}`, {
          distance: formatDistance(RATE_EXAMPLE_DISTANCE, unit),
          minor,
          major,
          minorCost: formatCost(minorRate),
          majorCost: formatCost(rate),
        }),
        actions: [
          { value: 'minor', label: t(`plan.rate.${unit}`, { price: minor }) },
          { value: 'major', label: t(`plan.rate.${unit}`, { price: major }) },
        ],
      };
    }
    return { excessRate: createQuestion('excessRate'), refundRate: createQuestion('refundRate') };
  };
}

export function applyRateAnswers<Values extends Rates>(
  values: Values,
  answers: Partial<Record<RateName, RateUnit>>,
): Values {
  function resolveRate(name: RateName): number | null {
    const rate = values[name];
    return rate && answers[name] === 'minor' ? findMinorUnitRate(rate, values.currency) : rate;
  }
  return {
    ...values,
    excessRate: resolveRate('excessRate'),
    refundRate: resolveRate('refundRate'),
  };
}
