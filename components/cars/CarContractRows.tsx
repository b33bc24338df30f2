import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWNERSHIP_TINTS } from '@/constants/icons';
import type { CarDetail } from '@/database/views/carDetail';
import { getActiveTerm, hasDistanceCap } from '@/domain/allowance/allowanceStatus';
import { getContractPayment } from '@/domain/contracts/contractPayment';
import { useCarActions } from '@/hooks/cars/useCarActions';
import { useFormatters } from '@/hooks/useFormatters';
import { getOwnershipLabel } from '@/utils/cars/ownershipLabel';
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
  const { formatCalendarDate, formatMoney } = useFormatters();
  const { editCar, markPaidOff, undoPaidOff } = useCarActions(detail);
  const { car, finance } = detail.profile;
  const term = getActiveTerm(detail.profile);
  const payment = getContractPayment(detail.profile);
  const isFinanced = car.ownership === 'financed';
  const endDate = isFinanced ? finance?.endDate : term?.endDate;
  const model = describeCarModel(car);
  // While the car is sold, returned or bought, that outcome's own Undo applies.
  const hasFinalOutcome = detail.outcomes.some(({ kind }) => kind !== 'extended');
  const contractText = car.archived
    ? ''
    : joinDetails(
        payment &&
          t('carDetail.perMonth', { amount: formatMoney(payment.amountCents, payment.currency) }),
        endDate && t('carDetail.until', { date: formatCalendarDate(endDate) }),
        term?.endDate === null && t('carEditor.renewsMonthly'),
        term?.capDistance === null && t('cars.noLimit'),
      );
  return (
    <RowGroup>
      <ListRow
        icon="car-sport"
        tint={OWNERSHIP_TINTS[car.ownership]}
        title={model || t('carDetail.editDetails')}
        subtitle={contractText || (model ? t('carDetail.editDetails') : undefined)}
        trailing={<StatusChip label={getOwnershipLabel(car, hasDistanceCap(detail.profile), t)} />}
        onPress={editCar}
      />
      {isFinanced && !hasFinalOutcome ? (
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
      {car.paidOffAt && !hasFinalOutcome ? (
        <ListRow icon="arrow-undo" title={t('carDetail.undoPaidOff')} onPress={undoPaidOff} />
      ) : null}
    </RowGroup>
  );
}
