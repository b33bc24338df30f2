import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWNERSHIP_TINTS } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import type { CarDetail } from '@/database/views/carDetail';
import { getActiveTerm } from '@/domain/allowance/allowanceStatus';
import { getContractPayment } from '@/domain/contracts/contractPayment';
import { useCarActions } from '@/hooks/cars/useCarActions';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { StatusChip } from '../common/StatusChip';
import { describeCarModel } from './describeCarModel';

interface CarContractRowsProps {
  detail: CarDetail;
}

/** The ownership type, and the actions that change it. */
export function CarContractRows({ detail }: CarContractRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatCalendarDate, formatMoney } = useFormatters();
  const { editCar, markPaidOff, undoPaidOff } = useCarActions(detail);
  const { car, finance } = detail.profile;
  const term = getActiveTerm(detail.profile);
  const payment = getContractPayment(detail.profile);
  const isFinanced = car.ownership === 'financed';
  const endDate = isFinanced ? finance?.endDate : term?.endDate;
  const awaitsOutcome = !car.archived && term?.endDate && term.endDate < today;
  const model = describeCarModel(car);
  const contractText = joinDetails(
    payment &&
      t('carDetail.perMonth', { amount: formatMoney(payment.amountCents, payment.currency) }),
    endDate && t('carDetail.until', { date: formatCalendarDate(endDate) }),
    term?.endDate === null && t('carEditor.renewsMonthly'),
    term?.capDistance === null && t('cars.noLimit'),
  );
  return (
    <RowGroup>
      {awaitsOutcome ? (
        <ListRow
          icon="flag"
          tint="orange"
          title={t('termEnd.question')}
          subtitle={t('termEnd.choices')}
          onPress={() => navigation.navigate('TermEnd', { carId: car.id })}
        />
      ) : null}
      <ListRow
        icon="car-sport"
        tint={OWNERSHIP_TINTS[car.ownership]}
        title={model || t('carDetail.editDetails')}
        subtitle={contractText || (model ? t('carDetail.editDetails') : undefined)}
        trailing={<StatusChip label={t(`cars.ownership.${car.ownership}`)} />}
        onPress={editCar}
      />
      {isFinanced ? (
        <ListRow
          icon="ribbon"
          tint="green"
          title={t('carDetail.markPaidOff')}
          subtitle={t('carDetail.markPaidOffDetail')}
          onPress={markPaidOff}
        />
      ) : null}
      {/* Takes the position of "Mark paid off", so that a double press cannot reach "Undo". */}
      {car.paidOffAt ? (
        <ListRow
          icon="ribbon"
          tint="green"
          title={t('carDetail.paidOffOn', { date: formatCalendarDate(car.paidOffAt) })}
        />
      ) : null}
      {car.paidOffAt ? (
        <ListRow icon="arrow-undo" title={t('carDetail.undoPaidOff')} onPress={undoPaidOff} />
      ) : null}
    </RowGroup>
  );
}
