import { useTranslation } from 'react-i18next';
import { useStartPressGuard } from '@/context/PressGuardProvider';
import {
  reactivateDocument,
  replaceDocument,
  retireDocument,
} from '@/operations/documents/changeDocumentState';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';

interface DocumentStateControls {
  markReplaced: (successorId: string) => void;
  markRetired: () => void;
  markActive: () => void;
}

export function useDocumentState(documentId: string): DocumentStateControls {
  const { t } = useTranslation();
  const { runAction, showSuccess } = useFeedback();
  const startPressGuard = useStartPressGuard();
  const runReplaceDocument = useOperation(replaceDocument);
  const runRetireDocument = useOperation(retireDocument);
  const runReactivateDocument = useOperation(reactivateDocument);

  function applyChange(writeChange: () => Promise<void>, successMessage: string): void {
    startPressGuard();
    runAction(async () => {
      await writeChange();
      showSuccess(successMessage);
    });
  }

  return {
    markReplaced: (successorId) =>
      applyChange(() => runReplaceDocument(documentId, successorId), t('viewer.deactivated')),
    markRetired: () => applyChange(() => runRetireDocument(documentId), t('viewer.deactivated')),
    markActive: () => applyChange(() => runReactivateDocument(documentId), t('viewer.reactivated')),
  };
}
