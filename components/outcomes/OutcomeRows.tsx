import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OUTCOME_ICONS } from '@/constants/icons';
import type { CarDetail } from '@/database/views/carDetail';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import { useOutcomeText } from '@/hooks/outcomes/useOutcomeText';
import { useUndoOutcome } from '@/hooks/outcomes/useUndoOutcome';
import { useFormatters } from '@/hooks/useFormatters';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';

interface OutcomeRowsProps {
  detail: CarDetail;
}

/** What has happened to the car, with an undo of the latest outcome. */
export function OutcomeRows({ detail: { profile, outcomes } }: OutcomeRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormatters();
  const { car } = profile;
  const { summarizeOutcome } = useOutcomeText(car.unit);
  const requestUndo = useUndoOutcome(car);
  const latestOutcome = outcomes.at(-1);
  if (!latestOutcome) return null;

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

      <ListRow
        icon="arrow-undo"
        title={t(`termEnd.undo.${latestOutcome.kind}`)}
        onPress={() => requestUndo(latestOutcome)}
      />
    </RowGroup>
  );
}
