import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DataSummary } from '@/domain/backup/dataSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';

const SUMMARY_ROWS = [
  { field: 'carCount', icon: 'car-sport', tint: 'blue' },
  { field: 'entryCount', icon: 'fuel-pump', tint: 'gold' },
  { field: 'documentCount', icon: 'document-text', tint: 'green' },
  { field: 'receiptCount', icon: 'receipt', tint: 'violet' },
] as const;

interface DataSummaryListProps {
  summary: DataSummary;
}

export function DataSummaryList({ summary }: DataSummaryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <RowGroup>
      {SUMMARY_ROWS.map(({ field, icon, tint }) => (
        <ListRow
          key={field}
          icon={icon}
          tint={tint}
          title={t(`backup.summary.${field}`)}
          trailing={<AppText variant="rowFigure">{formatNumber(summary[field])}</AppText>}
        />
      ))}
    </RowGroup>
  );
}
