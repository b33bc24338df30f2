import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { exportEntriesCsv } from '@/operations/settings/csvExport';
import { useFeedback } from '../useFeedback';
import { usePendingTask } from '../usePendingTask';

interface CsvExport {
  isExporting: boolean;
  /** A null `carId` exports all cars. */
  exportCsv: (carId: string | null) => void;
}

export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction, showError } = useFeedback();
  const { isPending: isExporting, runTask } = usePendingTask();

  async function exportCsv(carId: string | null): Promise<void> {
    const entryCount = await runTask(() => exportEntriesCsv(context, carId));
    if (entryCount === 0) showError(t('csvExport.noEntries'), t('csvExport.noEntriesDetail'));
  }

  return { isExporting, exportCsv: (carId) => runAction(() => exportCsv(carId)) };
}
