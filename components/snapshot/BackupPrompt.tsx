import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TintedIcon } from '@/constants/icons';
import type { BackupPromptKind } from '@/database/views/backupPrompt';
import { BACKUP_CHOICES, type BackupChoice } from '@/domain/snapshot/backupState';
import { useSaveBackupChoice } from '@/hooks/snapshot/useBackupChoice';
import { useFeedback } from '@/hooks/useFeedback';
import type { SelectOption } from '@/utils/selectOption';
import { Card } from '../common/Card';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { ListRow } from '../common/rows/ListRow';

type Answer = BackupChoice | 'exportNow';

const CHOICE_ICONS: Record<BackupChoice, TintedIcon> = {
  snapshot: { icon: 'cloud-upload', tint: 'blue' },
  export: { icon: 'folder-open', tint: 'green' },
  none: { icon: 'cloud-offline', tint: 'slate' },
};

interface BackupPromptProps {
  kind: BackupPromptKind;
}

export function BackupPrompt({ kind }: BackupPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChoice = useSaveBackupChoice();
  const { runAction, showSuccess } = useFeedback();
  const options = BACKUP_CHOICES.map((choice): SelectOption<Answer> => ({
    ...CHOICE_ICONS[choice],
    value: choice,
    label: t(`snapshot.choices.${choice}.label`),
    description: t(`snapshot.choices.${choice}.detail`),
  }));
  if (kind === 'exportReminder')
    options.unshift({ value: 'exportNow', icon: 'share', label: t('snapshot.exportNow') });

  async function applyAnswer(answer: Answer): Promise<void> {
    if (answer === 'exportNow') return navigation.navigate('BackupExport');
    await saveChoice(answer);
    showSuccess(t(`snapshot.choices.${answer}.confirmation`));
  }

  return (
    <Card className="px-[18px] py-1.5">
      <OptionPicker
        title={t('snapshot.question')}
        options={options}
        onSelect={(answer) => runAction(() => applyAnswer(answer))}
      >
        {(openSheet) => (
          <ListRow
            icon="phone-portrait"
            title={t(`snapshot.prompts.${kind}.title`)}
            subtitle={t(`snapshot.prompts.${kind}.detail`)}
            onPress={openSheet}
          />
        )}
      </OptionPicker>
    </Card>
  );
}
