import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { selectCars } from '@/database/cars';
import { discardFiles } from '@/operations/fileCleanup';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useFeedback } from '../useFeedback';

/**
 * At launch, opens an editor for a photo captured while Android had destroyed the activity.
 * Returns true until that is settled.
 */
export function usePhotoRecovery(): boolean {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const confirmDeletion = useConfirmDeletion();
  const { runAction } = useFeedback();
  const [isRecovering, setIsRecovering] = useState(true);

  /** Resolves to null only after the user confirms discarding the photo. */
  async function chooseEditor(): Promise<'DocumentEditor' | 'EntryEditor' | null> {
    const receiptAction = { value: 'EntryEditor', label: t('attachments.addAsReceipt') } as const;
    const editorName = await showDialog({
      icon: 'camera',
      title: t('recoveredPhoto.title'),
      message: t('recoveredPhoto.message'),
      actions: [
        { value: 'DocumentEditor', label: t('attachments.addAsDocument') },
        ...(selectCars(context.database).length > 0 ? [receiptAction] : []),
      ],
    });
    if (editorName !== null) return editorName;
    const isDiscarded = await confirmDeletion({
      title: t('recoveredPhoto.discardTitle'),
      message: t('recoveredPhoto.discardMessage'),
      actionLabel: t('common.discard'),
    });
    return isDiscarded ? null : chooseEditor();
  }

  async function recoverPhotos(): Promise<void> {
    const recoveredPhotos = await context.attachmentPicker.recoverPendingPhotos();
    if (recoveredPhotos.length === 0) return;
    const editorName = await chooseEditor();
    if (editorName !== null)
      return navigation.dispatch(StackActions.push(editorName, { initialFiles: recoveredPhotos }));
    const paths = recoveredPhotos.map(({ path }) => path);
    await discardFiles(context, paths);
  }

  const startRecovery = useEffectEvent(() =>
    runAction(() => recoverPhotos().finally(() => setIsRecovering(false))),
  );
  useEffect(() => startRecovery(), []);
  return isRecovering;
}
