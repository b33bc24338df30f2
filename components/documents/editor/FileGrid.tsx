import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStartPressGuard } from '@/context/PressGuardProvider';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { useFieldErrorText } from '@/hooks/forms/useFieldErrorText';
import { useScrollOnFocus } from '@/hooks/forms/useScrollOnFocus';
import { AppText } from '../../common/AppText';
import { FieldError } from '../../common/forms/FieldError';
import { Icon } from '../../common/Icon';
import { DashedButton } from '../DashedButton';
import { FileTile } from './FileTile';

interface FileGridProps {
  form: DocumentForm;
  onAdd: () => void;
}

export function FileGrid({ form, onAdd }: FileGridProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value: files, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'files' });
  const error = useFieldErrorText(fieldState.error);
  const gridRef = useScrollOnFocus(ref);
  const startPressGuard = useStartPressGuard();
  const isEmpty = files.length === 0;

  function removeFile(removedPath: string): void {
    startPressGuard();
    onChange(files.filter(({ path }) => path !== removedPath));
  }

  return (
    <View ref={gridRef} collapsable={false}>
      <View className="-m-[5px] flex-row flex-wrap">
        {files.map((file, index) => (
          <View key={file.path} className="w-[33.3%] p-[5px]">
            <FileTile file={file} position={index + 1} onRemove={() => removeFile(file.path)} />
          </View>
        ))}
        <View className={`p-[5px] ${isEmpty ? 'w-full' : 'w-[33.3%]'}`}>
          <DashedButton
            label={t('documentEditor.addFile')}
            className="min-h-[136px] gap-1 rounded-button p-3"
            onPress={onAdd}
          >
            <Icon name="add" size={28} color="onSurfaceVariant" />
            {isEmpty ? (
              <>
                <AppText variant="rowTitle" className="text-center">
                  {t('documentEditor.addFile')}
                </AppText>
                <AppText variant="caption" color="onSurfaceVariant" className="text-center">
                  {t('documentEditor.fileOptional')}
                </AppText>
              </>
            ) : null}
          </DashedButton>
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
