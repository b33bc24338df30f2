import { useTranslation } from 'react-i18next';
import { useAppServices } from '@/context/AppContextProvider';
import { discardFiles } from '@/operations/fileCleanup';
import type { ReceivedFile } from '@/operations/incoming/receiveFile';
import { useFeedback } from '../useFeedback';

/** The returned function deletes a file that cannot open without the database, and reports that. */
export function useDeclineFile(): (file: ReceivedFile) => void {
  const { t } = useTranslation();
  const services = useAppServices();
  const { showError } = useFeedback();
  return ({ name, path }) => {
    void discardFiles(services, [path]);
    showError(t('incoming.rejected'), t('incoming.needsDatabase', { name }));
  };
}
