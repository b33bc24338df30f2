import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../common/NoticeBanner';

interface OmissionNoticesProps {
  includesReceipts: boolean;
  missingFileCount: number;
  /** A snapshot also lacks the files that did not fit. */
  isSnapshot?: boolean;
}

/** Names the files that a backup does not contain. */
export function OmissionNotices({
  includesReceipts,
  missingFileCount,
  isSnapshot = false,
}: OmissionNoticesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {includesReceipts ? null : (
        <NoticeBanner tone="warning" icon="receipt" message={t('backup.receiptsOmitted')} />
      )}
      {missingFileCount > 0 ? (
        <NoticeBanner
          tone="warning"
          icon="warning"
          message={t(isSnapshot ? 'snapshot.missingFiles' : 'backup.missingFiles', {
            count: missingFileCount,
          })}
        />
      ) : null}
    </>
  );
}
