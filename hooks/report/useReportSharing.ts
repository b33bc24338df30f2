import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { shareAttachment } from '@/operations/documents/shareAttachment';
import type { ReportPdf } from '@/operations/report/createReportPdf';
import { getReportTitles } from '@/utils/report/reportTitles';
import { useFeedback } from '../useFeedback';
import { usePendingTask } from '../usePendingTask';

export function useReportSharing(): { isSharing: boolean; sharePdf: (pdf: ReportPdf) => void } {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction } = useFeedback();
  const { isPending: isSharing, runTask } = usePendingTask();
  return {
    isSharing,
    sharePdf({ file, report }) {
      const { carTitle, kindTitle } = getReportTitles(report, t);
      runAction(() => runTask(() => shareAttachment(context, file, `${carTitle} ${kindTitle}`)));
    },
  };
}
