import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';
import type { Attachment } from '@/domain/documents/attachment';
import { FilePlaceholder } from './FilePlaceholder';
import { ZoomableImage } from './ZoomableImage';

const ERROR_ICONS = { locked: 'lock-closed', damaged: 'warning', missing: 'help-circle' } as const;

interface FileViewProps {
  file: Attachment;
  /** The accessible name of an image. */
  label: string;
  onZoomChange?: (isZoomed: boolean) => void;
}

/** Fills its parent with an image, a PDF or the reason why the file cannot be shown. */
export function FileView({ file, label, onZoomChange }: FileViewProps): ReactNode {
  const { t } = useTranslation();
  const { fileStore, PdfView } = useAppContext();
  const [error, setError] = useState<keyof typeof ERROR_ICONS | null>(() =>
    fileStore.getSize(file.path) === null ? 'missing' : null,
  );
  if (error)
    return (
      <FilePlaceholder
        icon={ERROR_ICONS[error]}
        title={t(`viewer.errors.${error}.title`)}
        message={t(`viewer.errors.${error}.message`)}
      />
    );
  return (
    <View className="flex-1 overflow-hidden rounded-field bg-border">
      {file.mime === 'application/pdf' ? (
        <PdfView uri={fileStore.getUri(file.path)} onError={setError} />
      ) : (
        <ZoomableImage
          path={file.path}
          label={label}
          onZoomChange={onZoomChange}
          onError={() => setError('damaged')}
        />
      )}
    </View>
  );
}
