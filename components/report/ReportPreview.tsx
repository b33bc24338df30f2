import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { useReportPdf } from '@/hooks/report/useReportPdf';
import { isStorageFullError } from '@/utils/errors';
import { AppText } from '../common/AppText';
import { ErrorState } from '../common/screens/ErrorState';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { FileView } from '../documents/viewer/FileView';

function PageSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      aria-busy
      className="flex-1 gap-3 overflow-hidden rounded-field border border-border bg-surface p-5"
    >
      <AppText variant="label" color="onSurfaceVariant" className="text-center">
        {t('report.preparing')}
      </AppText>
      <SkeletonBlock className="h-16 rounded-xl" />
      <SkeletonBlock className="h-6 rounded-lg" />
      <SkeletonBlock className="h-20 rounded-xl" />
      <SkeletonBlock className="h-3 w-4/5 rounded-full" />
      <SkeletonBlock className="h-3 w-3/5 rounded-full" />
    </View>
  );
}

interface ReportPreviewProps {
  query: ReturnType<typeof useReportPdf>;
}

/** Fills its parent with the PDF, its skeleton or the reason why it could not be made. */
export function ReportPreview({ query }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <PageSkeleton />;
  if (query.isError)
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <ErrorState
          error={query.error}
          title={t('report.failedTitle')}
          message={t(
            isStorageFullError(query.error) ? 'errors.storageFull' : 'report.failedMessage',
          )}
          onRetry={() => void query.refetch()}
        />
      </ScrollView>
    );
  const { file } = query.data;
  return (
    <View className="flex-1 rounded-field border border-border">
      <FileView key={file.path} file={file} label={t('report.title')} />
    </View>
  );
}
