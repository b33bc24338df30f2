import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { exportEntriesCsv } from '@/operations/settings/csvExport';
import { yieldToUi } from '@/operations/progress';
import { useFeedback } from '../useFeedback';

interface CsvExport {
  isExporting: boolean;
  /** A null `carId` exports all cars. */
  exportCsv: (carId: string | null) => void;
}

export function useCsvExport(): CsvExport {
  const { t } = useTranslation();
  const context = useAppContext();
  const { showError, showFailure } = useFeedback();
  const { isPending, mutate } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(carId: string | null) {
      await yieldToUi();
      const entryCount = await exportEntriesCsv(context, carId);
      if (entryCount === 0) showError(t('csvExport.noEntries'), t('csvExport.noEntriesDetail'));
    },
    onError: showFailure,
  });
  return { isExporting: isPending, exportCsv: mutate };
}
