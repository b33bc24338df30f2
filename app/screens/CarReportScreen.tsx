import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { ReportOptionPills } from '@/components/report/ReportOptionPills';
import { ReportPreview } from '@/components/report/ReportPreview';
import { DEFAULT_REPORT_OPTIONS, MAX_REPORT_PHOTO_COUNT } from '@/domain/report/carReport';
import { useReportPdf } from '@/hooks/report/useReportPdf';
import { useReportSharing } from '@/hooks/report/useReportSharing';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { StackScreenProps } from '../navigation/routes';

export function CarReportScreen({ route }: StackScreenProps<'CarReport'>): ReactNode {
  const { t } = useTranslation();
  const { horizontalPadding } = useLayoutMetrics();
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS);
  const query = useReportPdf(route.params.carId, options);
  const { isSharing, sharePdf } = useReportSharing();
  const pdf = query.data;
  const footer = (
    <>
      {pdf?.omittedPhotoCount ? (
        <NoticeBanner
          message={t('report.omittedPhotos', {
            count: pdf.omittedPhotoCount,
            maxCount: MAX_REPORT_PHOTO_COUNT,
          })}
        />
      ) : null}
      <ReportOptionPills value={options} onChange={setOptions} />
      <ActionButton
        icon="share-outline"
        className="mt-1"
        label={t('report.share')}
        isBusy={isSharing}
        isDisabled={!pdf}
        onPress={() => pdf && sharePdf(pdf)}
      />
    </>
  );
  return (
    <ScreenContainer
      isScrollable={false}
      header={<ScreenHeader title={t('report.title')} />}
      footer={footer}
    >
      <View className="flex-1" style={{ paddingHorizontal: horizontalPadding }}>
        <ReportPreview query={query} />
      </View>
    </ScreenContainer>
  );
}
