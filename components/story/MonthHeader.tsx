import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '@/domain/calendarDate';
import type { MonthTotal } from '@/domain/story/story';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { capitalizeFirstLetter } from '@/utils/text';
import { AppText } from '../common/AppText';

interface MonthHeaderProps {
  monthStart: CalendarDate;
  /** One per currency. */
  totals: MonthTotal[];
}

export function MonthHeader({ monthStart, totals }: MonthHeaderProps): ReactNode {
  const { formatCalendarDate, formatMoney } = useFormatters();
  const { isCompact } = useLayoutMetrics();
  const title = capitalizeFirstLetter(formatCalendarDate(monthStart, 'monthYear'));
  const amounts = totals.map(({ amountCents, currency }) => formatMoney(amountCents, currency));
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, ...amounts].join(', ')}
      className="flex-row flex-wrap items-end gap-x-2 px-1 pb-2.5 pt-3.5"
    >
      <AppText variant="heading" className="max-w-full pb-px">
        {title}
      </AppText>
      <View className="max-w-full grow items-end">
        {amounts.map((amount) => (
          <AppText key={amount} variant={isCompact ? 'smallFigure' : 'rowFigure'}>
            {amount}
          </AppText>
        ))}
      </View>
    </View>
  );
}
