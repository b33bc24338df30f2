import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DocumentForm } from '@/hooks/documents/useDocumentForm';
import { useFieldErrorText } from '@/hooks/forms/useFieldErrorText';
import { useScrollOnFocus } from '@/hooks/forms/useScrollOnFocus';
import { AppText } from '../../common/AppText';
import { FieldError } from '../../common/forms/FieldError';
import { Icon } from '../../common/Icon';
import { DashedButton } from '../DashedButton';
import { FileTiles } from './FileTiles';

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
  const isEmpty = files.length === 0;

  return (
    <View ref={gridRef} collapsable={false}>
      <FileTiles value={files} onChange={onChange}>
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
      </FileTiles>
      <FieldError message={error} />
    </View>
  );
}
