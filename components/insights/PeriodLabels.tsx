import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Timeline } from '@/domain/insights/timeline';
import { useFormatters } from '@/hooks/useFormatters';
import { AxisLabel, MAX_AXIS_FONT_SCALE } from './AxisLabel';
import { getPeriodLabelStyle } from '@/utils/insights/dateLabels';
import { listLabelledIndexes, PLOT_INSET } from '@/utils/insights/plotGeometry';

interface PeriodLabelsProps {
  timeline: Timeline;
  periodWidth: number;
}

/** Labels every period, or every nth when the labels would overlap. */
export function PeriodLabels({ timeline, periodWidth }: PeriodLabelsProps): ReactNode {
  const { formatCalendarDate } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const {
    minWidth,
    strideStep = 1,
    formatPeriod,
  } = getPeriodLabelStyle(timeline, formatCalendarDate);
  const stride = Math.ceil((minWidth * fontScale) / periodWidth / strideStep) * strideStep;
  const labelledIndexes = listLabelledIndexes(timeline.periods.length, stride);
  const width = stride * periodWidth;
  return timeline.periods.map((period, index) => {
    const left = PLOT_INSET + (index + 0.5) * periodWidth - width / 2;
    return labelledIndexes.includes(index) ? (
      <AxisLabel key={period.startDate} className="absolute text-center" style={{ left, width }}>
        {formatPeriod(period)}
      </AxisLabel>
    ) : null;
  });
}
