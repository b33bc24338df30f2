import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OUTCOME_ICONS } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import type { CarDetail } from '@/database/views/carDetail';
import { findEndingTermDate } from '@/domain/contracts/endingTerm';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import { useOutcomeText } from '@/hooks/outcomes/useOutcomeText';
import { useUndoOutcome } from '@/hooks/outcomes/useUndoOutcome';
import { useFormatters } from '@/hooks/useFormatters';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';

interface OutcomeRowsProps {
  detail: CarDetail;
}

/** What has happened to the car and, near the end of its term, the question of what happens next. */
export function OutcomeRows({ detail: { profile, outcomes } }: OutcomeRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const { car } = profile;
  const { summarizeOutcome } = useOutcomeText(car.unit);
  const requestUndo = useUndoOutcome(car);
  const endDate = car.archived ? null : findEndingTermDate(profile, today);
  const latestOutcome = outcomes.at(-1);
  if (!endDate && !latestOutcome) return null;

  /** Of an earlier outcome, only a buy-out's price can be corrected without undoing the later ones. */
  function getEditAction({ id, carId, kind }: CarOutcome): (() => void) | undefined {
    if (id === latestOutcome?.id)
      return () => navigation.navigate('OutcomeEditor', { carId, outcomeId: id });
    if (kind === 'bought')
      return () => navigation.navigate('CarAmountEditor', { carId, field: 'buyOut' });
    return undefined;
  }

  return (
    <RowGroup>
      {endDate ? (
        <ListRow
          icon="flag"
          tint="orange"
          title={t(endDate < today ? 'termEnd.question' : 'termEnd.title')}
          subtitle={t('termEnd.choices')}
          onPress={() => navigation.navigate('OutcomeEditor', { carId: car.id })}
        />
      ) : null}
      {outcomes.map((outcome) => (
        <ListRow
          key={outcome.id}
          icon={OUTCOME_ICONS[outcome.kind]}
          tint="green"
          title={`${t(`termEnd.dates.${outcome.kind}`)} ${formatCalendarDate(outcome.date)}`}
          subtitle={summarizeOutcome(outcome) || undefined}
          onPress={getEditAction(outcome)}
        />
      ))}
      {latestOutcome ? (
        <ListRow
          icon="arrow-undo"
          title={t(`termEnd.undo.${latestOutcome.kind}`)}
          onPress={() => requestUndo(latestOutcome)}
        />
      ) : null}
    </RowGroup>
  );
}
