import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowType } from '@/domain/historyImport/importOptions';
import type { ImportSummary, PreviewRow } from '@/domain/historyImport/importSummary';
import type { ImportedPurchase } from '@/domain/historyImport/parsedHistory';
import { useAmountFormatter } from '@/hooks/entries/useAmountFormatter';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { ROW_TYPE_ICONS } from './answerOptions';

interface RowContent {
  type: RowType;
  title: string;
  subtitle: string;
  figure: string;
}

interface FirstRowsProps {
  summary: ImportSummary;
}

export function FirstRows({ summary }: FirstRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDistance } = useFormatters();
  const { formatQuantity } = useFuelFormatters();
  const formatAmount = useAmountFormatter();
  const { isCompact } = useLayoutMetrics();

  function describePurchase(purchase: ImportedPurchase): RowContent {
    const subtitle = formatCalendarDate(purchase.date, 'dayMonthYear');
    return {
      type: 'purchase',
      title: t('historyImport.answers.purchase'),
      subtitle,
      figure: formatAmount(purchase),
    };
  }

  function describeRow({ record, unit }: PreviewRow): RowContent {
    const date = formatCalendarDate(record.date, 'dayMonthYear');
    const distance = record.odometer === null ? '' : formatDistance(record.odometer, unit);
    if (!('type' in record))
      return {
        type: 'reading',
        title: t('historyImport.answers.reading'),
        subtitle: date,
        figure: distance,
      };
    const { type, quantity, quantityUnit, note } = record;
    return {
      type,
      title: joinDetails(
        t(`entryTypes.${quantityUnit === 'kWh' ? 'charge' : type}`),
        quantity && quantityUnit && formatQuantity(quantity, quantityUnit),
      ),
      subtitle: joinDetails(date, distance, note),
      figure: formatAmount(record),
    };
  }

  const rows = [...summary.purchases.map(describePurchase), ...summary.firstRows.map(describeRow)];
  return (
    <>
      <SectionTitle title={t('historyImport.firstRowsSection')} />
      <RowGroup>
        {rows.map(({ type, title, subtitle, figure }, index) => (
          <ListRow
            key={index}
            {...(isCompact ? null : ROW_TYPE_ICONS[type])}
            title={title}
            subtitle={subtitle}
            subtitleLineCount={2}
            trailing={<AppText variant="smallFigure">{figure}</AppText>}
          />
        ))}
      </RowGroup>
    </>
  );
}
