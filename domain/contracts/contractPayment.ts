import { getActiveTerm } from '../allowance/allowanceStatus';
import { addCalendarDays } from '../calendarDate';
import type { CarProfile } from '../cars/car';
import type { CostSeries } from '../schedules/costSeries';

type ContractPayment = Pick<CostSeries, 'amountCents' | 'currency' | 'endDate'>;

/**
 * Returns the car's monthly payment, if it has one. A lease or subscription is paid in advance,
 * so no fee falls on its end date; the last finance payment does.
 */
export function getContractPayment(profile: CarProfile): ContractPayment | null {
  const { car, finance } = profile;
  if (car.ownership === 'financed') {
    if (!finance?.monthlyPayment) return null;
    return {
      amountCents: finance.monthlyPayment,
      currency: finance.currency,
      endDate: finance.endDate,
    };
  }
  const term = getActiveTerm(profile);
  if (!term?.monthlyFeeCents) return null;
  return {
    amountCents: term.monthlyFeeCents,
    currency: term.currency,
    endDate: term.endDate && addCalendarDays(term.endDate, -1),
  };
}
