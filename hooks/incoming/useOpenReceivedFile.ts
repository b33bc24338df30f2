import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import { selectCars } from '@/database/cars';
import { discardFiles } from '@/operations/fileCleanup';
import type { ReceivedFile } from '@/operations/incoming/receiveFile';

/** `isHandled` is false when the file must be offered again, after the car editor closes. */
type OpenReceivedFile = (file: ReceivedFile) => Promise<{ isHandled: boolean }>;

/** Opens the screen for `file.kind`. Call only while no screen has unsaved changes. */
export function useOpenReceivedFile(): OpenReceivedFile {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const showDialog = useDialog();

  /** An import preview would be out of date under a second import, so a screen replaces itself. */
  function openScreen(name: keyof ReactNavigation.RootParamList, params: object): void {
    const isOpen = navigation.getState()?.routes.at(-1)?.name === name;
    navigation.dispatch(
      isOpen ? StackActions.replace(name, params) : StackActions.push(name, params),
    );
  }

  function chooseEditor(
    name: string,
  ): Promise<'DocumentEditor' | 'EntryEditor' | 'CarEditor' | null> {
    if (selectCars(context.database).every(({ archived }) => archived)) {
      return showDialog({
        icon: 'document-attach',
        title: t('incoming.noCarTitle'),
        message: t('incoming.noCarMessage', { name }),
        actions: [
          { value: 'CarEditor', label: t('cars.addOne') },
          { value: 'DocumentEditor', label: t('incoming.addAsLicence') },
        ],
      });
    }
    return showDialog({
      icon: 'document-attach',
      title: t('incoming.title'),
      message: name,
      actions: [
        { value: 'DocumentEditor', label: t('attachments.addAsDocument') },
        { value: 'EntryEditor', label: t('attachments.addAsReceipt') },
      ],
    });
  }

  return async (file) => {
    if (file.kind !== 'attachment') {
      openScreen(file.kind === 'backup' ? 'BackupImport' : 'HistoryImport', { file });
      return { isHandled: true };
    }
    const editorName = await chooseEditor(file.name);
    if (editorName === null) await discardFiles(context, [file.path]);
    else if (editorName === 'CarEditor') openScreen(editorName, {});
    else openScreen(editorName, { initialFiles: [file] });
    return { isHandled: editorName !== 'CarEditor' };
  };
}
