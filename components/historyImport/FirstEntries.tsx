import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import type { PreviewEntry } from '@/domain/historyImport/importSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useAmountFormatter } from '@/hooks/entries/useAmountFormatter';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';

interface FirstEntriesProps {
  entries: PreviewEntry[];
}

export function FirstEntries({ entries }: FirstEntriesProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDistance } = useFormatters();
  const formatAmount = useAmountFormatter();
  const { formatQuantity } = useFuelFormatters();
  const { isCompact } = useLayoutMetrics();
  return (
    <>
      <SectionTitle title={t('historyImport.firstRowsSection')} />
      <RowGroup>
        {entries.map(
          (
            { type, date, quantity, quantityUnit, odometer, unit, note, amountCents, currency },
            index,
          ) => (
            <ListRow
              key={index}
              {...(isCompact ? null : ENTRY_TYPE_ICONS[type])}
              title={joinDetails(
                t(`entryTypes.${type}`),
                quantity && quantityUnit && formatQuantity(quantity, quantityUnit),
              )}
              subtitle={joinDetails(
                formatCalendarDate(date, 'dayMonthYear'),
                odometer !== null && formatDistance(odometer, unit),
                note,
              )}
              subtitleLineCount={2}
              trailing={
                <AppText variant="smallFigure">{formatAmount({ amountCents, currency })}</AppText>
              }
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
