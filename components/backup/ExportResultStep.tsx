import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { BACKUP_MIME_TYPE, BYTES_PER_MEGABYTE } from '@/domain/backup/backup';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import type { ExportedBackup } from '@/operations/backup/exportBackup';
import { ActionButton } from '../common/ActionButton';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { FigureCard } from '../common/FigureCard';
import { BackupScreenFrame } from './BackupScreenFrame';
import { OmissionNotices } from './OmissionNotices';

const BYTES_PER_KILOBYTE = 1_000;
const TIPS = [
  { key: 'keepElsewhere', icon: 'laptop', tint: 'blue' },
  { key: 'newPhone', icon: 'phone-portrait', tint: 'green' },
] as const;

interface ExportResultStepProps {
  exportedBackup: ExportedBackup;
}

/** Never says "saved": the share sheet does not report whether the user cancelled it. */
export function ExportResultStep({ exportedBackup }: ExportResultStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { externalApps } = useAppContext();
  const { runAction } = useFeedback();
  const { formatNumber } = useFormatters();
  const { fileName, path, size, includesReceipts, missingFileCount } = exportedBackup;
  const sizeText =
    size < BYTES_PER_MEGABYTE
      ? { value: formatNumber(size / BYTES_PER_KILOBYTE), unit: 'kB' }
      : { value: formatNumber(size / BYTES_PER_MEGABYTE, 1), unit: 'MB' };
  const footer = (
    <>
      <ActionButton label={t('common.done')} onPress={() => navigation.goBack()} />
      <ActionButton
        label={t('backupExport.shareAgain')}
        icon="share"
        variant="muted"
        onPress={() => runAction(() => externalApps.shareFile(path, BACKUP_MIME_TYPE))}
      />
    </>
  );
  return (
    <BackupScreenFrame flow="export" announcement={t('backupExport.readyMessage')} footer={footer}>
      <FigureCard
        overline={t('backupExport.yourBackup')}
        successLabel={t('backupExport.ready')}
        figure={sizeText.value}
        figureSuffix={sizeText.unit}
        fileName={fileName}
        message={t('backupExport.readyMessage')}
      />
      <OmissionNotices includesReceipts={includesReceipts} missingFileCount={missingFileCount} />
      <SectionTitle title={t('backupExport.tipsTitle')} />
      <RowGroup>
        {TIPS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`backupExport.tips.${key}.title`)}
            subtitle={t(`backupExport.tips.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </BackupScreenFrame>
  );
}
