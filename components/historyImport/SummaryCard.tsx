import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportSummary } from '@/domain/historyImport/importSummary';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportDraft } from '@/hooks/historyImport/useHistoryImport';
import { joinDetails } from '@/utils/text';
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
  draft: ImportDraft;
  /** Null when the import adds nothing. */
  summary: ImportSummary | null;
  isSaved?: boolean;
}

export function SummaryCard({ draft, summary, isSaved = false }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatMoney, formatNumber } = useFormatters();
  const describeCount = useCountText();
  const { entryCount, duplicateCount } = draft.plan;
  const entryUnit = t('historyImport.entryUnit', { count: entryCount });

  if (!summary) {
    return (
      <FigureCard
        overline={t('historyImport.nothingToAdd')}
        figure={formatNumber(entryCount)}
        figureSuffix={entryUnit}
        fileName={draft.fileName}
        message={t(
          duplicateCount > 0 ? 'historyImport.alreadyImported' : 'historyImport.allSkipped',
        )}
      />
    );
  }

  const { fillCount, firstDate, lastDate, totals } = summary;
  const costCount = entryCount - fillCount;
  const skippedRowCount = draft.history.skippedRows.length;
  const dates = Array.from(new Set([firstDate, lastDate]), (date) =>
    formatCalendarDate(date, 'dayMonthYear'),
  );
  return (
    <>
      <GradientCard>
        <GradientCardHeader
          overline={t(isSaved ? 'historyImport.imported' : 'historyImport.ready')}
        >
          <StatusChip
            tone={isSaved ? 'ahead' : 'slate'}
            icon={isSaved ? 'checkmark' : 'document-text'}
            label={t(`historyImport.formats.${draft.history.format}`)}
          />
        </GradientCardHeader>
        <MainFigure value={formatNumber(entryCount)} suffix={entryUnit} color="accent" />
        <AppText variant="label" color="onGradient">
          {joinDetails(
            fillCount > 0 && describeCount('fills', fillCount),
            costCount > 0 && describeCount('costs', costCount),
            skippedRowCount > 0 && describeCount('skippedRows', skippedRowCount),
          )}
        </AppText>
        <GradientCardFooter>
          <AppText variant="caption" color="onGradientVariant">
            {dates.join(' – ')}
          </AppText>
          <View className="items-end">
            {totals.map(({ currency, amountCents }) => (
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
