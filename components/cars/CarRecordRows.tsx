import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { CarDetail } from '@/database/views/carDetail';
import { MAX_SUMMARY_ENTRY_COUNT } from '@/domain/limits';
import { useCountFormatter } from '@/hooks/useCountFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { describeDocumentCounts } from '@/utils/documents/documentText';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { CarCostRow } from '../costs/CarCostRow';
import { ServicesRow } from '../schedules/ServicesRow';
import { LastFillRow } from './LastFillRow';

interface CarRecordRowsProps {
  detail: CarDetail;
}

export function CarRecordRows({ detail }: CarRecordRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatCount = useCountFormatter();
  const { formatCalendarDate } = useFormatters();
  const {
    profile: { car },
    documents,
    entrySummary,
    lastFill,
    nextJob,
  } = detail;
  const isReturned = detail.outcomes.some(({ kind }) => kind === 'returned');

  function describeDocuments(): string {
    if (documents.length === 0) return t('carDetail.noDocuments');
    return describeDocumentCounts(documents, today, t);
  }

  function describeStory(): string {
    const { entryCount, firstDate } = entrySummary;
    if (firstDate === null) return t('carDetail.noEntries');
    const entries = formatCount('entries', entryCount);
    const key =
      entryCount < MAX_SUMMARY_ENTRY_COUNT
        ? 'carDetail.entriesSince'
        : 'carDetail.manyEntriesSince';
    return t(key, { entries, month: formatCalendarDate(firstDate, 'monthYear') });
  }

  function openDocuments(): void {
    if (documents.length === 0) navigation.navigate('DocumentEditor', { carId: car.id });
    else navigation.navigate('Tabs', { screen: 'Documents' }, { pop: true });
  }

  function openStory(): void {
    navigation.navigate('Tabs', { screen: 'Story', params: { carId: car.id } }, { pop: true });
  }

  return (
    <RowGroup>
      {car.archived ? null : <ServicesRow car={car} nextJob={nextJob} />}
      <LastFillRow car={car} lastFill={lastFill} />
      <ListRow
        icon="document-text"
        tint="green"
        title={t('tabs.Documents')}
        subtitle={describeDocuments()}
        onPress={openDocuments}
      />
      <CarCostRow carId={car.id} cost={detail.cost} />
      <ListRow
        icon="book"
        tint="violet"
        title={t('tabs.Story')}
        subtitle={describeStory()}
        onPress={openStory}
      />
      <ListRow
        icon="share-outline"
        tint="slate"
        title={t('report.title')}
        subtitle={t(isReturned ? 'report.handBackSubtitle' : 'report.rowSubtitle')}
        onPress={() => navigation.navigate('CarReport', { carId: car.id })}
      />
    </RowGroup>
  );
}
