import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { shareAttachment } from '@/operations/documents/shareAttachment';
import type { ReportPdf } from '@/operations/report/createReportPdf';
import { getReportTitles } from '@/utils/report/reportTitles';
import { useFeedback } from '../useFeedback';

export function useReportSharing(): { isSharing: boolean; sharePdf: (pdf: ReportPdf) => void } {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction } = useFeedback();
  const [isSharing, setIsSharing] = useState(false);
  return {
    isSharing,
    sharePdf({ file, report }) {
      const { carTitle, kindTitle } = getReportTitles(report, t);
      setIsSharing(true);
      runAction(() =>
        shareAttachment(context, file, `${carTitle} ${kindTitle}`).finally(() =>
          setIsSharing(false),
        ),
      );
    },
  };
}
