import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { DataSummary } from '@/domain/backup/dataSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/rows/RowGroup';

const FIELDS: (keyof DataSummary)[] = [
  'carCount',
  'entryCount',
  'documentCount',
  'receiptCount',
  'latestEntryDate',
];
/** Below this width, in points at normal text size, each label moves above its figures. */
const MIN_TABLE_WIDTH = 320;

interface DataComparisonProps {
  storedSummary: DataSummary;
  backupSummary: DataSummary;
}

/** The backup's figures beside those of the data that it would replace. */
export function DataComparison({ storedSummary, backupSummary }: DataComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatNumber } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TABLE_WIDTH;
  const valueClasses = isStacked ? 'w-[48%]' : 'w-[29%] text-right';

  function formatValue(value: DataSummary[keyof DataSummary]): string {
    if (value === null) return t('backupImport.noEntry');
    return typeof value === 'number' ? formatNumber(value) : formatCalendarDate(value);
  }

  function renderRow(field: keyof DataSummary): ReactNode {
    const label = t(`backup.summary.${field}`);
    const stored = formatValue(storedSummary[field]);
    const backup = formatValue(backupSummary[field]);
    const variant = field === 'latestEntryDate' ? 'label' : 'smallFigure';
    return (
      <View
        key={field}
        accessible
        role="group"
        aria-label={t('backupImport.comparisonRow', { label, stored, backup })}
        className="min-h-12 flex-row flex-wrap content-center items-center gap-1 py-2"
      >
        <AppText variant="rowTitle" className={isStacked ? 'w-full' : 'flex-1'}>
          {label}
        </AppText>
        <AppText variant={variant} color="onSurfaceVariant" className={valueClasses}>
          {stored}
        </AppText>
        <AppText variant={variant} className={valueClasses}>
          {backup}
        </AppText>
      </View>
    );
  }

  return (
    <RowGroup>
      <View aria-hidden className="flex-row items-end justify-end gap-1 pb-2.5 pt-4">
        <AppText
          variant="overline"
          maxFontSizeMultiplier={1.5}
          color="onSurfaceVariant"
          className={valueClasses}
        >
          {t('backupImport.storedColumn')}
        </AppText>
        <AppText variant="overline" maxFontSizeMultiplier={1.5} className={valueClasses}>
          {t('backupImport.backupColumn')}
        </AppText>
      </View>
      {FIELDS.map(renderRow)}
    </RowGroup>
  );
}
