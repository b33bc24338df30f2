import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setRangeEnd, setRangeStart, type DateRange } from '@/domain/insights/dateWindow';
import { FieldRow } from '../common/forms/FieldRow';
import { RangeDateField } from './RangeDateField';

interface CustomRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function CustomRangeFields({ range, onChange }: CustomRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <RangeDateField
        label={t('insights.window.from')}
        date={range.startDate}
        onChange={(date) => onChange(setRangeStart(range, date))}
      />
      <RangeDateField
        label={t('insights.window.to')}
        date={range.endDate}
        onChange={(date) => onChange(setRangeEnd(range, date))}
      />
    </FieldRow>
  );
}
