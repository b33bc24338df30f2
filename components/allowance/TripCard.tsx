import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { validateDistance } from '@/domain/formFields';
import { parseWholeNumber } from '@/domain/numberInput';
import { evaluateTrip, type TripOutcome } from '@/domain/contracts/trip';
import { useFormatters } from '@/hooks/useFormatters';
import { Card } from '../common/Card';
import { NoticeBanner } from '../common/NoticeBanner';
import { SectionTitle } from '../common/SectionTitle';
import { TextField } from '../common/forms/TextField';

interface TripCardProps {
  status: AllowanceStatus;
}

export function TripCard({ status }: TripCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatEstimate } = useFormatters();
  const [distanceText, setDistanceText] = useState('');
  const errorKey = distanceText.trim() === '' ? null : validateDistance(distanceText);
  const tripDistance = errorKey ? null : parseWholeNumber(distanceText);

  function renderOutcome(outcome: TripOutcome): ReactNode {
    if (outcome.kind === 'charge') {
      return (
        <NoticeBanner
          tone="warning"
          message={t(status.renewsMonthly ? 'plan.trip.monthlyCharge' : 'plan.trip.charge', {
            cost: formatEstimate(outcome.amountCents, status.term.currency),
          })}
        />
      );
    }
    const isInsideAllowance = outcome.kind === 'ahead' || outcome.kind === 'remaining';
    return (
      <NoticeBanner
        tone={isInsideAllowance ? 'success' : 'warning'}
        message={t(`plan.trip.${outcome.kind}`, {
          distance: formatDistance(outcome.distance, status.car.unit),
        })}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('plan.tripSection')} />
      <Card className="gap-3 p-[18px]">
        <TextField
          label={t('plan.tripDistance')}
          value={distanceText}
          error={errorKey ? t(errorKey) : undefined}
          suffix={status.car.unit}
          isWholeNumber
          returnKeyType="done"
          onChangeText={setDistanceText}
        />
        {tripDistance ? renderOutcome(evaluateTrip(status, tripDistance)) : null}
      </Card>
    </>
  );
}
