import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import type { SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import { countEntryChanges } from '@/domain/schedules/seriesPlan';
import { planCarPayments, type CarSaveRequest } from '@/operations/cars/saveCar';
import type { PaymentAnswer } from '@/operations/schedules/syncContractSeries';
import { useEntryChangesQuestion, type EntryChoice } from '../schedules/useEntryChangesQuestion';
import { useScopeChoices } from '../schedules/useScopeChoices';
import { useFormatters } from '../useFormatters';

type CreatePaymentQuestion = (request: CarSaveRequest) => SaveQuestion<PaymentAnswer> | null;

/** The returned function asks about the payments that saving a car adds, changes or removes. */
export function usePaymentQuestion(): CreatePaymentQuestion {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const { formatMoney } = useFormatters();
  const createQuestion = useEntryChangesQuestion();
  const listScopeChoices = useScopeChoices();

  return (request) => {
    const plan = planCarPayments(context, request, 'backfill');
    if (!plan) return null;
    const planAnswer = (answer: PaymentAnswer): typeof plan =>
      planCarPayments(context, request, answer) ?? plan;
    const { replacedSeriesList, editedEntryCount, paidMonthCount } = plan;

    if (replacedSeriesList.length > 0) {
      const amounts = replacedSeriesList.map((series) =>
        formatMoney(series.amountCents, series.currency),
      );
      return createQuestion({
        icon: 'repeat',
        title: t('carEditor.replaceSeriesTitle'),
        introduction: t('carEditor.replaceSeriesMessage', { amount: amounts.join(' + ') }),
        choices: [
          { value: 'backfill', label: t('carEditor.replaceSeries'), changes: plan },
          { value: 'keepBoth', label: t('carEditor.keepBoth'), changes: planAnswer('keepBoth') },
        ],
      });
    }

    const choices: EntryChoice<PaymentAnswer>[] = listScopeChoices(planAnswer);
    const addsOnlyToday = countEntryChanges(plan) === 1 && plan.additions[0]?.date === today;
    if (choices.length === 0 || (choices.length === 1 && addsOnlyToday)) return null;
    const newContractPlan = planAnswer('keepEarlier');
    const count = plan.removals.length - newContractPlan.removals.length;
    if (count > 0) {
      const label = t('carEditor.keepEarlier', { count });
      choices.push({ value: 'keepEarlier', label, changes: newContractPlan });
    }
    const isCorrection = plan.updates.length + plan.removals.length > 0;
    const title = t(isCorrection ? 'carEditor.correctPaymentsTitle' : 'carEditor.logPaymentsTitle');
    return createQuestion({ icon: 'repeat', title, choices, editedEntryCount, paidMonthCount });
  };
}
