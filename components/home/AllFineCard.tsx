import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glance } from '@/database/views/glance';
import { hasDistanceCap } from '@/domain/allowance/allowanceStatus';
import type { UndatedService, UpcomingEvent } from '@/domain/home/upcomingEvent';
import { getFuelProvinceId } from '@/domain/settings/settings';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/settings/useSettings';
import { useJobText } from '@/hooks/schedules/useJobText';
import { formatJobNames } from '@/utils/schedules/jobNames';
import { Card } from '../common/Card';
import { EmptyState } from '../common/screens/EmptyState';
import { ListRow } from '../common/rows/ListRow';

interface AllFineCardProps {
  glance: Glance;
}

/** Has a picture when Home shows neither a gauge nor fuel prices. */
export function AllFineCard({
  glance: { carCount, upcomingEvent, defaultProfile },
}: AllFineCardProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { formatCalendarDate } = useFormatters();
  const { describeDuePoint } = useJobText();
  const title = t('home.nothingToday');

  function describeSubject(event: UpcomingEvent | UndatedService): string {
    if (event.kind === 'undatedService') return formatJobNames([event.forecast.job.jobKey], t);
    if (event.kind === 'service') return formatJobNames(event.jobKeys, t);
    const documentTitle = 'title' in event ? event.title : null;
    return documentTitle ?? t(`home.events.${event.kind}`);
  }

  function describeTiming(event: UpcomingEvent | UndatedService): string {
    if (event.kind === 'undatedService') return describeDuePoint(event.forecast, event.car.unit);
    const date = formatCalendarDate(event.date);
    return event.kind === 'service' && event.isEstimated ? t('home.aboutDate', { date }) : date;
  }

  function describeEvent(event: UpcomingEvent | UndatedService): string {
    return t(event.car && carCount > 1 ? 'home.nextUpForCar' : 'home.nextUp', {
      car: event.car?.name,
      event: describeSubject(event),
      date: describeTiming(event),
    });
  }

  const message = upcomingEvent ? describeEvent(upcomingEvent) : t('home.nothingUpcoming');
  const hasGauge = defaultProfile !== null && hasDistanceCap(defaultProfile);
  if (!hasGauge && getFuelProvinceId(settings) === null)
    return <EmptyState icon="car-sport" title={title} message={message} />;
  return (
    <Card className="px-[18px] py-1.5">
      <ListRow icon="checkmark-circle" tint="green" title={title} subtitle={message} />
    </Card>
  );
}
