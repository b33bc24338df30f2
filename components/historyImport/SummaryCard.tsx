import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportSummary } from '@/domain/historyImport/importSummary';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { joinDetails, preventLineBreaks } from '@/utils/text';
import { AppText } from '../common/AppText';
import { FigureCard } from '../common/FigureCard';
import { GradientCard } from '../common/GradientCard';
import { GradientCardFooter } from '../common/GradientCardFooter';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { NoticeBanner } from '../common/NoticeBanner';
import { StatusChip } from '../common/StatusChip';
import { useCountText } from '@/hooks/historyImport/useCountText';

interface SummaryCardProps {
  overline: string;
  draft: ImportDraft;
  /** Null when the import adds nothing. */
  summary: ImportSummary | null;
  isSaved?: boolean;
}

export function SummaryCard({
  overline,
  draft,
  summary,
  isSaved = false,
}: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatMoney, formatNumber } = useFormatters();
  const describeCount = useCountText();
  const { duplicateCount } = draft.plan;

  if (!summary) {
    return (
      <FigureCard
        overline={overline}
        figure={formatNumber(0)}
        figureSuffix={t('historyImport.entryUnit', { count: 0 })}
        fileName={draft.fileName}
        message={t(
          duplicateCount > 0 ? 'historyImport.alreadyImported' : 'historyImport.allSkipped',
        )}
      />
    );
  }

  const { entryCount, fillCount, readingCount, noAmountCount, firstDate, lastDate, totals } =
    summary;
  const hasOnlyReadings = entryCount === 0 && readingCount > 0;
  const count = hasOnlyReadings ? readingCount : entryCount;
  const costCount = entryCount - fillCount;
  const skippedRowCount = draft.history.skippedRows.length;
  const countsText = joinDetails(
    fillCount > 0 && describeCount('fills', fillCount),
    costCount > 0 && describeCount('costs', costCount),
    noAmountCount > 0 && describeCount('noAmount', noAmountCount),
    readingCount > 0 && !hasOnlyReadings && describeCount('readings', readingCount),
    skippedRowCount > 0 && describeCount('skippedRows', skippedRowCount),
  );
  const dates = Array.from(new Set([firstDate, lastDate]), (date) =>
    preventLineBreaks(formatCalendarDate(date, 'dayMonthYear')),
  );
  return (
    <>
      <GradientCard>
        <GradientCardHeader overline={overline}>
          <StatusChip
            tone={isSaved ? 'ahead' : 'slate'}
            icon={isSaved ? 'checkmark' : 'document-text'}
            label={t(`historyImport.formats.${draft.history.format}`)}
          />
        </GradientCardHeader>
        <MainFigure
          value={formatNumber(count)}
          suffix={t(hasOnlyReadings ? 'historyImport.readingUnit' : 'historyImport.entryUnit', {
            count,
          })}
          color="accent"
        />
        {countsText ? (
          <AppText variant="label" color="onGradient">
            {countsText}
          </AppText>
        ) : null}
        <GradientCardFooter>
          <AppText variant="caption" color="onGradientVariant">
            {dates.join(' – ')}
          </AppText>
          <View className="items-end">
            {Object.entries(totals).map(([currency, amountCents]) => (
              <AppText key={currency} variant="smallFigure" color="onGradient">
                {formatMoney(amountCents, currency)}
              </AppText>
            ))}
          </View>
        </GradientCardFooter>
      </GradientCard>
      {duplicateCount > 0 ? (
        <NoticeBanner icon="copy" message={describeCount('duplicates', duplicateCount)} />
      ) : null}
    </>
  );
}
