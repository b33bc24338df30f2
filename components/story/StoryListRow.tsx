import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { getExclusionReason, type StoryRow } from '@/domain/story/story';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { RowGroupItem } from '../common/rows/RowGroupItem';
import { EntryRow } from './EntryRow';
import { MilestoneRow } from './MilestoneRow';
import { MonthHeader } from './MonthHeader';
import { ReadingRow } from './ReadingRow';

interface StoryListRowProps {
  row: StoryRow;
  showsCarName: boolean;
}

export function StoryListRow({ row, showsCarName }: StoryListRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  if (row.type === 'month') return <MonthHeader monthStart={row.monthStart} totals={row.totals} />;
  const { item } = row;
  const caption = joinDetails(
    formatCalendarDate(item.record.date, 'dayMonth'),
    showsCarName && item.car.name,
  );
  const exclusionReason = getExclusionReason(item, today);
  const warning = exclusionReason && t(`story.exclusions.${exclusionReason}`);
  return (
    <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
      {item.kind === 'entry' ? <EntryRow item={item} caption={caption} warning={warning} /> : null}
      {item.kind === 'reading' ? (
        <ReadingRow item={item} caption={caption} warning={warning} />
      ) : null}
      {item.kind === 'milestone' ? <MilestoneRow item={item} caption={caption} /> : null}
    </RowGroupItem>
  );
}
