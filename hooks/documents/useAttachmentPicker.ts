import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog } from '@/context/DialogProvider';
import {
  MAX_ATTACHMENT_BYTES,
  type Attachment,
  type AttachmentUsage,
} from '@/domain/documents/attachment';
import { discardFiles } from '@/operations/fileCleanup';
import { stageAttachments } from '@/operations/documents/stageAttachments';
import { PermissionDeniedError, type PickedFile } from '@/services/attachmentPicker';
import { useFeedback } from '../useFeedback';
import { usePermissionDialog } from '../usePermissionDialog';

export const ATTACHMENT_SOURCES = ['camera', 'photos', 'files'] as const;
export type AttachmentSource = (typeof ATTACHMENT_SOURCES)[number];

export interface AttachmentPickerControls {
  /** True from opening a picker until its files are staged. */
  isPicking: boolean;
  pickFromSource: (source: AttachmentSource) => void;
  /** Asks for the source, then picks from it. */
  chooseSource: () => void;
}

interface AttachmentPickerOptions {
  usage: AttachmentUsage;
  /** Attached on mount, as if they had just been picked. */
  initialFiles?: PickedFile[];
  /** Called once for each accepted file. */
  onAttach: (attachment: Attachment) => void;
}

/** Unmounting deletes the files that are still staged, so call this where the form is owned. */
export function useAttachmentPicker({
  usage,
  initialFiles,
  onAttach,
}: AttachmentPickerOptions): AttachmentPickerControls {
  const { t } = useTranslation();
  const context = useAppContext();
  const showDialog = useDialog();
  const showPermissionDialog = usePermissionDialog();
  const { runAction, showError } = useFeedback();
  const [isPicking, setIsPicking] = useState(initialFiles !== undefined);
  /** Null while unmounted. */
  const stagedPathsRef = useRef<string[] | null>(null);

  async function attachFiles(pickedFiles: PickedFile[]): Promise<void> {
    const { attachments, rejectedFiles } = await stageAttachments(context, pickedFiles, usage);
    const paths = attachments.map(({ path }) => path);
    if (stagedPathsRef.current === null) return discardFiles(context, paths);
    stagedPathsRef.current.push(...paths);
    for (const attachment of attachments) onAttach(attachment);
    if (rejectedFiles.length === 0) return;
    const reasons = rejectedFiles.map(({ name, reason }) =>
      t(`attachments.rejections.${reason}`, { name }),
    );
    showError(t('attachments.rejected', { count: reasons.length }), reasons.join('\n'));
  }

  function pickFiles(source: AttachmentSource): Promise<PickedFile[]> {
    const { attachmentPicker } = context;
    const options = { allowsMultiple: usage === 'document' };
    if (source === 'camera') return attachmentPicker.capturePhoto();
    if (source === 'files') return attachmentPicker.pickDocuments(MAX_ATTACHMENT_BYTES, options);
    return attachmentPicker.pickPhotos(options);
  }

  async function pickFromSource(source: AttachmentSource): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      await attachFiles(await pickFiles(source));
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) throw error;
      showPermissionDialog(error.permission);
    } finally {
      setIsPicking(false);
    }
  }

  async function chooseSource(): Promise<void> {
    // The file browser also offers PDFs, which a car cannot use.
    const sources = ATTACHMENT_SOURCES.filter((value) => usage !== 'car' || value !== 'files');
    const source = await showDialog({
      icon: 'camera',
      title: t(`attachments.prompts.${usage}.title`),
      message: t(`attachments.prompts.${usage}.message`),
      actions: sources.map((value) => ({
        value,
        label: t(`attachments.sources.${value}`),
      })),
    });
    if (source !== null) await pickFromSource(source);
  }

  const attachInitialFiles = useEffectEvent(() => {
    if (initialFiles) runAction(() => attachFiles(initialFiles).finally(() => setIsPicking(false)));
  });

  useEffect(() => {
    const stagedPaths: string[] = [];
    stagedPathsRef.current = stagedPaths;
    attachInitialFiles();
    return () => {
      stagedPathsRef.current = null;
      void discardFiles(context, stagedPaths);
    };
  }, [context]);

  return {
    isPicking,
    pickFromSource: (source) => runAction(() => pickFromSource(source)),
    chooseSource: () => runAction(chooseSource),
  };
}
