import { use, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContext } from '@/context/ScrollContext';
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
  const scrollToView = use(ScrollContext);
  const sectionRef = useRef<View>(null);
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
    const isWarning = outcome.kind === 'behind' || outcome.kind === 'excess';
    return (
      <NoticeBanner
        tone={isWarning ? 'warning' : 'success'}
        message={t(`plan.trip.${outcome.kind}`, {
          distance: formatDistance(outcome.distance, status.car.unit),
        })}
      />
    );
  }

  function scrollToSection(): void {
    if (sectionRef.current) scrollToView?.(sectionRef.current);
  }

  return (
    <View ref={sectionRef} collapsable={false} className="gap-3">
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
        {tripDistance ? (
          <View onLayout={scrollToSection}>
            {renderOutcome(evaluateTrip(status, tripDistance))}
          </View>
        ) : null}
      </Card>
    </View>
  );
}
