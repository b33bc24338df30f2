import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentPickerControls } from '@/hooks/documents/useAttachmentPicker';
import { Pill } from '../common/Pill';

interface ReceiptPillProps {
  picker: AttachmentPickerControls;
}

export function ReceiptPill({ picker }: ReceiptPillProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      icon="camera-outline"
      label={t(picker.isPicking ? 'attachments.adding' : 'receipt.title')}
      onPress={picker.chooseSource}
    />
  );
}
