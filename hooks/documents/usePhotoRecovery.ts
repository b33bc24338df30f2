import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { discardFiles } from '@/operations/fileCleanup';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useFeedback } from '../useFeedback';

/** At launch, opens an editor for a photo captured while Android had destroyed the activity. */
export function usePhotoRecovery(): void {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const confirmDeletion = useConfirmDeletion();
  const { runAction } = useFeedback();

  /** Resolves to null only after the user confirms discarding the photo. */
  async function chooseEditor(): Promise<'DocumentEditor' | 'EntryEditor' | null> {
    const editorName = await showDialog({
      icon: 'camera',
      title: t('recoveredPhoto.title'),
      message: t('recoveredPhoto.message'),
      actions: [
        { value: 'DocumentEditor', label: t('recoveredPhoto.addToDocument') },
        { value: 'EntryEditor', label: t('recoveredPhoto.addToEntry') },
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
      return navigation.dispatch(StackActions.push(editorName, { recoveredPhotos }));
    const paths = recoveredPhotos.map(({ path }) => path);
    await discardFiles(context, paths);
  }

  const startRecovery = useEffectEvent(() => runAction(recoverPhotos));
  useEffect(() => startRecovery(), []);
}
